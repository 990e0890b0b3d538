import { screen } from '@testing-library/react-native';

import { buildAccount, buildProduct } from '../support/builders';
import { refuse } from '../support/fakeServer';
import { press, renderApp, type } from '../support/renderApp';

const chocolate = buildProduct({ name: 'Dark chocolate', minStock: 10 });

async function openProducts(options) {
  const app = await renderApp({
    products: [chocolate],
    ...options,
    routes: { 'PUT /products/:id': ({ body }) => body, ...options?.routes },
  });
  await press('Products', 'tab');
  return app;
}

async function fillNewProduct(price) {
  await press('Add product');
  await type('Name', 'Tea');
  await type('Sale price', price);
}

test('a price typed with a comma is saved in minor units', async () => {
  const { server } = await openProducts();
  await fillNewProduct('2,50');

  await press('Save');

  expect(server.listBodies('PUT /products/:id')).toMatchObject([{ name: 'Tea', salePrice: 250 }]);
});

test('an invalid price is explained beside its field', async () => {
  await openProducts();
  await fillNewProduct('2.505');

  await press('Save');

  expect(screen.getByRole('alert', { name: 'Enter an amount, like 2.50' })).toBeOnTheScreen();
});

test('a failed save keeps what was typed', async () => {
  const { server } = await openProducts();
  await fillNewProduct('2.50');
  server.isReachable = false;

  await press('Save');

  expect(await screen.findByText(/Needs connection\. Check/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tea');
});

test('leaving the editor with edits asks first', async () => {
  await openProducts();
  await fillNewProduct('2.50');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test("saving keeps another phone's change of a field that was not edited", async () => {
  let latestProduct = chocolate;
  const listProducts = () => ({ items: [latestProduct], deletedIds: [], cursor: 'end', hasMore: false });
  const { server } = await openProducts({ routes: { 'GET /products': listProducts } });
  await press(/Dark chocolate/);
  await press('Edit');
  await type('Name', 'Milk chocolate');
  latestProduct = { ...chocolate, salePrice: 999 };

  await press('Save');

  expect(server.listBodies('PUT /products/:id')).toMatchObject([{ name: 'Milk chocolate', salePrice: 999 }]);
});

describe('after a save whose photo upload has failed', () => {
  async function saveNewNameWithPhoto() {
    let storedProduct = chocolate;
    const app = await openProducts({
      routes: {
        'GET /products': () => ({ items: [storedProduct], deletedIds: [], cursor: 'end', hasMore: false }),
        'PUT /products/:id': ({ body }) => (storedProduct = body),
        'PUT /products/:id/photo': () => refuse(503, 'busy'),
        'DELETE /products/:id/photo': () => storedProduct,
      },
    });
    app.device.photos.pickPhoto.mockResolvedValue({ uri: 'file:///photo.jpg', formPart: 'photo' });
    await press(/Dark chocolate/);
    await press('Edit');
    await type('Name', 'Milk chocolate');
    await press('Add photo');
    await press('Choose from library');
    await press('Save');
    return app;
  }

  async function removePhoto() {
    await press('Change photo');
    await press('Remove photo');
  }

  test('a field that is changed back to its opening value is saved', async () => {
    const { server } = await saveNewNameWithPhoto();
    await type('Name', 'Dark chocolate');

    await press('Save');

    expect(server.listBodies('PUT /products/:id').map(({ name }) => name)).toEqual([
      'Milk chocolate',
      'Dark chocolate',
    ]);
  });

  test('a removed photo is deleted, in case only the response was lost', async () => {
    const { server } = await saveNewNameWithPhoto();
    await removePhoto();

    await press('Save');

    expect(server.listBodies('DELETE /products/:id/photo')).toHaveLength(1);
  });

  test('leaving with the opening values asks first', async () => {
    await saveNewNameWithPhoto();
    await type('Name', 'Dark chocolate');
    await removePhoto();

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a currency correction that the phone has not received', () => {
  const buildOwner = (organization) =>
    buildAccount('owner', { organization: { isCurrencyLocked: false, ...organization } });

  function correctCurrency(server) {
    const items = [{ ...chocolate, salePrice: 2500, purchasePrice: 1200 }];
    server.routes['GET /me'] = () => buildOwner({ currency: 'KWD', currencyExponent: 3 });
    server.routes['GET /products'] = () => ({ items, deletedIds: [], cursor: 'end', hasMore: false });
  }

  test('a new product names the exponent of its prices', async () => {
    const { server } = await openProducts({ me: buildOwner() });
    await fillNewProduct('2.50');
    correctCurrency(server);

    await press('Save');

    expect(server.listBodies('PUT /products/:id')).toMatchObject([{ salePrice: 250, currencyExponent: 2 }]);
  });

  test('an edited price and an unedited one are sent in the same minor units', async () => {
    const { server } = await openProducts({ me: buildOwner() });
    await press(/Dark chocolate/);
    await press('Edit');
    await type('Sale price', '3.10');
    correctCurrency(server);

    await press('Save');

    expect(server.listBodies('PUT /products/:id')).toMatchObject([
      { salePrice: 3100, purchasePrice: 1200, currencyExponent: 3 },
    ]);
  });

  test('a price for a selection names its exponent', async () => {
    const { server } = await openProducts({ me: buildOwner(), routes: { 'PATCH /products': () => ({ items: [] }) } });
    await press('Select');
    await press(/Dark chocolate/, 'checkbox');
    await press('Edit');
    await press('Set one price');
    await type('Sale price', '3.10');
    correctCurrency(server);

    await press('Apply to 1 product');

    expect(server.listBodies('PATCH /products')).toMatchObject([{ salePrice: 310, currencyExponent: 2 }]);
  });
});

test('a product with sales is deactivated instead of deleted', async () => {
  const { server } = await openProducts({ routes: { 'DELETE /products/:id': () => refuse(409, 'product_has_sales') } });
  await press(/Dark chocolate/);
  await press('Edit');
  await press('Delete product');
  await press('Delete');

  await press('Deactivate');

  expect(server.listBodies('PUT /products/:id')).toMatchObject([{ name: 'Dark chocolate', active: false }]);
});

test.each([
  [4, '4 · Low'],
  [-2, '-2 · Negative'],
])('a quantity of %i is flagged in words', async (quantity, expected) => {
  await openProducts({ stockLevels: [{ productId: chocolate.id, quantity }] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a deleted product returns to the list', async () => {
  await openProducts({ routes: { 'DELETE /products/:id': () => undefined } });
  await press(/Dark chocolate/);
  await press('Edit');
  await press('Delete product');

  await press('Delete');

  expect(await screen.findByRole('button', { name: 'Add product' })).toBeOnTheScreen();
});

test('the tax rate is hidden while no rate is set', async () => {
  await openProducts();

  await fillNewProduct('1');

  expect(screen.queryByLabelText('Tax rate in %')).not.toBeOnTheScreen();
});

test('an emptied tax rate returns the product to the default', async () => {
  const { server } = await openProducts({ products: [{ ...chocolate, taxRate: 7 }] });
  await press(/Dark chocolate/);
  await press('Edit');
  await type('Tax rate in %', '');

  await press('Save');

  expect(server.listBodies('PUT /products/:id')[0]).not.toHaveProperty('taxRate');
});

test('a product that asks for its price is saved without one', async () => {
  const { server } = await openProducts();
  await fillNewProduct('');
  await press('Ask for the price', 'switch');

  await press('Save');

  expect(server.listBodies('PUT /products/:id')).toMatchObject([{ asksPrice: true, salePrice: 0 }]);
});

test('a suggested category fills the field', async () => {
  await openProducts({ products: [{ ...chocolate, category: 'Café' }] });
  await fillNewProduct('1');
  await type('Category', 'cafe');

  await press('Café');

  expect(screen.getByLabelText('Category')).toHaveDisplayValue('Café');
});

test('a denied camera offers the settings', async () => {
  const { device } = await openProducts();
  device.camera.requestPermission.mockResolvedValue(false);
  await press('Add product');
  await press('Add photo');
  await press('Take a photo');

  await press('Open settings');

  expect(device.camera.openSettings).toHaveBeenCalled();
});

test('a selection is deactivated in one request', async () => {
  const { server } = await openProducts({ routes: { 'PATCH /products': () => ({ items: [] }) } });
  await press('Select');
  await press(/Dark chocolate/, 'checkbox');
  await press('Edit');
  await press('Deactivate');

  await press('Deactivate');

  expect(server.listBodies('PATCH /products')).toEqual([{ productIds: [chocolate.id], active: false }]);
});

test('a stock clerk cannot select products', async () => {
  await openProducts({ me: buildAccount('stock_clerk') });

  await screen.findByText('Dark chocolate');

  expect(screen.queryByRole('button', { name: 'Select' })).not.toBeOnTheScreen();
});

test('a label is printed once for each copy', async () => {
  const { device } = await openProducts();
  await press(/Dark chocolate/);
  await press('Print shelf label');
  await press('One more: Dark chocolate');

  await press('Print');

  expect(device.printing.printHtml.mock.calls[0][0].html.match(/Dark chocolate/g)).toHaveLength(2);
});

test('an unknown barcode opens the editor with its barcode and last price', async () => {
  const items = [{ barcode: '4006381333931', saleCount: 2, lastPrice: 349, lastSoldAt: '2026-03-02T10:00:00Z' }];
  const { server } = await openProducts({ routes: { 'GET /unknown-barcodes': () => ({ items }) } });
  await press('More', 'tab');
  await press(/^Unknown barcodes/);
  await press(/4006381333931/);
  await type('Name', 'Tea');

  await press('Save');

  expect(server.listBodies('PUT /products/:id')).toMatchObject([{ barcodes: ['4006381333931'], salePrice: 349 }]);
});
