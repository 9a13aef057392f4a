/** Returns a `getFollowUp` that repeats an action with `isDelayed` after one of `errorCodes`. */
export function createDelayedFollowUp(errorCodes) {
  return ({ type, payload }, errorCode) =>
    errorCodes.includes(errorCode) && !payload.body.isDelayed
      ? { type, payload: { ...payload, body: { ...payload.body, isDelayed: true } } }
      : null;
}
