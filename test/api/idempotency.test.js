import { randomUUID } from 'node:crypto';

import { createIdempotencyScope } from '../../api/idempotency';
import { ignoreError } from '../../utils/async';

/** Sends each `[body, isAnswered]` in order, and returns the number of distinct keys. */
async function countKeys(writes) {
  const request = jest.fn();
  const client = createIdempotencyScope(randomUUID)({ request });
  for (const [body, isAnswered] of writes) {
    if (!isAnswered) request.mockRejectedValueOnce(new Error('Timeout'));
    await client.patch('/users/1', body).catch(ignoreError);
  }
  return new Set(request.mock.calls.map(([{ headers }]) => headers['Idempotency-Key'])).size;
}

const DEACTIVATION = { isActive: false };
const REACTIVATION = { isActive: true };

test('reuses the key for the retry of a failed write', async () => {
  expect(
    await countKeys([
      [DEACTIVATION, false],
      [DEACTIVATION, true],
    ])
  ).toBe(1);
});

test('creates a key for the repetition of a successful write', async () => {
  expect(
    await countKeys([
      [DEACTIVATION, true],
      [DEACTIVATION, true],
    ])
  ).toBe(2);
});

test('creates a key when another write precedes the retry', async () => {
  expect(
    await countKeys([
      [DEACTIVATION, false],
      [REACTIVATION, false],
      [DEACTIVATION, true],
    ])
  ).toBe(3);
});
