import { EventEmitter, once } from 'node:events';
import pg from 'pg';

import { sleep } from '../sleep.js';
import { CHANNEL } from './notifier.js';

const CONNECTION_TIMEOUT_MS = 5000;
const RECONNECT_DELAY_MS = 1000;
// The listener sends nothing, so only TCP keep-alive detects a lost peer. Its default is 2 hours.
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Listens for `notifyListeners` on one connection, and reconnects when it is lost. */
export function startChangeListener(databaseUrl, logger) {
  const events = new EventEmitter().setMaxListeners(Infinity);
  const stopController = new AbortController();
  const { signal } = stopController;
  const subscriptions = new Set();

  async function listenUntilDisconnected() {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
      application_name: 'gatebook_listener',
    });
    client.on('notification', ({ payload }) => events.emit(payload));
    // `once` below reports the first error. Without a listener, a later one would be uncaught.
    client.on('error', () => {});
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      // Notifications were lost while there was no connection.
      subscriptions.forEach((subscription) => subscription.wakeSubscriber());
      await once(client, 'end', { signal });
    } catch (error) {
      if (!signal.aborted) logger.warn({ err: error }, 'Change listener disconnected');
    } finally {
      await client.end();
    }
  }

  async function runListener() {
    while (!signal.aborted) {
      await listenUntilDisconnected();
      await sleep(RECONNECT_DELAY_MS, signal);
    }
  }

  /**
   * `waitForChange` resolves when one of `ids` has been notified since its previous call, or when
   * the subscription is closed.
   */
  function subscribeToIds(ids) {
    let resolveChange;
    const createChangePromise = () => new Promise((resolve) => (resolveChange = resolve));
    let changePromise = createChangePromise();

    const subscription = {
      isOpen: () => subscriptions.has(subscription) && !signal.aborted,
      wakeSubscriber: () => resolveChange(),
      async waitForChange() {
        await changePromise;
        changePromise = createChangePromise();
      },
      closeSubscription() {
        subscriptions.delete(subscription);
        ids.forEach((id) => events.off(id, subscription.wakeSubscriber));
        resolveChange();
      },
    };
    subscriptions.add(subscription);
    ids.forEach((id) => events.on(id, subscription.wakeSubscriber));
    return subscription;
  }

  const listenerPromise = runListener();
  return {
    subscribeToIds,
    isStopped: () => signal.aborted,
    stopListener() {
      stopController.abort();
      subscriptions.forEach((subscription) => subscription.closeSubscription());
      return listenerPromise;
    },
  };
}
