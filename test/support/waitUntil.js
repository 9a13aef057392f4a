import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 5;

export async function waitUntil(predicate) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline)
      throw new Error(`Timeout of ${TIMEOUT_MS} ms for predicate: ${predicate}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
