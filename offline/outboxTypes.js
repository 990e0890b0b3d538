import { ConnectionError } from '../api/errors';

/** For each type of outbox item: the permission that sending it needs, and the request that sends it. */
export const OUTBOX_TYPES = {
  sale: {
    permission: 'sell',
    async send(api, sale) {
      const stored = await api.createSale(sale);
      if (stored.id !== sale.id) {
        throw new ConnectionError('The response does not confirm the sale');
      }
    },
  },
  shiftOpening: {
    permission: 'sell',
    send: (api, { shiftId, ...opening }) => api.openShift(shiftId, opening),
  },
  cashMovement: {
    permission: 'sell',
    send: (api, { shiftId, ...movement }) => api.createCashMovement(shiftId, movement),
  },
  shiftClosing: {
    permission: 'sell',
    send: (api, { shiftId, ...closing }) => api.closeShift(shiftId, closing),
  },
};
