import { buildPage } from '../http/pagination.js';
import { idParamsSchema } from '../http/schemas.js';
import { selectEntries } from './entryQueries.js';
import { createEntry, deleteEntry, getEntry, updateEntry } from './entryService.js';
import { selectMatches } from './matchQueries.js';
import { getMatch } from './matchService.js';
import * as schemas from './schemas.js';

export const watchlistRoutes = [
  {
    operationId: 'listWatchlistEntries',
    summary: "List a site's watchlist entries, newest first, expired ones included",
    method: 'get',
    path: '/watchlist-entries',
    role: 'guard',
    query: schemas.listWatchlistSchema,
    response: schemas.entryPageSchema,
    async handleRequest({ db, query }) {
      const rows = await selectEntries(db, query);
      return buildPage(rows, query.limit, ({ createdAt, id }) => ({ timestamp: createdAt, id }));
    },
  },
  {
    operationId: 'createWatchlistEntry',
    summary: 'Add a watchlist entry',
    method: 'post',
    path: '/watchlist-entries',
    role: 'supervisor',
    body: schemas.createEntrySchema,
    response: schemas.entrySchema,
    status: 201,
    writeRecord: createEntry,
    readRecord: getEntry,
  },
  {
    operationId: 'getWatchlistEntry',
    summary: 'Get a watchlist entry',
    method: 'get',
    path: '/watchlist-entries/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.entrySchema,
    handleRequest: ({ db, user, params }) => getEntry(db, user, params.id),
  },
  {
    operationId: 'updateWatchlistEntry',
    summary: 'Edit a watchlist entry',
    method: 'patch',
    path: '/watchlist-entries/:id',
    role: 'supervisor',
    params: idParamsSchema,
    body: schemas.updateEntrySchema,
    response: schemas.entrySchema,
    writeRecord: updateEntry,
    readRecord: getEntry,
  },
  {
    operationId: 'deleteWatchlistEntry',
    summary: 'Delete a watchlist entry, keeping its matches',
    method: 'delete',
    path: '/watchlist-entries/:id',
    role: 'supervisor',
    params: idParamsSchema,
    writeRecord: deleteEntry,
  },
  {
    operationId: 'listWatchlistMatches',
    summary: "List a site's watchlist matches, newest first",
    method: 'get',
    path: '/watchlist-matches',
    role: 'supervisor',
    query: schemas.listWatchlistSchema,
    response: schemas.matchPageSchema,
    async handleRequest({ db, query }) {
      const rows = await selectMatches(db, query);
      return buildPage(rows, query.limit, ({ occurredAt, id }) => ({ timestamp: occurredAt, id }));
    },
  },
  {
    operationId: 'getWatchlistMatch',
    summary: 'Get a watchlist match',
    method: 'get',
    path: '/watchlist-matches/:id',
    role: 'guard',
    params: idParamsSchema,
    response: schemas.matchSchema,
    handleRequest: ({ db, user, params }) => getMatch(db, user, params.id),
  },
];
