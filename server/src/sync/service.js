import { sendSharedBody } from './sharedBody.js';

/** Returns the log's head once it differs from the client's, or the subscription is closed. */
async function waitForNewHead({ feedReader, tokenHash, query }, subscription) {
  let head = await feedReader.readHead(tokenHash, query.siteId);
  const { cursor, userVersion = head.userVersion } = query;
  while (subscription.isOpen() && head.cursor === cursor && head.userVersion === userVersion) {
    await subscription.waitForChange();
    head = await feedReader.readHead(tokenHash, query.siteId);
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
  const { feedReader, tokenHash, query, response } = context;
  const head = query.timeoutSeconds
    ? await pollLogHead(context)
    : await feedReader.readHead(tokenHash, query.siteId);
  if (head.cursor === query.cursor) {
    // `response.json` would also compute an ETag.
    response.type('json').end(JSON.stringify({ ...head, isSnapshot: false, changes: [] }));
  } else {
    const page = await feedReader.readPage(query.siteId, query.cursor, head.cursor);
    sendSharedBody(context, page, { userVersion: head.userVersion });
  }
}
