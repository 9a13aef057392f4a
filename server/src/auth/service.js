import { runInTransaction } from '../db/pool.js';
import { ApiError } from '../http/errors.js';
import { findUser } from '../users/queries.js';
import { deleteExpiredTokens, findCredentials, insertToken } from './queries.js';
import { generateToken, hashSha256, verifyPassword } from './secrets.js';

export async function signIn(pool, { email, password }) {
  // Argon2 is slow by design, so it runs with no database connection held.
  const credentials = await findCredentials(pool, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) {
    throw new ApiError('sign_in_failed');
  }

  return runInTransaction(pool, async (db) => {
    const currentCredentials = await findCredentials(db, email);
    if (currentCredentials?.passwordHash !== credentials.passwordHash) {
      throw new ApiError('sign_in_failed');
    }
    const token = generateToken();
    await deleteExpiredTokens(db, credentials.userId);
    await insertToken(db, credentials.userId, hashSha256(token));
    return { token, user: await findUser(db, credentials.userId) };
  });
}
