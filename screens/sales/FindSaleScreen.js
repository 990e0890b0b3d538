import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SaleList } from './SaleList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { useAccount } from '../../hooks/useAccount';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSaleLookup } from '../../hooks/useSales';
import { useSelectedStore } from '../../hooks/useSelectedStore';

/** Finds a sale by the number on its receipt, starting with the optional `number` param. */
export function FindSaleScreen({ route }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { store } = useSelectedStore();
  const [searchText, setSearchText] = useState(route.params?.number ?? '');
  const number = useDebouncedValue(searchText.trim());
  const salesQuery = useSaleLookup({ number, storeId: store.id });
  const emptyKey = number ? 'sales.find.noResults' : 'sales.find.empty';

  return (
    <Screen title={t('sales.find.title')} hasList>
      <SearchBar
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('sales.find.search')}
        autoCapitalize="characters"
        maxLength={20}
      />
      <SaleList
        query={salesQuery}
        showsStore={stores.length > 1}
        emptyState={
          <EmptyState
            icon={number ? 'search-outline' : 'receipt-outline'}
            tone="grey"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
}
