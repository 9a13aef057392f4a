import { findTokenUser, touchToken } from '../auth/queries.js';
import { hashSha256 } from '../auth/secrets.js';
import { ApiError } from './errors.js';

/** Returns the signed-in user and the hash of the request's bearer token. */
export async function authenticateRequest(db, request) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('not_signed_in');

  const tokenHash = hashSha256(token);
  const row = await findTokenUser(db, tokenHash);
  if (!row) throw new ApiError('not_signed_in');

  const { isLastUseStale, ...user } = row;
  if (isLastUseStale) await touchToken(db, tokenHash);
  return { user, tokenHash };
}
