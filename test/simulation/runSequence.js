import { Sequence } from './Sequence';
import { FEATURES } from './features';
import { expectDevicesToEqualServer, expectNoUnseenValueToBeLost } from './invariants';
import { fetchLastAuditEntryId, fetchServerState } from './serverState';

const STEPS = Object.assign({}, ...FEATURES.map((feature) => feature.steps));
const INVARIANTS = [
  expectDevicesToEqualServer,
  expectNoUnseenValueToBeLost,
  ...FEATURES.flatMap((feature) => feature.invariants ?? []),
];

function runStep(sequence, { name, deviceIndex, recordIndex, optionIndex }) {
  sequence.advanceClocks();
  return STEPS[name].runStep(sequence, {
    device: sequence.devices[deviceIndex],
    pickRecord: (records) => records[recordIndex % records.length],
    pickOption: (options) => options[optionIndex % options.length],
  });
}

function pullOnAllDevices({ devices }) {
  return Promise.all(devices.map((device) => device.stores.sync.pullChanges()));
}

/** Retries when a scheduled job has committed between the devices' pulls and the server's reads. */
async function pullAndFetchServerState(simulatedSite) {
  const auditEntryId = await fetchLastAuditEntryId(simulatedSite);
  await pullOnAllDevices(simulatedSite);
  const serverState = await fetchServerState(simulatedSite);
  const isUnchanged = serverState.auditEntries[0].id === auditEntryId;
  return isUnchanged ? serverState : pullAndFetchServerState(simulatedSite);
}

async function discardRejectedActions({ devices }) {
  for (const device of devices) {
    for (const action of device.getActions()) await device.stores.outbox.discardAction(action);
  }
}

/** Throws when an invariant fails. Otherwise it leaves the devices ready for another plan. */
export async function runSequence(simulatedSite, { offlineIndexes, steps, reconnectionOrder }) {
  const sequence = new Sequence(simulatedSite);
  const { devices } = sequence;
  sequence.advanceClocks();
  await Promise.all(FEATURES.map((feature) => feature.createRecords?.(sequence)));
  await pullOnAllDevices(sequence);
  for (const index of offlineIndexes) devices[index].goOffline();

  for (const step of steps) await runStep(sequence, step);

  for (const index of reconnectionOrder) {
    devices[index].clock.offsetMs = 0;
    await devices[index].goOnline();
  }

  const serverState = await pullAndFetchServerState(simulatedSite);
  simulatedSite.lastAuditEntryId = serverState.auditEntries[0].id;
  for (const expectInvariant of INVARIANTS) expectInvariant(sequence, serverState);
  await discardRejectedActions(sequence);
}
