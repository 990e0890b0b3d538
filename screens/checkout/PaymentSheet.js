import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CashEntry } from './CashEntry';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';

/** Takes payment of total, and passes the payment fields of a sale to the async onFinish. A failure keeps it open. */
export function PaymentSheet({ total, onFinish, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [method, setMethod] = useState('cash');
  // Null stands for the exact amount, so that a plain sale needs no typing.
  const [typedAmount, setTypedAmount] = useState(null);
  const tendered = typedAmount ?? total;
  const [finish, isFinishing] = useAction(() => onFinish(method === 'cash' ? { method, tendered } : { method }));

  const methods = [
    { value: 'cash', label: t('methods.cash'), icon: 'cash-outline' },
    { value: 'card', label: t('methods.card'), icon: 'card-outline' },
  ];

  return (
    <Sheet
      title={t('checkout.payment.title')}
      accessory={
        <Text variant="title" fitsOneLine>
          {formatMoney(total)}
        </Text>
      }
      onClose={onClose}
      footer={
        <Button
          label={t(method === 'cash' ? 'checkout.payment.finish' : 'checkout.payment.finishCard')}
          isDisabled={method === 'cash' && tendered < total}
          isBusy={isFinishing}
          onPress={finish}
        />
      }
    >
      <Segments options={methods} value={method} onChange={setMethod} />
      {method === 'cash' ? (
        <CashEntry amountDue={total} typedAmount={typedAmount} onChange={setTypedAmount} />
      ) : (
        <Notice
          icon="card-outline"
          tone="blue"
          title={t('checkout.payment.cardTitle')}
          message={t('checkout.payment.cardMessage', { total: formatMoney(total) })}
        />
      )}
    </Sheet>
  );
}
