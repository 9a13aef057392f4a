import { generateToken, hashPassword, hashSha256, verifyPassword } from '../accounts/secrets.js';
import * as tokenQueries from '../accounts/tokenQueries.js';
import {
  findCredentials,
  findUser,
  markUserSignedIn,
  updatePasswordHash,
} from '../accounts/userQueries.js';
import { ApiError } from '../http/errors.js';
import { requireUncommittedRequest } from '../http/idempotency.js';
import { recordUserAudit } from '../users/service.js';

async function verifyCredentials(db, { email, password }, errorCode) {
  const credentials = await findCredentials(db, email);
  if (!(await verifyPassword(credentials?.passwordHash, password))) throw new ApiError(errorCode);
  return { ...credentials, email };
}

async function requireUnchangedCredentials(db, { email, passwordHash }, errorCode) {
  const currentCredentials = await findCredentials(db, email);
  if (currentCredentials?.passwordHash !== passwordHash) throw new ApiError(errorCode);
  // Only someone who knows the password learns that the account exists.
  if (!currentCredentials.isActive) throw new ApiError('account_deactivated');
}

export async function verifySignIn({ db, headers, body, request, throttleSignIn }) {
  const attempt = { email: body.email, ipAddress: request.ip, errorCode: 'sign_in_throttled' };
  const credentials = await throttleSignIn(attempt, () =>
    verifyCredentials(db, body, 'sign_in_failed')
  );
  return { credentials, deviceId: headers['device-id'] };
}

export async function createSession(db, _user, _id, { credentials, deviceId }) {
  await requireUnchangedCredentials(db, credentials, 'sign_in_failed');
  const token = generateToken();
  await tokenQueries.deleteExpiredTokens(db, credentials.userId);
  await tokenQueries.insertToken(db, credentials.userId, hashSha256(token), deviceId);
  await markUserSignedIn(db, credentials.userId);
  return { token, user: await findUser(db, credentials.userId) };
}

export async function deleteSession(db, _user, _id, { tokenHash }) {
  await tokenQueries.deleteToken(db, tokenHash);
}

function verifyOwnPassword({ db, user: { email }, request, throttleSignIn }, password, errorCode) {
  const attempt = { email, ipAddress: request.ip, errorCode: 'password_change_throttled' };
  return throttleSignIn(attempt, () => verifyCredentials(db, { email, password }, errorCode));
}

export async function preparePasswordChange(context) {
  const { currentPassword, newPassword } = context.body;
  // The `currentPassword` of a repeat is outdated, and must not count as a failed attempt.
  await requireUncommittedRequest(context.db, context);
  const credentials = await verifyOwnPassword(
    context,
    currentPassword,
    'current_password_incorrect'
  );
  if (context.user.isPasswordTemporary && newPassword === currentPassword) {
    throw new ApiError('invalid_input', {
      field: 'newPassword',
      message: 'Choose a password that differs from the temporary one',
    });
  }
  return {
    credentials,
    newPasswordHash: await hashPassword(newPassword),
    tokenHash: context.tokenHash,
  };
}

/** The request hash omits passwords, so it is the same for every password change. */
export async function verifyRepeatedPasswordChange(context) {
  await verifyOwnPassword(context, context.body.newPassword, 'idempotency_key_reused');
}

/** Revokes each of the user's tokens except the one with `tokenHash`. */
export async function changePassword(db, user, _id, { credentials, tokenHash, newPasswordHash }) {
  await requireUnchangedCredentials(db, credentials, 'current_password_incorrect');
  const newValues = { isPasswordTemporary: false };
  await updatePasswordHash(db, user.id, { ...newValues, passwordHash: newPasswordHash });
  await tokenQueries.deleteOtherTokens(db, user.id, tokenHash);
  await recordUserAudit(db, user, { action: 'change_password', oldValues: user, newValues });
}
