import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';

import { startEventReceiver } from '../eventReceiver.js';
import { createUniqueName, getSuccessBody, SITE_FIELDS } from '../fixtures.js';
import { db } from '../testServer.js';
import { defineRecordRequest } from './commonValues.js';

export const receiver = await startEventReceiver();

afterAll(async () => {
  // Clears the URLs, so that no later retry connects to the released port.
  await db.query(`UPDATE sites SET access_control_ref = NULL`);
  await receiver.stopReceiver();
});

const LINK = { accessControlRef: receiver.url };
const GEOFENCE = { geofenceLat: 3.15, geofenceLng: 101.7, geofenceRadiusM: 300 };
const RETENTION_POLICY = { visitorRetentionDays: 365, selfieRetentionDays: 90 };

function getSite({ site }) {
  return site;
}

function linkSite({ site, supervisor }) {
  return getSuccessBody(supervisor.patch(`/sites/${site.id}`, LINK));
}

export const siteRequests = {
  listSites: () => ({ query: { limit: 50 } }),
  listSiteDirectory: () => ({ query: { limit: 50 } }),
  createSite: () => ({
    body: { id: randomUUID(), ...SITE_FIELDS, ...LINK, name: createUniqueName('West Wharf') },
  }),
  getSite: defineRecordRequest(getSite),
  updateSite: ({ site }) => ({
    params: { id: site.id },
    body: { name: createUniqueName('East Wharf'), timezone: 'Europe/Berlin' },
  }),
  'updateSite (geofence, link)': defineRecordRequest(getSite, { body: { ...GEOFENCE, ...LINK } }),
  'updateSite (emergencies)': defineRecordRequest(getSite, {
    body: {
      accessControlEvents: ['alert.raised'],
      emergencyNumbers: [{ name: 'Police', phone: '999', acceptsTextMessages: false }],
    },
  }),
  deleteSite: defineRecordRequest(getSite),

  getRetentionPolicy: defineRecordRequest(getSite),
  previewRetentionPolicy: defineRecordRequest(getSite, { query: RETENTION_POLICY }),
  updateRetentionPolicy: defineRecordRequest(getSite, { body: RETENTION_POLICY }),

  getAccessControlSecret: defineRecordRequest(getSite),
  replaceAccessControlSecret: defineRecordRequest(getSite),
  sendAccessControlTestEvent: defineRecordRequest(linkSite),
};
