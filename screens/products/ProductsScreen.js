import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductFilterBar } from './ProductFilterBar';
import { ProductListToolbar } from './ProductListToolbar';
import { ProductLookupScanner } from './ProductLookupScanner';
import { useProductFilter } from './useProductFilter';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ProductList } from '../../components/ProductList';
import { Screen } from '../../components/Screen';
import { StorePicker } from '../../components/StorePicker';
import { useAccount } from '../../hooks/useAccount';
import { useCatalogStatus } from '../../hooks/useCatalog';
import { useSelectedStore } from '../../hooks/useSelectedStore';

export function ProductsScreen({ navigation }) {
  const { t } = useTranslation();
  const canManage = useAccount().can('manageProducts');
  const { store } = useSelectedStore();
  const hasProducts = useCatalogStatus().productCount > 0;
  const filter = useProductFilter();
  const [isScanning, setIsScanning] = useState(false);

  const openProduct = useCallback((product) => navigation.navigate('Product', { productId: product.id }), [navigation]);
  const addProduct = () => navigation.navigate('ProductEditor');
  const selectAction = {
    label: t('products.selection.start'),
    icon: 'checkmark-circle-outline',
    onPress: () => navigation.navigate('ProductSelection', { criteria: filter.criteria }),
  };

  const emptyCatalog = (
    <EmptyState
      icon="pricetags-outline"
      title={t('products.empty.title')}
      message={t(canManage ? 'products.empty.message' : 'products.empty.staffMessage')}
    >
      {canManage && (
        <>
          <Button label={t('products.add')} isCompact onPress={addProduct} />
          <Button
            label={t('products.empty.import')}
            variant="neutral"
            isCompact
            onPress={() => navigation.navigate('Import')}
          />
        </>
      )}
    </EmptyState>
  );

  return (
    <Screen
      title={t('destinations.Products')}
      actions={<StorePicker />}
      hasList
      floatingButton={canManage && hasProducts && <FloatingButton label={t('products.add')} onPress={addProduct} />}
    >
      <ProductFilterBar filter={filter} onScanPress={() => setIsScanning(true)} />
      <ProductListToolbar filter={filter} action={canManage && hasProducts && selectAction} />
      <ProductList
        products={filter.products}
        storeId={store.id}
        onSelect={openProduct}
        emptyState={!hasProducts && emptyCatalog}
      />
      {isScanning && <ProductLookupScanner onFound={openProduct} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
