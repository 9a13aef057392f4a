import { Semaphore, withTimeout } from 'async-mutex';

import { ApiError } from './errors.js';

// The part of a process's 1 GB that reports, imports and large photos share.
export const MEMORY_BUDGET_MB = 500;
// Leaves a task time to run within a proxy's read timeout of 60 s.
export const RESERVATION_TIMEOUT_MS = 30_000;

const semaphore = new Semaphore(MEMORY_BUDGET_MB);

/**
 * Waits until `sizeMb` is free, and returns the function that releases it. Throws `errorCode` after
 * RESERVATION_TIMEOUT_MS. A reservation never waits for a queued one of a lower `priority`.
 */
export async function reserveMemory({ sizeMb, errorCode, priority = 0 }) {
  const timedSemaphore = withTimeout(semaphore, RESERVATION_TIMEOUT_MS, new ApiError(errorCode));
  const [, releaseMemory] = await timedSemaphore.acquire({ weight: sizeMb, priority });
  return releaseMemory;
}

export async function runWithMemory(reservation, task) {
  const releaseMemory = await reserveMemory(reservation);
  try {
    return await task();
  } finally {
    releaseMemory();
  }
}
