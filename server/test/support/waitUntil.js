import { vi } from 'vitest';

/** Vitest's default timeout of 1 s is too short for a slow machine. */
export const POLL_OPTIONS = { timeout: 30_000 };

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, POLL_OPTIONS);
}
