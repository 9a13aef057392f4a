import { getActionType } from '../actionTypes';

/** Makes the request of one action, with the token of `action.userId`. */
export function createActionSender({ credentials, photoStore, clock }) {
  /** False after a 401, until the author signs in again. */
  function canSendAction(action) {
    return credentials.hasToken(action.userId);
  }

  function sendAction(action, requestOptions) {
    const client = credentials.getClient(action.userId);
    const headers = { ...requestOptions.headers, 'Sent-At': clock.getTimestamp() };
    return getActionType(action.type).sendAction(client, action, { ...requestOptions, headers });
  }

  async function sendUpload(action, requestOptions) {
    const file = await photoStore.createUploadPart(action.payload.photoPath);
    return sendAction(action, { ...requestOptions, file });
  }

  return { canSendAction, sendAction, sendUpload };
}
