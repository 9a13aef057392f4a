import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';

import { startEventReceiver } from '../eventReceiver.js';
import { getSuccessBody, SITE_FIELDS } from '../fixtures.js';
import { db } from '../testServer.js';
import { targetRecord } from './commonValues.js';

export const receiver = await startEventReceiver();

afterAll(async () => {
  // Without a link, no later retry connects to the released port.
  await db.query(`UPDATE sites SET access_control_ref = NULL`);
  await receiver.stopReceiver();
});

const LINK = { accessControlRef: receiver.url };
const GEOFENCE = { geofenceLat: 3.15, geofenceLng: 101.7, geofenceRadiusM: 300 };

function getSite({ site }) {
  return site;
}

function linkSite({ site, supervisor }) {
  return getSuccessBody(supervisor.patch(`/sites/${site.id}`, LINK));
}

export const siteRequests = {
  listSites: () => ({ query: { limit: 50 } }),
  listSiteDirectory: () => ({ query: { limit: 50 } }),
  createSite: () => ({ body: { id: randomUUID(), ...SITE_FIELDS, ...LINK } }),
  getSite: targetRecord(getSite),
  updateSite: targetRecord(getSite, { body: { name: 'East Wharf', timezone: 'Europe/Berlin' } }),
  'updateSite (geofence, link)': targetRecord(getSite, { body: { ...GEOFENCE, ...LINK } }),
  deleteSite: targetRecord(getSite),

  getAccessControlSecret: targetRecord(getSite),
  replaceAccessControlSecret: targetRecord(getSite),
  sendAccessControlTestEvent: targetRecord(linkSite),
};
