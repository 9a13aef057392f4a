import { getSuccessBody } from './fixtures.js';

/** Posts an entry from the centre of the user's first site. */
export function postTimeEntry(user, kind, fields) {
  const position = { lat: 0, lng: 0, accuracyM: 0 };
  return user.post('/time-entries', { siteId: user.siteIds[0], kind, ...position, ...fields });
}

export function createTimeEntry(user, kind, fields) {
  return getSuccessBody(postTimeEntry(user, kind, fields));
}

/** Returns the shift's two entries. */
export async function createShift(user, startedAt, endedAt) {
  const inEntry = await createTimeEntry(user, 'in', { at: startedAt });
  const outEntry = await createTimeEntry(user, 'out', { at: endedAt });
  return { inEntry, outEntry };
}

export async function listShifts(user, filter) {
  const page = await getSuccessBody(user.get('/shifts', { siteId: user.siteIds[0], ...filter }));
  return page.items;
}

/** Returns the IDs of the review items that have `cause`. */
export async function listReviewIds(supervisor, cause) {
  const { items } = await getSuccessBody(supervisor.get('/review-items'));
  return items.filter(({ causes }) => causes.includes(cause)).map(({ id }) => id);
}

export function postEntryReview(supervisor, { id }, causes) {
  return supervisor.post(`/review-items/${id}/review`, { recordType: 'time_entry', causes });
}

export function correctEntry(supervisor, { id }, at) {
  return getSuccessBody(supervisor.patch(`/time-entries/${id}`, { at, reason: 'From the log' }));
}

export function postMissedShift(supervisor, user, times) {
  const owner = { siteId: supervisor.siteIds[0], userId: user.id };
  return supervisor.post('/shifts', { ...owner, reason: 'Phone was broken', ...times });
}
