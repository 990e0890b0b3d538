import { RefundForm } from './RefundForm';
import { RefundResult } from './RefundResult';
import { useRefund, useSaleDetail } from '../../hooks/useSales';

/** Refunds the SaleDetail in the `detail` param, and follows the server's changes to it. */
export function RefundScreen({ route }) {
  const initialDetail = route.params.detail;
  const detail = useSaleDetail(initialDetail.sale.id).data ?? initialDetail;
  const { storedRefund, submitRefund } = useRefund(detail);
  return storedRefund ? (
    <RefundResult refund={storedRefund} sale={detail.sale} />
  ) : (
    <RefundForm sale={detail.sale} onSubmit={submitRefund} />
  );
}
