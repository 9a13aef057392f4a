import { findCheckpointByHash, getUnscannedCheckpoints } from '@gatebook/domain/patrols';
import { MINUTES_PER_DAY } from '@gatebook/domain/time';
import { compareTimeEntries } from '@gatebook/domain/timeEntries';
import { randomUUID } from 'node:crypto';

import { patrolRouteCollection, patrolSessionCollection } from '../../../caching/patrolQueries';
import { latestTimeEntryCollection } from '../../../caching/timeEntryQueries';
import { listSiteItems } from '../../../dev/localServer/apiSession';
import {
  createRouteWithCheckpoints,
  fetchPatrolSessions,
} from '../../../dev/sampleData/patrolBuilders';
import { buildPosition } from '../../../dev/sampleData/timeEntryBuilders';
import { loadColleagueShift } from '../../../offline/colleagueShift';
import {
  buildEndPatrolAction,
  buildScanAction,
  buildStartPatrolAction,
  buildUnverifiedScanAction,
} from '../../../offline/patrolActions';
import { buildCreateTimeEntryAction } from '../../../offline/timeEntryActions';
import { isConfirmed } from '../Sequence';
import { getUser } from '../simulatedSite';

/** A site has one route. Its `maxDurationMin` keeps the overdue job from raising an alert. */
async function createRecords(sequence) {
  if (!getRoute(sequence.devices[0])) {
    await createRouteWithCheckpoints(sequence, { maxDurationMin: MINUTES_PER_DAY });
  }
  sequence.checkpoints = await listSiteItems(sequence.supervisor, '/checkpoints');
  sequence.startedPatrols = [];
  sequence.scans = [];
  sequence.timeEntries = [];
}

async function fetchRecords({ supervisor }) {
  const [patrolSessions, timeEntries] = await Promise.all([
    fetchPatrolSessions(supervisor),
    listSiteItems(supervisor, '/time-entries'),
  ]);
  return { patrolSessions, timeEntries };
}

function getRoute(device) {
  return device.getVisibleRecords(patrolRouteCollection)[0];
}

function findOpenPatrol(device) {
  return device
    .getVisibleRecords(patrolSessionCollection)
    .find(({ guardId, endedAt }) => guardId === getUser(device).id && !endedAt);
}

async function sendAction({ stores: { outbox } }, actionInput) {
  await outbox.enqueueAction(actionInput);
  await outbox.processQueue();
}

async function startPatrol(sequence, device) {
  const id = randomUUID();
  await sendAction(device, buildStartPatrolAction(id, getRoute(device), device.getTimestamp()));
  sequence.startedPatrols.push({ id, guardId: getUser(device).id });
}

/** Scans the current label, which the device may not have pulled. Starts a patrol if none is open. */
async function scanLabel(sequence, { device, pickRecord }) {
  if (!findOpenPatrol(device)) await startPatrol(sequence, device);
  const session = findOpenPatrol(device);
  const checkpoint = session && pickRecord(getUnscannedCheckpoints(session));
  if (!checkpoint) return;
  const { qrValue, qrHash } = sequence.checkpoints.find(({ id }) => id === checkpoint.id);
  const scan = { qrValue, scannedAt: device.getTimestamp() };
  const actionInput = findCheckpointByHash(session, qrHash, getRoute(device).checkpoints)
    ? buildScanAction(session, checkpoint, scan)
    : buildUnverifiedScanAction(session, scan);
  await sendAction(device, actionInput);
  sequence.scans.push({ id: session.id, guardId: getUser(device).id, checkpointId: checkpoint.id });
}

async function endOwnPatrol(_sequence, { device }) {
  const session = findOpenPatrol(device);
  if (session) await sendAction(device, buildEndPatrolAction(session, device.getTimestamp()));
}

async function endPatrolAsSupervisor({ supervisor }, { pickRecord }) {
  const sessions = await listSiteItems(supervisor, '/patrol-sessions', { status: 'in_progress' });
  const session = pickRecord(sessions);
  if (session) await supervisor.post(`/patrol-sessions/${session.id}/end`, { reason: 'No answer' });
}

async function replaceLabel({ supervisor, checkpoints }, { device, pickRecord }) {
  const checkpointId = pickRecord(getRoute(device).checkpointIds);
  Object.assign(
    checkpoints.find(({ id }) => id === checkpointId),
    await supervisor.post(`/checkpoints/${checkpointId}/regenerate-qr-value`, {})
  );
}

async function submitTimeEntry(sequence, device, { author, kind }) {
  const [id, at] = [randomUUID(), device.getTimestamp()];
  const actionInput = buildCreateTimeEntryAction(id, { kind, at, ...buildPosition(sequence.site) });
  if (await isConfirmed(device.submitAction({ ...actionInput, author }))) {
    sequence.timeEntries.push({ id, userId: author.id, kind, deviceAt: at });
  }
}

function toggleOwnShift(sequence, { device }) {
  const entries = device.getVisibleRecords(latestTimeEntryCollection).sort(compareTimeEntries);
  const kind = entries.at(-1)?.kind === 'in' ? 'out' : 'in';
  return submitTimeEntry(sequence, device, { author: getUser(device), kind });
}

/** A locked user clocks in or out, and the active user stays active. */
async function toggleColleagueShift(sequence, { device }) {
  const author = device.stores.session.getState().lockedSessions[0]?.user;
  if (!author) return;
  const shift = await loadColleagueShift(device.stores, author.id, sequence.site);
  await submitTimeEntry(sequence, device, { author, kind: shift?.isOpen ? 'out' : 'in' });
}

function expectRecordsToBeStored(expectedRecords, storedRecords) {
  const findStoredRecord = ({ id }) => storedRecords.find((record) => record.id === id);
  expect(expectedRecords.map(findStoredRecord)).toMatchObject(expectedRecords);
}

function expectPatrolsToKeepTheirGuards({ startedPatrols }, { records }) {
  expectRecordsToBeStored(startedPatrols, records.patrolSessions);
}

function expectScansToBeStored({ scans }, { records }) {
  const storedScans = records.patrolSessions.flatMap(({ id, guardId, ...session }) =>
    session.scans.map(({ checkpointId }) => ({ id, guardId, checkpointId }))
  );

  expect(storedScans).toEqual(expect.arrayContaining(scans));
}

function expectTimeEntriesToKeepTheirAuthors({ timeEntries }, { records }) {
  expectRecordsToBeStored(timeEntries, records.timeEntries);
}

export const guardDutyFeature = {
  collections: [{ collection: patrolRouteCollection }],
  createRecords,
  fetchRecords,
  steps: {
    scanLabel: { weight: 10, runStep: scanLabel },
    endOwnPatrol: { weight: 3, runStep: endOwnPatrol },
    endPatrolAsSupervisor: { weight: 1, runStep: endPatrolAsSupervisor },
    replaceLabel: { weight: 3, runStep: replaceLabel },
    toggleOwnShift: { weight: 5, runStep: toggleOwnShift },
    toggleColleagueShift: { weight: 3, runStep: toggleColleagueShift },
  },
  invariants: [
    expectPatrolsToKeepTheirGuards,
    expectScansToBeStored,
    expectTimeEntriesToKeepTheirAuthors,
  ],
};
