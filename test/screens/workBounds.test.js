import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as chipModule from '../../components/Chip';
import * as listModule from '../../components/List';
import * as pillModule from '../../components/Pill';
import * as stepperModule from '../../components/Stepper';
import * as viewfinderModule from '../../screens/scanner/Viewfinder';
import * as searchIndexModule from '../../utils/searchIndex';
import * as stockModule from '../../utils/stock';
import * as textModule from '../../utils/text';
import { buildProduct, STORE } from '../support/builders';
import { suspendIdleWork } from '../support/idle';
import { press, renderApp, type } from '../support/renderApp';

const products = ['Apples', 'Bread', 'Cheese', 'Dates'].map((name) =>
  buildProduct({ name, barcodes: [name.toUpperCase()], minStock: 5 }),
);
const [apples] = products;

const spies = {
  Chip: jest.spyOn(chipModule, 'Chip'),
  List: jest.spyOn(listModule, 'List'),
  Pill: jest.spyOn(pillModule, 'Pill'),
  Stepper: jest.spyOn(stepperModule, 'Stepper'),
  Viewfinder: jest.spyOn(viewfinderModule, 'Viewfinder'),
  foldText: jest.spyOn(textModule, 'foldText'),
  createSearchIndex: jest.spyOn(searchIndexModule, 'createSearchIndex'),
  listShortages: jest.spyOn(stockModule, 'listShortages'),
};

const listFirstArguments = (spy) => spy.mock.calls.map(([argument]) => argument);
const clearSpies = () => Object.values(spies).forEach((spy) => spy.mockClear());

async function startApp() {
  clearSpies();
  const app = await renderApp({ products, stockLevels: products.map(({ id }) => ({ productId: id, quantity: 20 })) });
  spies.writeText = jest.spyOn(app.device.files, 'writeText');
  spies.appendText = jest.spyOn(app.device.files, 'appendText');
  return app;
}

async function openCheckout() {
  const app = await startApp();
  await press(/Sell$/);
  return app;
}

async function openScanner() {
  const app = await openCheckout();
  await press('Scan barcode');
  return app;
}

async function openProductList() {
  const app = await startApp();
  await press(/Products$/, 'tab');
  await screen.findAllByText(/20/);
  return app;
}

/** Presses a keyboard scanner's Enter. The input is never cleared, so text has all codes so far. */
function typeScans(text) {
  const input = screen.getByTestId('keyboard-scan-input', { includeHiddenElements: true });
  return act(async () => fireEvent(input, 'submitEditing', { nativeEvent: { text } }));
}

const getLastFlashListProps = () => screen.UNSAFE_getAllByType(FlashList.type).at(-1).props;

/** Sends the event for a page with one row, after clearing the spies. */
async function sendChange(app, route, row, event) {
  app.server.routes[route] = () => ({ items: [row], cursor: 'next', hasMore: false });
  clearSpies();
  await app.sendEvent(event);
}

const sendStockChange = (app, quantity) =>
  sendChange(app, 'GET /stock', { productId: apples.id, quantity }, { topic: 'stock', storeId: STORE.id });

test('the first scan does not wait for the search index', async () => {
  suspendIdleWork();
  const app = await openScanner();

  await app.showBarcode('APPLES');

  expect(listFirstArguments(spies.foldText)).not.toContain('Apples');
});

test('the first search after an idle period folds no name', async () => {
  await openCheckout();
  clearSpies();

  await type('Search or scan', 'app');

  expect(listFirstArguments(spies.foldText)).toEqual(['app']);
});

test('a camera scan renders neither the cart nor the viewfinder', async () => {
  const app = await openScanner();
  clearSpies();

  await app.showBarcode('APPLES');

  expect([spies.List.mock.calls.length, spies.Viewfinder.mock.calls.length]).toEqual([0, 0]);
});

test('a keyboard scan renders only its own cart line', async () => {
  await openCheckout();
  await typeScans('APPLES');
  await typeScans('APPLESBREAD');
  clearSpies();

  await typeScans('APPLESBREADCHEESE');

  expect(new Set(listFirstArguments(spies.Stepper).map(({ name }) => name))).toEqual(new Set(['Cheese']));
});

