import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { ProductList } from '../../components/ProductList';
import { Sheet } from '../../components/Sheet';
import { useCategories, useProductSearch } from '../../hooks/useCatalog';

/** Picks a product on sale from all, from those without a barcode, or from one category. */
export function BrowseSheet({ storeId, onSelect, onClose }) {
  const { t } = useTranslation();
  const allProducts = useProductSearch('');
  const categories = useCategories();
  const [filterKey, setFilterKey] = useState('all');

  const filters = useMemo(
    () => [
      { key: 'all', label: t('checkout.browse.all'), matches: () => true },
      { key: 'noBarcode', label: t('checkout.browse.noBarcode'), matches: ({ barcodes }) => barcodes.length === 0 },
      ...categories.map((name) => ({
        key: `category/${name}`,
        label: name,
        matches: ({ category }) => category === name,
      })),
    ],
    [categories, t],
  );
  const filter = filters.find(({ key }) => key === filterKey) ?? filters[0];
  const products = useMemo(
    () => allProducts.filter((product) => product.active && filter.matches(product)),
    [allProducts, filter],
  );

  return (
    <Sheet title={t('checkout.browse.title')} isFullHeight onClose={onClose}>
      <ChipRow>
        {filters.map(({ key, label }) => (
          <Chip key={key} label={label} isSelected={key === filter.key} onPress={() => setFilterKey(key)} />
        ))}
      </ChipRow>
      <ProductList
        key={filter.key}
        products={products}
        storeId={storeId}
        onSelect={onSelect}
        emptyState={<EmptyState icon="pricetags-outline" tone="grey" title={t('checkout.browse.empty')} />}
      />
    </Sheet>
  );
}
