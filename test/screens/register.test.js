import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Stepper } from '../../components/Stepper';
import { writeRecord } from '../../offline/records';
import { buildAccount, buildProduct, STORE } from '../support/builders';
import { press, renderApp, type } from '../support/renderApp';

jest.mock('../../components/Stepper', () => ({ Stepper: jest.fn(() => null) }));

const BARCODE = '4006381333931';
const UNKNOWN_BARCODE = '96385074';
const wine = buildProduct({ name: 'Wine', salePrice: 990, barcodes: [BARCODE], category: 'Drinks' });
const flowers = buildProduct({ name: 'Flowers', asksPrice: true });
const olives = buildProduct({ name: 'Olives', unit: 'kg', asksPrice: true });
const CASHIER_WITH_DISCOUNT = { permissions: ['viewProducts', 'sell', 'discount'] };

const openCheckout = (accountOverrides, options) =>
  renderApp({ me: buildAccount('cashier', accountOverrides), products: [wine, flowers, olives], ...options });

const typedTextsByInput = new WeakMap();

/** Types barcode and Enter into the topmost scan input, as a Bluetooth scanner does. */
async function typeScan(barcode) {
  await screen.findByText('Flowers', { includeHiddenElements: true });
  const input = screen.getAllByTestId('keyboard-scan-input', { includeHiddenElements: true }).at(-1);
  const text = (typedTextsByInput.get(input) ?? '') + barcode;
  typedTextsByInput.set(input, text);
  await act(async () => fireEvent(input, 'submitEditing', { nativeEvent: { text } }));
}

async function typeAndEnter(label, text) {
  await type(label, text);
  await act(async () => fireEvent(screen.getByLabelText(label), 'submitEditing', { nativeEvent: { text } }));
}

async function finishSale(server) {
  await press(/^Pay/);
  await press('Finish sale');
  await waitFor(() => expect(server.listBodies('POST /sales')).toHaveLength(1));
  return server.listBodies('POST /sales')[0];
}

/** Presses a button once its DoubleTapGuard accepts touches. */
async function pressGuarded(name) {
  await waitFor(() => expect(screen.getByTestId('double-tap-guard')).toHaveProp('pointerEvents', 'auto'));
  await press(name);
}

const findPayButton = (total) => screen.findByRole('button', { name: `Pay ${total}` });

describe('tax', () => {
  test('9.90 plus 5% is 10.40, shown by rate', async () => {
    const { server } = await openCheckout({ organization: { defaultTaxRate: 5, taxIncluded: false } });
    await typeScan(BARCODE);

    expect(await finishSale(server)).toMatchObject({ total: 1040, taxIncluded: false, lines: [{ taxRate: 5 }] });
    expect(screen.getByText('Tax 5%')).toBeOnTheScreen();
  });

  test('without a rate, tax is not mentioned', async () => {
    const { server } = await openCheckout();
    await typeScan(BARCODE);

    await finishSale(server);

    expect(screen.queryByText(/tax/i)).toBeNull();
  });
});

describe('discounts', () => {
  test('a cashier without the permission is offered none', async () => {
    await openCheckout();

    await typeScan(BARCODE);

    expect(screen.queryByRole('button', { name: /Discount|Wine/ })).toBeNull();
  });

  test('a percentage off a line is sent as its discount', async () => {
    const { server } = await openCheckout(CASHIER_WITH_DISCOUNT);
    await typeScan(BARCODE);

    await press(/Wine/);
    await type('Percent off', '10');
    await press('Apply discount');

    expect(await finishSale(server)).toMatchObject({ total: 891, lines: [{ price: 990, discount: 99 }] });
  });

  test('an amount above the total is refused', async () => {
    await openCheckout(CASHIER_WITH_DISCOUNT);
    await typeScan(BARCODE);

    await press('Discount on the cart');
    await press('Amount', 'radio');
    await type('Amount off', '10');
    await press('Apply discount');

    expect(await screen.findByText('The discount is more than the price.')).toBeOnTheScreen();
  });
});

describe('adding products', () => {
  test('a weighed product that asks its price asks for both', async () => {
    await openCheckout();

    await press('Olives');
    await type('Price per kg', '12');
    await press('Done');
    await type('Weight in kg', '0.25');
    await press('Done');

    expect(await findPayButton('€3.00')).toBeEnabled();
  });

  test('an unknown barcode is sold at a typed price', async () => {
    const { server } = await openCheckout();
    await typeScan(UNKNOWN_BARCODE);

    await press('Sell anyway');
    await type('Price', '1,20');
    await press('Done');

    expect((await finishSale(server)).lines).toMatchObject([{ barcode: UNKNOWN_BARCODE, qty: 1, price: 120 }]);
  });

  test('a product that is sold often keeps its button offline', async () => {
    const app = await openCheckout({}, { routes: { 'GET /popular-products': () => ({ items: [wine.id] }) } });
    await screen.findByRole('button', { name: 'Wine' });
    app.server.isReachable = false;
    await app.restart();

    await press('Wine');

    expect(await findPayButton('€9.90')).toBeEnabled();
  });

  test('browsing a category lists only its products', async () => {
    await openCheckout();

    await press('Browse');
    await press('Drinks', 'radio');

    expect(screen.getByRole('button', { name: /Wine/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Flowers/ })).toBeNull();
  });

  test('a parked cart is resumed', async () => {
    await openCheckout();
    await typeScan(BARCODE);
    await press('Park the cart');

    await press('1 parked');
    await press(/Wine/);

    expect(await findPayButton('€9.90')).toBeEnabled();
  });

  test('a scan into a discounted cart of 1,000 lines renders one row', async () => {
    const line = { unit: 'pcs', qty: 1, price: 100, taxRate: 0 };
    const lines = Array.from({ length: 1000 }, (_, index) => ({ ...line, id: `${index}`, name: `Product ${index}` }));
    const discountRule = { type: 'amount', value: 333 };
    await writeRecord('cart/organization-1', { saleId: 'sale-1', currencyExponent: 2, lines, discountRule });
    await openCheckout(CASHIER_WITH_DISCOUNT);
    await screen.findByText('Flowers');
    Stepper.mockClear();

    await typeScan(BARCODE);

    expect(Stepper.mock.calls.map(([{ name }]) => name)).toEqual(['Wine']);
  });
});

