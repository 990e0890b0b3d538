import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { radii, spacing, tones } from '../../theme';
import { countOrders } from '../../utils/orders';

/** The open orders of each store. Pressing a store filters by it. */
export function StoreSummaries({ summaries }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { selectStore } = useSelectedStore();
  const { formatMoney, formatNumber } = useFormat();

  return (
    <View role="group" aria-label={t('orders.openByStore')} style={styles.grid}>
      {summaries.map((summary) => (
        <Card key={summary.storeId} onPress={() => selectStore(summary.storeId)} style={styles.card}>
          <Text variant="label" color={tones.violet.text} numberOfLines={1}>
            {stores.find(({ id }) => id === summary.storeId).name}
          </Text>
          <Text variant="subheading" fitsOneLine>
            {formatMoney(summary.openTotal)}
          </Text>
          <Text variant="caption" isSecondary>
            {t('orders.storeSummary', {
              openCount: formatNumber(countOrders([summary], 'open')),
              readyCount: formatNumber(summary.readyCount),
            })}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.inline },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    padding: spacing.gap,
    borderRadius: radii.homeCard,
    backgroundColor: tones.violet.fill,
  },
});
