import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDocumentLink } from './useDocumentLink';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors, layout, tones } from '../../theme';

const APPEARANCES_BY_KIND = {
  sale: { icon: 'receipt-outline', tone: 'violet' },
  refund: { icon: 'return-down-back-outline', tone: 'pink' },
  order: { icon: 'bag-handle-outline', tone: 'pink' },
  receipt: { icon: 'download-outline', tone: 'green' },
  receipt_reversal: { icon: 'arrow-undo-outline', tone: 'red' },
  opening: { icon: 'flag-outline', tone: 'grey' },
  count: { icon: 'clipboard-outline', tone: 'amber' },
  count_offset: { icon: 'clipboard-outline', tone: 'grey' },
  adjustment: { icon: 'options-outline', tone: 'amber' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'blue' },
};

function getTitleKey({ kind, reason, qtyDelta }) {
  if (kind === 'adjustment') {
    return `stock.reasons.${reason}`;
  }
  if (kind === 'transfer') {
    return qtyDelta > 0 ? 'stock.history.kinds.transferIn' : 'stock.history.kinds.transferOut';
  }
  return `stock.history.kinds.${kind}`;
}

/** One line of the ledger. It leads to its document when the user may open that. */
export function MovementRow({ movement, unit, timeZone }) {
  const { t } = useTranslation();
  const { formatDateTime, formatQuantity } = useFormat();
  const openDocument = useDocumentLink(movement);
  const { kind, qtyDelta, balance, documentNumber, otherStoreName, memberName, note, occurredAt } = movement;

  const isIncrease = qtyDelta > 0;
  const details = [
    `${formatDateTime(occurredAt, timeZone)} · ${memberName || t('common.formerMember')}`,
    kind === 'count_offset' ? t('stock.history.countOffsetNote') : note,
  ];

  return (
    <Row
      {...APPEARANCES_BY_KIND[kind]}
      title={t(getTitleKey(movement), { number: documentNumber, store: otherStoreName })}
      subtitle={details.filter(Boolean).join('\n')}
      onPress={openDocument}
      trailing={
        <View style={styles.figures}>
          <View style={layout.row}>
            <Text variant="rowTitle" color={isIncrease ? tones.green.text : undefined} align="right">
              {t(isIncrease ? 'format.increase' : 'format.decrease', {
                value: formatQuantity(Math.abs(qtyDelta), unit),
              })}
            </Text>
            {openDocument && <Icon name="chevron-forward" size={14} color={colors.textSecondary} />}
          </View>
          <Text variant="caption" color={balance < 0 ? colors.danger : undefined} isSecondary align="right">
            {t('stock.history.balance', { quantity: formatQuantity(balance, unit) })}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', maxWidth: '42%' },
});