describe('keyboard scanner', () => {
  test('consecutive scans of one barcode both count', async () => {
    await openCheckout();

    await typeScan(BARCODE);
    await typeScan(BARCODE);

    expect(await findPayButton('€19.80')).toBeEnabled();
  });

  test('a scan during payment is refused as the tendered amount', async () => {
    const { server } = await openCheckout();
    await typeScan(BARCODE);
    await press('Pay €9.90');

    await typeScan(BARCODE);
    await press('Finish sale');

    await waitFor(() => expect(server.listBodies('POST /sales')).toMatchObject([{ total: 990, tendered: 990 }]));
  });

  test('a scan into the price prompt is not the price', async () => {
    await openCheckout();
    await press('Flowers');

    await typeAndEnter('Price', UNKNOWN_BARCODE);

    expect(screen.getByText(/This looks like a barcode/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toBeOnTheScreen();
  });

  test('a scan with leading zeros into the discount prompt is not the discount', async () => {
    await openCheckout(CASHIER_WITH_DISCOUNT);
    await typeScan(BARCODE);
    await press('Discount on the cart');

    await typeAndEnter('Percent off', '00000055');

    expect(screen.getByLabelText('Percent off')).toBeOnTheScreen();
  });

  test('Enter submits an ordinary price', async () => {
    await openCheckout();
    await press('Flowers');

    await typeAndEnter('Price', '12');

    expect(await findPayButton('€12.00')).toBeEnabled();
  });

  test('the button submits a price of eight digits', async () => {
    await openCheckout();
    await press('Flowers');

    await type('Price', '15000000');
    await press('Done');

    expect(await findPayButton('€15,000,000.00')).toBeEnabled();
  });

  test('a scan on the summary starts the next sale', async () => {
    const { server } = await openCheckout();
    await typeScan(BARCODE);
    await finishSale(server);

    await typeScan(BARCODE);

    expect(await findPayButton('€9.90')).toBeEnabled();
  });
});

describe('payment', () => {
  async function enterCardPart(digits) {
    await typeScan(BARCODE);
    await press('Pay €9.90');
    await press('Split', 'radio');
    for (const digit of digits) {
      await press(digit);
    }
  }

  test('a split payment gives change on its cash part', async () => {
    const { server } = await openCheckout();
    await enterCardPart('600');

    await press('Approved, take the cash');
    await press('€5', 'radio');
    await pressGuarded('Finish sale');

    await screen.findByText('Sale complete');
    expect(screen.getAllByText('€1.10')).not.toHaveLength(0);
    expect(server.listBodies('POST /sales')).toMatchObject([{ method: 'split', cardAmount: 600, tendered: 500 }]);
  });

  test('closing the payment after the card part was approved asks first', async () => {
    await openCheckout();
    await enterCardPart('600');
    await press('Approved, take the cash');

    await press('Close');

    expect(await screen.findByText(/€6.00 is already on the card/)).toBeOnTheScreen();
  });

  test('a card part of the whole total is refused', async () => {
    await openCheckout();

    await enterCardPart('990');

    expect(screen.getByRole('button', { name: 'Approved, take the cash' })).toBeDisabled();
  });

  test('a second tap on the card approval does not finish the sale', async () => {
    await openCheckout();
    await enterCardPart('600');
    jest.useFakeTimers();

    await press('Approved, take the cash');
    await press('Finish sale');

    jest.useRealTimers();
    expect(screen.queryByText('Sale complete')).toBeNull();
  });

  test('a second tap on Finish sale leaves the summary open', async () => {
    await openCheckout();
    await typeScan(BARCODE);
    await press('Pay €9.90');
    jest.useFakeTimers();

    await press('Finish sale');
    await press('New sale');

    jest.useRealTimers();
    expect(screen.getByText('Sale complete')).toBeOnTheScreen();
  });
});

describe('receipt', () => {
  async function printReceipt(accountOverrides) {
    const { device, server } = await openCheckout(accountOverrides);
    await typeScan(BARCODE);
    await finishSale(server);
    await pressGuarded('Print');
    return device.printing.printHtml.mock.calls[0][0].html;
  }

  test('the last sale opens from the empty cart after an offline restart', async () => {
    const app = await openCheckout();
    await typeScan(BARCODE);
    await finishSale(app.server);
    app.server.isReachable = false;
    await app.restart();

    await press(/Last sale: €9.90/);

    expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
  });

  test('names are escaped', async () => {
    const html = await printReceipt({ organization: { name: '<b>Tom & Co</b>' } });

    expect(html).toContain('&lt;b&gt;Tom &amp; Co&lt;/b&gt;');
  });

  test('the store code is not printed', async () => {
    expect(await printReceipt({ stores: [{ ...STORE, code: 'K7M4QX' }] })).not.toContain('K7M4QX');
  });
});

test.each(['Change cashier', 'Find a sale', 'Sync'])("a cashier's menu offers %s", async (name) => {
  await openCheckout();

  await press('More actions');

  expect(screen.getByRole('button', { name: new RegExp(name) })).toBeOnTheScreen();
});
