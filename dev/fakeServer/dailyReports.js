import { requireRole } from './errors.js';

export function addDailyReportRoutes(app, tables) {
  app.get('/site-directory', ({ user }, response) => {
    requireRole(user, 'supervisor');
    const items = [...tables.sites.values()].map(({ id, name, timezone }) => ({
      id,
      name,
      timezone,
    }));
    response.json({ items, nextCursor: null });
  });
}
