import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import {
  MEMORY_BUDGET_MB,
  RESERVATION_TIMEOUT_MS,
  reserveMemory,
} from '../../src/http/memoryBudget.js';
import { createImportThread } from '../../src/imports/importThread.js';
import { encodePhoto } from '../../src/media/photoEncoding.js';
import { renderInThread } from '../../src/reports/renderThread.js';
import { waitUntil } from '../support/waitUntil.js';

async function exhaustBudget() {
  onTestFinished(await reserveMemory({ sizeMb: MEMORY_BUDGET_MB, errorCode: 'exports_busy' }));
}

async function encodeSquarePhoto(sidePx) {
  const create = { width: sidePx, height: sidePx, channels: 3, background: 'teal' };
  return encodePhoto(await sharp({ create }).jpeg().toBuffer(), 100);
}

test.for([
  ['a report', 'exports_busy', () => renderInThread('pdf', {}).next()],
  ['an import', 'imports_busy', () => createImportThread().runImport({})],
  ['a large photo', 'uploads_busy', () => encodeSquarePhoto(1601)],
])('rejects %s with %s when the budget stays exhausted', async ([, code, runTask]) => {
  await exhaustBudget();
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => vi.useRealTimers());

  const errorPromise = runTask().catch((error) => error);
  await waitUntil(() => vi.getTimerCount() > 0);
  vi.advanceTimersByTime(RESERVATION_TIMEOUT_MS);

  expect(await errorPromise).toMatchObject({ status: 429, code });
});

test("encodes a photo of the app's size while the budget is exhausted", async () => {
  await exhaustBudget();

  expect(await encodeSquarePhoto(1600)).toHaveProperty('thumbnail');
});
