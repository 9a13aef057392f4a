import { randomUUID } from 'node:crypto';

import { getSuccessBody } from '../fixtures.js';
import * as fixtures from '../incidentFixtures.js';
import {
  buildDatedListRequest,
  defineRecordRequest,
  LATER_TIMESTAMP,
  REASON,
  TIMESTAMP,
} from './commonValues.js';
import { createClockIn } from './timeClockRequests.js';

export const PHOTO = await fixtures.createImage().jpeg().toBuffer();

export function createIncident({ guard }) {
  return fixtures.createIncident(guard);
}

async function createClosedIncident(staff) {
  return fixtures.closeIncident(staff.supervisor, await createIncident(staff));
}

async function createMedia({ guard }, parentField) {
  const id = randomUUID();
  await getSuccessBody(fixtures.postMedia(guard, { id, ...parentField }));
  return { id };
}

async function createPhoto(staff) {
  return createMedia(staff, { incidentId: (await createIncident(staff)).id });
}

async function createSelfie(staff) {
  return createMedia(staff, { timeEntryId: (await createClockIn(staff)).id });
}

export const incidentRequests = {
  listIncidents: (staff) => buildDatedListRequest(staff, { status: 'open', severity: 'high' }),
  createIncident: ({ guard }) => ({
    body: fixtures.buildIncident(guard, {
      id: randomUUID(),
      createdAt: TIMESTAMP,
      occurredAt: TIMESTAMP,
    }),
  }),
  getIncident: defineRecordRequest(createIncident),
  updateIncident: defineRecordRequest(createIncident, {
    body: { category: 'safety', severity: 'low', locationText: 'Stair B', description: 'Spill' },
  }),
  'updateIncident (close)': defineRecordRequest(createIncident, {
    body: { status: 'closed', closedAt: LATER_TIMESTAMP, closingNote: 'Padlock replaced' },
  }),
  deleteIncident: defineRecordRequest(createIncident),
  'deleteIncident (closed)': defineRecordRequest(createClosedIncident),
  'deleteIncident (critical)': defineRecordRequest(
    ({ guard }) => fixtures.createIncident(guard, { severity: 'critical' }),
    { query: { reason: REASON } }
  ),
  async addIncidentComment(staff) {
    const { id } = await createIncident(staff);
    return {
      params: { id },
      body: { id: randomUUID(), text: 'Police called', createdAt: TIMESTAMP },
    };
  },

  async uploadMedia(staff) {
    const { id: incidentId } = await createIncident(staff);
    return { body: { id: randomUUID(), incidentId, queuedAt: TIMESTAMP }, file: PHOTO };
  },
  async 'uploadMedia (selfie)'(staff) {
    const { id: timeEntryId } = await createClockIn(staff);
    return { body: { timeEntryId }, file: PHOTO };
  },
  getMedia: defineRecordRequest(createPhoto),
  'getMedia (selfie)': defineRecordRequest(createSelfie),
  getMediaThumbnail: defineRecordRequest(createPhoto),
  'getMediaThumbnail (selfie)': defineRecordRequest(createSelfie),
  deleteMedia: defineRecordRequest(createPhoto),
};
