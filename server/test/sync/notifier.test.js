import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';

import { notifyListeners } from '../../src/changeLog/notifier.js';

test.for([
  ['succeeds', () => Promise.resolve()],
  ['fails', () => Promise.reject(new Error('Connection terminated'))],
])('calls during a notification that %s share the next one', async ([, runQuery]) => {
  const pool = { query: vi.fn(runQuery) };

  for (const id of ['a', 'b', 'c']) notifyListeners(pool, [id]);
  await setImmediate();

  expect(pool.query.mock.calls.map(([{ values }]) => values[1])).toEqual([['a'], ['b', 'c']]);
});
