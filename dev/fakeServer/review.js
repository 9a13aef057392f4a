import { isSiteMember } from '@gatebook/domain/roles';

const LONG_VISIT_MS = 12 * 60 * 60 * 1000;

/** Its only cause is a visitor on site for over 12 hours. */
export function addReviewRoutes(app, tables) {
  const reviewedIds = new Set();

  app.get('/review-items', ({ user }, response) => {
    const items = [...tables.visits.values()]
      .filter((visit) => isSiteMember(user, visit.siteId) && !reviewedIds.has(visit.id))
      .filter((visit) => visit.status === 'on_site')
      .filter((visit) => Date.now() - Date.parse(visit.checkInAt) > LONG_VISIT_MS)
      .map(({ id, siteId, checkInAt, checkInByName, visitor }) => ({
        id,
        recordType: 'visit',
        siteId,
        occurredAt: checkInAt,
        title: visitor.fullName,
        staffName: checkInByName,
        causes: ['long_visit'],
      }));
    response.json({ items, nextCursor: null });
  });

  app.post('/review-items/:id/review', ({ params }, response) => {
    reviewedIds.add(params.id);
    response.sendRecord(204);
  });
}
