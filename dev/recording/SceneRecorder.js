import QRCode from 'qrcode';

const TRANSITION_DURATION_MS = 600;
const SIMULATED_SCANNER_SELECTOR = 'div:has(> [aria-label="Simulate scan"])';

// Shows a label in the viewfinder, in place of the preview's text field.
const SCREENSHOT_STYLE = `
  ${SIMULATED_SCANNER_SELECTOR} { height: 170px; background: url(${await QRCode.toDataURL('Gatebook', { scale: 12 })}) 0 / cover; }
  ${SIMULATED_SCANNER_SELECTOR} * { visibility: hidden; }`;

/** Operates the app, and collects a captioned scene of screenshots for each step. */
export class SceneRecorder {
  scenes = [];

  constructor(app) {
    this.app = app;
  }

  /** @param locator The element to highlight, if any. */
  async captureScreenshot(locator) {
    await locator?.scrollIntoViewIfNeeded();
    await this.app.page.waitForTimeout(TRANSITION_DURATION_MS);
    return {
      box: await locator?.boundingBox(),
      image: await this.app.page.screenshot({ style: SCREENSHOT_STYLE }),
    };
  }

  async showElement(caption, locator) {
    this.scenes.push({ caption, screenshots: [await this.captureScreenshot(locator)] });
  }

  async pressElement(caption, locator) {
    await this.showElement(caption, locator);
    await locator.click();
  }

  pressButton(caption, name) {
    // While a dialog is open, its button is the last of that name.
    return this.pressElement(caption, this.app.getButton(name).last());
  }

  async fillFields(caption, valuesByLabel) {
    const screenshots = [await this.captureScreenshot()];
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.app.getField(label).fill(value);
      screenshots.push(await this.captureScreenshot());
    }
    this.scenes.push({ caption, screenshots });
  }
}
