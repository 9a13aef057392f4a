import { addMinutesToNow } from './time.js';

const DRILL_MINUTES_AGO = 1600;

/** One drill with two assembly points, at each of which one person is marked safe. */
export async function seedRollCalls({ site, guard, supervisor }) {
  const getTimestamp = (minute) => addMinutesToNow(minute - DRILL_MINUTES_AGO);
  const usersByAssemblyPoint = { 'North car park': guard, 'East gate': supervisor };
  for (const [assemblyPoint, user] of Object.entries(usersByAssemblyPoint)) {
    const people = [guard, supervisor].map(({ id, displayName }) => ({
      id,
      kind: 'staff',
      fullName: displayName,
      safeAt: id === user.id ? getTimestamp(2) : null,
    }));
    const { id } = await user.post('/roll-calls', {
      siteId: site.id,
      startedAt: getTimestamp(0),
      assemblyPoint,
      people,
    });
    await user.post(`/roll-calls/${id}/finish`, {
      finishedAt: getTimestamp(5),
      listUpdatedAt: getTimestamp(5),
    });
  }
}
