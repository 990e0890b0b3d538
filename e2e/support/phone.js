const path = require('node:path');

const { expect, test } = require('@playwright/test');

const { resetCodeLimits, waitForCode } = require('./shop');
const { FILE_LOCK_NAME } = require('../../dev/fakes/files');

const SCREENSHOT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
// Longer than the scanner's repeat interval.
const SCAN_PAUSE_MS = 1100;

/** Drives one installation of the app as its user would. Text matches exactly unless it is a RegExp. */
class Phone {
  constructor(page, server, appUrl) {
    this.page = page;
    this.server = server;
    this.appUrl = appUrl;
    this.isOffline = false;
    this.sockets = new Set();
  }

  async install() {
    await this.page.addInitScript((apiUrl) => localStorage.setItem('dev/apiUrl', apiUrl), this.server.url);
    // Only the server is cut off: the bundle must still load, as it does from a phone's storage.
    await this.page.route(`${this.server.url}/**`, (route) => (this.isOffline ? route.abort() : route.fallback()));
    await this.page.routeWebSocket(/\/events$/, (socket) => {
      if (this.isOffline) {
        socket.close();
      } else {
        this.sockets.add(socket.connectToServer());
      }
    });
    await this.page.goto(this.appUrl);
  }

  /** Waits for the app's file operations and blocks further ones, because unloading the page would cut one short. */
  lockFiles() {
    return this.page.evaluate((lockName) => {
      // The callback never settles, so the lock is held until the page unloads.
      return new Promise((onLocked) => navigator.locks.request(lockName, () => new Promise(() => onLocked())));
    }, FILE_LOCK_NAME);
  }

  async restart() {
    await this.lockFiles();
    await this.page.goto(this.appUrl);
  }

  async close() {
    await this.lockFiles();
    await this.page.context().close();
  }

  async setOffline(isOffline) {
    this.isOffline = isOffline;
    await Promise.all([...this.sockets].map((socket) => socket.close()));
    this.sockets.clear();
    await this.page.evaluate((type) => window.dispatchEvent(new Event(type)), isOffline ? 'offline' : 'online');
  }

  /** Finds a control on the top screen or sheet. */
  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    const inFront = this.page.locator('xpath=//*[not(ancestor-or-self::*[@aria-hidden="true"])]');
    return this.page.getByText(text, { exact: true }).and(inFront).filter({ visible: true });
  }

  tap(name, role) {
    return this.getControl(name, role).click();
  }

  fill(label, text) {
    return this.getControl(label, 'textbox').fill(text);
  }

  async tapKeys(digits) {
    for (const digit of digits) {
      await this.tap(digit);
    }
  }

  expectText(text) {
    return expect(this.getText(text).first()).toBeVisible();
  }

  expectNoText(text) {
    return expect(this.getText(text)).toHaveCount(0);
  }

  /** Holds each barcode in front of the open scanner in turn. */
  async scan(...barcodes) {
    for (const barcode of barcodes) {
      if (barcode === this.lastBarcode) {
        await this.page.waitForTimeout(SCAN_PAUSE_MS);
      }
      await this.page.waitForFunction(() => window.showBarcode);
      await this.page.evaluate((data) => window.showBarcode(data), barcode);
      this.lastBarcode = barcode;
    }
  }

  async signIn(phoneNumber) {
    await resetCodeLimits(this.server, phoneNumber);
    await this.tap('Sign up / Sign in with phone');
    await this.fill('Phone number', phoneNumber);
    await this.tap('Send code');
    await this.fill('Code', await waitForCode(this.server, phoneNumber));
    await expect(this.getControl('Home', 'tab')).toBeVisible();
  }

  /** Opens an entry of the More tab. */
  async openFromMore(name) {
    await this.tap('More', 'tab');
    await this.tap(name);
  }

  /** Writes screenshots/<viewport width>/<name>.png once nothing is loading. */
  async saveScreenshot(name, { isLoading = false } = {}) {
    if (!isLoading) {
      await expect(this.page.getByRole('progressbar')).toHaveCount(0);
    }
    // Lets lists measure their rows and pressed controls settle.
    await this.page.waitForTimeout(250);
    const { width } = test.info().project.use.viewport;
    await this.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, String(width), `${name}.png`) });
  }
}

module.exports = { Phone };
