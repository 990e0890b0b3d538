import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { NETWORK_FAULTS, startFaultyProxy } from './faultyProxy';
import { STORAGE_FAULTS } from './faultyStorage';
import { createRandom } from './random';
import { createSimulatedCashier } from './simulatedCashier';
import { createSimulatedPhone } from './simulatedPhone';
import { startServer } from '../../e2e/support/server';
import { createShop } from '../../e2e/support/shop';

const SEED = process.env.FAULT_SEED ?? '1';
const SALE_COUNT = Number(process.env.FAULT_SALE_COUNT ?? 500);
const DATABASE_RESTART_COMMAND = process.env.FAULT_DATABASE_RESTART_COMMAND;
const PHONE_COUNT = 4;
const PRODUCT_COUNT = 10;
const SALES_BETWEEN_SERVER_KILLS = 200;
const TIMEOUT_MS = 120_000 + SALE_COUNT * 100;

const purchases = [];
const faultCounts = {};
const phones = [];
let server;
let proxy;
let storedSales;
let leftoverItems;

function countFault(fault) {
  faultCounts[fault] = (faultCounts[fault] ?? 0) + 1;
}

async function killServer() {
  countFault('serverKill');
  await server.stopProcess('SIGKILL');
  await server.startProcess();
}

async function restartDatabase() {
  countFault('databaseRestart');
  await promisify(exec)(DATABASE_RESTART_COMMAND);
}

async function openRegisters() {
  const shop = await createShop(server);
  const me = await shop.request('GET', '/me');
  const products = await Promise.all(
    Array.from({ length: PRODUCT_COUNT }, (_, index) =>
      shop.addProduct({ name: `Product ${index}`, salePrice: 199 + index * 50 }),
    ),
  );
  return Array.from({ length: PHONE_COUNT }, (_, index) => {
    const random = createRandom(`${SEED}/storage/${index}`);
    const phone = createSimulatedPhone({ apiUrl: proxy.url, token: shop.token, me, random, onFault: countFault });
    phones.push(phone);
    return createSimulatedCashier({ phone, me, products, random: createRandom(`${SEED}/cashier/${index}`) });
  });
}

/** Sells until SALE_COUNT sales are confirmed. The other cashiers keep selling while one waits for an outage to end. */
async function sellThroughOutages(cashiers) {
  let customerCount = 0;
  let confirmedCount = 0;
  let lastOutage = Promise.resolve();
  const startOutage = (outage) => (lastOutage = lastOutage.then(outage));

  async function serveCustomers(cashier) {
    while (confirmedCount < SALE_COUNT) {
      const purchase = await cashier.serveCustomer(++customerCount);
      purchases.push(purchase);
      const saleNumber = purchase.isConfirmed ? ++confirmedCount : NaN;
      if (DATABASE_RESTART_COMMAND && saleNumber === Math.floor(SALE_COUNT / 2)) {
        await startOutage(restartDatabase);
      } else if (saleNumber % SALES_BETWEEN_SERVER_KILLS === 0) {
        await startOutage(killServer);
      }
    }
    return cashier.closeRegister();
  }
  return (await Promise.all(cashiers.map(serveCustomers))).flat();
}

beforeAll(async () => {
  server = await startServer();
  proxy = await startFaultyProxy({ serverUrl: server.url, random: createRandom(`${SEED}/proxy`), onFault: countFault });
  leftoverItems = await sellThroughOutages(await openRegisters());
  storedSales = await server.query('SELECT (tendered - total)::int AS "customerNumber", total::int FROM sales');

  const confirmedCount = purchases.filter(({ isConfirmed }) => isConfirmed).length;
  const summary = { seed: SEED, customerCount: purchases.length, confirmedCount, storedCount: storedSales.length };
  process.stdout.write(`${JSON.stringify({ ...summary, faultCounts }, null, 2)}\n`);
}, TIMEOUT_MS);

afterAll(async () => {
  phones.forEach((phone) => phone.stop());
  proxy?.stop();
  await server?.stop();
}, TIMEOUT_MS);

const getStoredTotals = () => new Map(storedSales.map(({ customerNumber, total }) => [customerNumber, total]));

test('every kind of fault occurred', () => {
  const expectedFaults = [...Object.keys(NETWORK_FAULTS), ...Object.keys(STORAGE_FAULTS), 'serverKill'];

  expect(Object.keys(faultCounts)).toEqual(expect.arrayContaining(expectedFaults));
});

test('every confirmed sale is stored with its total', () => {
  const storedTotals = getStoredTotals();

  const lostPurchases = purchases.filter(
    ({ customerNumber, isConfirmed, total }) => isConfirmed && storedTotals.get(customerNumber) !== total,
  );

  expect(lostPurchases).toEqual([]);
});

test('no purchase is stored twice', () => {
  expect(storedSales).toHaveLength(getStoredTotals().size);
});

test('no sale is left failed or damaged on a phone', () => {
  expect(leftoverItems).toEqual([]);
});

test('stock equals the ledger', async () => {
  const levels = await server.query('SELECT product_id, quantity FROM stock_levels ORDER BY 1');
  const ledger = await server.query(
    'SELECT product_id, sum(quantity_delta) AS quantity FROM stock_movements GROUP BY 1 ORDER BY 1',
  );

  expect(levels).toEqual(ledger);
});

test('stock fell by what the customers bought', async () => {
  const storedTotals = getStoredTotals();
  const soldLines = purchases.flatMap(({ customerNumber, lines }) => (storedTotals.has(customerNumber) ? lines : []));
  const expectedQuantities = {};
  for (const { productId, qty } of soldLines) {
    expectedQuantities[productId] = (expectedQuantities[productId] ?? 0) - qty;
  }

  const levels = await server.query('SELECT product_id, quantity::int FROM stock_levels');

  expect(Object.fromEntries(levels.map((level) => [level.product_id, level.quantity]))).toEqual(expectedQuantities);
});
