import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { buildProduct } from '../support/builders';
import { press, renderApp } from '../support/renderApp';

const setPhoneLocale = (languageCode, regionCode) => getLocales.mockReturnValue([{ languageCode, regionCode }]);

async function selectSpanish() {
  await press('More', 'tab');
  await press('Settings');
  await press(/^Language/);
  await press('Español', 'radio');
}

beforeEach(() => setPhoneLocale('en', 'US'));

test('a Spanish phone starts in Spanish', async () => {
  setPhoneLocale('es', 'MX');

  await renderApp({ me: null });

  expect(screen.getByText('Acceso de cajeros')).toBeOnTheScreen();
});

test('a phone in an unsupported language starts in English', async () => {
  setPhoneLocale('de', 'DE');

  await renderApp({ me: null });

  expect(screen.getByText('Cashier sign-in')).toBeOnTheScreen();
});

test('a language selected in Settings applies at once', async () => {
  await renderApp();

  await selectSpanish();

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

test('the selected language survives a restart', async () => {
  const { restart } = await renderApp();
  await selectSpanish();

  await restart();

  expect(await screen.findByRole('tab', { name: 'Inicio' })).toBeOnTheScreen();
});

test("the selection can return to the phone's language", async () => {
  await renderApp();
  await selectSpanish();

  await press(/^Idioma/);
  await press('El del teléfono', 'radio');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test.each([
  ['ES', '2,50'],
  ['MX', '2.50'],
])('a phone in region %s prefills a price as %s', async (regionCode, expected) => {
  setPhoneLocale('es', regionCode);
  await renderApp({ products: [buildProduct({ name: 'Pan', salePrice: 250 })] });

  await press('Productos', 'tab');
  await press(/^Pan/);
  await press(/^Editar/);

  expect(await screen.findByLabelText('Precio de venta')).toHaveDisplayValue(expected);
});
