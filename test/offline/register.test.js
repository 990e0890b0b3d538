import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCart } from '../../offline/cart';
import { createOutbox } from '../../offline/outbox';
import { removeRecord, writeRecord } from '../../offline/records';
import { createShifts } from '../../offline/shifts';
import { MAX_LINE_COUNT } from '../../utils/cart';
import { buildShiftReport } from '../../utils/shift';
import { buildAccount, STORE } from '../support/builders';

const OWNER = buildAccount();
const CART_KEY = `cart/${OWNER.organization.id}`;
const CARD_CHECKOUT = { storeId: STORE.id, payment: { method: 'card' } };

const buildLine = (name, overrides) => ({ productId: name, name, unit: 'pcs', qty: 1, price: 250, ...overrides });
const failNextWrite = () => AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

/** Loads what is stored, as at start-up. The outbox is stopped, so its items stay queued. */
async function openRegister(me = OWNER, api = {}) {
  const options = { api, organizationId: me.organization.id, getAccount: () => me, reportError() {} };
  const outbox = createOutbox(options);
  outbox.stop();
  const shifts = createShifts({ ...options, outbox });
  const cart = createCart({ ...options, outbox, shifts });
  await Promise.all([outbox.load().then(cart.load), shifts.load()]);

  const listNames = ({ lines }) => lines.map(({ name }) => name);
  return {
    cart,
    shifts,
    listItems: () => outbox.store.getState().items,
    getReport: () => buildShiftReport(shifts.store.getState().shiftsByStoreId[STORE.id]),
    getLineNames() {
      const { openCart, parkedCarts } = cart.store.getState();
      return { open: listNames(openCart), parked: parkedCarts.map(listNames) };
    },
  };
}

async function parkLine(cart, line) {
  const { saleId } = cart.store.getState().openCart;
  cart.addLine(line);
  await cart.park();
  return saleId;
}

describe('cart', () => {
  test('two weighings of one product stay two lines', async () => {
    const { cart, getLineNames } = await openRegister();

    cart.addLine(buildLine('Cheese', { unit: 'kg', qty: 0.575 }));
    cart.addLine(buildLine('Cheese', { unit: 'kg', qty: 0.575 }));

    expect(getLineNames().open).toEqual(['Cheese', 'Cheese']);
  });

  test('a full cart takes no further line', async () => {
    const lines = Array.from({ length: MAX_LINE_COUNT }, (_, index) => buildLine(`Product ${index}`));
    await writeRecord(CART_KEY, { saleId: 'sale-1', currencyExponent: 2, lines });
    const { cart } = await openRegister();

    expect(cart.addLine(buildLine('Milk'))).toBeNull();
  });

  test("removing the last line removes the cart's discount", async () => {
    const { cart } = await openRegister();
    const lineId = cart.addLine(buildLine('Milk'));
    cart.setCartDiscount({ type: 'percent', value: 10 });

    cart.setQuantity(lineId, 0);

    expect(cart.store.getState().openCart.discountRule).toBeUndefined();
  });

  test('a seller without the discount permission sells a discounted cart at full price', async () => {
    const { cart } = await openRegister();
    cart.setLineDiscount(cart.addLine(buildLine('Milk')), { type: 'amount', value: 50 });
    cart.setCartDiscount({ type: 'percent', value: 10 });

    const cashierRegister = await openRegister(buildAccount('cashier'));

    expect(await cashierRegister.cart.checkOut(CARD_CHECKOUT)).toMatchObject({ total: 250, lines: [{ discount: 0 }] });
  });

  test('a cart parked before the currency was corrected is sold in the new minor units', async () => {
    const saleId = await parkLine((await openRegister()).cart, buildLine('Milk'));
    const { cart } = await openRegister(buildAccount('owner', { organization: { currencyExponent: 3 } }));

    await cart.resume(saleId);

    expect((await cart.checkOut(CARD_CHECKOUT)).total).toBe(2500);
  });
});

describe('the last sale', () => {
  test('survives a restart', async () => {
    const { cart } = await openRegister();
    cart.addLine(buildLine('Milk'));

    await cart.checkOut(CARD_CHECKOUT);

    expect((await openRegister()).cart.store.getState().lastSale).toMatchObject({
      total: 250,
      lines: [{ name: 'Milk' }],
    });
  });

  test('is not a sale that could not be stored', async () => {
    const { cart } = await openRegister();
    cart.addLine(buildLine('Milk'));
    failNextWrite();

    await expect(cart.checkOut(CARD_CHECKOUT)).rejects.toMatchObject({ code: 'storage_failed' });

    expect(cart.store.getState().lastSale).toBeNull();
  });

  test('is rebuilt when a crash stored only its outbox item', async () => {
    const { cart } = await openRegister();
    cart.addLine(buildLine('Milk'));
    const { openCart } = cart.store.getState();
    await cart.checkOut(CARD_CHECKOUT);

    await writeRecord(CART_KEY, openCart);
    await removeRecord(`lastSale/${OWNER.organization.id}`);

    expect((await openRegister()).cart.store.getState().lastSale).toMatchObject({
      total: 250,
      lines: [{ name: 'Milk' }],
    });
  });
});

