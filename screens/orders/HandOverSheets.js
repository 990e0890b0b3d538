import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FigureRow } from '../../components/FigureRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { splitPayment } from '../../utils/sale';
import { PaymentSheet } from '../checkout/PaymentSheet';

/** Asks how order is paid, and calls the async onHandOver with the payment, or without one when paid elsewhere. */
export function HandOverSheets({ order, onHandOver, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { showSuccess } = useToast();
  const [isPaying, setIsPaying] = useState(false);

  async function finishHandOver(payment) {
    await onHandOver(payment);
    const change = payment?.tendered
      ? payment.tendered - splitPayment({ ...payment, total: order.total }).cashAmount
      : 0;
    showSuccess(
      change > 0 ? t('orders.handOver.withChange', { change: formatMoney(change) }) : t('orders.changed.handed_over'),
    );
    onClose();
  }
  const [handOverUnpaid, isHandingOver] = useAction(() => finishHandOver());

  if (isPaying) {
    return <PaymentSheet total={order.total} onFinish={finishHandOver} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t('orders.handOver.title', { number: order.number })}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('orders.handOver.takePayment')}
            icon="cash-outline"
            isDisabled={isHandingOver}
            onPress={() => setIsPaying(true)}
          />
          <Button
            label={t('orders.handOver.paidElsewhere')}
            variant="secondary"
            isBusy={isHandingOver}
            onPress={handOverUnpaid}
          />
        </>
      }
    >
      <FigureRow label={t('common.total')} value={formatMoney(order.total)} isTotal />
      <Text isSecondary>{t('orders.handOver.message')}</Text>
    </Sheet>
  );
}
