/** @import { Query, Schemas } from './types' */

export function createShiftsApi(http) {
  return {
    /** @type {(params: Query<'listShifts'>) => Promise<Schemas['ShiftPage']>} */
    listShifts: (params) => http.get('/shifts', { params }),

    /** @type {(id: string) => Promise<Schemas['Shift']>} */
    getShift: (id) => http.get(`/shifts/${id}`),

    /** @type {(id: string, body: Schemas['ShiftOpening']) => Promise<void>} */
    openShift: (id, body) => http.put(`/shifts/${id}`, body),

    /** @type {(id: string, body: Schemas['CashMovement']) => Promise<void>} */
    createCashMovement: (id, body) => http.post(`/shifts/${id}/cash-movements`, body),

    /** @type {(id: string, body: Schemas['ShiftClosing']) => Promise<void>} */
    closeShift: (id, body) => http.post(`/shifts/${id}/close`, body),
  };
}
