import { runInTransaction } from '../db/pool.js';
import { ApiError } from '../http/errors.js';
import { findUser, lockAccounts, updatePasswordHash } from '../users/queries.js';
import { recordUserAudit } from '../users/service.js';
import { deleteExpiredTokens, deleteOtherTokens, findCredentials, insertToken } from './queries.js';
import { generateToken, hashPassword, hashSha256, verifyPassword } from './secrets.js';

/** Argon2 is slow by design, so this runs before the transaction, with no connection held. */
async function verifyCredentials(pool, { email, password }, errorCode) {
  const credentials = await findCredentials(pool, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) throw new ApiError(errorCode);
  return { ...credentials, email };
}

async function requireUnchangedCredentials(db, { email, passwordHash }, errorCode) {
  const currentCredentials = await findCredentials(db, email);
  if (currentCredentials?.passwordHash !== passwordHash) throw new ApiError(errorCode);
}

export async function signIn(pool, emailAndPassword) {
  const credentials = await verifyCredentials(pool, emailAndPassword, 'sign_in_failed');

  return runInTransaction(pool, async (db) => {
    await requireUnchangedCredentials(db, credentials, 'sign_in_failed');
    const token = generateToken();
    await deleteExpiredTokens(db, credentials.userId);
    await insertToken(db, credentials.userId, hashSha256(token));
    return { token, user: await findUser(db, credentials.userId) };
  });
}

/** Revokes each of the user's tokens except the one with `tokenHash`. */
export async function changePassword(pool, { user, tokenHash }, { currentPassword, newPassword }) {
  const errorCode = 'current_password_incorrect';
  const emailAndPassword = { email: user.email, password: currentPassword };
  const credentials = await verifyCredentials(pool, emailAndPassword, errorCode);
  const newPasswordHash = await hashPassword(newPassword);

  await runInTransaction(pool, async (db) => {
    await lockAccounts(db);
    await requireUnchangedCredentials(db, credentials, errorCode);
    await updatePasswordHash(db, user.id, newPasswordHash);
    await deleteOtherTokens(db, user.id, tokenHash);
    await recordUserAudit(db, user, {
      action: 'change_password',
      oldValues: user,
      newValues: user,
    });
  });
}
