import { randomUUID } from 'node:crypto';

import { expectArrivalsToBeOnSiteOnce } from './visitInvariants';
import { checkOutVisitor, isOnSite, listVisits, submitObservation } from './visits';
import { recurringPassCollection } from '../../../caching/recurringPassQueries';
import { buildRecurringPass } from '../../../dev/sampleData/recurringPasses';
import {
  buildDeletePassAction,
  buildRevokePassAction,
} from '../../../offline/recurringPassActions';
import { buildCheckInAction, buildPassVisit } from '../../../offline/visitActions';
import { isConfirmed } from '../Sequence';

async function createRecords(sequence) {
  const body = buildRecurringPass(sequence.site, 'Ana Costa');
  const { visitorId } = await sequence.supervisor.post('/recurring-passes', body);
  sequence.holderIds = [visitorId];
}

function findPass({ holderIds }, device) {
  return device
    .getVisibleRecords(recurringPassCollection)
    .find((pass) => holderIds.includes(pass.visitorId));
}

async function checkInHolder(sequence, { device }) {
  const pass = findPass(sequence, device);
  if (!pass || pass.revokedAt) return;
  const visit = buildPassVisit(pass, randomUUID());
  const actionInput = buildCheckInAction(visit, { checkInAt: device.getTimestamp() });
  const observation = { kind: 'arrival', visitorId: pass.visitorId };
  await submitObservation(sequence, device, actionInput, observation);
}

function scanRecurringPass(sequence, choices) {
  const { holderIds: visitorIds } = sequence;
  return listVisits({ visitorIds }, choices.device, isOnSite).length > 0
    ? checkOutVisitor(sequence, choices, visitorIds)
    : checkInHolder(sequence, choices);
}

async function invalidateRecurringPass(sequence, { device, pickOption }) {
  const pass = findPass(sequence, device);
  const buildAction = pickOption([buildRevokePassAction, buildDeletePassAction]);
  if (pass) await isConfirmed(device.submitAction(buildAction(pass)));
}

function expectHoldersToBeOnSiteOnce(sequence, serverState) {
  expectArrivalsToBeOnSiteOnce(sequence, serverState, sequence.holderIds);
}

export const recurringPassFeature = {
  collections: [{ collection: recurringPassCollection }],
  createRecords,
  steps: {
    scanRecurringPass: { weight: 16, runStep: scanRecurringPass },
    invalidateRecurringPass: { weight: 1, runStep: invalidateRecurringPass },
  },
  invariants: [expectHoldersToBeOnSiteOnce],
};
