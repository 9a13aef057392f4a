import { buildEdit, listChangedPaths, listFieldPaths } from '@gatebook/domain/edits';

// A create whose response was lost can be moved to "Not sent" and corrected. The server then rejects
// the correction with `duplicate_id`, and its follow-up is an edit of the committed record.

/** Returns the payload of `correction` with `earlierBodies`: those of the requests it replaces. */
export function addEarlierBodies(action, correction) {
  const { earlierBodies = [], body } = action.payload;
  return { ...correction.payload, earlierBodies: [...earlierBodies, body] };
}

/**
 * Returns the edit that leads from any of `earlierBodies` to `fields`. A payload of release 1.0.0
 * has none, so each field that differs on the server is then a conflict.
 */
export function buildCorrectionEdit(fields, earlierBodies) {
  if (!earlierBodies) return buildEdit(fields, fields, listFieldPaths(fields));
  const changedPaths = earlierBodies.flatMap((body) => listChangedPaths(body, fields));
  return buildEdit(earlierBodies[0], fields, changedPaths);
}

/** Returns `correction` as a new action, for a create that has left the queue with its photos. */
export function buildLateCorrection(action, correction) {
  const { photoPaths: sentPaths = [] } = action;
  const { photoPaths = [] } = correction;
  const removedPhotoPaths = sentPaths.filter((path) => !photoPaths.includes(path));
  return {
    ...correction,
    payload: { ...addEarlierBodies(action, correction), removedPhotoPaths },
    photoPaths: photoPaths.filter((path) => !sentPaths.includes(path)),
  };
}
