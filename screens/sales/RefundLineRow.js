import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { useFormat } from '../../hooks/useFormat';
import { getRefundableQty, priceRefundLine } from '../../utils/refunds';

/** A line of buildRefundLines: what is left to refund of it, and the chosen quantity. */
export function RefundLineRow({ line, onChange }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const refundableQty = getRefundableQty(line);
  return (
    <Row
      title={line.name}
      subtitle={t('sales.refund.refundable', {
        quantity: formatQuantity(refundableQty, line.unit),
        amount: formatMoney(priceRefundLine(line, refundableQty).total),
      })}
      trailing={
        <Stepper name={line.name} unit={line.unit} value={line.refundQty} max={refundableQty} onChange={onChange} />
      }
    />
  );
}
