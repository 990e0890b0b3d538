import { screen } from '@testing-library/react-native';

import { buildProduct } from '../support/builders';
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
