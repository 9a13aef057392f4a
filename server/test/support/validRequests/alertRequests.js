import { randomUUID } from 'node:crypto';

import { listAlerts, raiseSos } from '../alertFixtures.js';
import { createIncident } from '../incidentFixtures.js';
import {
  defineRecordRequest,
  LATER_TIMESTAMP,
  TIMESTAMP,
  buildListRequest,
} from './commonValues.js';

function createSos({ guard }) {
  return raiseSos(guard, { raisedAt: TIMESTAMP });
}

async function createIncidentAlert({ guard, supervisor }) {
  await createIncident(guard, { severity: 'critical' });
  const [alert] = await listAlerts(supervisor);
  return alert;
}

export const alertRequests = {
  listAlerts: (staff) => buildListRequest(staff, { status: 'open' }),
  'listAlerts (no siteId)': () => ({ query: { limit: 50 } }),
  raiseSos: ({ site }) => ({
    body: {
      id: randomUUID(),
      siteId: site.id,
      type: 'sos',
      raisedAt: TIMESTAMP,
      isFromLockedDevice: false,
    },
  }),
  getAlert: defineRecordRequest(createSos),
  'getAlert (incident)': defineRecordRequest(createIncidentAlert),
  addSosLocation: defineRecordRequest(createSos, {
    body: {
      position: { lat: 3.15, lng: 101.7, accuracyM: 12 },
      lastScan: { checkpointId: randomUUID(), scannedAt: TIMESTAMP },
    },
  }),
  reportSafe: defineRecordRequest(createSos, { body: { safeAt: LATER_TIMESTAMP } }),
  acknowledgeAlert: defineRecordRequest(createSos, { body: { acknowledgedAt: LATER_TIMESTAMP } }),
  resolveAlert: defineRecordRequest(createSos, { body: { resolvedAt: LATER_TIMESTAMP } }),
};
