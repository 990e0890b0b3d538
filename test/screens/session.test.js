import { screen } from '@testing-library/react-native';

import { refuse } from '../support/fakeServer';
import { press, renderApp, type } from '../support/renderApp';

async function requestCode(routes) {
  const app = await renderApp({ me: null, routes: { 'POST /auth/code': () => undefined, ...routes } });
  await press('Sign up / Sign in with phone');
  await type('Phone number', '(202) 555-0101');
  await press('Send code');
  return app;
}

async function enterPin(pin) {
  for (const digit of pin) {
    await press(digit);
  }
  await press('Sign in');
}

test('a national number is sent in international form', async () => {
  const { server } = await requestCode();

  expect(server.listBodies('POST /auth/code')).toEqual([{ phone: '+12025550101' }]);
});

test('a new code cannot be requested at once', async () => {
  await requestCode();

  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
});

test('a wrong code is explained', async () => {
  await requestCode({ 'POST /auth/verify': () => refuse(401, 'invalid_code') });

  await type('Code', '123456');

  expect(await screen.findByText('Code invalid, request a new one')).toBeOnTheScreen();
});

test('the session is restored without a connection', async () => {
  const app = await renderApp();
  app.server.isReachable = false;

  await app.restart();

  expect(await screen.findByText('Test Market')).toBeOnTheScreen();
});

test('a revoked session returns to Welcome', async () => {
  const app = await renderApp();
  app.server.routes['GET /me'] = () => refuse(401, 'invalid_session');

  await app.sendEvent({ topic: 'account' });

  expect(await screen.findByRole('button', { name: 'Cashier sign-in' })).toBeOnTheScreen();
});

test('a store code is sent in capitals', async () => {
  const { server } = await renderApp({ me: null });
  await press('Cashier sign-in');
  await type('Store code', 'k7m 4qx');
  await press('Continue');

  await enterPin('4821');

  expect(server.listBodies('POST /auth/cashier')).toEqual([{ storeCode: 'K7M4QX', pin: '4821' }]);
});

test('the current session remains after a wrong PIN', async () => {
  await renderApp({ routes: { 'POST /auth/cashier': () => refuse(401, 'invalid_pin', { attemptsLeft: 3 }) } });
  await press('More', 'tab');
  await press('Settings');
  await press(/Cashier sign-in/);
  await type('Store code', 'K7M4QX');
  await press('Continue');

  await enterPin('0000');
  await screen.findByText('Wrong code or PIN. 3 attempts left.');
  await press('Back');

  expect(await screen.findByText('Owner · Test Market')).toBeOnTheScreen();
});
