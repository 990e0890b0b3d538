import { act, screen } from '@testing-library/react-native';

import { buildAccount, buildProduct } from '../support/builders';
import { buildDashboard } from '../support/dashboard';
import { renderApp } from '../support/renderApp';

/** Sends event, and holds the request that it causes on route. Resolves to the function that answers it. */
async function holdRequest(app, route, event) {
  let resolveResponse;
  app.server.routes[route] = () => new Promise((resolve) => (resolveResponse = resolve));
  await app.sendEvent(event);
  return (body) => act(async () => resolveResponse(body));
}

test('a sale that is announced while the turnover loads is shown too', async () => {
  const app = await renderApp({ routes: { 'GET /dashboard': () => buildDashboard({ turnover: 1000 }) } });
  await screen.findByText('€10.00');
  const sendResponse = await holdRequest(app, 'GET /dashboard', { topic: 'sales' });
  app.server.routes['GET /dashboard'] = () => buildDashboard({ turnover: 3000 });

  await app.sendEvent({ topic: 'sales' });
  await sendResponse(buildDashboard({ turnover: 2000 }));

  expect(await screen.findByText('€30.00')).toBeOnTheScreen();
});

test("a catalog page that arrives after a role change is not stored in the previous role's file", async () => {
  const app = await renderApp();
  const sendResponse = await holdRequest(app, 'GET /products', { topic: 'catalog' });
  app.server.routes['GET /products'] = () => ({ items: [], cursor: 'end', hasMore: false });
  app.server.routes['GET /me'] = () => buildAccount('cashier');
  await app.sendEvent({ topic: 'account' });
  await screen.findByLabelText('Search or scan');

  await sendResponse({ items: [buildProduct({ name: 'Late product' })], cursor: 'late', hasMore: false });

  const { files } = app.device;
  const contents = await Promise.all((await files.listNames()).map(files.readText));
  expect(contents.join()).not.toContain('Late product');
});
