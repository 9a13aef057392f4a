import { randomUUID } from 'node:crypto';

import { isOnSite, listVisits, submitObservation } from './visits';
import { buildWalkInAction } from '../../support/visitActionSteps';

function addDuplicateId(sequence, duplicateId) {
  sequence.visitorIds.push(duplicateId);
  sequence.personIdByDuplicateId[duplicateId] = sequence.duplicatedVisitor.id;
}

/** One person with two visitor records. No step edits their name or email. */
async function createRecords(sequence) {
  const { site, supervisor, nameSuffix } = sequence;
  const visitor = {
    id: randomUUID(),
    siteId: site.id,
    fullName: `Helen Okafor ${nameSuffix}`,
    email: 'helen@example.com',
  };
  Object.assign(sequence, { duplicatedVisitor: visitor, duplicateId: randomUUID() });
  sequence.visitorIds.push(visitor.id);
  addDuplicateId(sequence, sequence.duplicateId);
  await supervisor.post('/visitors', visitor);
  await supervisor.post('/visitors', { ...visitor, id: sequence.duplicateId });
}

/** The guard selects either record, or types the details. Another gate may have done so too. */
async function registerDuplicatedVisitor(sequence, { device, pickOption }) {
  const { id: personId, fullName, email } = sequence.duplicatedVisitor;
  const onSiteVisits = listVisits(sequence, device, isOnSite);
  if (onSiteVisits.some(({ visitorId }) => sequence.getPersonId(visitorId) === personId)) return;
  const id = pickOption([personId, sequence.duplicateId, randomUUID()]);
  if (!sequence.visitorIds.includes(id)) addDuplicateId(sequence, id);
  const fields = { visitor: { id, fullName, email }, expectedValues: {}, mergesDuplicates: true };
  const actionInput = buildWalkInAction(device, fullName, fields);
  await submitObservation(sequence, device, actionInput, { kind: 'arrival', visitorId: id });
}

/** The screen needs a connection, so the supervisor's own API session does this. */
async function mergeVisitors({ supervisor, duplicatedVisitor, duplicateId }) {
  await supervisor.post(`/visitors/${duplicatedVisitor.id}/merge`, { duplicateId });
}

export const duplicateVisitorFeature = {
  createRecords,
  steps: {
    registerDuplicatedVisitor: { weight: 8, runStep: registerDuplicatedVisitor },
    mergeVisitors: { weight: 2, runStep: mergeVisitors },
  },
};
