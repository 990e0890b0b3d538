import { screen } from '@testing-library/react-native';

import { listPermittedRoutes } from '../../navigation/routes';
import { buildAccount } from '../support/builders';
import { press, renderApp } from '../support/renderApp';

const AREAS = ['Analytics', 'Export', 'Team', 'Stores', 'Devices', 'Products', 'Stock', 'Receipts', 'Checkout'];

test.each([
  ['owner', AREAS],
  ['manager', ['Analytics', 'Export', 'Products', 'Stock', 'Receipts', 'Checkout']],
  ['stock_clerk', ['Products', 'Stock', 'Receipts']],
  ['cashier', ['Products', 'Checkout']],
])('the routes of the %s follow the permission table', (role, expectedAreas) => {
  const { permissions } = buildAccount(role);

  const routeNames = listPermittedRoutes((permission) => permissions.includes(permission)).map(({ name }) => name);

  expect(AREAS.filter((area) => routeNames.includes(area))).toEqual(expectedAreas);
});

test.each([
  ['owner', ['Home', 'Products', 'Orders', 'More']],
  ['manager', ['Home', 'Products', 'Orders', 'More']],
  ['stock_clerk', ['Home', 'Products', 'Stock', 'More']],
  ['cashier', []],
])('the %s has the tabs %j', async (role, expectedTabs) => {
  await renderApp({ me: buildAccount(role) });

  expect(screen.queryAllByRole('tab')).toEqual(expectedTabs.map((name) => screen.getByRole('tab', { name })));
});

test("a manager's More has no link to the team", async () => {
  await renderApp({ me: buildAccount('manager') });

  await press('More', 'tab');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Team' })).toBeNull();
});

test('a role change applies without signing in again', async () => {
  const app = await renderApp({ me: buildAccount('manager') });
  app.server.routes['GET /me'] = () => buildAccount('stock_clerk');

  await app.sendEvent({ topic: 'account' });

  expect(await screen.findByRole('tab', { name: 'Stock' })).toBeOnTheScreen();
});
