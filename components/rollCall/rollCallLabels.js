export const PERSON_KIND_LABELS = { visitor: 'Visitor', staff: 'Staff' };

export function formatSafeCount({ safeCount, personCount }) {
  return `${safeCount} of ${personCount} safe`;
}

export function getRollCallBadge({ finishedAt, listUpdatedAt, personCount, safeCount, isPending }) {
  if (!finishedAt) return { label: 'Partly received', tone: 'amber' };
  const missingCount = personCount - safeCount;
  if (missingCount > 0) return { label: `${missingCount} missing`, tone: 'red', isPending };
  if (!listUpdatedAt) return { label: 'List incomplete', tone: 'amber', isPending };
  return { label: 'All safe', tone: 'green', isPending };
}

/** Returns the values by label that RollCallDetail and the PDF both render. */
export function getRollCallDetailRows(rollCall, formatTimestamp) {
  const { guardName, startedAt, finishedAt, listUpdatedAt } = rollCall;
  return {
    'Taken by': guardName,
    Started: formatTimestamp(startedAt),
    Finished: finishedAt ? formatTimestamp(finishedAt) : 'Part of the list has not arrived yet',
    'List updated': listUpdatedAt ? formatTimestamp(listUpdatedAt) : 'Never',
  };
}
