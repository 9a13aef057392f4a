import { addMinutesToNow } from './time.js';

/** Adds a note to the site log through an API session. */
export function addSiteNote(user, text, fields) {
  return user.post('/site-notes', { siteId: user.siteIds[0], text, ...fields });
}

export async function seedSiteLog({ site, guard, supervisor, admin }) {
  const addNote = (user, minutesAgo, text, isPinned) =>
    addSiteNote(user, text, { siteId: site.id, isPinned, createdAt: addMinutesToNow(-minutesAgo) });

  const order = await addNote(
    supervisor,
    2900,
    'Lock the loading dock at 22:00. After that, deliveries use the main gate.',
    true
  );
  await admin.post(`/site-notes/${order.id}/acknowledge`, { revision: order.revision });
  await addNote(guard, 600, 'Lift 2 is out of service. The engineer comes tomorrow.');
  await addNote(admin, 95, 'Key 14 is with the cleaner.');
  await addNote(supervisor, 20, 'East fence is cut. Check it on every round until it is repaired.');
}
