import { test as baseTest } from 'vitest';

import { createSite, createUser } from './fixtures.js';

/** Extends `test` with lazily created fixtures for two sites and their signed-in users. */
export const test = baseTest
  .extend('site', () => createSite())
  .extend('otherSite', () => createSite({ name: 'North Depot' }))
  .extend('guard', ({ site }) => createUser('guard', [site], { displayName: 'Amir Rahman' }))
  .extend('otherGuard', ({ site }) => createUser('guard', [site]))
  .extend('supervisor', ({ site }) => createUser('supervisor', [site]))
  .extend('admin', ({ site }) => createUser('admin', [site]))
  .extend('otherSiteAdmin', ({ otherSite }) => createUser('admin', [otherSite]));
