import { hasRole, isSiteMember } from '@gatebook/domain/roles';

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
