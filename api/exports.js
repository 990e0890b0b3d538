/** @import { Query, Schemas } from './types' */

// The server may wait 10 s for a free slot, and then counts the rows of up to three years.
const EXPORT_TIMEOUT_MS = 60_000;

export function createExportsApi(http) {
  return {
    /** @type {(dataSet: Schemas['ExportDataSet'], params: Query<'getExport'>) => Promise<Schemas['Export']>} */
    getExport: (dataSet, params) => http.get(`/exports/${dataSet}`, { params, timeout: EXPORT_TIMEOUT_MS }),

    /**
     * The address of downloadExport, whose response the phone streams to disk without axios.
     * @type {(dataSet: Schemas['ExportDataSet'], params: Query<'downloadExport'>) => string}
     */
    getExportFileUrl: (dataSet, params) => http.getUri({ url: `/exports/${dataSet}/file`, params }),
  };
}
