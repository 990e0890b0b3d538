import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ExportProgressSheet } from '../../components/ExportProgressSheet';
import { RadioRow } from '../../components/RadioRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDateRange } from '../../hooks/useDateRange';
import { useExport } from '../../hooks/useExport';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useIsOnline } from '../../hooks/useServices';
import { ReportFilters } from '../analytics/ReportFilters';

const APPEARANCES_BY_DATA_SET = {
  sales: { icon: 'receipt-outline', tone: 'violet' },
  stock: { icon: 'cube-outline', tone: 'blue' },
  receipts: { icon: 'download-outline', tone: 'green' },
  orders: { icon: 'bag-handle-outline', tone: 'pink' },
  movements: { icon: 'swap-vertical-outline', tone: 'amber' },
};

export function ExportScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const { store, storeFilter } = useSelectedStore();
  const isOnline = useIsOnline();
  const range = useDateRange(route.params ?? { preset: 'last30Days' });
  const exporter = useExport();
  const [dataSet, setDataSet] = useState(route.params?.dataSet ?? 'sales');

  if (!isOnline && !exporter.progress) {
    return (
      <Screen title={t('destinations.Export')}>
        <EmptyState
          icon="cloud-offline-outline"
          tone="grey"
          title={t('states.offline.title')}
          message={t('export.offline')}
        />
      </Screen>
    );
  }

  const storeName = storeFilter ? store.name : t('common.allStores');
  const footer = (
    <>
      <Text variant="caption" isSecondary align="center" numberOfLines={1}>
        {dataSet === 'stock'
          ? t('export.stockSummary', { date: formatDate(range.to), store: storeName })
          : t('export.summary', { range: formatDateRange(range), store: storeName })}
      </Text>
      <Button
        label={t('export.start')}
        icon="share-outline"
        onPress={() => exporter.start(dataSet, { from: range.from, to: range.to, storeId: storeFilter })}
      />
    </>
  );

  return (
    <Screen title={t('destinations.Export')} footer={footer}>
      <ReportFilters range={range} />
      <RowGroup title={t('export.dataSet')}>
        {Object.entries(APPEARANCES_BY_DATA_SET).map(([option, appearance]) => (
          <RadioRow
            key={option}
            {...appearance}
            title={t(`export.dataSets.${option}.title`)}
            subtitle={t(`export.dataSets.${option}.description`)}
            isSelected={option === dataSet}
            onPress={() => setDataSet(option)}
          />
        ))}
      </RowGroup>
      <ExportProgressSheet exporter={exporter} />
    </Screen>
  );
}
