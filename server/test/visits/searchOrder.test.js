import * as fc from 'fast-check';
import { expect } from 'vitest';

import { FUZZ_SEED } from '../support/fuzzSeed.js';
import { test } from '../support/siteTest.js';
import { buildVisitor, createCompletedVisit, listVisitorNames } from '../support/visitFixtures.js';

const VISIT_COUNT = 60;
const VISIT_INTERVAL_MS = 3.5 * 24 * 60 * 60 * 1000;
const NEWEST_VISIT_MS = Date.parse('2026-06-01T00:00:00Z');

// With a 3-character alphabet, a name often contains a term's n-grams but not the term.
function createTextArbitrary(minLength, maxLength) {
  return fc.string({ unit: fc.constantFrom('a', 'b', '王'), minLength, maxLength, size: 'max' });
}

test("paginated search results equal a substring filter's, newest first", async ({ guard }) => {
  const names = fc.sample(createTextArbitrary(12, 30), { numRuns: VISIT_COUNT, seed: FUZZ_SEED });
  for (const [index, name] of names.entries()) {
    const checkInAt = new Date(NEWEST_VISIT_MS - index * VISIT_INTERVAL_MS);
    await createCompletedVisit(guard, { visitor: buildVisitor(name), checkInAt });
  }

  const property = fc.asyncProperty(
    fc.oneof(createTextArbitrary(2, 6), fc.constantFrom(...names)),
    fc.integer({ min: 1, max: 10 }),
    async (q, limit) => {
      const expectedNames = names.filter((name) => name.includes(q));

      expect(await listVisitorNames(guard, { q, limit })).toEqual(expectedNames);
    }
  );

  await fc.assert(property, { seed: FUZZ_SEED });
});
