import AsyncStorage from '@react-native-async-storage/async-storage';

import { createServices } from '../../offline/services';
import { buildAccount } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';
import { installFakeServer, refuse } from '../support/fakeServer';

const STORE_CODE = 'K7M4QX';
const EARLY_CASHIER_PIN = '482913';
const LATE_CASHIER_PIN = '9053';
const WRONG_PIN = '0000';
const FIFTEEN_MINUTES_MS = 15 * 60 * 1000;

let device;
let server;
let session;
let tokensByPin;

function buildCashierAccount(name) {
  const account = buildAccount('cashier');
  return { ...account, membership: { ...account.membership, id: name, displayName: name } };
}

async function restart() {
  ({ session } = createServices({ apiUrl: '', device }));
  await session.restore();
}

const signIn = (pin, storeCode = STORE_CODE) => session.signInCashier({ storeCode, pin });
const getRefusal = (pin, storeCode) => signIn(pin, storeCode).catch((error) => error);
const getMembershipId = () => session.store.getState().me?.membership.id;

async function sendWrongPins(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await getRefusal(WRONG_PIN);
  }
}

// The early and then the late cashier have signed in online, and the connection is lost.
beforeEach(async () => {
  tokensByPin = { [EARLY_CASHIER_PIN]: 'early', [LATE_CASHIER_PIN]: 'late' };
  device = createFakeDevice();
  server = installFakeServer({
    'POST /auth/cashier': ({ body }) =>
      tokensByPin[body.pin]
        ? { token: tokensByPin[body.pin], deviceToken: 'device-token' }
        : refuse(401, 'invalid_pin', { attemptsLeft: 4 }),
    'GET /me': ({ token }) => (token === 'owner' ? buildAccount('owner') : buildCashierAccount(token)),
    'DELETE /auth/session': () => undefined,
  });
  await restart();
  await signIn(EARLY_CASHIER_PIN);
  await signIn(LATE_CASHIER_PIN);
  server.isReachable = false;
});

afterEach(() => jest.restoreAllMocks());

async function runOnline(action) {
  server.isReachable = true;
  await action();
  server.isReachable = false;
}

test('a later sign-in sends the device token', () => {
  expect(server.listBodies('POST /auth/cashier').map(({ deviceToken }) => deviceToken)).toEqual([
    undefined,
    'device-token',
  ]);
});

test('an offline switch changes the membership and keeps the token', async () => {
  await signIn(EARLY_CASHIER_PIN);

  expect(session.store.getState()).toMatchObject({ token: 'late', me: { membership: { id: 'early' } } });
});

test('a failing server also allows the switch', async () => {
  server.routes['POST /auth/cashier'] = () => refuse(503, 'busy');

  await runOnline(() => signIn(EARLY_CASHIER_PIN));

  expect(getMembershipId()).toBe('early');
});

test('an offline switch outlasts a restart and an account refresh', async () => {
  await signIn(EARLY_CASHIER_PIN);

  await restart();
  await runOnline(session.refresh);

  expect(getMembershipId()).toBe('early');
});

test('after a restart, the PIN is required once the connection returns', async () => {
  await signIn(EARLY_CASHIER_PIN);
  await restart();

  await runOnline(session.refresh);

  expect(session.store.getState().isPinRequired).toBe(true);
});

test('after a restart, the PIN is not required during the outage', async () => {
  await signIn(EARLY_CASHIER_PIN);
  await restart();

  await expect(session.refresh()).rejects.toMatchObject({ code: 'offline' });

  expect(session.store.getState().isPinRequired).toBe(false);
});

test('a required PIN is accepted when the connection is lost again', async () => {
  await signIn(EARLY_CASHIER_PIN);
  await restart();
  await runOnline(session.refresh);

  await signIn(EARLY_CASHIER_PIN);

  expect(session.store.getState().isPinRequired).toBe(false);
});

