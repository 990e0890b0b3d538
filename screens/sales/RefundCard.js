import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';

/** A stored refund of sale. */
export function RefundCard({ refund, sale }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { formatDateTime, formatMoney, formatQuantity } = useFormat();
  const timeZone = stores.find(({ id }) => id === sale.storeId)?.timeZone;

  return (
    <RowGroup>
      <Row
        icon="return-down-back"
        tone="pink"
        title={t(`sales.detail.refundMethod.${refund.method}`)}
        subtitle={`${formatDateTime(refund.createdAt, timeZone)} · ${refund.memberName || t('common.formerMember')}`}
      />
      <View style={styles.lines}>
        {refund.lines.map(({ lineNumber, name, qty, total }) => (
          <View key={lineNumber} style={layout.spread}>
            <Text isSecondary numberOfLines={2}>
              {t('sales.detail.refundLine', { name, quantity: formatQuantity(qty, sale.lines[lineNumber - 1].unit) })}
            </Text>
            <Text style={styles.amount}>{formatMoney(total)}</Text>
          </View>
        ))}
        <View style={styles.total}>
          <Pill label={t(refund.returnsToStock ? 'sales.detail.returned' : 'sales.detail.notReturned')} />
          <Text variant="subheading" style={styles.amount}>
            {t('format.decrease', { value: formatMoney(refund.total) })}
          </Text>
        </View>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.inline, paddingVertical: spacing.gap },
  amount: { flexShrink: 0, marginLeft: 'auto' },
  total: { ...layout.spread, flexWrap: 'wrap' },
});
