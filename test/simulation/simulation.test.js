import * as fc from 'fast-check';

import { FEATURES } from './features';
import { runSequence } from './runSequence';
import { DEVICE_INDEXES, startSimulatedSite } from './simulatedSite';
import { runCleanups } from '../support/cleanup';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 30);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const MAX_STEP_COUNT = 30;
const TIMEOUT_PER_RUN_MS = 60_000;
// A new site needs several password hashes, and an old one makes each comparison longer.
const SEQUENCES_PER_SITE = 20;

const stepNameArbitrary = fc.oneof(
  ...FEATURES.flatMap((feature) => Object.entries(feature.steps)).map(([name, { weight }]) => ({
    weight,
    arbitrary: fc.constant(name),
  }))
);

const stepArbitrary = fc.record({
  name: stepNameArbitrary,
  deviceIndex: fc.constantFrom(...DEVICE_INDEXES),
  // Most steps select the same record. 60 values divide evenly among up to 6 items.
  recordIndex: fc.oneof(fc.constant(0), fc.nat(59)),
  optionIndex: fc.nat(59),
});

const planArbitrary = fc.record({
  offlineIndexes: fc.subarray(DEVICE_INDEXES, { minLength: 2 }),
  steps: fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
  reconnectionOrder: fc.shuffledSubarray(DEVICE_INDEXES, { minLength: DEVICE_INDEXES.length }),
});

test(
  'every invariant holds after random work on three devices that then reconnect',
  async () => {
    let simulatedSite;
    let remainingCount = 0;

    async function checkPlan(plan) {
      if (remainingCount === 0) {
        await runCleanups();
        simulatedSite = await startSimulatedSite();
        remainingCount = SEQUENCES_PER_SITE;
      }
      const nextCount = remainingCount - 1;
      // After a failure or a timeout, the shorter plans that are tried next need new devices.
      remainingCount = 0;
      await runSequence(simulatedSite, plan);
      remainingCount = nextCount;
    }

    await fc.assert(fc.asyncProperty(planArbitrary, checkPlan), {
      numRuns: RUN_COUNT,
      seed: SEED,
      timeout: TIMEOUT_PER_RUN_MS,
      unbiased: true,
      includeErrorInReport: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS
);
