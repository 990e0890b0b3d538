import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductSearchResults } from '../../components/ProductSearchResults';
import { SearchBar } from '../../components/SearchBar';
import { Sheet } from '../../components/Sheet';

/** Picks one product that is on sale, and closes. */
export function ProductPickerSheet({ storeId, onSelect, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function selectProduct(product) {
    onClose();
    onSelect(product);
  }

  return (
    <Sheet title={t('orders.editor.addProduct')} onClose={onClose} isFullHeight>
      <SearchBar value={query} onChangeText={setQuery} placeholder={t('common.nameOrBarcode')} autoFocus />
      <ProductSearchResults query={query} storeId={storeId} onSelect={selectProduct} />
    </Sheet>
  );
}
