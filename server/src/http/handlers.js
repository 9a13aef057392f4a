import { runWrite } from './idempotency.js';

/**
 * The handler of a typical write: runs `writeRecord(db, user, id, input)` through `runWrite`, then
 * responds with `getRecord(db, user, id)`. `input` is the body, or the query of a delete, which has
 * no `getRecord`.
 */
export function createWriteHandler(writeRecord, getRecord) {
  return async function handleWrite(context) {
    const { user, body, query } = context;
    const id = await runWrite(context, (db, recordId) =>
      writeRecord(db, user, recordId, body ?? query)
    );
    return getRecord?.(context.db, user, id);
  };
}
