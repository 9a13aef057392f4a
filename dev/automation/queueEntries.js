import { randomUUID } from 'node:crypto';

/** Returns the storage entries, as offline/queueStore.js writes them, of the guard's `actionInputs`. */
export function buildQueueEntries(actionInputs, { site, guard }) {
  const createdAt = new Date().toISOString();
  return actionInputs.map((actionInput, index) => {
    const action = {
      ...actionInput,
      id: randomUUID(),
      formatVersion: 1,
      sequence: index + 1,
      siteId: site.id,
      userId: guard.id,
      userName: guard.displayName,
      createdAt,
      status: 'pending',
      attempts: 0,
      lastError: null,
    };
    return [`queue/${action.sequence}`, JSON.stringify(action)];
  });
}
