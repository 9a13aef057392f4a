import { randomUUID } from 'node:crypto';

import { isOnSite, listVisits } from './visits';
import { collectedFeeCollection } from '../../../caching/feeCollectionQueries';
import { buildCollectFeeAction } from '../../../offline/feeCollectionActions';

async function createRecords(sequence) {
  sequence.payments = [];
}

/** The other features check the visit out, correct it or delete it, in any order. */
async function collectFee(sequence, { device, pickRecord, pickOption }) {
  const visit = pickRecord(listVisits(sequence, device, isOnSite));
  if (!visit) return;
  const id = randomUUID();
  const payment = { method: pickOption(['cash', 'card']), amountMinor: 2000, currency: 'MYR' };
  const body = { ...payment, collectedAt: device.getTimestamp() };
  await device.submitAction(buildCollectFeeAction(id, visit, body));
  sequence.payments.push({ ...payment, id, guardId: device.getActiveUserId() });
}

function findPayment(records, id) {
  return records[collectedFeeCollection.name].find((payment) => payment.id === id);
}

function expectPaymentsToBeUnchanged({ payments }, { records }) {
  expect(payments.map(({ id }) => findPayment(records, id))).toMatchObject(payments);
}

function expectDifferencesToBeReviewed({ payments }, { records, reviewItems }) {
  const storedPayments = payments.map(({ id }) => findPayment(records, id));

  function differsFromFee({ visitId }) {
    const visit = records.visits.find(({ id }) => id === visitId);
    const paidMinor = storedPayments
      .filter((payment) => payment.visitId === visitId)
      .reduce((sum, { amountMinor }) => sum + amountMinor, 0);
    return visit?.status !== 'on_site' && paidMinor !== visit?.parkingFeeMinor;
  }

  const isReviewed = (payment) => reviewItems.some(({ id }) => id === payment.id);
  expect(storedPayments.filter(differsFromFee).filter((payment) => !isReviewed(payment))).toEqual(
    []
  );
}

export const feeCollectionFeature = {
  collections: [{ collection: collectedFeeCollection }],
  createRecords,
  steps: { collectFee: { weight: 6, runStep: collectFee } },
  invariants: [expectPaymentsToBeUnchanged, expectDifferencesToBeReviewed],
};
