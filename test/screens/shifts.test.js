import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, STORE } from '../support/builders';
import { press, renderApp, type } from '../support/renderApp';

async function openShift() {
  const app = await renderApp({
    me: buildAccount('cashier', { stores: [{ ...STORE, shiftsEnabled: true }] }),
    routes: { 'PUT /shifts/:id'() {}, 'POST /shifts/:id/cash-movements'() {} },
  });
  await press(/No shift is open/);
  await type('Opening cash', '50');
  await press('Start shift');
  await press('More actions');
  await press('Shift');
  return app;
}

test('a store without shifts does not mention them', async () => {
  await renderApp({ me: buildAccount('cashier') });

  await press('More actions');

  expect(screen.queryByText(/shift/i, { includeHiddenElements: true })).toBeNull();
});

test('cash put in is sent with its reason and its cashier', async () => {
  const { server } = await openShift();

  await press('Cash in');
  await type('Amount', '12,50');
  await type('Reason (optional)', 'Coins');
  await press('Save');

  await waitFor(() =>
    expect(server.listBodies('POST /shifts/:id/cash-movements')).toMatchObject([
      { direction: 'in', amount: 1250, note: 'Coins', membershipId: 'membership-cashier' },
    ]),
  );
});

test('a cash movement of 0 is refused', async () => {
  await openShift();

  await press('Cash out');
  await type('Amount', '0');
  await press('Save');

  expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
});

test('the closing count shows its difference before the shift closes', async () => {
  await openShift();

  await press('Count cash and close');
  await type('Counted cash', '52');

  expect(screen.getByText('€2.00 over')).toBeOnTheScreen();
});