test('a keystroke that keeps the same matches renders no list', async () => {
  await openCheckout();
  await type('Search or scan', 'app');
  clearSpies();

  await type('Search or scan', 'appl');

  expect(spies.List).not.toHaveBeenCalled();
});

test('clearing the search renders no cart line and no quick button', async () => {
  await openCheckout();
  await typeScans('APPLES');
  await type('Search or scan', 'b');
  clearSpies();

  await type('Search or scan', '');

  expect([spies.Stepper.mock.calls.length, spies.Chip.mock.calls.length]).toEqual([0, 0]);
});

test('a scan writes no file', async () => {
  const app = await openScanner();
  clearSpies();

  await app.showBarcode('APPLES');

  expect([...spies.writeText.mock.calls, ...spies.appendText.mock.calls]).toEqual([]);
});

test('a stock event renders one stock pill and no list', async () => {
  await sendStockChange(await openProductList(), 19);

  expect([spies.Pill.mock.calls.length, spies.List.mock.calls.length]).toEqual([1, 0]);
});

test('a stock event appends to the stock file and rewrites none', async () => {
  await sendStockChange(await openProductList(), 19);

  expect(listFirstArguments(spies.appendText)).toEqual([expect.stringContaining('stock-')]);
  expect(spies.writeText).not.toHaveBeenCalled();
});

test('Home checks only the changed product when it runs low', async () => {
  await sendStockChange(await openScanner(), 1);

  expect(new Set(listFirstArguments(spies.listShortages).flat())).toEqual(new Set([apples]));
});

test('opening the product list reuses the shortages that Home has found', async () => {
  await startApp();
  await within(screen.getByRole('button', { name: /Low stock/ })).findByText('0');
  clearSpies();

  await press(/Products$/, 'tab');

  expect(spies.listShortages).not.toHaveBeenCalled();
});

test('a catalog event does not render a product list behind another screen', async () => {
  const app = await openProductList();
  await press(/Home$/, 'tab');

  await sendChange(app, 'GET /products', { ...apples, salePrice: 300 }, { topic: 'catalog' });

  expect(spies.List).not.toHaveBeenCalled();
});

test('a product list shows what changed while it was behind another screen', async () => {
  const app = await openProductList();
  await press(/Home$/, 'tab');
  await sendChange(app, 'GET /products', { ...apples, name: 'Red apples' }, { topic: 'catalog' });

  await press(/Products$/, 'tab');

  expect(screen.getByText('Red apples')).toBeOnTheScreen();
});

test('a catalog event does not rebuild the search index', async () => {
  await sendChange(await openProductList(), 'GET /products', { ...apples, name: 'Red apples' }, { topic: 'catalog' });

  await screen.findByText('Red apples');
  expect(spies.createSearchIndex).not.toHaveBeenCalled();
});

test("a catalog event about another product does not render the register's quick buttons", async () => {
  await sendChange(await openScanner(), 'GET /products', { ...apples, salePrice: 300 }, { topic: 'catalog' });

  expect(spies.Chip).not.toHaveBeenCalled();
});

test('a long product list grows by 500 rows when its end is reached', async () => {
  await renderApp({ products: Array.from({ length: 1200 }, () => buildProduct()) });
  await press(/Products$/, 'tab');
  await screen.findAllByText('Dark chocolate');

  await act(async () => getLastFlashListProps().onEndReached());

  expect(getLastFlashListProps().data).toHaveLength(1000);
});

test("the register's search results grow beyond the first 100 when their end is reached", async () => {
  await renderApp({ products: Array.from({ length: 150 }, () => buildProduct()) });
  await press(/Sell$/);
  await type('Search or scan', 'dark');
  const firstCount = getLastFlashListProps().data.length;

  await act(async () => getLastFlashListProps().onEndReached());

  expect([firstCount, getLastFlashListProps().data.length]).toEqual([100, 150]);
});
