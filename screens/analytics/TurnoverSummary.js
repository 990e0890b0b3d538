import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Figure } from './Figure';
import { TurnoverChange } from './TurnoverChange';
import { TurnoverChart } from './TurnoverChart';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useAnalytics } from '../../hooks/useReports';
import { layout, spacing } from '../../theme';
import { getPresetRange } from '../../utils/dateRange';

export function TurnoverSummary({ analytics, range }) {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney, formatNumber } = useFormat();
  // One bar says nothing, so a single day is drawn at the end of its last seven.
  const chartRange = range.from === range.to ? getPresetRange('last7Days', range.to) : range;
  const dailyTurnover = useAnalytics(chartRange).data?.dailyTurnover ?? analytics.dailyTurnover;

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="label" isSecondary>
          {t('analytics.turnoverOf', { range: formatDateRange(range) })}
        </Text>
        <Text variant="display" fitsOneLine>
          {formatMoney(analytics.turnover)}
        </Text>
        <TurnoverChange analytics={analytics} range={range} />
      </View>
      <TurnoverChart dailyTurnover={dailyTurnover} />
      <Divider />
      <View style={layout.row}>
        <Figure label={t('analytics.sales')} value={formatNumber(analytics.saleCount)} />
        <Figure label={t('analytics.averageSale')} value={formatMoney(analytics.averageSale)} align="right" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tight },
});
