import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Keypad } from '../../components/Keypad';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { colors, layout, radii, spacing, tones } from '../../theme';
import { applyAmountKey, listQuickAmounts } from '../../utils/money';

/** The cash received, with its change. A typedAmount of null means exactly amountDue. */
export function CashEntry({ amountDue, typedAmount, onChange }) {
  const { t } = useTranslation();
  const { currencyExponent } = useAccount().organization;
  const { formatMoney, formatWholeMoney } = useFormat();
  const [isTyping, setIsTyping] = useState(false);
  const tendered = typedAmount ?? amountDue;
  const isShort = tendered < amountDue;
  const changeTone = isShort ? tones.amber : tones.green;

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
        <View accessible style={[styles.box, styles.received]}>
          <Text variant="caption" isSecondary>
            {t('checkout.payment.received')}
          </Text>
          <Text variant="heading" fitsOneLine>
            {formatMoney(tendered)}
          </Text>
        </View>
        <View accessible aria-live="polite" style={[styles.box, { backgroundColor: changeTone.fill }]}>
          <Text variant="caption" color={changeTone.text}>
            {t(isShort ? 'checkout.payment.missing' : 'checkout.payment.change')}
          </Text>
          <Text variant="heading" color={changeTone.text} fitsOneLine>
            {formatMoney(Math.abs(tendered - amountDue))}
          </Text>
        </View>
      </View>
      <Segments options={quickAmounts} value={tendered} onChange={selectQuickAmount} />
      <Keypad extraKey="00" onKey={pressKey} />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.inline,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  received: { borderColor: colors.primary },
});
