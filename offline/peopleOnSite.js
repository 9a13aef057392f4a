function buildVisitorPerson({ visitor, destination, hostName }) {
  const { id, fullName, company } = visitor;
  return { id, kind: 'visitor', fullName, destination, company, hostName };
}

function buildStaffPerson({ userId, userName }) {
  return { id: userId, kind: 'staff', fullName: userName };
}

export function isTimeEntryAction(action) {
  return action.type === 'timeEntry.create';
}

/** Returns `{userId, userName, siteId, kind, at}` of each time entry among `actions`. */
export function listActionTimeEntries(actions) {
  return actions.filter(isTimeEntryAction).map((action) => ({ ...action, ...action.payload.body }));
}

/** The clock-in, `{userId, userName, at}`, of everyone on shift. See `listPeopleOnSite`. */
export function listOpenShiftEntries({ siteId, staffOnShift, actions }) {
  const timeEntries = [
    ...staffOnShift.map(({ id, displayName, shiftStartedAt, maxShiftMinutes }) => ({
      userId: id,
      userName: displayName,
      siteId,
      kind: 'in',
      at: shiftStartedAt,
      maxShiftMinutes,
    })),
    ...listActionTimeEntries(actions),
  ];
  const latestEntries = new Map();
  for (const entry of timeEntries) {
    const latestEntry = latestEntries.get(entry.userId);
    if (!latestEntry || entry.at >= latestEntry.at) latestEntries.set(entry.userId, entry);
  }
  return [...latestEntries.values()].filter(
    (entry) => entry.kind === 'in' && entry.siteId === siteId
  );
}

/**
 * Everyone who is inside. A visitor with two visits is listed once.
 *
 * @param options.visits The visits that Active shows.
 * @param options.staffOnShift From the working set.
 * @param options.actions Those of all the device's users, whose time entries are otherwise personal.
 */
export function listPeopleOnSite({ siteId, visits, staffOnShift, actions }) {
  const people = [
    ...visits.map(buildVisitorPerson),
    ...listOpenShiftEntries({ siteId, staffOnShift, actions }).map(buildStaffPerson),
  ];
  return [...new Map(people.map((person) => [person.id, person])).values()];
}
