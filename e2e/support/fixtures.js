const { once } = require('node:events');
const { createServer } = require('node:http');

const { test: baseTest, expect } = require('@playwright/test');
const sirv = require('sirv');

const { webDirectory } = require('./build');
const { Phone } = require('./phone');
const { startServer } = require('./server');
const { createShop } = require('./shop');

/** The logins of the dev seed, which exist after `test.use({ isSeeded: true })`. */
const SEED = {
  ownerPhone: '+12025550101',
  managerPhone: '+12025550102',
  stockClerkPhone: '+12025550103',
  storeCode: 'K7M4QX',
  cashierPin: '1111',
};

const test = baseTest.extend({
  isSeeded: [false, { option: true, scope: 'worker' }],

  server: [
    async ({ isSeeded }, use) => {
      const server = await startServer({ isSeeded });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  appUrl: [
    async ({}, use) => {
      const webServer = createServer(sirv(webDirectory)).listen(0, '127.0.0.1');
      await once(webServer, 'listening');
      await use(`http://127.0.0.1:${webServer.address().port}`);
      webServer.close();
    },
    { scope: 'worker' },
  ],

  /** Installs the app on a further phone. An uncaught error or a crash report on any phone fails the test. */
  openPhone: async ({ browser, server, appUrl }, use) => {
    const phones = [];
    const errors = [];
    await use(async (contextOptions) => {
      const context = await browser.newContext(contextOptions);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => message.text().startsWith('Crash report') && errors.push(message.text()));
      const phone = new Phone(page, server, appUrl);
      await phone.install();
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(errors).toEqual([]);
  },

  phone: async ({ openPhone }, use) => use(await openPhone()),
  shop: async ({ server }, use) => use(await createShop(server)),
});

module.exports = { expect, SEED, test };
