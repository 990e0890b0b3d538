import { act, screen } from '@testing-library/react-native';

import * as rowModule from '../../../components/Row';
import { STORE } from '../../support/builders';
import { refuse } from '../../support/fakeServer';
import { press, type } from '../../support/renderApp';
import { bananas, milk, renderStockApp } from '../../support/stock';

async function openStock(options) {
  const app = await renderStockApp({ role: 'stock_clerk', ...options });
  await press('Stock', 'tab');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test("a row shows the store's quantity with its flag", async () => {
  await openStock({ stores: [STORE] });

  expect(await screen.findByRole('button', { name: /Milk/ })).toHaveTextContent(/Minimum 10.*4 · Low/);
});

test('a row for all stores shows the total and names the store that is short', async () => {
  await openStock();

  expect(await screen.findByRole('button', { name: /Bananas/ })).toHaveTextContent(/Negative in Riverside.*11\.5 kg/);
});

test('a product that does not track stock is not listed', async () => {
  await openStock();

  await type('Name or barcode', 'paper');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('the stock value sums all stores at purchase prices', async () => {
  await openStock();

  expect(await screen.findByText('€21.30')).toBeOnTheScreen();
});

test("Home's low stock card opens as many rows as it counts, whatever was searched before", async () => {
  await openStock();
  await type('Name or barcode', 'bananas');
  await press('Home', 'tab');
  expect(await screen.findByRole('button', { name: /Low stock/ })).toHaveTextContent(/3$/);

  await press(/Low stock/);

  expect(screen.getByRole('radio', { name: 'Below minimum 3' })).toBeChecked();
  expect(screen.getAllByText(/· (Low|Negative)$/)).toHaveLength(3);
});

test('the negative filter lists only negative levels', async () => {
  await openStock();

  await press('Negative 1', 'radio');

  expect(screen.getByText('-1 kg · Negative')).toBeOnTheScreen();
  expect(screen.queryByText('Milk')).toBeNull();
});

test('a scan opens the history of the product', async () => {
  const { server, showBarcode } = await openStock();
  await press('Scan barcode');

  await showBarcode('MILK-1');

  expect(await screen.findByText('No changes yet')).toBeOnTheScreen();
  expect(server.requests.findLast(({ route }) => route === 'GET /stock-movements').params.productId).toBe(milk.id);
});

test('a stock event renders only the changed row', async () => {
  const { levels, sendEvent } = await openStock({ stores: [STORE] });
  await screen.findByText('12.5 kg');
  const rowSpy = jest.spyOn(rowModule, 'Row');
  levels[STORE.id][bananas.id] = 11;

  await sendEvent({ topic: 'stock', storeId: STORE.id });

  await screen.findByText('11 kg');
  expect(rowSpy.mock.calls.map(([props]) => props.title)).toEqual(['Bananas']);
});

test('after an offline restart the list shows the last levels and their time', async () => {
  const { device, restart, server } = await openStock({ stores: [STORE] });
  await screen.findByText('4 · Low');
  server.isReachable = false;

  await restart();
  await act(async () => device.network.setConnected(false));
  await press('Stock', 'tab');

  expect(await screen.findByText(/^Offline\. Stock as of \d+ \w+, \d/)).toBeOnTheScreen();
  expect(screen.getByText('4 · Low')).toBeOnTheScreen();
});

test('a failed first download shows an error and no quantities', async () => {
  await openStock({ routes: { 'GET /stock': () => refuse(500, 'internal') } });

  expect(await screen.findByText('That did not load')).toBeOnTheScreen();
  expect(screen.queryByText('Milk')).toBeNull();
});
