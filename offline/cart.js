import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { readRecord, writeRecord } from './records';
import { addQuantities, MAX_QUANTITY } from '../utils/quantity';
import { buildSale, buildSaleSummary } from '../utils/sale';

const isCart = (cart) => typeof cart.saleId === 'string' && Array.isArray(cart.lines);

// The sale's id exists before payment, so however often the cart is submitted, it is one sale.
const createEmptyCart = () => ({ saleId: randomUUID(), lines: [] });

/** The open cart, saved after every change. A line is `{ id, productId, name, unit, qty, price, taxRate }`. */
export function createCart({ organizationId, outbox, reportError }) {
  const key = `cart/${organizationId}`;
  const store = createStore(() => ({ ...createEmptyCart(), isSaved: true }));
  let pendingCheckout = null;

  function setLines(lines) {
    // A change during checkout would save the sold cart again.
    if (pendingCheckout) {
      return;
    }
    store.setState({ lines });
    writeRecord(key, { saleId: store.getState().saleId, lines }).then(
      () => store.setState({ isSaved: true }),
      (error) => {
        store.setState({ isSaved: false });
        reportError(error);
      },
    );
  }

  /** Sets a line's quantity. At 0 the line is removed. */
  function setQuantity(lineId, qty) {
    const { lines } = store.getState();
    if (qty <= 0) {
      setLines(lines.filter((line) => line.id !== lineId));
    } else if (qty <= MAX_QUANTITY) {
      setLines(lines.map((line) => (line.id === lineId ? { ...line, qty } : line)));
    }
  }

  async function enqueueSale(details) {
    const { saleId, lines } = store.getState();
    const sale = buildSale({ ...details, id: saleId, lines });
    const emptyCart = createEmptyCart();
    await outbox.enqueue({ id: sale.id, type: 'sale', storeId: sale.storeId, payload: sale }, [[key, emptyCart]]);
    store.setState({ ...emptyCart, isSaved: true });
    return buildSaleSummary(sale, lines);
  }

  return {
    store,
    setQuantity,
    clear: () => setLines([]),

    /** Call after the outbox has loaded. */
    async load() {
      const saved = await readRecord(key, isCart);
      // On iOS a multi-key write is not atomic for large values, so a sold cart can survive a crash.
      if (saved && !outbox.store.getState().items.some((item) => item.id === saved.saleId)) {
        store.setState(saved);
      }
    },

    /** Adds to the line with the same product and price, or starts one. Returns the line's id. */
    addLine(newLine) {
      const { lines } = store.getState();
      const existing = lines.find((line) => line.productId === newLine.productId && line.price === newLine.price);
      if (existing) {
        setQuantity(existing.id, addQuantities(existing.qty, newLine.qty));
        return existing.id;
      }
      const id = randomUUID();
      setLines([...lines, { ...newLine, id }]);
      return id;
    },

    /**
     * Moves the cart into the outbox and returns the sale's summary. A second call while the first
     * is writing joins it. On StorageError the cart is unchanged and nothing was sold.
     */
    checkOut(details) {
      if (store.getState().lines.length === 0) {
        return Promise.reject(new Error('checkOut was called with an empty cart'));
      }
      pendingCheckout ??= enqueueSale(details).finally(() => {
        pendingCheckout = null;
      });
      return pendingCheckout;
    },
  };
}
