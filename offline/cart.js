import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { readRecord, readRecords, removeRecord, writeRecord, writeRecords } from './records';
import { convertCart, MAX_LINE_COUNT, priceCart } from '../utils/cart';
import { addQuantities, MAX_QUANTITY } from '../utils/quantity';
import { buildSale, buildSaleSummary } from '../utils/sale';

const isCart = (cart) =>
  typeof cart.saleId === 'string' && Array.isArray(cart.lines) && Number.isInteger(cart.currencyExponent);

const isSaleSummary = (summary) => typeof summary.id === 'string' && Array.isArray(summary.lines);

// Each weighing keeps its own line, because a sum of weights can round to another amount than the labels show.
const canMergeLines = (line, newLine) =>
  newLine.unit === 'pcs' &&
  line.productId === newLine.productId &&
  line.barcode === newLine.barcode &&
  line.price === newLine.price;

/** Returns the options of priceCart for the answer of GET /me. */
export function getPricingOptions({ organization, permissions }) {
  return { taxIncluded: organization.taxIncluded, canDiscount: permissions.includes('discount') };
}

/**
 * The open cart, saved after every change, the parked carts, and the summary of the last sale.
 * A cart is `{ saleId, currencyExponent, lines, discountRule? }`,
 * and a line `{ id, productId or barcode, name, unit, qty, price, taxRate, discountRule? }`.
 */
