import { addMinutesToNow } from './time.js';

const DRILL_MINUTES_AGO = 1600;

export async function seedRollCalls({ site, guard, supervisor }) {
  const getTimestamp = (minute) => addMinutesToNow(minute - DRILL_MINUTES_AGO);
  const people = [guard, supervisor].map(({ id, displayName }, index) => ({
    id,
    kind: 'staff',
    fullName: displayName,
    safeAt: getTimestamp(index + 2),
  }));
  const { id } = await guard.post('/roll-calls', {
    siteId: site.id,
    startedAt: getTimestamp(0),
    people,
  });
  await guard.post(`/roll-calls/${id}/finish`, {
    finishedAt: getTimestamp(5),
    listUpdatedAt: getTimestamp(5),
  });
}
