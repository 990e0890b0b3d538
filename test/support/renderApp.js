import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { buildAccount } from './builders';
import { createFakeDevice } from './fakeDevice';
import { installFakeServer } from './fakeServer';
import { installFakeSocket } from './fakeSocket';
import { App } from '../../App';
import { createServices } from '../../offline/services';

const API_URL = 'https://api.example.com';

const toSyncPage = (items, { cursor }) => ({
  items: cursor ? [] : items,
  deletedIds: [],
  cursor: 'end',
  hasMore: false,
});

/**
 * Starts the whole app against a fake server, signed in as `me`, or signed out when `me` is null.
 * `deviceOverrides` adds stand-ins to those of createFakeDevice.
 */
export async function renderApp({
  me = buildAccount(),
  products = [],
  stockLevels = [],
  routes,
  deviceOverrides,
} = {}) {
  const device = { ...createFakeDevice(), ...deviceOverrides };
  const sockets = installFakeSocket();
  const server = installFakeServer({
    'GET /me': () => me,
    'GET /products': ({ params }) => toSyncPage(products, params),
    'GET /stock': ({ params }) => toSyncPage(stockLevels, params),
    'POST /sales': ({ body }) => body,
    ...routes,
  });
  if (me) {
    await createServices({ apiUrl: API_URL, device }).session.signIn('test-token');
  }

  async function start() {
    render(<App services={createServices({ apiUrl: API_URL, device })} />);
    await screen.findAllByRole('heading');
  }
  await start();

  return {
    device,
    server,
    /** Starts the app again with only what it has stored. */
    restart() {
      screen.unmount();
      return start();
    },
    sendEvent: (event) => act(async () => sockets.at(-1).receive(event)),
    showBarcode: (data, type) => act(async () => device.camera.showBarcode(data, type)),
  };
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, because it may be waiting for a confirmation.
  await act(async () => void fireEvent.press(control));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
