import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createStoredSession, WORKING_SET_KEY_PART } from '../localServer/storedSession.js';
import { getTokenKey } from '../previewServices/tokenStorage.js';
import { TEST_PASSWORD } from '../testLogins.js';

const STORAGE_POLL_INTERVAL_MS = 25;
const STORAGE_TIMEOUT_MS = 60_000;

/** Finds controls as a screen reader does, among those that are visible. Names match exactly. */
export class AppPage {
  constructor(page, server) {
    this.page = page;
    this.server = server;
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  getField(label) {
    return this.getControl('textbox', label);
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** The list card whose title is `title`. */
  getCard(title) {
    return this.page.getByRole('button').filter({ has: this.getText(title) });
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  async holdButtonUntil(name, resultLocator) {
    await this.getButton(name).hover();
    await this.page.mouse.down();
    await resultLocator.waitFor();
    await this.page.mouse.up();
  }

  pressDialogButton(name) {
    return this.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
  }

  openTab(name) {
    return this.getControl('tab', name).click();
  }

  async openMenuEntry(title) {
    await this.openTab('More');
    await this.pressButton(title);
  }

  async openSetting(title) {
    await this.openMenuEntry('Settings');
    await this.pressButton(title);
  }

  async fillFields(valuesByLabel) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  async submitSignIn({ email, password = TEST_PASSWORD }) {
    await this.fillFields({ 'Work email': email, Password: password });
    await this.pressButton('Sign in');
  }

  /** Launches the app with a stored session, and waits until the working set is loaded. */
  async signIn(user) {
    const { token, storageEntries } = await createStoredSession(this.server.baseUrl, user);
    await this.launchWithStorage([...storageEntries, [getTokenKey(user.id), token]]);
  }

  /** @param {[string, string][]} storageEntries They must include a session and its token. */
  async launchWithStorage(storageEntries) {
    const initScript = await this.page.addInitScript(
      (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
      storageEntries
    );
    await this.page.goto(this.server.previewUrl);
    // A reload must start from what the app itself has stored.
    await initScript.dispose();
    await this.waitUntilStored(WORKING_SET_KEY_PART);
  }

  waitUntilStored(keyPart) {
    const listKeys = () => this.page.evaluate(() => window.previewStorage.getAllKeys());
    return expect
      .poll(listKeys, { intervals: [STORAGE_POLL_INTERVAL_MS], timeout: STORAGE_TIMEOUT_MS })
      .toContainEqual(expect.stringContaining(keyPart));
  }

  /** Returns every key-value pair that the app has stored. */
  readStorageEntries() {
    return this.page.evaluate(async () => {
      const { getAllKeys, multiGet } = window.previewStorage;
      return multiGet(await getAllKeys());
    });
  }

  /** From a tab. */
  async signOut() {
    await this.pressButton('Account');
    await this.pressButton('Sign out');
    await this.pressDialogButton('Sign out');
  }

  async enterPin(pin) {
    for (const digit of pin) await this.pressButton(digit);
  }

  /** From a tab. */
  async openSwitchUser() {
    await this.pressButton('Account');
    await this.pressButton('Switch user');
  }

  /** For a user who has no PIN on this device. */
  async setPinAndLock(pin) {
    await this.openSwitchUser();
    await this.enterPin(pin);
    await this.enterPin(pin);
  }

  /** The preview replaces printing and sharing with a download. Returns `{fileName, text}`. */
  async downloadFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return {
      fileName: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async chooseFiles(buttonName, files) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(files);
  }

  async startRollCall({ buttonName = 'Start roll call', assemblyPoint = '' } = {}) {
    await this.openMenuEntry('Roll calls');
    await this.pressButton('New roll call');
    await this.fillFields({ 'Your assembly point': assemblyPoint });
    await this.pressButton(buttonName);
    await this.getButton('Finish roll call').waitFor();
  }

  /** Enters `value` in the preview's replacement for the camera. */
  async scanQrCode(value) {
    await this.fillFields({ 'Simulated QR code': value });
    await this.pressButton('Simulate scan');
  }

  setAirplaneMode(isEnabled) {
    return this.page.context().setOffline(isEnabled);
  }

  /** Aborts every API request. Other requests succeed, so the page can reload. */
  blockApi() {
    return this.page.route(`${this.server.baseUrl}/**`, (route) => route.abort());
  }

  unblockApi() {
    return this.page.unroute(`${this.server.baseUrl}/**`);
  }
}
