import { isSiteMember } from '@gatebook/domain/roles';
import { HOUR_MS } from '@gatebook/domain/time';

import { selectSite } from './sessionStore';
import { patrolSessionCollection } from '../caching/patrolQueries';
import {
  buildRaiseSosAction,
  buildSosLastScanAction,
  buildSosPositionAction,
} from '../offline/alertActions';
import { applyPendingActions, getOfflineState } from '../offline/applyPendingActions';
import { ignoreError } from '../utils/async';
import { compareDescending } from '../utils/comparators';

// Without a limit, an SOS that nobody resolves would mute a shared device for every later shift.
const MAX_MUTE_DURATION_MS = 2 * HOUR_MS;

// A dialog, because a snackbar could disappear unread.
const UNDELIVERED_DIALOG = {
  title: 'The SOS was not delivered',
  message: 'The session has ended. Call for help by phone or radio, then sign in again to send it.',
  confirmLabel: 'Sign in',
  cancelLabel: 'Close',
};

function listNamedScans({ scans, checkpoints }) {
  return scans.map((scan) => ({
    ...scan,
    checkpointName: checkpoints.find(({ id }) => id === scan.checkpointId)?.name,
  }));
}

function findLastScan(stores, user, siteId) {
  const scope = { user, siteId, collection: patrolSessionCollection };
  const [lastScan] = [...applyPendingActions(getOfflineState(stores), scope).values()]
    .filter((patrolSession) => patrolSession.guardId === user.id)
    .flatMap(listNamedScans)
    .sort(compareDescending((scan) => scan.scannedAt));
  return lastScan;
}

/** Returns `raiseSos()`, which resolves once the SOS of the device's last user is queued. */
export function createSosCommand(stores, { createId, location, permissions }) {
  const { alerts, clock, outbox, session } = stores;

  async function sendLastScan(alert, author) {
    const lastScan = findLastScan(stores, author, alert.siteId);
    if (lastScan)
      await outbox.enqueueAction({ ...buildSosLastScanAction(alert, lastScan), author });
  }

  /** It requests no permission, because the system's prompt would cover the Call button. */
  async function sendPosition(alert, author) {
    if (!(await permissions.isPermissionGranted('location'))) return;
    const position = await location.readPosition();
    if (position)
      await outbox.enqueueAction({ ...buildSosPositionAction(alert, position), author });
  }

  return async function raiseSos() {
    const lastSession = session.getLastSession();
    const { user: author, siteId } = lastSession;
    const alert = { id: createId(), siteId };
    const action = buildRaiseSosAction(alert.id, selectSite(lastSession), {
      raisedAt: clock.getTimestamp(),
      isFromLockedDevice: !session.getState().user,
    });
    alerts.addDeviceSosId(alert.id);
    await outbox.enqueueAction({ ...action, author });
    sendLastScan(alert, author).catch(ignoreError);
    sendPosition(alert, author).catch(ignoreError);
  };
}

/**
 * Call it once the server has rejected the token of `userId`. Their queued SOS is sent as from the
 * locked device, with the token of another user who has a PIN on it.
 */
export async function reassignQueuedSos({ createId, feedback, outbox, queue, session }, userId) {
  const actions = queue
    .getState()
    .actions.filter((action) => action.userId === userId && action.status === 'pending');
  for (const sosAction of actions.filter(({ type }) => type === 'alert.raiseSos')) {
    const { recordId, siteId, payload } = sosAction;
    const author = session.listSessions().find(({ user }) => isSiteMember(user, siteId))?.user;
    if (!author) {
      feedback.requestConfirmation(UNDELIVERED_DIALOG);
      continue;
    }
    const lockedPayload = { ...payload, body: { ...payload.body, isFromLockedDevice: true } };
    for (const action of actions.filter((other) => other.recordId === recordId)) {
      await queue.updateAction(action.id, {
        id: createId(),
        userId: author.id,
        userName: author.displayName,
        payload: action === sosAction ? lockedPayload : action.payload,
      });
    }
    outbox.processQueue();
  }
}

/** Any sound could reveal someone who has raised an SOS on this device and is hiding. */
export function isDeviceMuted(openAlerts, { deviceSosIds }, now) {
  return openAlerts.some(
    ({ id, safeAt, raisedAt }) =>
      deviceSosIds.includes(id) &&
      !safeAt &&
      Date.parse(now) - Date.parse(raisedAt) < MAX_MUTE_DURATION_MS
  );
}
