import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { StorePicker } from '../../components/StorePicker';
import { useDraftList } from '../../hooks/useDraftList';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { getTotalCost } from '../../utils/receipt';
import { DocumentCard } from '../drafts/DocumentCard';
import { DocumentList } from '../drafts/DocumentList';

const FILTERS = ['all', 'draft', 'posted'];

/** Lists receipts, starting with the optional `filter` param. */
export function ReceiptsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { storeFilter } = useSelectedStore();
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const query = useDraftList('receipt', { storeId: storeFilter, status: filter === 'all' ? undefined : filter });
  const openNewReceipt = () => navigation.navigate('NewReceipt');

  const renderReceipt = (row) => (
    <DocumentCard
      row={row}
      title={row.supplier || t('receiving.noSupplier')}
      detail={row.supplierDocNo && t('receiving.document', { number: row.supplierDocNo })}
      amount={formatMoney(row.lines ? getTotalCost(row.lines) : row.totalCost)}
      onPress={() => navigation.navigate('Receipt', { receiptId: row.id })}
    />
  );

  return (
    <Screen
      title={t('destinations.Receipts')}
      hasList
      floatingButton={
        query.data?.length !== 0 && <FloatingButton label={t('receiving.new')} onPress={openNewReceipt} />
      }
    >
      <ChipRow>
        <StorePicker allowsAllStores />
        {FILTERS.map((name) => (
          <Chip
            key={name}
            label={t(`receiving.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      <DocumentList
        query={query}
        renderItem={renderReceipt}
        emptyState={
          <EmptyState
            icon="download-outline"
            title={t(`receiving.empty.${filter}`)}
            message={t('receiving.empty.message')}
          >
            <Button label={t('receiving.new')} isCompact onPress={openNewReceipt} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
