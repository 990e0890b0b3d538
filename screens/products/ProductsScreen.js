import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductLookupScanner } from './ProductLookupScanner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ProductList } from '../../components/ProductList';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { StorePicker } from '../../components/StorePicker';
import { useAccount } from '../../hooks/useAccount';
import { useCatalogStatus, useProductSearch } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useLowStockProducts } from '../../hooks/useStockLevels';

export function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const { can } = useAccount();
  const { formatNumber } = useFormat();
  const { store } = useSelectedStore();
  const { productCount } = useCatalogStatus();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const [isScanning, setIsScanning] = useState(false);

  const matches = useProductSearch(query);
  const productsByFilter = {
    all: matches,
    low: useLowStockProducts(matches, store),
    inactive: useMemo(() => matches.filter((product) => !product.active), [matches]),
  };
  const filters = can('viewStock') ? ['all', 'low', 'inactive'] : ['all', 'inactive'];

  const openProduct = useCallback((product) => navigation.navigate('Product', { productId: product.id }), [navigation]);
  const addProduct = () => navigation.navigate('ProductEditor');
  const canManage = can('manageProducts');

  const emptyCatalog = (
    <EmptyState
      icon="pricetags-outline"
      title={t('products.empty.title')}
      message={t(canManage ? 'products.empty.message' : 'products.empty.staffMessage')}
    >
      {canManage && <Button label={t('products.add')} isCompact onPress={addProduct} />}
    </EmptyState>
  );

  return (
    <Screen
      title={t('destinations.Products')}
      actions={<StorePicker />}
      hasList
      floatingButton={
        canManage && productCount > 0 && <FloatingButton label={t('products.add')} onPress={addProduct} />
      }
    >
      <SearchBar
        value={query}
        onChangeText={setQuery}
        placeholder={t('common.nameOrBarcode')}
        onScanPress={() => setIsScanning(true)}
      />
      <ChipRow>
        {filters.map((name) => (
          <Chip
            key={name}
            label={t(`products.filters.${name}`, { total: formatNumber(productsByFilter[name].length) })}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      <ProductList
        products={productsByFilter[filter]}
        storeId={store.id}
        onSelect={openProduct}
        emptyState={productCount === 0 && emptyCatalog}
      />
      {isScanning && <ProductLookupScanner onFound={openProduct} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
