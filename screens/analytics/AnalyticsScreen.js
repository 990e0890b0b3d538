import { useTranslation } from 'react-i18next';

import { CashiersCard } from './CashiersCard';
import { MethodsCard } from './MethodsCard';
import { ReportContent } from './ReportContent';
import { ReportFilters } from './ReportFilters';
import { StoresCard } from './StoresCard';
import { TopProductsCard } from './TopProductsCard';
import { TotalsCard } from './TotalsCard';
import { TurnoverSummary } from './TurnoverSummary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useDateRange } from '../../hooks/useDateRange';
import { useAnalytics } from '../../hooks/useReports';

export function AnalyticsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { can, stores } = useAccount();
  const range = useDateRange(route.params);
  const query = useAnalytics(range);

  function renderAnalytics(analytics) {
    // A period can have refunds or orders paid elsewhere, and no sale.
    const hasActivity = analytics.byCashier.length > 0;
    if (!hasActivity) {
      return (
        <EmptyState
          icon="stats-chart-outline"
          title={t('analytics.empty.title')}
          message={t('analytics.empty.message')}
        >
          {range.preset !== 'last30Days' && (
            <Button
              label={t('analytics.empty.action')}
              variant="neutral"
              isCompact
              onPress={() => range.select({ preset: 'last30Days' })}
            />
          )}
        </EmptyState>
      );
    }
    return (
      <>
        <TurnoverSummary analytics={analytics} range={range} />
        {analytics.turnover > 0 && <MethodsCard turnoverByMethod={analytics.turnoverByMethod} />}
        {analytics.topByQuantity.length > 0 && <TopProductsCard analytics={analytics} range={range} />}
        <TotalsCard analytics={analytics} />
        {analytics.byStore.length > 1 && <StoresCard stores={analytics.byStore} />}
        <CashiersCard cashiers={analytics.byCashier} range={range} />
      </>
    );
  }

  return (
    <Screen
      title={t('destinations.Analytics')}
      subtitle={stores.length === 1 && stores[0].name}
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon="share-outline"
          label={t('destinations.Export')}
          isDisabled={!can('export')}
          onPress={() => navigation.navigate('Export', range.selection)}
        />
      }
    >
      <ReportFilters range={range} />
      <ReportContent query={query}>{renderAnalytics}</ReportContent>
    </Screen>
  );
}
