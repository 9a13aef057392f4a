import { listSiteItems } from '../localServer/apiSession.js';

/** The request body for the cash payment of a completed `visit`. */
export function buildFeeCollection(visit, fields) {
  return {
    siteId: visit.siteId,
    visitId: visit.id,
    method: 'cash',
    amountMinor: visit.parkingFeeMinor,
    currency: visit.parkingCurrency,
    collectedAt: visit.checkOutAt,
    ...fields,
  };
}

export async function seedFeeCollections({ site, guard, supervisor }) {
  await supervisor.patch(`/sites/${site.id}`, { guardsCollectFees: true });
  const visits = await listSiteItems(guard, '/visits', { status: 'completed' });
  for (const visit of visits.filter(({ parkingFeeMinor }) => parkingFeeMinor > 0)) {
    await guard.post('/fee-collections', buildFeeCollection(visit));
  }
}
