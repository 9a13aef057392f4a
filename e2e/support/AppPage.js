import { readFile } from 'node:fs/promises';

import { TEST_PASSWORD } from '../../dev/testLogins.js';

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

  /** Opens the app, signs in, and waits until the working set is cached. */
  async signIn(user) {
    await this.page.goto(this.server.previewUrl);
    await this.submitSignIn(user);
    await this.page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.includes('/syncState/'))
    );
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

  setAirplaneMode(isEnabled) {
    return this.page.context().setOffline(isEnabled);
  }

  /** The network stays up, so the page can reload, but the API does not answer. */
  blockApi() {
    return this.page.route(`${this.server.baseUrl}/**`, (route) => route.abort());
  }

  unblockApi() {
    return this.page.unroute(`${this.server.baseUrl}/**`);
  }
}
