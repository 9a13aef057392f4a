import { selectSite } from './sessionStore';
import { memoizeByIdentity } from '../utils/memoize';

/** Returns `stores` that behave as if `siteId` were selected. The stored session is unchanged. */
export function bindStoresToSite(stores, siteId) {
  const { formDrafts, rollCalls, session } = stores;
  const replaceSiteId = memoizeByIdentity((state) => ({ ...state, siteId }));
  const getState = () => replaceSiteId(session.getState());
  const siteSession = { ...session, getState, getSite: () => selectSite(getState()) };
  return {
    ...stores,
    viewedSiteId: siteId,
    session: siteSession,
    formDrafts: { ...formDrafts, ...formDrafts.createSessionMethods(siteSession) },
    rollCalls: { ...rollCalls, ...rollCalls.createSessionMethods(siteSession) },
  };
}

/**
 * Returns `stores` bound to the current user and site, for that user's screens. An async handler
 * can outlive its screen. After a switch of user, it still queues actions under its own user, and
 * can neither use the next user's token nor show them a message or dialog.
 */
export function bindStoresToSession(stores) {
  const { feedback, outbox, session } = stores;
  const { user, siteId } = session.getState();
  if (!user) return stores;

  const isUserActive = () => session.getState().user?.id === user.id;

  function restrictToActiveUser(method, fallbackResult) {
    return (...parameters) => (isUserActive() ? method(...parameters) : fallbackResult);
  }

  function addAuthor(actionInput) {
    return { author: session.findSession(user.id)?.user ?? user, siteId, ...actionInput };
  }

  const cancellation = Promise.resolve(false);
  return {
    ...stores,
    feedback: {
      ...feedback,
      showMessage: restrictToActiveUser(feedback.showMessage),
      showSuccessMessage: restrictToActiveUser(feedback.showSuccessMessage),
      showWarning: restrictToActiveUser(feedback.showWarning),
      requestConfirmation: restrictToActiveUser(feedback.requestConfirmation, cancellation),
      confirmDeletion: restrictToActiveUser(feedback.confirmDeletion, cancellation),
    },
    outbox: {
      ...outbox,
      enqueueAction: (actionInput) => outbox.enqueueAction(addAuthor(actionInput)),
      enqueueActions: (actionInputs) => outbox.enqueueActions(actionInputs.map(addAuthor)),
      submitAction: (actionInput) =>
        outbox.submitAction(addAuthor(actionInput), { isFormOpen: isUserActive }),
    },
    session: { ...session, getClient: restrictToActiveUser(session.getClient) },
  };
}
