import { addCleanup } from './cleanup';
import { clonePersistentServices, createFakeServices } from './fakeServices';
import { FAULTS, startFaultProxy } from './faultProxy';
import { waitUntil } from './waitUntil';
import { TEST_PASSWORD, TEST_PIN } from '../../dev/testLogins';
import { applyPendingActions, getOfflineState } from '../../offline/applyPendingActions';
import { createStores } from '../../stores/createStores';

/** The app without its screens, on fake storage and a network that can fail. */
export class TestDevice {
  clockOffsetMs = 0;

  /** Returns a device on which `user` is signed in and the working set is cached. */
  static async startDevice(server, user, extraServices) {
    const device = new TestDevice();
    device.network = await startFaultProxy(server.baseUrl);
    device.services = {
      ...createFakeServices(device.network.baseUrl),
      getDeviceTime: () => Date.now() + device.clockOffsetMs,
      ...extraServices,
    };
    await device.launchApp();
    addCleanup(() => device.stopSync());
    await device.signIn(user);
    return device;
  }

  async launchApp() {
    this.stores = createStores(this.services);
    await this.stores.loadStores();
    this.stopSync = this.stores.sync.startSync();
  }

  /** Kills the app, whatever it is doing, and launches it on what it had persisted. */
  async restartApp() {
    this.stopSync();
    this.services = clonePersistentServices(this.services);
    await this.launchApp();
  }

  async signIn({ email }) {
    await this.stores.session.signIn({ email, password: TEST_PASSWORD });
    await this.syncWithServer();
  }

  /** Sets TEST_PIN first, if the active user has no PIN. */
  async lockSession() {
    const { session } = this.stores;
    if (!session.getState().hasPin) await session.setPin(TEST_PIN);
    await session.lockSession();
  }

  unlockSession(user, pin = TEST_PIN) {
    return this.stores.session.unlockSession(user.id, pin);
  }

  getActiveUserId() {
    return this.stores.session.getState().user?.id ?? null;
  }

  /** Every value of AsyncStorage. */
  getStoredText() {
    return [...this.services.storage.values.values()].join();
  }

  syncWithServer() {
    return this.stores.sync.syncWithServer();
  }

  goOffline() {
    this.network.selectFault = () => FAULTS.lostRequest;
    this.network.dropOpenRequests();
  }

  /** Applies `fault` to the queue's requests, and not to reads or sign-in. */
  failQueuedWrites(fault) {
    this.network.selectFault = (request) =>
      request.headers['idempotency-key'] ? fault : FAULTS.none;
  }

  /** Applies `fault` to photo uploads only. */
  failUploads(fault) {
    this.network.selectFault = (request) => (request.url === '/media' ? fault : FAULTS.none);
  }

  goOnline() {
    this.network.selectFault = () => FAULTS.none;
    return this.syncWithServer();
  }

  submitAction(actionInput) {
    return this.stores.outbox.submitAction(actionInput);
  }

  getTimestamp() {
    return this.stores.clock.getTimestamp();
  }

  getActions() {
    return this.stores.queue.getState().actions;
  }

  /** For uploads, which `syncWithServer` starts and does not await. */
  waitUntilQueueIsEmpty() {
    return waitUntil(() => this.getActions().length === 0);
  }

  /** The records that the screens would show. */
  getVisibleRecords(collection) {
    const { user, siteId } = this.stores.session.getState();
    const scope = { user, siteId, collection };
    return [...applyPendingActions(getOfflineState(this.stores), scope).values()];
  }
}
