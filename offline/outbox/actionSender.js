import { isSiteMember, NOT_SITE_MEMBER_MESSAGE } from '@gatebook/domain/roles';

import { RequestError } from '../../api/RequestError';
import { getCurrentUser } from '../../api/auth';
import { getActionType } from '../actionTypes';

/** The server answers 404 both for a deleted record and for one at a site that its user has left. */
async function requireSiteMember(client, siteId) {
  if (isSiteMember(await getCurrentUser(client), siteId)) return;
  throw new RequestError({
    status: 403,
    code: 'site_not_allowed',
    message: NOT_SITE_MEMBER_MESSAGE,
  });
}

/** Makes the request of one action, with the token of its delegate or else of its author. */
export function createActionSender({ credentials, photoStore, clock }) {
  /** False after a 401, until the author signs in again or a supervisor becomes the delegate. */
  function canSendAction({ delegateId, userId }) {
    return credentials.hasToken(delegateId) || credentials.hasToken(userId);
  }

  async function sendWithToken(action, requestOptions) {
    const { type, userId, siteId, delegateId } = action;
    const headers = {
      ...requestOptions.headers,
      // A draft's text can predate an erasure that its action follows.
      'Queued-At': action.draftCreatedAt ?? action.createdAt,
      'Sent-At': clock.getTimestamp(),
    };
    const sendRequest = (client) =>
      getActionType(type).sendAction(client, action, { ...requestOptions, headers });

    if (credentials.hasToken(delegateId)) {
      const authorHeaders = { 'Author-Id': userId, 'Author-Site-Id': siteId };
      return sendRequest(credentials.createClientWithHeaders(delegateId, authorHeaders));
    }
    const authorClient = credentials.getClient(userId);
    try {
      return await sendRequest(authorClient);
    } catch (error) {
      if (error.status === 404) await requireSiteMember(authorClient, siteId);
      throw error;
    }
  }

  async function sendAction(action, requestOptions) {
    try {
      return await sendWithToken(action, requestOptions);
    } catch (error) {
      const { isObsoleteAfterDeletion } = getActionType(action.type);
      if (isObsoleteAfterDeletion && error.code === 'not_found') return null;
      throw error;
    }
  }

  async function sendUpload(action, requestOptions) {
    const file = await photoStore.createUploadPart(action.payload.photoPath);
    return sendAction(action, { ...requestOptions, file });
  }

  return { canSendAction, sendAction, sendUpload };
}
