import { countRollCallPeople, MAX_ROLL_CALL_BATCH_SIZE } from '@gatebook/domain/rollCalls';

import { addRollCallPeople, createRollCall, finishRollCall } from '../api/rollCalls';
import { rollCallCollection } from '../caching/rollCallQueries';

// A retry resumes at the failed request. A full restart might never finish on a lossy connection.
const sentCountByPayload = new WeakMap();

/** Sends `people` in batches of MAX_ROLL_CALL_BATCH_SIZE, each with its own idempotency key. */
async function uploadRollCall(client, { id, recordId, siteId, payload }, requestOptions) {
  const { startedAt, people, ...finish } = payload;
  const buildOptions = (step) => ({
    ...requestOptions,
    headers: { 'Idempotency-Key': `${id}/${step}` },
  });

  if (!sentCountByPayload.has(payload)) {
    await createRollCall(client, { id: recordId, siteId, startedAt }, buildOptions('create'));
    sentCountByPayload.set(payload, 0);
  }
  while (sentCountByPayload.get(payload) < people.length) {
    const sentCount = sentCountByPayload.get(payload);
    const batch = people.slice(sentCount, sentCount + MAX_ROLL_CALL_BATCH_SIZE);
    await addRollCallPeople(client, recordId, batch, buildOptions(sentCount));
    sentCountByPayload.set(payload, sentCount + batch.length);
  }
  return finishRollCall(client, recordId, finish, buildOptions('finish'));
}

export const rollCallActionTypes = {
  'rollCall.save': {
    collection: rollCallCollection,
    createsRecord: true,
    sendAction: uploadRollCall,
    applyAction: (_rollCall, { recordId, siteId, userId, userName, payload }) => ({
      ...payload,
      ...countRollCallPeople(payload.people),
      id: recordId,
      siteId,
      guardId: userId,
      guardName: userName,
    }),
    describeAction({ payload }) {
      const { safeCount, personCount } = countRollCallPeople(payload.people);
      return { title: `Roll call: ${safeCount} of ${personCount} safe` };
    },
  },
};

export function buildSaveRollCallAction({ id, startedAt, finishedAt, listUpdatedAt, people }) {
  return {
    type: 'rollCall.save',
    recordId: id,
    payload: {
      startedAt,
      finishedAt,
      listUpdatedAt,
      people: people.map(({ phone, ...person }) => person),
    },
  };
}
