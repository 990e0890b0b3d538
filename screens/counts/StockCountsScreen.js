import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewCountSheet } from './NewCountSheet';
import { Button } from '../../components/Button';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { StorePicker } from '../../components/StorePicker';
import { useAccount } from '../../hooks/useAccount';
import { useDraftList } from '../../hooks/useDraftList';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { DocumentCard } from '../drafts/DocumentCard';
import { DocumentList } from '../drafts/DocumentList';

export function StockCountsScreen({ navigation }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { storeFilter } = useSelectedStore();
  const query = useDraftList('stockCount', { storeId: storeFilter });
  const [isCreating, setIsCreating] = useState(false);
  const openCount = (countId) => navigation.navigate('StockCount', { countId });
  const startCreating = () => setIsCreating(true);

  return (
    <Screen
      title={t('destinations.StockCounts')}
      hasList
      floatingButton={query.data?.length !== 0 && <FloatingButton label={t('counts.new')} onPress={startCreating} />}
    >
      {stores.length > 1 && (
        <ChipRow>
          <StorePicker allowsAllStores />
        </ChipRow>
      )}
      <DocumentList
        query={query}
        renderItem={(row) => (
          <DocumentCard row={row} title={t(`counts.scope.${row.scope}`)} onPress={() => openCount(row.id)} />
        )}
        emptyState={
          <EmptyState icon="clipboard-outline" title={t('counts.empty.title')} message={t('counts.empty.message')}>
            <Button label={t('counts.new')} isCompact onPress={startCreating} />
          </EmptyState>
        }
      />
      {isCreating && <NewCountSheet onCreated={openCount} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
