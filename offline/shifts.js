import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { getDeviceId } from './deviceId';
import { readRecords, writeRecords } from './records';
import {
  addRefundToShift,
  addSaleToShift,
  convertShift,
  EMPTY_SHIFT_TOTALS,
  removeSaleFromShift,
} from '../utils/shift';

// Until then, a request that the phone has given up on may still be stored.
const PENDING_PAYMENT_TIMEOUT_MS = 5 * 60 * 1000;

const isShift = (shift) =>
  typeof shift.id === 'string' && Array.isArray(shift.cashMovements) && Array.isArray(shift.pendingPayments);

const addQueuedSale = (shift, sale) => ({ ...addSaleToShift(shift, sale), lastQueuedSaleId: sale.id });

const removePendingPayment = (shift, paymentId) => ({
  ...shift,
  pendingPayments: shift.pendingPayments.filter(({ id }) => id !== paymentId),
});

export const isShiftOpen = (shift) => Boolean(shift) && !shift.closedAt;

/**
 * This phone's latest shift in each store, with running totals. A change is stored in the same write as
 * its outbox item, so the totals and the queue agree after a crash. On StorageError nothing has changed.
 * Refunds and hand-over payments bypass the outbox: each is pending from before its request until the outcome is known.
 */
export function createShifts({ api, organizationId, outbox, getAccount, reportError }) {
  const keyPrefix = `shift/${organizationId}/`;
  const store = createStore(() => ({ shiftsByStoreId: {} }));
  let lastUpdate = Promise.resolve();
  const getExponent = () => getAccount().organization.currencyExponent;

  function getShift(storeId) {
    const shift = store.getState().shiftsByStoreId[storeId];
    return shift && convertShift(shift, getExponent());
  }

  async function loadShifts() {
    const shifts = (await readRecords(keyPrefix, isShift)).flatMap(({ data }) => data ?? []);
    store.setState({ shiftsByStoreId: Object.fromEntries(shifts.map((shift) => [shift.storeId, shift])) });
  }

  /** Calls update with the store's shift once earlier updates have settled, so that none overwrites another. */
  function queueUpdate(storeId, update) {
    const startUpdate = () => update(getShift(storeId));
    lastUpdate = lastUpdate.then(startUpdate, startUpdate);
    return lastUpdate;
  }

  async function saveShift(shift, item, companionRecords = []) {
    const records = [[`${keyPrefix}${shift.storeId}`, shift], ...companionRecords];
    await (item ? outbox.enqueue({ ...item, storeId: shift.storeId }, records) : writeRecords(records));
    store.setState(({ shiftsByStoreId }) => ({ shiftsByStoreId: { ...shiftsByStoreId, [shift.storeId]: shift } }));
  }

  function updateOpenShift(storeId, update) {
    return queueUpdate(storeId, (shift) => (isShiftOpen(shift) ? update(shift) : undefined));
  }

  // The server has the payment already, so a failed write is reported and does not fail the caller.
  function recordStoredPayment(storeId, payment, addToShift) {
    return queueUpdate(storeId, async (shift) => {
      if (shift?.pendingPayments.some(({ id }) => id === payment.id)) {
        const storedPaymentIds = [...shift.storedPaymentIds, payment.id];
        await saveShift({ ...addToShift(removePendingPayment(shift, payment.id), payment), storedPaymentIds });
      }
    }).catch(reportError);
  }

  const recordSale = (storeId, sale) => recordStoredPayment(storeId, sale, addSaleToShift);
  const recordRefund = (storeId, refund) => recordStoredPayment(storeId, refund, addRefundToShift);

  async function findSaleDetail(saleId) {
    try {
      return await api.getSale(saleId);
    } catch (error) {
      if (error.code !== 'not_found') {
        throw error;
      }
      return null;
    }
  }

  async function resolvePendingPayment(storeId, { id, saleId, sentAt }) {
    const hasTimedOut = Date.now() - sentAt > PENDING_PAYMENT_TIMEOUT_MS;
    const detail = await findSaleDetail(saleId);
    const refund = detail?.refunds.find((candidate) => candidate.id === id);
    if (refund) {
      await recordRefund(storeId, refund);
    } else if (detail?.sale.id === id) {
      await recordSale(storeId, detail.sale);
    } else if (hasTimedOut) {
      await queueUpdate(storeId, async (shift) => {
        // A retry during the lookup has a later sentAt, and stays pending.
        if (shift.pendingPayments.some((payment) => payment.id === id && payment.sentAt === sentAt)) {
          await saveShift(removePendingPayment(shift, id));
        }
      });
    }
  }

  return {
    store,

    /** Call first. Updates wait for it. */
    load() {
      lastUpdate = loadShifts();
      return lastUpdate;
    },

    /** Opens a shift, unless one is open in the store. */
    openShift: (storeId, { openingCash, membership }) =>
      queueUpdate(storeId, async (previousShift) => {
        if (isShiftOpen(previousShift)) {
          return;
        }
        const id = randomUUID();
        const opening = { storeId, openingCash, currencyExponent: getExponent(), openedAt: new Date().toISOString() };
        const payload = { ...opening, shiftId: id, deviceId: await getDeviceId(), membershipId: membership.id };
        const shift = { ...opening, ...EMPTY_SHIFT_TOTALS, id, openedByName: membership.displayName };
        await saveShift(
          { ...shift, cashMovements: [], pendingPayments: [], storedPaymentIds: [] },
          { id, type: 'shiftOpening', payload },
        );
      }),

    addCashMovement: (storeId, { direction, amount, note, membershipId }) =>
      updateOpenShift(storeId, (shift) => {
        const id = randomUUID();
        const movement = { id, direction, amount, note, membershipId, occurredAt: new Date().toISOString() };
        return saveShift(
          { ...shift, cashMovements: [...shift.cashMovements, movement] },
          { id, type: 'cashMovement', payload: { ...movement, shiftId: shift.id, currencyExponent: getExponent() } },
        );
      }),

    closeShift: (storeId, { countedCash, membershipId }) =>
      updateOpenShift(storeId, (shift) => {
        const closing = { countedCash, currencyExponent: getExponent(), closedAt: new Date().toISOString() };
        return saveShift(
          { ...shift, ...closing },
          { id: randomUUID(), type: 'shiftClosing', payload: { ...closing, membershipId, shiftId: shift.id } },
        );
      }),

    /** Queues sale together with companionRecords, as part of its store's open shift if there is one. */
    enqueueSale: (sale, companionRecords) =>
      queueUpdate(sale.storeId, (shift) => {
        const item = { id: sale.id, type: 'sale', storeId: sale.storeId, payload: sale };
        if (!isShiftOpen(shift)) {
          return outbox.enqueue(item, companionRecords);
        }
        const payload = { ...sale, shiftId: shift.id };
        return saveShift(addQueuedSale(shift, sale), { ...item, payload }, companionRecords);
      }),

    /** Counts the last queued sale, if a crash stored its outbox item but not its shift. It never rejects. */
    recoverSale: (sale) =>
      updateOpenShift(sale.storeId, async (shift) => {
        if (shift.id === sale.shiftId && shift.lastQueuedSaleId !== sale.id) {
          await saveShift(addQueuedSale(shift, sale));
        }
      }).catch(reportError),

    /** Takes a sale that was discarded from the outbox out of its shift, as the server's report will never have it. */
    removeSale: (sale) =>
      queueUpdate(sale.storeId, async (shift) => {
        if (shift && shift.id === sale.shiftId) {
          await saveShift(removeSaleFromShift(shift, sale));
        }
      }).catch(reportError),

    /** Call before sending the refund or hand-over payment `id` of the sale `saleId`. For a payment both are equal. */
    addPendingPayment: (storeId, { id, saleId }) =>
      updateOpenShift(storeId, async (shift) => {
        if (!shift.storedPaymentIds.includes(id)) {
          const { pendingPayments } = removePendingPayment(shift, id);
          await saveShift({ ...shift, pendingPayments: [...pendingPayments, { id, saleId, sentAt: Date.now() }] });
        }
      }),

    /** Counts the pending payments that the server has. It rejects without a connection. */
    resolvePendingPayments: (storeId) =>
      Promise.all(getShift(storeId).pendingPayments.map((payment) => resolvePendingPayment(storeId, payment))),

    /** Each counts a pending payment that the server has confirmed, and never rejects. */
    recordSale,
    recordRefund,
  };
}
