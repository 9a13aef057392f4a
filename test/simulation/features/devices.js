import { getFieldValue, listFieldPaths, setFieldValue } from '@gatebook/domain/edits';
import { DAY_MS, HOUR_MS } from '@gatebook/domain/time';

import { FAULTS } from '../../support/faultProxy';
import { isConfirmed } from '../Sequence';
import { getUser } from '../simulatedSite';

// Each fault lasts until another step ends it, so a retry timer that fires changes nothing.

function goOffline(_sequence, { device }) {
  device.goOffline();
}

function goOnline(_sequence, { device }) {
  return device.goOnline();
}

function syncWithServer(_sequence, { device }) {
  return device.syncWithServer();
}

function failWrites(_sequence, { device, pickOption }) {
  device.failQueuedWrites(pickOption([FAULTS.lostResponse, FAULTS.serverError]));
  return device.syncWithServer();
}

function failPulls(_sequence, { device }) {
  device.network.selectFault = ({ method }) =>
    method === 'GET' ? FAULTS.lostRequest : FAULTS.none;
  return device.syncWithServer();
}

async function restartApp(_sequence, { device }) {
  await device.restartApp();
  await device.syncWithServer();
}

function setClock(_sequence, { device, pickOption }) {
  device.clock.offsetMs = pickOption([HOUR_MS, -HOUR_MS, 365 * DAY_MS]);
}

/** The next guard signs in while the previous one's actions are still queued. */
async function switchGuard({ guards, devices }, { device }) {
  if (getUser(device).role !== 'guard') return;
  const signedInIds = devices.map((other) => getUser(other).id);
  device.failQueuedWrites(FAULTS.lostRequest);
  await device.stores.session.signOut();
  await device.signIn(guards.find((guard) => !signedInIds.includes(guard.id)));
}

/** The user sees both versions on the conflict screen, and chooses their own. */
async function resolveConflict(sequence, { device, pickRecord }) {
  const isOwnConflict = ({ userId, lastError, payload }) =>
    userId === getUser(device).id && lastError?.conflict && payload.body;
  const action = pickRecord(device.getActions().filter(isOwnConflict));
  if (!action) return;
  const { currentValues } = action.lastError.conflict;
  const { expectedValues, ...fields } = action.payload.body;
  const seenValues = listFieldPaths(currentValues).reduce(
    (values, path) => setFieldValue(values, path, getFieldValue(currentValues, path)),
    expectedValues
  );
  const payload = { ...action.payload, body: sequence.buildEdit(device, seenValues, fields) };
  await isConfirmed(device.stores.outbox.correctAction(action, { ...action, payload }));
}

export const deviceFeature = {
  steps: {
    goOffline: { weight: 3, runStep: goOffline },
    goOnline: { weight: 5, runStep: goOnline },
    syncWithServer: { weight: 3, runStep: syncWithServer },
    failWrites: { weight: 3, runStep: failWrites },
    failPulls: { weight: 1, runStep: failPulls },
    restartApp: { weight: 2, runStep: restartApp },
    setClock: { weight: 1, runStep: setClock },
    switchGuard: { weight: 1, runStep: switchGuard },
    resolveConflict: { weight: 3, runStep: resolveConflict },
  },
};
