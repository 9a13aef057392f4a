import { hashSha256 } from '../accounts/secrets.js';
import { findTokenUser, updateTokenLastUsedAt } from '../accounts/tokenQueries.js';
import { ApiError } from './errors.js';

/** Returns the hash of the request's bearer token. */
export function getTokenHash(request) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('not_signed_in');
  return hashSha256(token);
}

/** Returns the token's user, with their current role and sites. */
export async function authenticateToken(db, tokenHash) {
  const row = await findTokenUser(db, tokenHash);
  if (!row) throw new ApiError('not_signed_in');

  const { isLastUseStale, ...user } = row;
  if (isLastUseStale) await updateTokenLastUsedAt(db, tokenHash);
  return user;
}
