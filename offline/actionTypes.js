import { alertActionTypes } from './alertActions';
import { dailyReportActionTypes } from './dailyReportActions';
import { feeCollectionActionTypes } from './feeCollectionActions';
import { hostActionTypes } from './hostActions';
import { incidentActionTypes } from './incidentActions';
import { patrolActionTypes } from './patrolActions';
import { recurringPassActionTypes } from './recurringPassActions';
import { rollCallActionTypes } from './rollCallActions';
import { siteLogActionTypes } from './siteLogActions';
import { timeEntryActionTypes } from './timeEntryActions';
import { visitActionTypes } from './visitActions';
import { watchlistActionTypes } from './watchlistActions';

/**
 * How one kind of PendingAction is sent, shown and applied. Type names and payloads are stored on
 * devices, so a change to either needs a new format version in queueStore.js.
 *
 * @typedef {object} ActionType
 * @property {import('../caching/collections').Collection} collection
 * @property {boolean} [createsRecord] When rejected, it blocks the record's later actions.
 * @property {boolean} [isCorrectedByEdit] See correctedCreates.js.
 * @property {boolean} [isObsoleteAfterDeletion] It counts as sent when its record has been deleted,
 *   because the result is the same as if it had arrived before the deletion.
 * @property {boolean} [isUrgent] It is sent apart from all other actions, even if it cannot be stored.
 * @property {boolean} [ignoresWriteLimit] Like an urgent action, it is sent while its author is paused.
 * @property {string} [uploadType] The type of the actions that upload its `photoPaths`.
 * @property {boolean} [isUpload] Set by createUploadType. `requestOptions` then has the `file`.
 * @property {(client, action, requestOptions) => Promise<object | void>} sendAction Resolves with
 *   the record, or with nothing after a delete.
 * @property {(record: object | undefined, action) => object | undefined} applyAction Returns the
 *   record as the server will have it. `record` may already include the action's effect.
 * @property {(action) => boolean} [isReplayedWhenRejected] True for an arrival or a departure, so
 *   that the lists of people on site stay true.
 * @property {(action) => {title: string, details?: string}} describeAction Returns display text.
 * @property {(action, errorCode) => ?{type, payload}} [getFollowUp] Replaces an action that is
 *   rejected while no form waits for it, so that its author has nothing to resolve.
 * @property {(action) => {label: string, screen: string} | null} [getCorrection] The form that
 *   corrects a rejected action. It receives the route parameter `actionId`.
 * @property {(record: object) => string | null} [getResponseWarning] A warning for the snackbar.
 */

/** @type {Record<string, ActionType>} */
const ACTION_TYPES = {
  ...alertActionTypes,
  ...visitActionTypes,
  ...recurringPassActionTypes,
  ...hostActionTypes,
  ...feeCollectionActionTypes,
  ...patrolActionTypes,
  ...incidentActionTypes,
  ...siteLogActionTypes,
  ...timeEntryActionTypes,
  ...dailyReportActionTypes,
  ...watchlistActionTypes,
  ...rollCallActionTypes,
};

export function isKnownActionType(type) {
  return type in ACTION_TYPES;
}

export function getActionType(type) {
  if (!isKnownActionType(type)) throw new Error(`Unknown action type: "${type}"`);
  return ACTION_TYPES[type];
}
