import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { METHOD_APPEARANCES } from './methodAppearances';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';

export function SaleRow({ sale, showsStore, onPress }) {
  const { t } = useTranslation();
  const { can, stores } = useAccount();
  const { formatMoney, formatTime } = useFormat();
  const store = stores.find(({ id }) => id === sale.storeId);
  const marks = can('viewAnalytics') ? sale.marks : [];
  const refundLabel =
    sale.refundedTotal === sale.total
      ? t('sales.refunded')
      : t('sales.partlyRefunded', { amount: formatMoney(sale.refundedTotal) });

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile {...METHOD_APPEARANCES[sale.method]} size={40} />
      <View style={layout.fill}>
        <View style={styles.heading}>
          <Text variant="rowTitle">{`${formatTime(sale.createdAt, store?.timeZone)} · ${t(`methods.${sale.method}`)}`}</Text>
          <Text variant="rowTitle" style={styles.total}>
            {formatMoney(sale.total)}
          </Text>
        </View>
        <Text variant="caption" isSecondary numberOfLines={1}>
          {`${sale.number} · ${t('sales.productCount', { count: sale.lineCount })}`}
        </Text>
        <Text variant="caption" isSecondary numberOfLines={1}>
          {[showsStore && store?.name, sale.cashierName || t('common.formerMember')].filter(Boolean).join(' · ')}
        </Text>
        {(sale.refundedTotal > 0 || marks.length > 0) && (
          <View style={styles.pills}>
            {sale.refundedTotal > 0 && <Pill label={refundLabel} tone="pink" icon="return-down-back" />}
            {marks.map((mark) => (
              <Pill key={mark} label={t(`sales.marks.${mark}.label`)} tone="amber" icon="flag" />
            ))}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.gap, paddingVertical: spacing.gap },
  heading: { ...layout.spread, flexWrap: 'wrap', rowGap: 0 },
  total: { marginLeft: 'auto' },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tight, marginTop: spacing.tight },
});
