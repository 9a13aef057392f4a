import { getSuccessBody } from './fixtures.js';

export function buildFeeCollection(visit, fields) {
  return {
    siteId: visit.siteId,
    visitId: visit.id,
    method: 'cash',
    amountMinor: 6000,
    currency: 'MYR',
    ...fields,
  };
}

export function createFeeCollection(guard, visit, fields) {
  return getSuccessBody(guard.post('/fee-collections', buildFeeCollection(visit, fields)));
}
