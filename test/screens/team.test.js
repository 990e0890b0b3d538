import { screen } from '@testing-library/react-native';

import { buildAccount, STORE } from '../support/builders';
import { refuse } from '../support/fakeServer';
import { press, renderApp, type } from '../support/renderApp';

const HARBOUR = { ...STORE, id: 'store-2', name: 'Harbour', code: 'H4RB7R' };
const OWNER = buildAccount('owner', {
  stores: [{ ...STORE, code: 'K7M4QX' }, HARBOUR],
  memberships: [{ id: 'membership-owner', organizationName: 'Test Market', role: 'owner' }],
});
const CASHIER = { ...buildAccount('cashier').membership, displayName: 'Early cashier' };

async function openFromMore(destination, routes, me = OWNER) {
  const app = await renderApp({
    me,
    routes: {
      'GET /memberships': () => ({ items: [me.membership, CASHIER] }),
      'PATCH /memberships/:id': () => CASHIER,
      ...routes,
    },
  });
  await press('More', 'tab');
  await press(destination);
  return app;
}

test('renaming a cashier sends no PIN, which would sign them out', async () => {
  const { server } = await openFromMore('Team');
  await press(/Early cashier/);

  await type('Name', 'Early cashier');
  await press('Save');

  expect(server.listBodies('PATCH /memberships/:id')).toEqual([
    { role: 'cashier', displayName: 'Early cashier', storeIds: [STORE.id], active: true },
  ]);
});

test('moving a cashier asks for a PIN', async () => {
  await openFromMore('Team');
  await press(/Early cashier/);

  await press('Store: Main Street');
  await press(/Harbour/, 'radio');
  await press('Save');

  expect(await screen.findByText('Enter a PIN of 4 to 6 digits')).toBeOnTheScreen();
});

test('a PIN in use is explained beside the field', async () => {
  await openFromMore('Team', { 'PATCH /memberships/:id': () => refuse(409, 'duplicate_pin') });
  await press(/Early cashier/);

  await type('New PIN', '1234');
  await press('Save');

  expect(await screen.findByText('Another cashier in this store has this PIN')).toBeOnTheScreen();
});

test("sharing a store's code opens the share sheet", async () => {
  const { device } = await openFromMore('Stores');

  await press('Share the code of Harbour');

  expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('H4RB7R'));
});

test('an edited store is saved under its own id', async () => {
  const { server } = await openFromMore('Stores', { 'PUT /stores/:id': ({ body }) => ({ ...HARBOUR, ...body }) });
  await press(/^Harbour/);

  await type('Store name', ' Pier ');
  await press('Save');

  expect(server.listBodies('PUT /stores/store-2')).toMatchObject([{ name: 'Pier' }]);
});

test('the business can be renamed', async () => {
  await openFromMore('Stores', { 'PATCH /organization': ({ body }) => ({ ...OWNER.organization, ...body }) });
  await press(/Business name/);

  await type('Name', 'Corner Shop');
  await press('Save');

  expect(await screen.findByRole('button', { name: /Corner Shop/ })).toBeOnTheScreen();
});

test('the currency is fixed after the first sale', async () => {
  await openFromMore('Stores');

  expect(await screen.findByText('Fixed since your first sale')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Currency/ })).toBeNull();
});

test('the owner sees when a phone last synced', async () => {
  const syncedAt = new Date(Date.now() - 3 * 60 * 60 * 1000).toISOString();
  const status = { id: 'device-1', name: 'Pixel', storeId: STORE.id, memberName: 'Early cashier', syncedAt };

  await openFromMore('Phones', { 'GET /devices': () => ({ items: [{ ...status, pendingCount: 0, failedCount: 0 }] }) });

  expect(await screen.findByText('Synced 3 hours ago')).toBeOnTheScreen();
});

test('an account is not deleted without the typed word', async () => {
  const { server } = await openFromMore('Settings', {}, buildAccount('manager'));
  await press('Delete account');

  await type('Type DELETE to confirm', 'DEL');
  await press('Delete my account');

  expect(await screen.findByText('Type the word exactly as shown')).toBeOnTheScreen();
  expect(server.listBodies('POST /me/deletion')).toEqual([]);
});

test('an owner cannot delete the account before deciding about the business', async () => {
  await openFromMore('Settings');
  await press('Delete account');

  await type('Type DELETE to confirm', 'DELETE');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('the app follows a switch whose response was lost', async () => {
  const other = { id: 'membership-2', organizationName: 'Other Market', role: 'manager' };
  const otherAccount = buildAccount('manager', { organization: { id: 'organization-2', name: 'Other Market' } });
  const { server } = await openFromMore('Settings', {}, { ...OWNER, memberships: [...OWNER.memberships, other] });
  server.routes['PUT /me/membership'] = () => {
    server.routes['GET /me'] = () => otherAccount;
    throw new Error('Network Error');
  };

  await press(/Other Market/, 'radio');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(screen.getByText('Other Market')).toBeOnTheScreen();
});
