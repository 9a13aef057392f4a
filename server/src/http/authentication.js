import { hashSha256 } from '../accounts/secrets.js';
import {
  findTokenUser,
  isDeactivatedUserToken,
  updateTokenLastUsedAt,
} from '../accounts/tokenQueries.js';
import { ApiError } from './errors.js';

/** Returns the hash of the request's bearer token. */
export function getTokenHash(request) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('not_signed_in');
  return hashSha256(token);
}

/** Throws the 401 for a `tokenHash` that does not authenticate. */
export async function rejectToken(db, tokenHash) {
  const isDeactivated = await isDeactivatedUserToken(db, tokenHash);
  throw new ApiError(isDeactivated ? 'account_deactivated' : 'not_signed_in');
}

/** Returns the token's user, with their current role and sites. */
export async function authenticateToken(db, tokenHash) {
  const row = await findTokenUser(db, tokenHash);
  if (!row) await rejectToken(db, tokenHash);

  const { isLastUseStale, ...user } = row;
  if (isLastUseStale) await updateTokenLastUsedAt(db, tokenHash);
  return user;
}
