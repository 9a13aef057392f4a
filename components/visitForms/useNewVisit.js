import { isSameName } from './returningVisitor';
import { useStores } from '../../contexts/storesContext';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useRecordId } from '../../hooks/useRecordId';
import { buildCreateVisitAction, mergeVisitChanges } from '../../offline/visitActions';

/**
 * For the forms that create a visit. `initialVisit` is the content of the rejected action that the
 * form corrects, if any.
 */
export function useNewVisit() {
  const { feedback } = useStores();
  const { correctedAction, submitAction } = useActionSubmitter();
  const initialVisit =
    correctedAction &&
    mergeVisitChanges(correctedAction.payload.visit, correctedAction.payload.body);
  // A rejected `visit.checkIn` gets a new visit ID, because its `recordId` is the booking's.
  const visitId = useRecordId(
    correctedAction?.type === 'visit.create' ? correctedAction.recordId : undefined
  );
  const newVisitorId = useRecordId();

  /** @param visitor The form's `visitor`, which has an `id` when an existing one is selected. */
  function getVisitorId(visitor) {
    if (visitor.id) return visitor.id;
    const isInitialVisitor =
      initialVisit &&
      isSameName(initialVisit.visitor, visitor) &&
      correctedAction.lastError?.code !== 'visitor_erased';
    return isInitialVisitor ? initialVisit.visitor.id : newVisitorId;
  }

  function submitVisit(fields, visitorId) {
    return submitAction(
      buildCreateVisitAction(visitId, { ...fields, visitor: { ...fields.visitor, id: visitorId } })
    );
  }

  function confirmNewVisitor() {
    return feedback.requestConfirmation({
      title: 'Register as a new visitor?',
      message: "This visitor's earlier record was erased. The details on this form will be saved.",
      confirmLabel: 'Register',
    });
  }

  async function createVisit(fields) {
    try {
      return await submitVisit(fields, getVisitorId(fields.visitor));
    } catch (error) {
      if (error.code !== 'visitor_erased' || !(await confirmNewVisitor())) throw error;
      return submitVisit(fields, newVisitorId);
    }
  }

  return { initialVisit, visitId, getVisitorId, createVisit };
}
