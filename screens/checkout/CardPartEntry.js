import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountBox } from './AmountBox';
import { Keypad } from '../../components/Keypad';
import { Text } from '../../components/Text';
import { colors, layout } from '../../theme';
import { applyAmountKey } from '../../utils/money';

/** The part of total that goes on the card, with the remainder in cash. */
export function CardPartEntry({ total, cardAmount, onChange }) {
  const { t } = useTranslation();
  const isTooLarge = cardAmount >= total;
  return (
    <>
      <View style={layout.row}>
        <AmountBox label={t('checkout.payment.cardPart')} amount={cardAmount} />
        <AmountBox label={t('checkout.payment.cashPart')} amount={Math.max(total - cardAmount, 0)} tone="violet" />
      </View>
      <Text variant="caption" align="center" isSecondary {...(isTooLarge && { color: colors.danger, role: 'alert' })}>
        {t(isTooLarge ? 'checkout.payment.cardPartTooLarge' : 'checkout.payment.cardPartHint')}
      </Text>
      <Keypad extraKey="00" onKey={(key) => onChange(applyAmountKey(cardAmount, key))} />
    </>
  );
}
