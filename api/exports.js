/** @import { Query, Schemas } from './types' */

export function createExportsApi(http) {
  return {
    /** @type {(dataSet: Schemas['ExportDataSet'], params: Query<'getExport'>) => Promise<Schemas['Export']>} */
    getExport: (dataSet, params) => http.get(`/exports/${dataSet}`, { params }),
  };
}
