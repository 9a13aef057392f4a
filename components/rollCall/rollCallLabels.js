import { joinParts } from '../../utils/text';

export const PERSON_KIND_LABELS = { visitor: 'Visitor', staff: 'Staff', unlisted: 'Not listed' };

export const NO_PEOPLE_STATE = {
  title: 'Nobody is on site',
  hint: 'Visitors who check in and staff who clock in appear here.',
};

export const INCOMPLETE_LIST_WARNING = 'The list has not loaded, so it may be incomplete';

export function formatSafeCount({ safeCount, personCount }) {
  return `${safeCount} of ${personCount} safe`;
}

export function formatPersonDetails({ kind, company, destination, hostName }) {
  return joinParts(
    kind !== 'visitor' && PERSON_KIND_LABELS[kind],
    company,
    hostName && `Host: ${hostName}`,
    destination
  );
}

export function getPersonBadge({ safeAt, checkedOutAt }, formatTime) {
  if (safeAt) return { label: `Safe at ${formatTime(safeAt)}`, tone: 'green' };
  if (checkedOutAt) return { label: `Checked out at ${formatTime(checkedOutAt)}`, tone: 'amber' };
  return { label: 'Missing', tone: 'red' };
}

export function getEvacuationBadge({ endedAt, rollCalls, personCount, safeCount, isPending }) {
  if (!endedAt) return { label: 'In progress', tone: 'indigo', isPending };
  const missingCount = personCount - safeCount;
  if (missingCount > 0) return { label: `${missingCount} missing`, tone: 'red', isPending };
  const hasLoadedList = rollCalls.some(({ listUpdatedAt }) => listUpdatedAt);
  if (!hasLoadedList) return { label: 'List incomplete', tone: 'amber', isPending };
  return { label: 'All safe', tone: 'green', isPending };
}

export function getRollCallName({ assemblyPoint, guardName }) {
  return assemblyPoint ?? guardName;
}

/** Each safe person counts for one roll call, so the counts add up to the evacuation's. */
export function countSafePeople({ people }, rollCall) {
  return people.filter(({ markRollCallId }) => markRollCallId === rollCall.id).length;
}

export function formatStart({ startedAt, rollCalls }, formatTimestamp) {
  return `Started ${formatTimestamp(startedAt)} by ${rollCalls[0].guardName}`;
}

/** Returns the values by label that the detail screen and the PDF both render. */
export function getRollCallDetailRows(evacuation, rollCall, formatTimestamp) {
  const { assemblyPoint, guardName, startedAt, finishedAt, listUpdatedAt } = rollCall;
  return {
    'Assembly point': assemblyPoint,
    'Taken by': guardName,
    'Marked safe': String(countSafePeople(evacuation, rollCall)),
    Started: formatTimestamp(startedAt),
    Finished: finishedAt ? formatTimestamp(finishedAt) : 'Not finished',
    'List updated': finishedAt && (listUpdatedAt ? formatTimestamp(listUpdatedAt) : 'Never'),
  };
}
