import { getMatch } from '../watchlist/matchService.js';
import { denialSchema, matchSchema } from '../watchlist/schemas.js';
import { recordDenial } from './service.js';

export const denialRoute = {
  operationId: 'createWatchlistRefusal',
  summary: 'Record that a visitor was turned away; an admission is part of its check-in',
  method: 'post',
  path: '/watchlist-matches',
  role: 'guard',
  isFieldWork: true,
  body: denialSchema,
  response: matchSchema,
  status: 201,
  writeRecord: recordDenial,
  readRecord: getMatch,
};
