import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountBox } from './AmountBox';
import { Keypad } from '../../components/Keypad';
import { Segments } from '../../components/Segments';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { layout } from '../../theme';
import { applyAmountKey, listQuickAmounts } from '../../utils/money';

/** The cash received, with its change. A typedAmount of null means exactly amountDue. */
export function CashEntry({ amountDue, typedAmount, onChange }) {
  const { t } = useTranslation();
  const { currencyExponent } = useAccount().organization;
  const { formatWholeMoney } = useFormat();
  const [isTyping, setIsTyping] = useState(false);
  const tendered = typedAmount ?? amountDue;
  const isShort = tendered < amountDue;

  const quickAmounts = [
    { value: amountDue, label: t('checkout.payment.exact') },
    ...listQuickAmounts(amountDue, currencyExponent).map((amount) => ({
      value: amount,
      label: formatWholeMoney(amount),
    })),
  ];

  function selectQuickAmount(amount) {
    setIsTyping(false);
    onChange(amount);
  }

  function pressKey(key) {
    // The first key replaces a suggested amount.
    onChange(applyAmountKey(isTyping ? tendered : 0, key));
    setIsTyping(true);
  }

  return (
    <>
      <View style={layout.row}>
        <AmountBox label={t('checkout.payment.received')} amount={tendered} />
        <AmountBox
          label={t(isShort ? 'checkout.payment.missing' : 'checkout.payment.change')}
          amount={Math.abs(tendered - amountDue)}
          tone={isShort ? 'amber' : 'green'}
        />
      </View>
      <Segments options={quickAmounts} value={tendered} onChange={selectQuickAmount} />
      <Keypad extraKey="00" onKey={pressKey} />
    </>
  );
}
