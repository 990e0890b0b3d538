import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShiftStatusPill } from './ShiftStatusPill';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';

/** A shift in the list of reports. */
export function ShiftCard({ report, onPress }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { formatMoney, formatDateTime } = useFormat();
  const store = stores.find(({ id }) => id === report.storeId);
  const details = [report.openedByName || t('common.formerMember'), stores.length > 1 && store?.name];

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Text variant="rowTitle">{formatDateTime(report.openedAt, store?.timeZone)}</Text>
        <Text variant="subheading">{formatMoney(report.cashSales + report.cardSales)}</Text>
      </View>
      <Text variant="caption" isSecondary numberOfLines={1}>
        {details.filter(Boolean).join(' · ')}
      </Text>
      <View style={styles.row}>
        <ShiftStatusPill difference={report.difference} />
        <Text variant="caption" isSecondary>
          {t('shifts.saleCount', { count: report.saleCount })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tight },
  row: { ...layout.spread, flexWrap: 'wrap' },
});
