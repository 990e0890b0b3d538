import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildProduct } from '../support/builders';
import { press, renderApp, type } from '../support/renderApp';

const BARCODE = '4006381333931';
const chocolate = buildProduct({ name: 'Dark chocolate', salePrice: 250, barcodes: [BARCODE] });
const cheese = buildProduct({ name: 'Cheese', salePrice: 380, unit: 'kg' });

const openCheckout = (role = 'cashier') => renderApp({ me: buildAccount(role), products: [chocolate, cheese] });

async function addBySearch(name) {
  await type('Search or scan', name);
  await press(new RegExp(name));
}

async function openPayment() {
  const app = await openCheckout();
  await addBySearch('Dark chocolate');
  await press('Pay €2.50');
  return app;
}

test('a typed weight is priced without float error', async () => {
  await openCheckout();
  await addBySearch('Cheese');

  await type('Weight in kg', '0,575');
  await press('Done');

  expect(await screen.findByRole('button', { name: 'Pay €2.19' })).toBeEnabled();
});

test('the cart survives a restart', async () => {
  const app = await openCheckout();
  await addBySearch('Dark chocolate');

  await app.restart();

  expect(await screen.findByRole('button', { name: 'Pay €2.50' })).toBeEnabled();
});

test('two taps on Finish sale make one sale', async () => {
  const { server } = await openPayment();
  const finishButton = screen.getByRole('button', { name: 'Finish sale' });

  await act(async () => {
    fireEvent.press(finishButton);
    fireEvent.press(finishButton);
  });

  await screen.findByText('Sale complete');
  await waitFor(() => expect(server.listBodies('POST /sales')).toHaveLength(1));
});

test('too little cash cannot finish the sale', async () => {
  await openPayment();

  await press('2');

  expect(screen.getByRole('button', { name: 'Finish sale' })).toBeDisabled();
});

test('a card sale has no tendered amount', async () => {
  const { server } = await openPayment();

  await press('Card', 'radio');
  await press('Approved, finish sale');

  await waitFor(() => expect(server.listBodies('POST /sales')).toMatchObject([{ method: 'card', total: 250 }]));
  expect(server.listBodies('POST /sales')[0]).not.toHaveProperty('tendered');
});

test('a failed write keeps the cart and does not show the sale as complete', async () => {
  await openPayment();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await press('Finish sale');

  expect(await screen.findByText(/This phone could not save/)).toBeOnTheScreen();
  expect(screen.queryByText('Sale complete')).toBeNull();
  await press('Close');
  expect(screen.getByRole('button', { name: 'Pay €2.50' })).toBeEnabled();
});

test('the scanner works again after a visit to the product editor', async () => {
  const app = await openCheckout('owner');
  await press('Sell');
  await press('Scan barcode');
  await app.showBarcode('96385074');
  await press(/Create product/);
  await press('Back');

  await app.showBarcode(BARCODE);

  expect(await screen.findByRole('button', { name: 'Done · €2.50' })).toBeOnTheScreen();
});

test('without the camera permission, a code can be typed', async () => {
  const { device } = await openCheckout();
  device.camera.requestPermission.mockResolvedValue(false);
  await press('Scan barcode');
  await screen.findByRole('button', { name: 'Open settings' });

  await type('Enter the code by hand', BARCODE);
  await press('Use this code');

  expect(screen.getByRole('button', { name: 'Done · €2.50' })).toBeOnTheScreen();
});
