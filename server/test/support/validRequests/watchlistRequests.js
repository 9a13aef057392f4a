import { randomUUID } from 'node:crypto';

import { buildDenial, createDenial, createWatchlistEntry } from '../watchlistFixtures.js';
import { buildListRequest, defineRecordRequest, REASON, TIMESTAMP } from './commonValues.js';
import { VISITOR_FIELDS } from './visitRequests.js';

const ENTRY_FIELDS = {
  fullName: 'Berg, Jonas',
  phone: '555 0100',
  email: 'jb@example.com',
  plate: 'JB 77',
  reason: REASON,
  expiresAt: TIMESTAMP,
};

function createEntry({ supervisor }) {
  return createWatchlistEntry(supervisor);
}

async function createMatch(staff) {
  return createDenial(staff.guard, await createEntry(staff));
}

export const watchlistRequests = {
  listWatchlistEntries: buildListRequest,
  createWatchlistEntry: ({ site }) => ({
    body: { id: randomUUID(), siteId: site.id, ...ENTRY_FIELDS },
  }),
  getWatchlistEntry: defineRecordRequest(createEntry),
  updateWatchlistEntry: defineRecordRequest(createEntry, { body: ENTRY_FIELDS }),
  deleteWatchlistEntry: defineRecordRequest(createEntry),

  listWatchlistMatches: buildListRequest,
  createWatchlistRefusal: async (staff) => ({
    body: buildDenial(await createEntry(staff), {
      id: randomUUID(),
      visitor: { id: randomUUID(), ...VISITOR_FIELDS },
      visitId: randomUUID(),
      plate: 'WXY 4821',
      occurredAt: TIMESTAMP,
    }),
  }),
  getWatchlistMatch: defineRecordRequest(createMatch),
};
