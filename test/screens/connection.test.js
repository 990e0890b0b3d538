import { screen } from '@testing-library/react-native';

import { buildUnconnectedAccount } from '../support/builders';
import { refuse } from '../support/fakeServer';
import { press, renderApp, type } from '../support/renderApp';

test('Sell in the sample store explains that it needs a connected store', async () => {
  await renderApp({ me: buildUnconnectedAccount() });

  await press('Sell');

  expect(await screen.findByRole('heading', { name: 'Selling needs your own store' })).toBeOnTheScreen();
});

test('a user who has a store is offered that store, not a connection', async () => {
  const memberships = [{ id: 'membership-owner', organizationName: 'Test Market', role: 'owner' }];
  await renderApp({ me: buildUnconnectedAccount({ memberships }) });

  expect(screen.queryByRole('button', { name: 'Connect my store' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Open my store' })).toBeOnTheScreen();
});

test('a request that is sent again after a lost response shows as pending', async () => {
  const { server } = await renderApp({ me: buildUnconnectedAccount() });
  await press('Connect my store');
  await type('Business name', 'Harbour Deli');
  await type('Store name', 'Quayside');
  await type('City', 'Hamburg');
  server.routes['POST /connection-requests'] = () => refuse(409, 'request_pending');
  server.routes['GET /me'] = () => buildUnconnectedAccount({ connectionRequest: { status: 'pending' } });

  await press('Send request');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});
