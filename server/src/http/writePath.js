import { randomUUID } from 'node:crypto';

import { runWriteTransaction } from '../changeLog/writeTransaction.js';
import { authenticateToken } from './authentication.js';
import { authorizeSites, authorizeUser } from './authorization.js';
import { ApiError } from './errors.js';
import { claimIdempotencyKey, findCommittedRecordId } from './idempotency.js';

/**
 * What a route adds to the write path. Most routes have only `writeRecord` and `readRecord`.
 *
 * @typedef {object} WriteSteps
 * @property {(db, user, id, input) => Promise<unknown>} writeRecord The service function. `id` is
 *   the path's ID, the body's ID or a new one. `input` is the body, or the query of a delete.
 * @property {(db, user, id) => Promise<object>} [readRecord] Reads the response body, also for a
 *   repeated request. Without it, the body is the result of `writeRecord`.
 * @property {(db, user, id, context) => Promise<void>} [afterWrite] Follows `writeRecord`.
 * @property {(context, body) => Promise<unknown>} [afterCommit] Returns the final response body. A
 *   repeated request skips it.
 * @property {(context) => Promise<object>} [prepareInput] Does slow work before the transaction,
 *   and returns `input`.
 * @property {(db) => Promise<void>} [acquireLock] Precedes the second authorization, for a write
 *   that can wait behind a change to its own user's access.
 * @property {(db, user, id, input) => Promise<string>} [resolveRecordId] Returns the ID of the
 *   record that an upsert writes.
 * @property {(context) => Promise<void>} [verifyRepeat] Throws when a repeated request differs in a
 *   value that the request hash omits.
 */

async function runTransactionSteps(db, route, context, input) {
  await route.acquireLock?.(db);
  // The user can lose access while the body is read or the input is prepared.
  const user = await authorizeUser(db, route, context.tokenHash, context.delegation);
  authorizeSites(route, user, context);

  const requestedId = context.params?.id ?? context.body?.id ?? randomUUID();
  const id = (await route.resolveRecordId?.(db, user, requestedId, input)) ?? requestedId;
  if (context.idempotencyKey) await claimIdempotencyKey(db, context, id);

  const result = await route.writeRecord(db, user, id, input);
  await route.afterWrite?.(db, user, id, context);
  return route.readRecord ? route.readRecord(db, user, id) : result;
}

async function commitWrite(route, context) {
  authorizeSites(route, context.user, context);
  const input = (await route.prepareInput?.(context)) ?? context.body ?? context.query;
  const { result, versionBySiteId } = await context.enqueueWrite(route, context, () =>
    runWriteTransaction(context.db, (db) => runTransactionSteps(db, route, context, input))
  );
  const siteVersions = Object.values(versionBySiteId);
  return {
    body: route.afterCommit ? await route.afterCommit(context, result) : result,
    siteVersion: siteVersions.length === 1 ? siteVersions[0] : versionBySiteId[result?.siteId],
  };
}

/**
 * The result has no body when the record was deleted since, or the user left its site: an error
 * would tell the client that the write was rejected.
 */
async function readRepeatedWrite(route, { db, tokenHash }, recordId) {
  const user = await authenticateToken(db, tokenHash);
  try {
    return { body: await route.readRecord?.(db, user, recordId) };
  } catch (error) {
    if (error.status === 403 || error.status === 404) return {};
    throw error;
  }
}

/**
 * Runs a write at most once per idempotency key.
 *
 * @returns {Promise<{body?: unknown, siteVersion?: number}>} `siteVersion` is absent for a repeat,
 *   and for a write that is not in the change feed.
 */
export async function runWrite(route, context) {
  try {
    return await commitWrite(route, context);
  } catch (error) {
    // Every repeat is rejected, by claimIdempotencyKey or by an earlier step.
    const canBeRepeat = error instanceof ApiError && context.idempotencyKey;
    const recordId = canBeRepeat && (await findCommittedRecordId(context.db, context));
    if (!recordId) throw error;
    await route.verifyRepeat?.(context);
    return readRepeatedWrite(route, context, recordId);
  }
}
