import { randomBytes } from 'node:crypto';

const SECRET_PATH = '/sites/:id/access-control/secret';

/** The fake calls no access system, so every event of a linked site fails. */
export function getAccessControlStatus(tables, { siteId }) {
  return tables.sites.get(siteId).accessControlRef ? 'failed' : 'not_configured';
}

export function addAccessControlRoutes(app) {
  const secretsBySiteId = new Map();

  function generateSecret(siteId) {
    secretsBySiteId.set(siteId, `whsec_${randomBytes(32).toString('base64')}`);
    return secretsBySiteId.get(siteId);
  }

  app.get(SECRET_PATH, ({ params }, response) =>
    response.json({ secret: secretsBySiteId.get(params.id) ?? generateSecret(params.id) })
  );

  app.post(SECRET_PATH, ({ params }, response) =>
    response.json({ secret: generateSecret(params.id) })
  );

  app.post('/sites/:id/access-control/test', (_request, response) =>
    response.json({
      isDelivered: false,
      message: 'The server could not connect to the access system',
    })
  );
}