test('the acting cashier gets their own session when the connection returns', async () => {
  await signIn(EARLY_CASHIER_PIN);

  await runOnline(session.refresh);

  expect(session.store.getState()).toMatchObject({ token: 'early', actingCashier: null });
});

test('the acting cashier is signed out when the server refuses their PIN', async () => {
  await signIn(EARLY_CASHIER_PIN);
  delete tokensByPin[EARLY_CASHIER_PIN];

  await runOnline(session.refresh);

  expect(session.store.getState().me).toBeNull();
});

test("an owner's session is never handed to a cashier", async () => {
  await runOnline(() => session.signIn('owner'));

  expect(await getRefusal(EARLY_CASHIER_PIN)).toMatchObject({ code: 'offline' });
  expect(getMembershipId()).toBe('membership-owner');
});

test('a signed-out phone needs a connection', async () => {
  await session.signOut();

  expect(await getRefusal(EARLY_CASHIER_PIN)).toMatchObject({ code: 'offline' });
});

test("another store's code needs a connection", async () => {
  expect(await getRefusal(EARLY_CASHIER_PIN, 'AAAAAA')).toMatchObject({ code: 'offline' });
});

test('a wrong PIN reports the attempts left', async () => {
  expect(await getRefusal(WRONG_PIN)).toMatchObject({ code: 'unknown_pin', details: { attemptsLeft: 4 } });
});

test('five wrong PINs lock out the correct one, also after a restart', async () => {
  await sendWrongPins(5);
  await restart();

  expect(await getRefusal(EARLY_CASHIER_PIN)).toMatchObject({ code: 'locked' });
});

test('the lock ends after 15 minutes', async () => {
  await sendWrongPins(5);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + FIFTEEN_MINUTES_MS);

  expect(await signIn(EARLY_CASHIER_PIN)).toMatchObject({ id: 'early' });
});

test('a correct PIN leaves earlier failures counted', async () => {
  await sendWrongPins(3);
  await signIn(EARLY_CASHIER_PIN);

  expect(await getRefusal(WRONG_PIN)).toMatchObject({ details: { attemptsLeft: 1 } });
});

test('failures from before the outage count', async () => {
  await runOnline(() => sendWrongPins(2));

  expect(await getRefusal(WRONG_PIN)).toMatchObject({ details: { attemptsLeft: 2 } });
});

test("the server's lock holds offline", async () => {
  server.routes['POST /auth/cashier'] = () => refuse(423, 'locked', { retryAfterSeconds: 600 });
  await runOnline(() => getRefusal(EARLY_CASHIER_PIN));

  expect(await getRefusal(EARLY_CASHIER_PIN)).toMatchObject({ code: 'locked' });
});

test('a PIN that the server has refused no longer works offline', async () => {
  delete tokensByPin[EARLY_CASHIER_PIN];
  await runOnline(() => getRefusal(EARLY_CASHIER_PIN));

  expect(await getRefusal(EARLY_CASHIER_PIN)).toMatchObject({ code: 'unknown_pin' });
});

test('a reassigned PIN selects its new cashier', async () => {
  tokensByPin[EARLY_CASHIER_PIN] = 'cara';
  await runOnline(() => signIn(EARLY_CASHIER_PIN));
  await signIn(LATE_CASHIER_PIN);

  expect(await signIn(EARLY_CASHIER_PIN)).toMatchObject({ id: 'cara' });
});

test('the PIN of a revoked session no longer works offline', async () => {
  await session.clear();
  await runOnline(() => signIn(EARLY_CASHIER_PIN));

  expect(await getRefusal(LATE_CASHIER_PIN)).toMatchObject({ code: 'unknown_pin' });
});

test('only a hash of the PIN is stored, and only in secure storage', async () => {
  const hash = await device.secureStorage.getItem('cashierPin.early');
  const plainText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  expect(hash).toMatch(/^[0-9a-f]{64}$/);
  expect(plainText).not.toMatch(new RegExp(`${hash}|"${EARLY_CASHIER_PIN}`));
});
