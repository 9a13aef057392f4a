import { openApiSession } from './apiSession.js';

/** A storage key contains this once the working set is loaded. Screen and e2e tests wait for it. */
export const WORKING_SET_KEY_PART = '/position';

/**
 * Signs in through the API, and returns what the app stores after a sign-in: the `token`, and the
 * key-value pairs of `storageEntries`. The selected site is the first of `siteIds`.
 */
export async function createStoredSession(baseUrl, { email, siteIds }) {
  const { token, get } = await openApiSession(baseUrl, email);
  const [user, { items: sites }] = await Promise.all([get('/auth/me'), get('/sites')]);
  const storageEntries = [
    ['session', JSON.stringify({ user, sites, siteId: siteIds[0] })],
    ['tokenIndex', JSON.stringify([{ userId: user.id, isRetired: false }])],
  ];
  return { token, storageEntries };
}
