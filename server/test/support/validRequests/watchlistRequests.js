import { randomUUID } from 'node:crypto';

import { buildRefusal, createRefusal, createWatchlistEntry } from '../watchlistFixtures.js';
import { buildListRequest, REASON, targetRecord, TIMESTAMP } from './commonValues.js';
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
  return createRefusal(staff.guard, await createEntry(staff));
}

export const watchlistRequests = {
  listWatchlistEntries: buildListRequest,
  createWatchlistEntry: ({ site }) => ({
    body: { id: randomUUID(), siteId: site.id, ...ENTRY_FIELDS },
  }),
  getWatchlistEntry: targetRecord(createEntry),
  updateWatchlistEntry: targetRecord(createEntry, { body: ENTRY_FIELDS }),
  deleteWatchlistEntry: targetRecord(createEntry),

  listWatchlistMatches: buildListRequest,
  createWatchlistRefusal: async (staff) => ({
    body: buildRefusal(await createEntry(staff), {
      id: randomUUID(),
      visitor: { id: randomUUID(), ...VISITOR_FIELDS },
      visitId: randomUUID(),
      plate: 'WXY 4821',
      occurredAt: TIMESTAMP,
    }),
  }),
  getWatchlistMatch: targetRecord(createMatch),
};
