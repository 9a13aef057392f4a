import { FEE_METHOD_LABELS } from '@gatebook/domain/feeCollections';

import { createFeeCollection } from '../api/feeCollections';
import { collectedFeeCollection } from '../caching/feeCollectionQueries';
import { formatMoney } from '../utils/money';
import { joinParts } from '../utils/text';

function buildRequestBody({ recordId, parentRecordId, siteId, payload }) {
  return { ...payload.body, id: recordId, siteId, visitId: parentRecordId };
}

export const feeCollectionActionTypes = {
  'feeCollection.create': {
    collection: collectedFeeCollection,
    createsRecord: true,
    sendAction: (client, action, options) =>
      createFeeCollection(client, buildRequestBody(action), options),
    applyAction: (feeCollection, action) =>
      feeCollection ?? {
        ...buildRequestBody(action),
        guardId: action.userId,
        guardName: action.userName,
      },
    isReplayedWhenRejected: () => true,
    describeAction: ({ payload: { visitorName, body } }) => ({
      title: `Parking fee: ${visitorName}`,
      details: joinParts(
        FEE_METHOD_LABELS[body.method],
        formatMoney(body.amountMinor, body.currency),
        body.waiverReason
      ),
    }),
  },
};

/** @param {{method, amountMinor, currency, collectedAt, waiverReason?}} body */
export function buildCollectFeeAction(feeCollectionId, visit, body) {
  return {
    type: 'feeCollection.create',
    recordId: feeCollectionId,
    parentRecordId: visit.id,
    payload: { visitorName: visit.visitor.fullName, body },
  };
}
