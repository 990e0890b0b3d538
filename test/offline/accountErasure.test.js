import { eraseAccountData } from '../../offline/accountErasure';
import { readRecord, writeRecord } from '../../offline/records';
import { createServices } from '../../offline/services';
import { buildAccount } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';

const SHIFT_KEY = 'shift/organization-1/store-1';

let services;

beforeEach(() => {
  services = createServices({ apiUrl: '', device: createFakeDevice() });
});

function eraseAccount(role, otherMemberships = []) {
  const memberships = [{ organizationId: 'organization-1', role }, ...otherMemberships];
  return eraseAccountData(services, buildAccount(role, { memberships }));
}

test("a member's stored work stays, without their name", async () => {
  await writeRecord(SHIFT_KEY, { openingCash: 500, openedByName: 'manager' });

  await eraseAccount('manager');

  expect(await readRecord(SHIFT_KEY, Boolean)).toEqual({ openingCash: 500, openedByName: '' });
});

test("a deleted organization's records are removed", async () => {
  await writeRecord(SHIFT_KEY, { openingCash: 500 });

  await eraseAccount('owner');

  expect(await readRecord(SHIFT_KEY, Boolean)).toBeNull();
});

test('the records of an owned organization that is not the current one are removed', async () => {
  await writeRecord('outbox/organization-2/sale-1', { id: 'sale-1' });

  await eraseAccount('manager', [{ organizationId: 'organization-2', role: 'owner' }]);

  expect(await readRecord('outbox/organization-2/sale-1', Boolean)).toBeNull();
});

test("a deleted organization's cashiers are forgotten", async () => {
  const { knownCashiers } = services.session;
  await knownCashiers.addMembership(buildAccount('cashier'), { storeCode: 'K7M4QX', pin: '4821' });

  await eraseAccount('owner');

  expect(await knownCashiers.readRoster()).toBeNull();
});

test("another organization's queued sale stays", async () => {
  await writeRecord('outbox/organization-2/sale-1', { id: 'sale-1' });

  await eraseAccount('owner');

  expect(await readRecord('outbox/organization-2/sale-1', Boolean)).toEqual({ id: 'sale-1' });
});
