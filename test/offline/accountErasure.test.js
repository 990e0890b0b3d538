import { eraseAccountData } from '../../offline/accountErasure';
import { readRecord, writeRecord } from '../../offline/records';
import { createServices } from '../../offline/services';
import { buildAccount } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';

const SHIFT_KEY = 'shift/organization-1/store-1';

const eraseAccount = (role) =>
  eraseAccountData(createServices({ apiUrl: '', device: createFakeDevice() }), buildAccount(role));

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

test("another organization's queued sale stays", async () => {
  await writeRecord('outbox/organization-2/sale-1', { id: 'sale-1' });

  await eraseAccount('owner');

  expect(await readRecord('outbox/organization-2/sale-1', Boolean)).toEqual({ id: 'sale-1' });
});
