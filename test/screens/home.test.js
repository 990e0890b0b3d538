import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { i18n } from '../../locales';
import { buildAccount, buildProduct, STORE } from '../support/builders';
import { buildDashboard } from '../support/dashboard';
import { refuse } from '../support/fakeServer';
import { resumeIdleWork, suspendIdleWork } from '../support/idle';
import { press, renderApp } from '../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;
const NEW_OWNER = buildAccount('owner', { organization: { isCurrencyLocked: false } });

const refuseAsBusy = () => refuse(503, 'busy');

afterEach(() => jest.restoreAllMocks());

test("yesterday's turnover is gone when the app returns after midnight, even offline", async () => {
  AppState.addEventListener.mockClear();
  const { server } = await renderApp({ routes: { 'GET /dashboard': () => buildDashboard({ turnover: 4000 }) } });
  await screen.findByText('€40.00');
  server.isReachable = false;
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);

  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.queryByText('€40.00')).toBeNull();
});

test('turnover that failed to load can be requested again', async () => {
  const { server } = await renderApp({ routes: { 'GET /dashboard': refuseAsBusy } });
  await screen.findByText(/Tap to try again/);
  server.routes['GET /dashboard'] = () => buildDashboard({ turnover: 4000 });

  await press(/Turnover today/);

  expect(await screen.findByText('€40.00')).toBeOnTheScreen();
});

test('a failed first download can be retried', async () => {
  const { server } = await renderApp({ routes: { 'GET /stock': refuseAsBusy } });
  await screen.findByText(/could not be downloaded/);
  server.routes['GET /stock'] = () => ({ items: [], cursor: 'end', hasMore: false });

  await press(/could not be downloaded/);

  await waitFor(() => expect(screen.queryByText(/download/i)).toBeNull());
});

test('a stock clerk sees the number of open drafts', async () => {
  const items = [1, 2].map((number) => ({ id: `receipt-${number}`, number, storeId: STORE.id, status: 'draft' }));

  await renderApp({ me: buildAccount('stock_clerk'), routes: { 'GET /receipts': () => ({ items }) } });

  await waitFor(() => expect(screen.getByRole('button', { name: /Open drafts/ })).toHaveTextContent(/2$/));
});

test('the open drafts card opens the list of drafts', async () => {
  await renderApp({ me: buildAccount('stock_clerk'), routes: { 'GET /receipts': () => ({ items: [] }) } });

  await press(/Open drafts/);

  expect(await screen.findByRole('radio', { name: 'Drafts' })).toBeChecked();
});

test('the first steps end with the first sale', async () => {
  const app = await renderApp({ me: NEW_OWNER });
  await screen.findByText('Add your first product');
  app.server.routes['GET /me'] = () => buildAccount('owner');

  await app.sendEvent({ topic: 'sales' });

  await waitFor(() => expect(screen.queryByText('Add your first product')).toBeNull());
});

describe('after a restart, before the stored stock is read', () => {
  const product = buildProduct({ minStock: 5 });
  const getLowStockCard = () => within(screen.getByRole('button', { name: /Low stock/ }));

  async function restartWithoutIdleTime() {
    const app = await renderApp({ products: [product], stockLevels: [{ productId: product.id, quantity: 1 }] });
    await getLowStockCard().findByText('1');
    app.server.isReachable = false;
    suspendIdleWork();
    await app.restart();
  }

  test('Home does not say that it is downloading', async () => {
    await restartWithoutIdleTime();

    expect(screen.queryByText(i18n.t('home.download.running'))).toBeNull();
  });

  test('the low stock count is unknown', async () => {
    await restartWithoutIdleTime();

    expect(getLowStockCard().getByText('–')).toBeOnTheScreen();
  });

  test('the low stock count appears once the app is idle, even offline', async () => {
    await restartWithoutIdleTime();

    await act(async () => resumeIdleWork());

    expect(await getLowStockCard().findByText('1')).toBeOnTheScreen();
  });
});