export function createCart({ organizationId, outbox, shifts, getAccount, reportError }) {
  const openKey = `cart/${organizationId}`;
  const lastSaleKey = `lastSale/${organizationId}`;
  const parkedKeyPrefix = `parkedCart/${organizationId}/`;
  const getParkedKey = (saleId) => `${parkedKeyPrefix}${saleId}`;
  const getExponent = () => getAccount().organization.currencyExponent;
  // The sale's id exists before payment, so however often the cart is submitted, it is one sale.
  const createEmptyCart = () => ({ saleId: randomUUID(), currencyExponent: getExponent(), lines: [] });

  const store = createStore(() => ({ openCart: createEmptyCart(), parkedCarts: [], lastSale: null, isSaved: true }));
  const getOpenCart = () => convertCart(store.getState().openCart, getExponent());
  // The write that moves a cart to the outbox, or between open and parked.
  let pendingMove = null;

  function updateOpenCart(changes) {
    // A change during a move would save the moved cart as the open one again.
    if (pendingMove) {
      return;
    }
    const openCart = { ...getOpenCart(), ...changes };
    store.setState({ openCart });
    writeRecord(openKey, openCart).then(
      () => store.setState({ isSaved: true }),
      (error) => {
        store.setState({ isSaved: false });
        reportError(error);
      },
    );
  }

  function updateLine(lineId, changes) {
    updateOpenCart({ lines: getOpenCart().lines.map((line) => (line.id === lineId ? { ...line, ...changes } : line)) });
  }

  /** Sets a line's quantity. At 0 the line is removed. */
  function setQuantity(lineId, qty) {
    if (qty <= 0) {
      const lines = getOpenCart().lines.filter((line) => line.id !== lineId);
      // An emptied cart must not pass its discount on to the next customer.
      updateOpenCart({ lines, ...(lines.length === 0 && { discountRule: undefined }) });
    } else if (qty <= MAX_QUANTITY) {
      updateLine(lineId, { qty });
    }
  }

  /** Starts move, or joins the one that is writing, so that a double tap moves a cart once. */
  function runMove(move) {
    pendingMove ??= move().finally(() => {
      pendingMove = null;
    });
    return pendingMove;
  }

  async function enqueueSale({ storeId, payment }) {
    const account = getAccount();
    const cart = getOpenCart();
    if (cart.lines.length === 0) {
      throw new Error('checkOut was called with an empty cart');
    }
    const { saleLines } = priceCart(cart, getPricingOptions(account));
    const sale = buildSale({
      id: cart.saleId,
      storeId,
      lines: saleLines,
      taxIncluded: account.organization.taxIncluded,
      currencyExponent: cart.currencyExponent,
      payment,
      cashierMembershipId: account.membership.id,
    });
    const lastSale = { ...buildSaleSummary(sale, saleLines), cashierName: account.membership.displayName };
    const emptyCart = createEmptyCart();
    await shifts.enqueueSale(sale, [
      [lastSaleKey, lastSale],
      [openKey, emptyCart],
    ]);
    store.setState({ openCart: emptyCart, lastSale, isSaved: true });
    return lastSale;
  }

  /** Stores what a crash may have left out of the write that queued sale from cart. */
  async function recoverSale(cart, sale) {
    await shifts.recoverSale(sale);
    if (store.getState().lastSale?.id !== sale.id) {
      const saleLines = sale.lines.map((line, index) => ({ ...cart.lines[index], ...line }));
      const lastSale = buildSaleSummary(sale, saleLines);
      store.setState({ lastSale });
      await writeRecord(lastSaleKey, lastSale).catch(reportError);
    }
  }

  async function parkOpenCart() {
    const cart = { ...getOpenCart(), parkedAt: new Date().toISOString() };
    if (cart.lines.length === 0) {
      return;
    }
    const emptyCart = createEmptyCart();
    await writeRecords([
      [getParkedKey(cart.saleId), cart],
      [openKey, emptyCart],
    ]);
    store.setState(({ parkedCarts }) => ({ openCart: emptyCart, parkedCarts: [...parkedCarts, cart], isSaved: true }));
  }

  const listOtherParkedCarts = (saleId) => store.getState().parkedCarts.filter((cart) => cart.saleId !== saleId);

  async function resumeParkedCart(saleId) {
    const cart = store.getState().parkedCarts.find((parkedCart) => parkedCart.saleId === saleId);
    if (!cart) {
      return;
    }
    await parkOpenCart();
    // One write cannot both set and remove keys, so the parked record is emptied here and removed afterwards.
    await writeRecords([
      [openKey, cart],
      [getParkedKey(saleId), null],
    ]);
    store.setState({ openCart: cart, parkedCarts: listOtherParkedCarts(saleId), isSaved: true });
    await removeRecord(getParkedKey(saleId)).catch(reportError);
  }

  return {
    store,
    setQuantity,
    clear: () => updateOpenCart({ lines: [], discountRule: undefined }),
    /** Each takes a rule of utils/discount.js, or undefined to remove the discount. */
    setCartDiscount: (discountRule) => updateOpenCart({ discountRule }),
    setLineDiscount: (lineId, discountRule) => updateLine(lineId, { discountRule }),

    /** Call after the outbox has loaded. */
    async load() {
      const savedCart = await readRecord(openKey, isCart);
      const parkedCarts = (await readRecords(parkedKeyPrefix, isCart))
        .flatMap(({ data }) => data ?? [])
        .sort((first, second) => first.parkedAt.localeCompare(second.parkedAt));
      store.setState({ parkedCarts, lastSale: await readRecord(lastSaleKey, isSaleSummary) });
      if (!savedCart) {
        return;
      }
      // On iOS a multi-key write is not atomic for large values, so a crash can leave a moved cart open as well.
      const queuedSale = outbox.store.getState().items.find(({ id }) => id === savedCart.saleId)?.payload;
      if (queuedSale) {
        await recoverSale(savedCart, queuedSale);
      }
      if (queuedSale || parkedCarts.some(({ saleId }) => saleId === savedCart.saleId)) {
        await writeRecord(openKey, store.getState().openCart).catch(reportError);
      } else {
        store.setState({ openCart: savedCart });
      }
    },

    /** Adds to the line with the same product and price, or starts one. Returns its id, or null if nothing was added. */
    addLine(newLine) {
      const { lines } = getOpenCart();
      const existing = lines.find((line) => canMergeLines(line, newLine));
      if (pendingMove || (!existing && lines.length >= MAX_LINE_COUNT)) {
        return null;
      }
      if (existing) {
        setQuantity(existing.id, addQuantities(existing.qty, newLine.qty));
        return existing.id;
      }
      const id = randomUUID();
      updateOpenCart({ lines: [...lines, { ...newLine, id }] });
      return id;
    },

    /** Moves the cart into the outbox and returns the sale's summary. On StorageError nothing was sold. */
    checkOut: (details) => runMove(() => enqueueSale(details)),

    /** Parks the open cart and opens an empty one. On StorageError the cart stays open. */
    park: () => runMove(parkOpenCart),

    /** Opens the parked cart with saleId, after parking the open one if it has lines. */
    resume: (saleId) => runMove(() => resumeParkedCart(saleId)),

    async discardParked(saleId) {
      await removeRecord(getParkedKey(saleId));
      store.setState({ parkedCarts: listOtherParkedCarts(saleId) });
    },
  };
}
