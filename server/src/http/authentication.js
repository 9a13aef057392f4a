import { z } from 'zod';

import { hashSha256 } from '../accounts/secrets.js';
import {
  bindTokenToDevice,
  findTokenUser,
  isDeactivatedUserToken,
  updateTokenLastUsedAt,
} from '../accounts/tokenQueries.js';
import { ApiError } from './errors.js';
import { idSchema } from './schemas.js';
import { parseInput } from './validation.js';

export const deviceHeadersSchema = z.object({
  'device-id': idSchema.optional().meta({
    description:
      'Binds the token to this device. Any later request can bind a token that has none.',
  }),
});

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

async function bindRequestDevice(db, tokenHash, requestHeaders) {
  const deviceId = parseInput(deviceHeadersSchema, requestHeaders)['device-id'];
  if (deviceId) await bindTokenToDevice(db, tokenHash, deviceId);
}

/**
 * Returns the token's user, with their current role and sites. A token that has no device is bound
 * to the one that `requestHeaders` names.
 */
export async function authenticateToken(db, tokenHash, requestHeaders) {
  const row = await findTokenUser(db, tokenHash);
  if (!row) await rejectToken(db, tokenHash);

  const { isLastUseStale, hasDevice, ...user } = row;
  if (!hasDevice && requestHeaders) await bindRequestDevice(db, tokenHash, requestHeaders);
  if (isLastUseStale) await updateTokenLastUsedAt(db, tokenHash);
  return user;
}
