import { listReadableAlertTypes } from '@gatebook/domain/alerts';

import { unlockDevice } from './handovers';
import { listSiteItems } from '../../../dev/localServer/apiSession';
import {
  buildAcknowledgeAlertAction,
  buildResolveAlertAction,
} from '../../../offline/alertActions';
import { compareAscending } from '../../../utils/comparators';
import { getUser } from '../simulatedSite';

const sortById = (alerts) => [...alerts].sort(compareAscending((alert) => alert.id));
const getAlertState = (device) => device.stores.alerts.getState();

async function fetchRecords({ supervisor }) {
  const fetchAlerts = (status) => listSiteItems(supervisor, '/alerts', { status });
  const alertLists = await Promise.all([fetchAlerts('open'), fetchAlerts('resolved')]);
  return { alerts: alertLists.flat() };
}

async function createRecords(sequence) {
  const { alerts } = await fetchRecords(sequence);
  sequence.earlierAlertIds = alerts.map((alert) => alert.id);
  sequence.raisedSosList = [];
}

async function raiseSos(sequence, { device, pickOption }) {
  const user = getUser(device);
  const isFromLockedDevice = pickOption([false, false, true]);
  if (isFromLockedDevice) await device.lockSession();
  await device.stores.raiseSos();
  const id = getAlertState(device).deviceSosIds.at(-1);
  sequence.raisedSosList.push({ id, raisedBy: user.id, isFromLockedDevice });
  await device.stores.outbox.processQueue();
  if (isFromLockedDevice) await unlockDevice(device, user);
}

async function respondToSos({ raisedSosList }, { device, pickRecord, pickOption }) {
  const { openAlerts } = getAlertState(device);
  const alert = pickRecord(
    raisedSosList.flatMap((sos) => openAlerts.filter(({ id }) => id === sos.id))
  );
  if (!alert) return;
  const user = getUser(device);
  const actionInputs = [buildAcknowledgeAlertAction(alert, user, device.getTimestamp())];
  if (user.role === 'supervisor') {
    actionInputs.push(buildResolveAlertAction(alert, device.getTimestamp()));
  }
  await device.stores.outbox.enqueueAction(pickOption(actionInputs));
  await device.stores.outbox.processQueue();
}

function expectOneAlertForEachSos({ earlierAlertIds, raisedSosList }, { records }) {
  const newAlerts = records.alerts.filter(
    ({ id, type }) => type === 'sos' && !earlierAlertIds.includes(id)
  );

  expect(sortById(newAlerts)).toMatchObject(sortById(raisedSosList));
}

function expectDevicesToShowOpenAlerts({ devices }, { records }) {
  for (const device of devices) {
    const readableTypes = listReadableAlertTypes(getUser(device));
    const expectedAlerts = records.alerts.filter(
      ({ status, type }) => status === 'open' && readableTypes.includes(type)
    );

    expect(sortById(getAlertState(device).openAlerts)).toEqual(sortById(expectedAlerts));
  }
}

export const alertFeature = {
  createRecords,
  fetchRecords,
  steps: {
    raiseSos: { weight: 2, runStep: raiseSos },
    respondToSos: { weight: 3, runStep: respondToSos },
  },
  invariants: [expectOneAlertForEachSos, expectDevicesToShowOpenAlerts],
};
