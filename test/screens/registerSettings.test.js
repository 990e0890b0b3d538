import { screen } from '@testing-library/react-native';

import { buildAccount } from '../support/builders';
import { press, renderApp, type } from '../support/renderApp';

const WEIGHT_LABEL = { prefix: '20', content: 'weight' };

async function openSettings(organization) {
  const me = buildAccount('owner', { organization });
  const app = await renderApp({
    me,
    routes: { 'PATCH /organization': ({ body }) => ({ ...me.organization, ...body }) },
  });
  await press('More', 'tab');
  await press(/Tax and register/);
  return app;
}

async function saveSettings(server) {
  await press('Save');
  return server.listBodies('PATCH /organization')[0];
}

test('a rate typed with a comma is saved as a percentage', async () => {
  const { server } = await openSettings();

  await type('Default tax rate, %', '5,5');

  expect(await saveSettings(server)).toMatchObject({ defaultTaxRate: 5.5 });
});

test('an empty rate is saved as 0', async () => {
  const { server } = await openSettings({ defaultTaxRate: 19 });

  await type('Default tax rate, %', '');

  expect(await saveSettings(server)).toMatchObject({ defaultTaxRate: 0 });
});

test('a rate above 100 is refused beside its field', async () => {
  await openSettings();
  await type('Default tax rate, %', '101');

  await press('Save');

  expect(screen.getByRole('alert', { name: /from 0 to 100/ })).toBeOnTheScreen();
});

test('the example adds the tax when prices exclude it', async () => {
  await openSettings({ defaultTaxRate: 5 });

  await press('Exclude tax', 'radio');

  expect(screen.getByText(/the customer pays €105\.00, of which €5\.00 is tax/)).toBeOnTheScreen();
});

test('refunds are allowed independently of discounts', async () => {
  const { server } = await openSettings();

  await press('May give refunds', 'switch');

  expect(await saveSettings(server)).toMatchObject({ cashiersCanRefund: true, cashiersCanDiscount: false });
});

test('a scale label is added to the existing ones', async () => {
  const { server } = await openSettings({ scaleLabels: [WEIGHT_LABEL] });

  await press(/Add a scale label/);
  await press('23', 'radio');
  await press('Price', 'radio');
  await press('Done');

  expect((await saveSettings(server)).scaleLabels).toEqual([WEIGHT_LABEL, { prefix: '23', content: 'price' }]);
});

test('a prefix in use is not offered again', async () => {
  await openSettings({ scaleLabels: [WEIGHT_LABEL] });

  await press(/Add a scale label/);

  expect(screen.queryByRole('radio', { name: '20' })).toBeNull();
});

test('a scale label can be removed', async () => {
  const { server } = await openSettings({ scaleLabels: [WEIGHT_LABEL] });

  await press(/Starts with 20/);
  await press('Remove this label');

  expect((await saveSettings(server)).scaleLabels).toEqual([]);
});

test('a manager has no register settings', async () => {
  await renderApp({ me: buildAccount('manager') });

  await press('More', 'tab');

  expect(screen.queryByText('Tax and register')).toBeNull();
});
