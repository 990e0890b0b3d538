import { setTimeout as sleep } from 'node:timers/promises';

const MAX_QUEUE_LENGTH = 20;
const RETRY_PAUSE_MS = 10;

/**
 * Returns a cashier who sells on phone, and knows only what its screen shows. Each customer's
 * change equals the customer's number, which identifies the purchase whatever sale id it gets.
 */
export function createSimulatedCashier({ phone, me, products, random }) {
  const hasOpenCart = () => phone.runInApp(({ cart }) => cart.store.getState().openCart.lines.length > 0);

  function fillCart({ cart }) {
    for (let remaining = random.drawInteger(1, 3); remaining > 0; remaining--) {
      const { id, name, unit, salePrice } = random.drawItem(products);
      cart.addLine({ productId: id, name, unit, price: salePrice, taxRate: 0, qty: random.drawInteger(1, 5) });
    }
  }

  async function takePayment({ cart }, purchase) {
    const { lines } = cart.store.getState().openCart;
    const total = lines.reduce((sum, { qty, price }) => sum + qty * price, 0);
    Object.assign(purchase, { lines, total });
    const payment = { method: 'cash', tendered: total + purchase.customerNumber };
    try {
      await cart.checkOut({ storeId: me.stores[0].id, payment });
      return true;
    } catch (error) {
      if (error.code !== 'storage_failed') {
        throw error;
      }
      return false;
    }
  }

  /** Stands in for the backoff timer, which would make the test take hours. */
  async function waitForQueueLength(maxLength) {
    const countPending = ({ outbox }) => outbox.store.getState().items.filter((item) => !item.errorCode).length;
    while (((await phone.runInApp(countPending)) ?? Infinity) > maxLength) {
      await phone.runInApp(({ outbox }) => outbox.flush());
      await sleep(RETRY_PAUSE_MS);
    }
  }

  return {
    /** Takes payment until the app confirms it, or comes back from a crash with an empty cart. */
    async serveCustomer(customerNumber) {
      const purchase = { customerNumber, isConfirmed: false };
      await phone.runInApp(fillCart);
      while (!purchase.isConfirmed && (await hasOpenCart())) {
        purchase.isConfirmed = Boolean(await phone.runInApp((app) => takePayment(app, purchase)));
      }
      await waitForQueueLength(MAX_QUEUE_LENGTH);
      return purchase;
    },

    /** Resolves to what is left in the outbox when nothing is pending. */
    async closeRegister() {
      await waitForQueueLength(0);
      const { items, damagedRecords } = await phone.runInApp(({ outbox }) => outbox.store.getState());
      return [...items, ...damagedRecords];
    },
  };
}
