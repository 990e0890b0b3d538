import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { getDeviceId } from './deviceId';
import { readRecords, writeRecords } from './records';
import { addRefundToShift, addSaleToShift, EMPTY_SHIFT_TOTALS } from '../utils/shift';

const isShift = (shift) => typeof shift.id === 'string' && Array.isArray(shift.cashMovements);

export const isShiftOpen = (shift) => Boolean(shift) && !shift.closedAt;

/**
 * This phone's latest shift in each store, with running totals. A change is stored in the same write as
 * its outbox item, so the totals and the queue agree after a crash. On StorageError nothing has changed.
 */
export function createShifts({ organizationId, outbox, reportError }) {
  const keyPrefix = `shift/${organizationId}/`;
  const store = createStore(() => ({ shiftsByStoreId: {} }));
  let lastUpdate = Promise.resolve();

  /** Calls update with the store's shift once earlier updates have settled, so that none overwrites another. */
  function queueUpdate(storeId, update) {
    const startUpdate = () => update(store.getState().shiftsByStoreId[storeId]);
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
    return updateOpenShift(storeId, async (shift) => {
      if (!shift.storedPaymentIds.includes(payment.id)) {
        await saveShift({ ...addToShift(shift, payment), storedPaymentIds: [...shift.storedPaymentIds, payment.id] });
      }
    }).catch(reportError);
  }

  return {
    store,

    async load() {
      const shifts = (await readRecords(keyPrefix, isShift)).flatMap(({ data }) => data ?? []);
      store.setState({ shiftsByStoreId: Object.fromEntries(shifts.map((shift) => [shift.storeId, shift])) });
    },

    /** Opens a shift, unless one is open in the store. */
    openShift: (storeId, { openingCash, membership }) =>
      queueUpdate(storeId, async (previousShift) => {
        if (isShiftOpen(previousShift)) {
          return;
        }
        const id = randomUUID();
        const opening = { storeId, openingCash, openedAt: new Date().toISOString() };
        const payload = { ...opening, shiftId: id, deviceId: await getDeviceId(), membershipId: membership.id };
        const shift = { ...opening, ...EMPTY_SHIFT_TOTALS, id, openedByName: membership.displayName };
        await saveShift({ ...shift, cashMovements: [], storedPaymentIds: [] }, { id, type: 'shiftOpening', payload });
      }),

    addCashMovement: (storeId, { direction, amount, note, membershipId }) =>
      updateOpenShift(storeId, (shift) => {
        const id = randomUUID();
        const movement = { id, direction, amount, note, membershipId, occurredAt: new Date().toISOString() };
        return saveShift(
          { ...shift, cashMovements: [...shift.cashMovements, movement] },
          { id, type: 'cashMovement', payload: { ...movement, shiftId: shift.id } },
        );
      }),

    closeShift: (storeId, { countedCash, membershipId }) =>
      updateOpenShift(storeId, (shift) => {
        const closing = { countedCash, closedAt: new Date().toISOString() };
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
        return saveShift(addSaleToShift(shift, sale), { ...item, payload }, companionRecords);
      }),

    /** Each counts a payment that the server has confirmed, once for each id, and never rejects. */
    recordSale: (storeId, sale) => recordStoredPayment(storeId, sale, addSaleToShift),
    recordRefund: (storeId, refund) => recordStoredPayment(storeId, refund, addRefundToShift),
  };
}
