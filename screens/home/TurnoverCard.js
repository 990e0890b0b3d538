import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HomeCard } from './HomeCard';
import { MiniBarChart } from '../../components/MiniBarChart';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { TrendPill } from '../../components/TrendPill';
import { useDashboard } from '../../hooks/useDashboard';
import { useFormat } from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';

const CHART_WIDTH_FRACTION = 0.27;
// A longer amount needs the chart's room.
const MAX_AMOUNT_LENGTH_WITH_CHART = 10;

export function TurnoverCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormat();
  const { width } = useWindowDimensions();
  const { data: dashboard, error, refetch } = useDashboard();
  const amountText = dashboard ? formatMoney(dashboard.turnover) : t('common.unknownValue');
  // After a lost connection the query is fetched again by itself.
  const hasFailed = Boolean(error) && error.code !== 'offline';
  const openAnalytics = () => navigation.navigate('Analytics', { preset: 'today' });

  function renderNote() {
    if (hasFailed) {
      return <Pill label={t('home.loadFailed')} tone="red" icon="refresh" numberOfLines={2} />;
    }
    if (error) {
      return <Pill label={t('states.offline.title')} icon="cloud-offline-outline" />;
    }
    if (!dashboard) {
      return <Pill label={t('states.loading')} />;
    }
    if (dashboard.lastWeekTurnover === 0) {
      return <Pill label={t('home.saleCount', { count: dashboard.saleCount })} tone="violet" />;
    }
    const suffix = t('home.versusLastWeek', { weekday: formatDate(dashboard.dailyTurnover.at(-1).date, 'weekday') });
    return <TrendPill current={dashboard.turnover} previous={dashboard.lastWeekTurnover} suffix={suffix} />;
  }

  return (
    <HomeCard onPress={hasFailed ? () => refetch() : openAnalytics} style={styles.card}>
      <View style={styles.figures}>
        <Text variant="label" isSecondary>
          {t('home.turnoverToday')}
        </Text>
        <Text variant="display" fitsOneLine>
          {amountText}
        </Text>
        <View style={layout.row}>{renderNote()}</View>
      </View>
      {dashboard && amountText.length <= MAX_AMOUNT_LENGTH_WITH_CHART && (
        <MiniBarChart
          values={dashboard.dailyTurnover.map((day) => day.turnover)}
          width={width * CHART_WIDTH_FRACTION}
          height={70}
        />
      )}
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.inline },
  figures: { flex: 1, gap: spacing.tight },
});
