import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StockList } from './StockList';
import { StockSummary } from './StockSummary';
import { StockSyncBanner } from './StockSyncBanner';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { StorePicker } from '../../components/StorePicker';
import { useProductSearch } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useShortages } from '../../hooks/useStockLevels';
import { useToast } from '../../hooks/useToast';
import { ProductLookupScanner } from '../products/ProductLookupScanner';

/** Returns the `{ product, storeId? }` entries of each filter. An entry without storeId covers all of stores. */
function useEntriesByFilter(query, stores) {
  const matches = useProductSearch(query);
  const shortages = useShortages(matches, stores);
  return {
    all: useMemo(() => matches.filter((product) => product.tracksStock).map((product) => ({ product })), [matches]),
    low: useMemo(() => shortages.filter(({ isLow }) => isLow), [shortages]),
    negative: useMemo(() => shortages.filter(({ isNegative }) => isNegative), [shortages]),
  };
}

export function StockScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { showFailure } = useToast();
  const { filteredStores } = useSelectedStore();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const [isScanning, setIsScanning] = useState(false);
  const entriesByFilter = useEntriesByFilter(query, filteredStores);

  // As a tab the screen stays mounted, and a link must not inherit the previous search.
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    setFilter(route.params?.filter ?? filter);
    setQuery('');
  }

  const openHistory = useCallback(
    (product, storeId) => navigation.navigate('StockHistory', { productId: product.id, storeId }),
    [navigation],
  );

  function openScannedProduct(product) {
    if (product.tracksStock) {
      openHistory(product);
    } else {
      showFailure(t('errors.stock_not_tracked', { productName: product.name }));
    }
  }

  return (
    <Screen title={t('destinations.Stock')} actions={<StorePicker allowsAllStores />} hasList>
      <StockSyncBanner stores={filteredStores} />
      <SearchBar
        value={query}
        onChangeText={setQuery}
        placeholder={t('common.nameOrBarcode')}
        onScanPress={() => setIsScanning(true)}
      />
      <ChipRow>
        {Object.entries(entriesByFilter).map(([name, entries]) => (
          <Chip
            key={name}
            label={t(`stock.filters.${name}`, { total: formatNumber(entries.length) })}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      <StockList
        key={filter}
        entries={entriesByFilter[filter]}
        emptyCause={query === '' ? filter : 'search'}
        header={query === '' && entriesByFilter[filter].length > 0 ? <StockSummary filter={filter} /> : undefined}
        onSelect={openHistory}
      />
      {isScanning && <ProductLookupScanner onFound={openScannedProduct} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
