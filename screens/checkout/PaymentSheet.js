import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardPartEntry } from './CardPartEntry';
import { CashEntry } from './CashEntry';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { KeyboardScanInput } from '../../components/KeyboardScanInput';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { requestConfirmation } from '../../hooks/confirmation';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';

const ICONS_BY_METHOD = { cash: 'cash-outline', card: 'card-outline', split: 'git-branch-outline' };

/**
 * Takes payment of total, and passes the payment fields of a sale to the async onFinish. A failure keeps it open.
 * A split payment has two steps: the card part, then the rest in cash.
 */
export function PaymentSheet({ total, onFinish, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { showFailure } = useToast();
  const [method, setMethod] = useState('cash');
  const [cardAmount, setCardAmount] = useState(0);
  const [isCardPartApproved, setIsCardPartApproved] = useState(false);
  // Null stands for the exact amount, so that a plain sale needs no typing.
  const [typedAmount, setTypedAmount] = useState(null);

  const step = isCardPartApproved ? 'cash' : method;
  const cashDue = isCardPartApproved ? total - cardAmount : total;
  const tendered = typedAmount ?? cashDue;
  const paymentsByMethod = { cash: { method, tendered }, card: { method }, split: { method, cardAmount, tendered } };
  const [finish, isFinishing] = useAction(() => onFinish(paymentsByMethod[method]));

  function setCardPartApproval(isApproved) {
    setIsCardPartApproved(isApproved);
    setTypedAmount(null);
  }

  // The terminal has charged the card part, which the next attempt would charge again.
  async function confirmClose() {
    const confirmation = {
      icon: 'card-outline',
      title: t('checkout.payment.abandonTitle'),
      message: t('checkout.payment.abandonMessage', { card: formatMoney(cardAmount) }),
      confirmLabel: t('checkout.payment.abandon'),
      cancelLabel: t('checkout.payment.resume'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      onClose();
    }
  }

  const buttonsByStep = {
    cash: { label: t('checkout.payment.finish'), isDisabled: tendered < cashDue, onPress: finish },
    card: { label: t('checkout.payment.finishCard'), onPress: finish },
    split: {
      label: t('checkout.payment.approveCardPart'),
      isDisabled: cardAmount === 0 || cardAmount >= total,
      onPress: () => setCardPartApproval(true),
    },
  };
  const button = <Button {...buttonsByStep[step]} isBusy={isFinishing} />;
  const methods = Object.entries(ICONS_BY_METHOD).map(([value, icon]) => ({
    value,
    icon,
    label: t(`methods.${value}`),
  }));

  return (
    <Sheet
      title={t('checkout.payment.title')}
      accessory={
        <Text variant="title" fitsOneLine>
          {formatMoney(total)}
        </Text>
      }
      onClose={isCardPartApproved ? confirmClose : onClose}
      footer={isCardPartApproved ? <DoubleTapGuard>{button}</DoubleTapGuard> : button}
    >
      {/* Takes a scanner's keys, so that its Enter presses no button here. */}
      <KeyboardScanInput onScan={() => showFailure(t('checkout.payment.scanIgnored'))} />
      {isCardPartApproved ? (
        <Banner
          tone="blue"
          icon="card-outline"
          message={t('checkout.payment.cardPartApproved', {
            card: formatMoney(cardAmount),
            cash: formatMoney(cashDue),
          })}
          actionLabel={t('common.edit')}
          onPress={() => setCardPartApproval(false)}
        />
      ) : (
        <Segments options={methods} value={method} onChange={setMethod} />
      )}
      {step === 'cash' && <CashEntry amountDue={cashDue} typedAmount={typedAmount} onChange={setTypedAmount} />}
      {step === 'split' && <CardPartEntry total={total} cardAmount={cardAmount} onChange={setCardAmount} />}
      {step === 'card' && (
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
