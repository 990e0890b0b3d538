import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { listPermittedRoutes } from '../../navigation/routes';
import { createSampleSource } from '../../sample';
import { buildUnconnectedAccount } from '../support/builders';
import { press, renderApp } from '../support/renderApp';

async function pressFirst(name) {
  const [control] = await screen.findAllByRole('button', { name });
  await act(async () => void fireEvent.press(control));
}

async function goBack(screenCount) {
  for (let index = 0; index < screenCount; index++) {
    await press('Back');
  }
}

async function browseEveryScreen() {
  await press('All stores');
  await press('Main Street', 'radio');

  await press('Analytics');
  await press(/Whole milk/);
  await screen.findByText('Last receipts');
  await press(/Whole milk/);
  await screen.findByText('Barcodes');
  await goBack(2);
  await press(/Manager/);
  await pressFirst(/ · (Card|Cash)/);
  await screen.findByText('Total');
  await goBack(3);

  await press('Stock');
  await pressFirst(/Avocado/);
  await screen.findAllByText(/Cashier 1|Manager/);
  await goBack(2);

  await press(/Orders/, 'tab');
  await pressFirst(/Riverside Gym/);
  await screen.findByText('Total');
  await goBack(1);

  await press(/Products/, 'tab');
  await screen.findByText('Apples');
}

const readStorage = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

afterEach(() => jest.restoreAllMocks());

test('the tour opens every screen that shows sample data', async () => {
  const { permissions } = createSampleSource().toAccount({});
  const routes = listPermittedRoutes((name) => permissions.includes(name)).filter((route) => route.permissions);
  routes.forEach((route) => jest.spyOn(route, 'getComponent'));
  await renderApp({ me: buildUnconnectedAccount() });

  await browseEveryScreen();

  const unopenedRoutes = routes.filter((route) => route.getComponent.mock.calls.length === 0);
  expect(unopenedRoutes.map((route) => route.name)).toEqual([]);
});

test('browsing the sample asks the server only for the account', async () => {
  const { server } = await renderApp({ me: buildUnconnectedAccount() });

  await browseEveryScreen();

  expect(server.requests.filter(({ route, params, body }) => route !== 'GET /me' || params || body)).toEqual([]);
});

test('browsing the sample writes nothing', async () => {
  const { device } = await renderApp({ me: buildUnconnectedAccount() });
  const storageBefore = await readStorage();

  await browseEveryScreen();

  expect(await readStorage()).toEqual(storageBefore);
  expect(await device.files.listNames()).toEqual([]);
});

test('the sample works without a connection', async () => {
  const { device, server } = await renderApp({ me: buildUnconnectedAccount() });
  server.isReachable = false;
  await act(async () => device.network.setConnected(false));

  await press('Analytics');

  await screen.findByText('Payment methods');
  expect(screen.queryByText(/Needs connection/)).toBeNull();
});
