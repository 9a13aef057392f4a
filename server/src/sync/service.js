import { authenticateToken } from '../http/authentication.js';
import { requireSiteMember } from '../http/authorization.js';
import { getLogHead } from './feedReader.js';

/** Returns the log's head once it differs from the client's, or the subscription is closed. */
async function waitForNewHead({ db, user, tokenHash, query }, subscription) {
  let head = await getLogHead(db, query.siteId, user.id);
  const { cursor, userVersion = head.userVersion } = query;
  while (subscription.isOpen() && head.cursor === cursor && head.userVersion === userVersion) {
    await subscription.waitForChange();
    requireSiteMember(await authenticateToken(db, tokenHash), query.siteId);
    head = await getLogHead(db, query.siteId, user.id);
  }
  return head;
}

/** The wait holds no database connection. It ends early when the client or the server stops. */
async function pollLogHead(context) {
  const { changeListener, user, query, response } = context;
  // Subscribing before the first read leaves no interval in which a change is missed.
  const subscription = changeListener.subscribeToIds([query.siteId, user.id]);
  const timer = setTimeout(subscription.closeSubscription, query.timeoutSeconds * 1000);
  response.once('close', subscription.closeSubscription);
  if (response.closed) subscription.closeSubscription();
  try {
    return await waitForNewHead(context, subscription);
  } finally {
    clearTimeout(timer);
    subscription.closeSubscription();
    // A kept-alive connection would delay the shutdown.
    if (changeListener.isStopped()) response.set('Connection', 'close');
  }
}

export async function pullChanges(context) {
  const { db, readChanges, user, query } = context;
  const { cursor, siteVersion, userVersion } = query.timeoutSeconds
    ? await pollLogHead(context)
    : await getLogHead(db, query.siteId, user.id);
  if (cursor === query.cursor) {
    return { cursor, siteVersion, userVersion, isSnapshot: false, changes: [] };
  }
  return { ...(await readChanges(query.siteId, query.cursor, cursor)), userVersion };
}
