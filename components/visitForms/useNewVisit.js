import { buildCreateVisitAction, mergeVisitChanges } from '../../offline/visitActions';
import { useActionSubmitter } from '../../stores/useActionSubmitter';
import { useRecordId } from '../../stores/useRecordId';

/**
 * For the forms that create a visit. `initialVisit` is the content of the rejected action that the
 * form corrects, if any.
 */
export function useNewVisit() {
  const { correctedAction, submitAction } = useActionSubmitter();
  const initialVisit =
    correctedAction &&
    mergeVisitChanges(correctedAction.payload.visit, correctedAction.payload.body);
  // A refused check-in becomes a new visit, because its booking keeps the old ID.
  const visitId = useRecordId(
    correctedAction?.type === 'visit.create' ? correctedAction.recordId : undefined
  );
  const visitorId = useRecordId(initialVisit?.visitor.id);

  function createVisit(fields) {
    return submitAction(
      buildCreateVisitAction(visitId, { ...fields, visitor: { id: visitorId, ...fields.visitor } })
    );
  }

  return { initialVisit, visitId, createVisit };
}
