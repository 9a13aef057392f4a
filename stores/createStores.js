import { dismissOutdatedRejection, showActionResult } from './actionFeedback';
import { createAlertStore } from './alertStore';
import { createChangeNotifier } from './changeNotifier';
import { createConnectionStore } from './connectionStore';
import { createCredentials } from './credentials';
import { createDeviceIdentity } from './deviceIdentity';
import { createFeedbackStore } from './feedbackStore';
import { createFormDraftStore } from './formDraftStore';
import { createIdleLock } from './idleLock';
import { createPinStore } from './pinStore';
import { createRollCallStore } from './rollCallStore';
import { createServerClock } from './serverClock';
import { showSessionChange } from './sessionFeedback';
import { createSessionStore } from './sessionStore';
import { createSosCommand, reassignQueuedSos } from './sos';
import { createSyncStore } from './syncStore';
import { createApiClient } from '../api/client';
import { createCacheStore } from '../caching/cacheStore';
import { createQueryLoader } from '../caching/queryLoader';
import { createAcknowledgedStore } from '../offline/acknowledgedStore';
import { createOutbox } from '../offline/outbox';
import { createPhotoStore } from '../offline/photoStore';
import { createPriorityStorage } from '../offline/priorityStorage';
import { createQueueStore } from '../offline/queueStore';
import { ignoreError } from '../utils/async';

function describeSessionEnd(error) {
  return error.isAccountDeactivated ? error.message : 'Your session has ended. Sign in again.';
}

/** Creates all app state from `services`. Call `loadStores`, then `sync.startSync`. */
export function createStores(services) {
  const { apiUrl, tokenStorage, createId } = services;
  const cache = createCacheStore(services.storage);
  const storage = createPriorityStorage(services.storage, cache);
  const clock = createServerClock(services);
  const connection = createConnectionStore();
  const feedback = createFeedbackStore();
  const queue = createQueueStore(storage);
  const acknowledged = createAcknowledgedStore(storage, cache);
  const deviceIdentity = createDeviceIdentity({ storage, createId });
  const loadQuery = createQueryLoader(cache);

  function createClient(options) {
    return createApiClient({
      baseUrl: apiUrl,
      getDeviceId: deviceIdentity.getDeviceId,
      beginRequest: connection.beginRequest,
      onServerDate: clock.recordServerDate,
      ...options,
    });
  }

  function handleTokenExpired(userId, error) {
    const isActiveUser = session.getState().user?.id === userId;
    session
      .endSession(userId)
      .finally(() => reassignQueuedSos({ ...stores, createId, outbox }, userId))
      .catch(ignoreError);
    if (isActiveUser) feedback.showWarning(describeSessionEnd(error));
  }

  const credentials = createCredentials({
    storage,
    tokenStorage,
    createClient,
    onTokenExpired: handleTokenExpired,
  });
  const pins = createPinStore(services);
  const session = createSessionStore({ storage, credentials, pins, cache, createClient });
  // The first listener, since a later one can show a message to the next user.
  session.subscribe((state, previousState) => showSessionChange(feedback, state, previousState));
  const photoStore = createPhotoStore({ services, queue, session, credentials });
  const stores = {
    acknowledged,
    alerts: createAlertStore({ storage, queue, session, credentials, feedback }),
    cache,
    changeNotifier: createChangeNotifier({ cache, acknowledged, queue }),
    clock,
    connection,
    credentials,
    deviceIdentity,
    feedback,
    idleLock: createIdleLock(services, session),
    loadQuery,
    photoStore,
    pins,
    queue,
    session,
    storage,
  };
  const outbox = createOutbox({
    ...stores,
    createId,
    onActionResult: (action, result) => showActionResult(stores, action, result),
  });
  queue.subscribe(({ actions }) => dismissOutdatedRejection(feedback, actions));
  const sync = createSyncStore({ ...stores, services, outbox });
  const raiseSos = createSosCommand({ ...stores, outbox }, services);
  const rollCalls = createRollCallStore({ ...stores, createId, outbox });
  const formDrafts = createFormDraftStore({ ...stores, services });

  function deleteTemporaryFiles() {
    formDrafts.waitForPhotos().then(services.temporaryFiles.deleteAllFiles).catch(ignoreError);
  }

  session.subscribe(({ user }, { user: previousUser }) => {
    if (previousUser && previousUser.id !== user?.id) deleteTemporaryFiles();
  });

  services.appLifecycle.subscribeToForeground(async () => {
    if (await credentials.reloadUnreadableTokens()) outbox.processQueue();
  });

  /** The drafts load first, since they own photo files and recover one from the cache directory. */
  async function loadDraftsAndDeleteUnusedFiles() {
    const { hasUnreadableDrafts } = await formDrafts.loadDrafts();
    if (!hasUnreadableDrafts) await photoStore.deleteOrphanedFiles();
    deleteTemporaryFiles();
  }

  async function loadStores() {
    await deviceIdentity.loadDeviceId().catch(ignoreError);
    await Promise.all([clock.loadOffset(), queue.loadActions(), credentials.loadTokens()]);
    await loadDraftsAndDeleteUnusedFiles();
    await outbox.queueFollowUps().catch(ignoreError);
    await stores.alerts.loadAlerts();
    await acknowledged.loadActions();
    await rollCalls.loadStartedIds();
    await session.restoreSession();
    await stores.idleLock.lockPrivilegedSession();
  }

  return { ...stores, formDrafts, outbox, raiseSos, rollCalls, sync, loadStores };
}
