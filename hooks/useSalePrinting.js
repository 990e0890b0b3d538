import { useTranslation } from 'react-i18next';

import { useAccount } from './useAccount';
import { useAction } from './useAction';
import { useFormat } from './useFormat';
import { useDevice } from './useServices';
import { toLocalDate } from '../utils/dates';
import { RECEIPT_PAGE_SIZE, renderSaleHtml } from '../utils/saleHtml';

/** Returns the actions that print and share the customer's receipt for a sale summary or a stored sale. */
export function useSalePrinting(sale, cashierName) {
  const { t } = useTranslation();
  const { printing } = useDevice();
  const { organization, stores } = useAccount();
  const format = useFormat();

  function buildPage() {
    const store = stores.find(({ id }) => id === sale.storeId);
    const datedSale = { localDate: toLocalDate(sale.createdAt, store.timeZone), ...sale };
    const html = renderSaleHtml({ sale: datedSale, organization, store, cashierName }, { t, format });
    return { ...RECEIPT_PAGE_SIZE, html };
  }

  const [printReceipt, isPrinting] = useAction(() => printing.printHtml(buildPage()));
  const [shareReceipt, isSharing] = useAction(() =>
    printing.sharePdf({ ...buildPage(), fileName: `${t('checkout.receipt.fileName', { number: sale.number })}.pdf` }),
  );
  return { printReceipt, isPrinting, shareReceipt, isSharing };
}
