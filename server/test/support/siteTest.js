import { test as baseTest } from 'vitest';

import { createSite, createUser } from './fixtures.js';

/** `test` with a new site and its signed-in staff. Each fixture is created when a test names it. */
export const test = baseTest
  .extend('site', () => createSite())
  .extend('otherSite', () => createSite({ name: 'North Depot' }))
  .extend('guard', ({ site }) => createUser('guard', [site], { displayName: 'Amir Rahman' }))
  .extend('otherGuard', ({ site }) => createUser('guard', [site]))
  .extend('supervisor', ({ site }) => createUser('supervisor', [site]))
  .extend('admin', ({ site }) => createUser('admin', [site]))
  .extend('otherSiteAdmin', ({ otherSite }) => createUser('admin', [otherSite]));
