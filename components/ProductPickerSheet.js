import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductSearchResults } from './ProductSearchResults';
import { SearchBar } from './SearchBar';
import { Sheet } from './Sheet';

/** Picks one product that is on sale, and closes. */
export function ProductPickerSheet({ title, storeId, onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function selectProduct(product) {
    onClose();
    onSelect(product);
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('common.nameOrBarcode')} autoFocus />
      <ProductSearchResults query={query} storeId={storeId} onSelect={selectProduct} />
    </Sheet>
  );
}
