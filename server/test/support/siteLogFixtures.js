import { getSuccessBody } from './fixtures.js';

export function buildNote(user, fields) {
  return { siteId: user.siteIds[0], text: 'Key 14 is with the cleaner', ...fields };
}

export function createNote(user, fields) {
  return getSuccessBody(user.post('/site-notes', buildNote(user, fields)));
}

export function createOrder(supervisor) {
  return createNote(supervisor, { text: 'Lock gate B at 22:00', isPinned: true });
}

export async function listNotes(user, query) {
  const page = await getSuccessBody(user.get('/site-notes', { siteId: user.siteIds[0], ...query }));
  return page.items;
}
