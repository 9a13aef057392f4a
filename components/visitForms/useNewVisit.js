import { buildEdit } from '@gatebook/domain/edits';

import { hasSameFullName } from './returningVisitor';
import { useStores } from '../../contexts/storesContext';
import { useActionSubmitter } from '../../hooks/useActionSubmitter';
import { useRecordId } from '../../hooks/useRecordId';
import {
  buildCreateVisitAction,
  buildEditedBooking,
  isDeletedBookingEdit,
} from '../../offline/visitActions';

/**
 * For the forms that create a visit. `initialVisit` is the content of the rejected action that the
 * form corrects, if any. The edit of a deleted booking is replaced by a booking with a new ID.
 *
 * @param [buildAction] For a record that names its visitor as a visit does, such as a multi-day pass.
 */
export function useNewVisit(buildAction = buildCreateVisitAction) {
  const { feedback } = useStores();
  const { correctedAction, submitAction } = useActionSubmitter();
  const isRebooking = correctedAction && isDeletedBookingEdit(correctedAction);
  const initialVisit = isRebooking
    ? buildEditedBooking(correctedAction)
    : correctedAction?.payload.body;
  const visitId = useRecordId(isRebooking ? undefined : correctedAction?.recordId);
  const newVisitorId = useRecordId();

  /** @param visitor The form's `visitor`, which has an `id` when an existing one is selected. */
  function getVisitorId(visitor) {
    if (visitor.id) return visitor.id;
    const isInitialVisitor =
      initialVisit &&
      hasSameFullName(initialVisit.visitor, visitor) &&
      correctedAction.lastError?.code !== 'visitor_erased';
    return isInitialVisitor ? initialVisit.visitor.id : newVisitorId;
  }

  /** The server changes only those fields of an earlier visitor that the user has changed. */
  function submitVisit({ selectedVisitor, ...fields }, visitorId) {
    const visitor = { ...fields.visitor, id: visitorId };
    const seenVisitor = selectedVisitor ?? {
      ...initialVisit?.visitor,
      ...initialVisit?.expectedValues?.visitor,
    };
    const { expectedValues } =
      seenVisitor.id === visitorId ? buildEdit({ visitor: seenVisitor }, { visitor }) : {};
    return submitAction(buildAction(visitId, { ...fields, visitor, expectedValues }));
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
