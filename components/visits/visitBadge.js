import { VISIT_STATUS_LABELS } from '@gatebook/domain/visits';

const STATUS_TONES = { expected: 'indigo', on_site: 'green', completed: 'grey', cancelled: 'red' };

export function getVisitBadge({ status, isPending, isRejected }) {
  if (isRejected) return { label: `${VISIT_STATUS_LABELS[status]} · not sent`, tone: 'red' };
  return { label: VISIT_STATUS_LABELS[status], tone: STATUS_TONES[status], isPending };
}

/** For a booking with an `arrivalVisitId`, whose arrival another visit records. */
export function getArrivalBadge({ status }) {
  return { label: status === 'completed' ? 'Visitor came again' : 'Visitor came', tone: 'amber' };
}
