import { canReadAllSites, hasRole, isSiteMember } from '@gatebook/domain/roles';

import { authenticateToken } from './authentication.js';
import { authorizeDelegation } from './delegation.js';
import { ApiError } from './errors.js';

export function requireRole(user, minimumRole) {
  if (!hasRole(user, minimumRole)) throw new ApiError('role_not_allowed');
}

export function requireSiteMember(user, siteId) {
  if (!isSiteMember(user, siteId)) throw new ApiError('site_not_allowed');
}

/** Returns `record`. Another site's record gets the same 404 as a missing one. */
export function requireSiteRecord(user, record) {
  if (!record || !isSiteMember(user, record.siteId)) throw new ApiError('not_found');
  return record;
}

/**
 * Returns the user of `tokenHash`, or the author of `delegation`, who has the route's role. An
 * anonymous route has no user.
 */
export async function authorizeUser(db, route, tokenHash, delegation, requestHeaders) {
  if (route.role === 'anonymous') return undefined;
  const sender = await authenticateToken(db, tokenHash, requestHeaders);
  const user = delegation ? await authorizeDelegation(db, route, sender, delegation) : sender;
  requireRole(user, route.role);
  return user;
}

export function authorizeSites(route, user, { query, body }) {
  if (route.readsAllSites && canReadAllSites(user)) return;
  for (const siteId of [query?.siteId, body?.siteId]) {
    if (siteId) requireSiteMember(user, siteId);
  }
}
