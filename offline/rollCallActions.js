import {
  countRollCallPeople,
  getLastMarkedAt,
  getLatestTime,
  MAX_ROLL_CALL_BATCH_SIZE,
  pickPersonDetails,
} from '@gatebook/domain/rollCalls';

import {
  addRollCallPeople,
  createRollCall,
  finishRollCall,
  recordRollCallExport,
} from '../api/rollCalls';
import { rollCallCollection } from '../caching/rollCallQueries';
import { formatCount } from '../utils/text';

// At 3 bytes a character, this is below the server's 100 kB body limit.
const MAX_BATCH_JSON_LENGTH = 30_000;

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
  await finishRollCall(client, recordId, finish, buildOptions('finish'));
}

/** A roll call that names no evacuation shows as its own until the server has assigned one. */
function buildRollCall({ recordId: id, siteId, userId, userName }, fields) {
  const { startedAt, assemblyPoint, evacuationId = id } = fields;
  return {
    id,
    siteId,
    evacuationId,
    assemblyPoint,
    guardId: userId,
    guardName: userName,
    startedAt,
  };
}

function applyPeople(rollCall, people) {
  return {
    ...rollCall,
    people: [...(rollCall.people ?? []), ...people],
    lastMarkedAt: getLatestTime(rollCall.lastMarkedAt, getLastMarkedAt(people)),
  };
}

// No action resolves with its response, whose people can exceed the size of one stored value.
const commonType = { collection: rollCallCollection, ignoresWriteLimit: true };
const observationType = { ...commonType, isReplayedWhenRejected: () => true };

const peopleActionType = {
  ...observationType,
  sendAction: (client, { recordId, payload }, options) =>
    addRollCallPeople(client, recordId, payload.people, options),
  applyAction: (rollCall, { payload }) => rollCall && applyPeople(rollCall, payload.people),
};

export const rollCallActionTypes = {
  'rollCall.start': {
    ...observationType,
    createsRecord: true,
    sendAction: (client, { recordId: id, siteId, payload }, options) =>
      createRollCall(client, { ...payload.body, id, siteId }, options),
    applyAction: (rollCall, action) => rollCall ?? buildRollCall(action, action.payload.body),
    describeAction: () => ({ title: 'Start roll call' }),
  },

  'rollCall.addPeople': {
    ...peopleActionType,
    describeAction: ({ payload }) => ({
      title: `Roll call: list of ${formatCount(payload.people.length, 'person', 'people')}`,
    }),
  },

  'rollCall.mark': {
    ...peopleActionType,
    describeAction({ payload }) {
      const [{ fullName, safeAt }] = payload.people;
      return { title: `Roll call: ${fullName} is ${safeAt ? 'safe' : 'missing'}` };
    },
  },

  'rollCall.finish': {
    ...observationType,
    sendAction: (client, { recordId, payload }, options) =>
      finishRollCall(client, recordId, payload.body, options),
    applyAction: (rollCall, { payload }) => rollCall && { ...rollCall, ...payload.body },
    describeAction: () => ({ title: 'Finish roll call' }),
  },

  // It has its own collection, so that it does not mark the roll call as pending.
  'rollCallExport.create': {
    collection: { name: 'roll-call-exports', isMemoryOnly: true },
    sendAction: (client, { siteId, createdAt: exportedAt, payload: { startedAt } }, options) =>
      recordRollCallExport(client, { siteId, startedAt, exportedAt }, options),
    applyAction: (record) => record,
    describeAction: () => ({ title: 'Roll call shared as a PDF' }),
  },

  // A whole finished roll call, as release 1.0.0 queued it.
  'rollCall.save': {
    ...commonType,
    createsRecord: true,
    sendAction: uploadRollCall,
    applyAction: (rollCall, action) => ({
      ...(rollCall ?? buildRollCall(action, action.payload)),
      ...action.payload,
    }),
    describeAction({ payload }) {
      const { safeCount, personCount } = countRollCallPeople(payload.people);
      return { title: `Roll call: ${safeCount} of ${personCount} safe` };
    },
  },
};

function buildRequestPerson(person, times) {
  return { id: person.id, ...pickPersonDetails(person), ...times };
}

function splitIntoBatches(people) {
  const batches = [];
  let jsonLength = Infinity;
  for (const person of people) {
    const personLength = JSON.stringify(person).length;
    jsonLength += personLength;
    if (jsonLength > MAX_BATCH_JSON_LENGTH || batches.at(-1).length === MAX_ROLL_CALL_BATCH_SIZE) {
      batches.push([]);
      jsonLength = personLength;
    }
    batches.at(-1).push(person);
  }
  return batches;
}

/** @param {import('../api/schema').NewRollCall} body */
export function buildStartRollCallAction(rollCallId, body) {
  return { type: 'rollCall.start', recordId: rollCallId, payload: { body } };
}

/** Returns one action for each request. A null `safeAt` is omitted, since it would remove a mark. */
export function buildAddPeopleActions(rollCallId, people) {
  const requestPeople = people.map((person) =>
    buildRequestPerson(person, person.safeAt && { safeAt: person.safeAt })
  );
  return splitIntoBatches(requestPeople).map((batch) => ({
    type: 'rollCall.addPeople',
    recordId: rollCallId,
    payload: { people: batch },
  }));
}

/** @param {{safeAt?: string, withdrawnAt?: string}} times */
export function buildMarkAction(rollCallId, person, times) {
  const people = [buildRequestPerson(person, times)];
  return { type: 'rollCall.mark', recordId: rollCallId, payload: { people } };
}

/** @param {import('../api/schema').RollCallFinish} body */
export function buildFinishRollCallAction(rollCallId, body) {
  return { type: 'rollCall.finish', recordId: rollCallId, payload: { body } };
}

export function buildRecordExportAction(exportId, { startedAt }) {
  return { type: 'rollCallExport.create', recordId: exportId, payload: { startedAt } };
}
