import { randomUUID } from 'node:crypto';

import * as fixtures from '../siteLogFixtures.js';
import { buildDatedListRequest, defineRecordRequest, TIMESTAMP } from './commonValues.js';

const createNote = ({ guard }) => fixtures.createNote(guard);
const createOrder = ({ supervisor }) => fixtures.createOrder(supervisor);

export const siteLogRequests = {
  listSiteNotes: (staff) => buildDatedListRequest(staff, { isPinned: 'false' }),
  createSiteNote: ({ guard }) => ({
    body: fixtures.buildNote(guard, { id: randomUUID(), createdAt: TIMESTAMP }),
  }),
  'createSiteNote (pinned)': ({ guard }) => ({
    body: fixtures.buildNote(guard, { isPinned: true }),
  }),
  async markSiteNotesRead(staff) {
    const { id, siteId, revision } = await createNote(staff);
    return { body: { siteId, notes: [{ id, revision }] } };
  },
  getSiteNote: defineRecordRequest(createNote),
  updateSiteNote: defineRecordRequest(createNote, { body: { text: 'Key 14 is back' } }),
  'updateSiteNote (pin)': defineRecordRequest(createNote, { body: { isPinned: true } }),
  deleteSiteNote: defineRecordRequest(createNote),
  acknowledgeSiteNote: defineRecordRequest(createOrder, {
    body: { revision: 1, acknowledgedAt: TIMESTAMP },
  }),
};