describe('parked carts', () => {
  test('resuming parks the open cart, and both survive a restart', async () => {
    const { cart } = await openRegister();
    const saleId = await parkLine(cart, buildLine('Milk'));
    cart.addLine(buildLine('Bread'));

    await cart.resume(saleId);

    expect((await openRegister()).getLineNames()).toEqual({ open: ['Milk'], parked: [['Bread']] });
  });

  test('two taps park a cart once', async () => {
    const { cart, getLineNames } = await openRegister();
    cart.addLine(buildLine('Milk'));

    await Promise.all([cart.park(), cart.park()]);

    expect(getLineNames()).toEqual({ open: [], parked: [['Milk']] });
  });

  test('a failed write leaves the cart open', async () => {
    const { cart, getLineNames } = await openRegister();
    cart.addLine(buildLine('Milk'));
    failNextWrite();

    await expect(cart.park()).rejects.toMatchObject({ code: 'storage_failed' });

    expect(getLineNames()).toEqual({ open: ['Milk'], parked: [] });
  });

  test('a failed write leaves the cart parked', async () => {
    const { cart, getLineNames } = await openRegister();
    const saleId = await parkLine(cart, buildLine('Milk'));
    failNextWrite();

    await expect(cart.resume(saleId)).rejects.toMatchObject({ code: 'storage_failed' });

    expect(getLineNames()).toEqual({ open: [], parked: [['Milk']] });
  });

  test('a crash that stored a cart as both open and parked leaves one', async () => {
    const { cart } = await openRegister();
    await parkLine(cart, buildLine('Milk'));
    await writeRecord(CART_KEY, cart.store.getState().parkedCarts[0]);

    expect((await openRegister()).getLineNames()).toEqual({ open: [], parked: [['Milk']] });
  });

  test('a sold cart does not return when its parked record could not be removed', async () => {
    const { cart } = await openRegister();
    const saleId = await parkLine(cart, buildLine('Milk'));
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error('database is locked'));

    await cart.resume(saleId);
    await cart.checkOut(CARD_CHECKOUT);

    expect((await openRegister()).getLineNames()).toEqual({ open: [], parked: [] });
  });
});

