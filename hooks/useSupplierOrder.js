import { useTranslation } from 'react-i18next';

import { useDevice } from './useServices';
import { useWorkspace } from './useWorkspace';
import { writeWorkbook, XLSX_MIME_TYPE } from '../utils/workbook';

const COLUMNS = [
  { name: 'product', type: 'text', width: 44, numberFormat: '@' },
  { name: 'sku', type: 'text', width: 16, numberFormat: '@' },
  { name: 'barcode', type: 'text', width: 18, numberFormat: '@' },
  { name: 'quantity', type: 'number', width: 12, numberFormat: 'General' },
  { name: 'unit', type: 'text', width: 14, numberFormat: '@' },
];

/** Returns a function that shares `{ productId, name, unit, qty }` lines as an .xlsx file, named after a date. */
export function useShareSupplierOrder() {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { catalog } = useWorkspace();

  function toRow({ productId, name, unit, qty }) {
    const product = catalog.getProduct(productId);
    return [name, product?.sku || null, product?.barcodes[0] ?? null, qty, t(`units.name.${unit}`)];
  }

  return async function shareSupplierOrder(lines, date) {
    const columns = COLUMNS.map((column) => ({ ...column, header: t(`stock.reorder.file.${column.name}`) }));
    const bytes = await writeWorkbook([{ name: t('stock.reorder.file.sheet'), columns, rows: lines.map(toRow) }]);
    await sharing.shareBytes({ fileName: t('stock.reorder.file.name', { date }), mimeType: XLSX_MIME_TYPE, bytes });
  };
}
