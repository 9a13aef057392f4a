import { hasRole, isSiteMember } from '@gatebook/domain/roles';
import { z } from 'zod';

import { findPastOrPresentMember } from '../accounts/lostAccessQuery.js';
import { ApiError } from './errors.js';
import { idSchema } from './schemas.js';
import { parseInput } from './validation.js';

// A delegate is a supervisor who sends the queued field work of an author who has lost access.

export const delegationHeadersSchema = z.object({
  'author-id': idSchema.meta({
    description: 'A supervisor sends the write as this user, who has lost access to the site.',
  }),
  'author-site-id': idSchema.meta({ description: 'That site. Required with `author-id`.' }),
});

/** Returns `{authorId, siteId}`, or undefined for a request that its own author sends. */
export function parseDelegation(route, request) {
  if (route.method === 'get' || request.get('Author-Id') === undefined) return undefined;
  const headers = parseInput(delegationHeadersSchema, request.headers);
  return { authorId: headers['author-id'], siteId: headers['author-site-id'] };
}

/** Returns the user as whom the write runs: the author, at that site alone, and never an admin. */
export async function authorizeDelegation(db, route, delegate, { authorId, siteId }) {
  const isAllowed =
    route.isFieldWork && hasRole(delegate, 'supervisor') && isSiteMember(delegate, siteId);
  const member = isAllowed && (await findPastOrPresentMember(db, authorId, siteId));
  if (!member) throw new ApiError('delegation_not_allowed');

  const { isLockedOut, ...author } = member;
  if (author.isActive && isSiteMember(author, siteId) && !isLockedOut) {
    throw new ApiError('delegation_not_allowed', {
      message: `${author.displayName} still has access, so nobody else can send this`,
    });
  }
  const role = hasRole(author, 'supervisor') ? 'supervisor' : author.role;
  return {
    ...author,
    role,
    isOrganisationAdmin: false,
    siteIds: [siteId],
    delegateId: delegate.id,
  };
}