describe('shifts', () => {
  const OPENING = { openingCash: 5000, membership: OWNER.membership };

  async function openShift() {
    const register = await openRegister();
    await register.shifts.openShift(STORE.id, OPENING);
    return register;
  }

  function sellMilk(cart, payment = { method: 'cash', tendered: 1000 }) {
    cart.addLine(buildLine('Milk'));
    return cart.checkOut({ storeId: STORE.id, payment });
  }

  test('a queued split sale counts under both methods after a restart', async () => {
    await sellMilk((await openShift()).cart, { method: 'split', cardAmount: 100, tendered: 500 });

    expect((await openRegister()).getReport()).toMatchObject({ cashSales: 150, cardSales: 100, expectedCash: 5150 });
  });

  test('a sale that could not be stored does not count', async () => {
    const { cart, getReport } = await openShift();
    cart.addLine(buildLine('Milk'));
    failNextWrite();

    await expect(cart.checkOut(CARD_CHECKOUT)).rejects.toMatchObject({ code: 'storage_failed' });

    expect(getReport().saleCount).toBe(0);
  });

  test('only a sale made while the shift is open carries its id', async () => {
    const { cart, shifts, listItems, getReport } = await openShift();

    await sellMilk(cart);
    await shifts.closeShift(STORE.id, { countedCash: 5250 });
    await sellMilk(cart);

    const sales = listItems().filter(({ type }) => type === 'sale');
    expect(sales.map(({ payload }) => payload.shiftId)).toEqual([getReport().id, undefined]);
  });

  test('a second opening changes nothing', async () => {
    const { shifts, listItems } = await openShift();

    await shifts.openShift(STORE.id, OPENING);

    expect(listItems()).toHaveLength(1);
  });

  test('simultaneous changes all count', async () => {
    const { cart, shifts, getReport } = await openShift();

    await Promise.all([sellMilk(cart), shifts.addCashMovement(STORE.id, { direction: 'out', amount: 1000, note: '' })]);

    expect(getReport().expectedCash).toBe(4250);
  });

  test.each([1, 2])('a sale counts once when a crash stored only %i of its records', async (recordCount) => {
    const { cart } = await openShift();
    cart.addLine(buildLine('Milk'));
    const writePairs = AsyncStorage.multiSet.getMockImplementation();
    AsyncStorage.multiSet.mockImplementationOnce((pairs) => writePairs(pairs.slice(0, recordCount)));

    await cart.checkOut(CARD_CHECKOUT);

    expect((await openRegister()).getReport()).toMatchObject({ saleCount: 1, cardSales: 250 });
  });

  test('a discarded sale no longer counts', async () => {
    const { cart, shifts, listItems, getReport } = await openShift();
    await sellMilk(cart);

    await shifts.removeSale(listItems().at(-1).payload);

    expect(getReport()).toMatchObject({ saleCount: 0, expectedCash: 5000 });
  });

  test('every queued request names the currency exponent of its amounts', async () => {
    const { cart, shifts, listItems } = await openShift();

    await sellMilk(cart);
    await shifts.addCashMovement(STORE.id, { direction: 'out', amount: 1000, note: '' });
    await shifts.closeShift(STORE.id, { countedCash: 4250 });

    expect(listItems().map(({ payload }) => payload.currencyExponent)).toEqual([2, 2, 2, 2]);
  });

  test('a shift opened before the currency was corrected continues in the new minor units', async () => {
    await sellMilk((await openShift()).cart);
    const { shifts, getReport } = await openRegister(buildAccount('owner', { organization: { currencyExponent: 3 } }));

    await shifts.addCashMovement(STORE.id, { direction: 'out', amount: 10_000, note: '' });

    expect(getReport().expectedCash).toBe(42_500);
  });

  describe('refunds and hand-over payments', () => {
    const SALE = { id: 'sale-1', method: 'cash', total: 700 };
    const REFUND = { id: 'refund-1', saleId: SALE.id, method: 'cash', total: 300 };
    const HAND_OVER = { id: SALE.id, saleId: SALE.id };

    /** Restarts, and looks the pending payments up on a server that answers with getSale. */
    async function resolveAfterRestart(getSale) {
      const register = await openRegister(OWNER, { getSale });
      await register.shifts.resolvePendingPayments(STORE.id);
      return register.getReport();
    }
    const rejectAsNotFound = () => Promise.reject({ code: 'not_found' });

    test('a refund that is sent and confirmed twice counts once', async () => {
      const { shifts, getReport } = await openShift();

      for (let attempt = 0; attempt < 2; attempt++) {
        await shifts.addPendingPayment(STORE.id, REFUND);
        await shifts.recordRefund(STORE.id, REFUND);
      }

      expect(getReport()).toMatchObject({ cashRefunds: 300, expectedCash: 4700 });
    });

    test('a payment whose response was lost counts in addition to queued sales', async () => {
      const { cart, shifts } = await openShift();
      await shifts.addPendingPayment(STORE.id, HAND_OVER);
      await sellMilk(cart);

      const report = await resolveAfterRestart(async () => ({ sale: SALE, refunds: [] }));

      expect(report).toMatchObject({ saleCount: 2, cashSales: 950 });
    });

    test('a refund whose response was lost counts after the shift has closed', async () => {
      const { shifts } = await openShift();
      await shifts.addPendingPayment(STORE.id, REFUND);
      await shifts.closeShift(STORE.id, { countedCash: 4700 });

      const report = await resolveAfterRestart(async () => ({ sale: SALE, refunds: [REFUND] }));

      expect(report).toMatchObject({ cashSales: 0, cashRefunds: 300, difference: 0 });
    });

    test('a refund that is confirmed after the next shift has opened does not count in that shift', async () => {
      const { shifts, getReport } = await openShift();
      await shifts.addPendingPayment(STORE.id, REFUND);
      await shifts.closeShift(STORE.id, { countedCash: 4700 });
      await shifts.openShift(STORE.id, { openingCash: 4700, membership: OWNER.membership });

      await shifts.recordRefund(STORE.id, REFUND);

      expect(getReport()).toMatchObject({ cashRefunds: 0, expectedCash: 4700 });
    });

    test('a payment that the server does not have yet stays pending', async () => {
      await (await openShift()).shifts.addPendingPayment(STORE.id, HAND_OVER);

      expect(await resolveAfterRestart(rejectAsNotFound)).toMatchObject({ cashSales: 0, pendingPayments: [HAND_OVER] });
    });

    test('a payment that the server does not have after the timeout is dropped', async () => {
      const { shifts } = await openShift();
      const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
      await shifts.addPendingPayment(STORE.id, HAND_OVER);
      clock.mockRestore();

      expect(await resolveAfterRestart(rejectAsNotFound)).toMatchObject({ cashSales: 0, pendingPayments: [] });
    });
  });
});
