/** @import { Query, Schemas } from './types' */

export function createAnalyticsApi(http) {
  return {
    /** @type {(params: Query<'getDashboard'>) => Promise<Schemas['Dashboard']>} */
    getDashboard: (params) => http.get('/dashboard', { params }),

    /** @type {(params: Query<'getAnalytics'>) => Promise<Schemas['Analytics']>} */
    getAnalytics: (params) => http.get('/analytics', { params }),

    /** @type {(id: string, params: Query<'getProductReport'>) => Promise<Schemas['ProductReport']>} */
    getProductReport: (id, params) => http.get(`/analytics/products/${id}`, { params }),
  };
}
