import { listReadableAlertTypes } from '@gatebook/domain/alerts';
import { isSiteMember } from '@gatebook/domain/roles';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { selectLastSession } from './sessionStore';
import { listAlerts } from '../api/alerts';
import { fetchAllPages } from '../api/pagination';
import { alertCollection, compareAlerts } from '../caching/alertQueries';
import { isActionReplayed, isActionVisible } from '../offline/actionSelectors';
import { getActionType } from '../offline/actionTypes';
import { replayActions } from '../offline/applyPendingActions';
import { ignoreError } from '../utils/async';

const STORAGE_KEY = 'alerts';
const MAX_DEVICE_SOS_COUNT = 20;
const MAX_DEVICE_ACKNOWLEDGEMENT_COUNT = 200;

async function fetchOpenAlerts(client) {
  try {
    return (await fetchAllPages((page) => listAlerts(client, page))).items;
  } catch (error) {
    // A server that has only the core routes has no alerts.
    if (error.status === 404) return [];
    throw error;
  }
}

function indexById(alerts) {
  return new Map(alerts.map((alert) => [alert.id, alert]));
}

/**
 * The `openAlerts` of the device's last user, newest first and with the queued actions applied, and
 * the `deviceSosIds` and `deviceAcknowledgements` that were made on this device. They are apart from
 * the cache, which a locked device closes and which updates screens only every 3 s while a backlog
 * is being sent.
 */
export function createAlertStore({ storage, queue, session, credentials, feedback }) {
  const store = createStore(() => ({
    openAlerts: [],
    deviceSosIds: [],
    deviceAcknowledgements: [],
  }));
  let serverAlerts = new Map();
  let replayedActions = [];
  let startedLoadCount = 0;
  let appliedLoadNumber = 0;

  const getUser = () => session.getLastSession().user;

  /** An undelivered SOS outlasts a change of user, so its status shows and the device stays muted. */
  function isVisibleAction(action) {
    const user = getUser();
    const isDeviceSos = store.getState().deviceSosIds.includes(action.recordId);
    return user && isDeviceSos ? isSiteMember(user, action.siteId) : isActionVisible(action, user);
  }

  function selectAlertActions() {
    const isAlertAction = (action) => getActionType(action.type).collection === alertCollection;
    return queue
      .getState()
      .actions.filter(isAlertAction)
      .filter((action) => isVisibleAction(action) && isActionReplayed(action));
  }

  function publishAlerts() {
    replayedActions = selectAlertActions();
    const alerts = [...replayActions(serverAlerts, replayedActions).values()];
    store.setState({
      openAlerts: alerts.filter((alert) => alert.status === 'open').sort(compareAlerts),
    });
  }

  /** A storage failure must not stop an alert, and the server can send them again. */
  function persistState() {
    const { openAlerts, ...deviceState } = store.getState();
    const json = JSON.stringify({ alerts: [...serverAlerts.values()], ...deviceState });
    return storage.setItem(STORAGE_KEY, json).catch(ignoreError);
  }

  async function setServerAlerts(alerts) {
    if (shallow(serverAlerts, indexById(alerts))) return;
    serverAlerts = indexById(alerts);
    publishAlerts();
    await persistState();
  }

  /** Responses can arrive in any order. */
  function selectLatestVersion(alert) {
    const knownAlert = serverAlerts.get(alert.id);
    return knownAlert?.version >= alert.version ? knownAlert : alert;
  }

  function isNewSafeReport({ id, safeAt, raisedBy }) {
    return safeAt && serverAlerts.get(id)?.safeAt === null && raisedBy !== getUser().id;
  }

  /** The banner of an acknowledged alert is gone, and a locked device shows no names. */
  function showSafeReport({ isFromLockedDevice, raisedByName, siteName }) {
    if (!session.getState().user) return;
    const name = isFromLockedDevice ? 'Whoever raised the SOS' : raisedByName;
    feedback.showMessage(`${name} at ${siteName} reports being safe`);
  }

  async function refreshAlerts() {
    const userId = getUser()?.id;
    if (!credentials.hasToken(userId)) return;
    startedLoadCount += 1;
    const loadNumber = startedLoadCount;
    const earlierAlerts = serverAlerts;
    const alerts = await fetchOpenAlerts(credentials.getClient(userId));
    if (userId !== getUser()?.id || loadNumber < appliedLoadNumber) return;

    appliedLoadNumber = loadNumber;
    alerts.filter(isNewSafeReport).forEach(showSafeReport);
    // The list can precede an SOS whose own response has arrived meanwhile.
    const addedAlerts = [...serverAlerts.values()].filter(
      ({ id }) => !earlierAlerts.has(id) && store.getState().deviceSosIds.includes(id)
    );
    await setServerAlerts([...addedAlerts, ...alerts.map(selectLatestVersion)]);
  }

  function removeUnreadableAlerts() {
    const user = getUser();
    const isReadable = ({ siteId, type }) =>
      user && isSiteMember(user, siteId) && listReadableAlertTypes(user).includes(type);
    setServerAlerts([...serverAlerts.values()].filter(isReadable));
    publishAlerts();
  }

  queue.subscribe(() => {
    if (!shallow(replayedActions, selectAlertActions())) publishAlerts();
  });
  session.subscribe((state, previousState) => {
    if (getUser()?.id !== selectLastSession(previousState).user?.id) removeUnreadableAlerts();
  });

  return {
    ...store,
    refreshAlerts,

    /** Call it before the session is restored. */
    async loadAlerts() {
      const storedState = await storage.getItem(STORAGE_KEY).then(JSON.parse).catch(ignoreError);
      if (!storedState) return;
      const { alerts, ...deviceState } = storedState;
      serverAlerts = indexById(alerts);
      store.setState(deviceState);
    },

    addDeviceSosId(alertId) {
      store.setState(({ deviceSosIds }) => ({
        deviceSosIds: [...deviceSosIds, alertId].slice(-MAX_DEVICE_SOS_COUNT),
      }));
      persistState();
    },

    addDeviceAcknowledgement(alertId, userId, renewalCount) {
      const acknowledgements = [
        ...store.getState().deviceAcknowledgements,
        { alertId, userId, renewalCount },
      ];
      store.setState({
        deviceAcknowledgements: acknowledgements.slice(-MAX_DEVICE_ACKNOWLEDGEMENT_COUNT),
      });
      persistState();
    },

    async saveResponse(action, alert) {
      if (!alert || !isVisibleAction(action)) return;
      await setServerAlerts([...serverAlerts.values(), selectLatestVersion(alert)]);
      // A slow response can restore an alert that has been resolved since.
      refreshAlerts().catch(ignoreError);
    },
  };
}
