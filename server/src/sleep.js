import { setTimeout } from 'node:timers/promises';

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export async function sleep(delayMs, signal) {
  await setTimeout(delayMs, undefined, { signal }).catch(() => {});
}
