import { useMemo, useState } from 'react';

import { useCategories, useProductSearch } from '../../hooks/useCatalog';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useLowStockProducts } from '../../hooks/useStockLevels';

const DEFAULT_CRITERIA = { query: '', status: 'all', category: null };

/** Filters the catalog by search text, status and category. The category null is any, and '' is none. */
export function useProductFilter(initialCriteria = DEFAULT_CRITERIA) {
  const { store } = useSelectedStore();
  const categories = useCategories();
  const [criteria, setCriteria] = useState(initialCriteria);
  // A category ends with its last product, and its filter must not outlive it.
  const isCategoryAvailable = criteria.category === '' ? categories.length > 0 : categories.includes(criteria.category);
  const category = isCategoryAvailable ? criteria.category : null;

  const searchResults = useProductSearch(criteria.query);
  const matches = useMemo(
    () =>
      category === null ? searchResults : searchResults.filter((product) => (product.category ?? '') === category),
    [category, searchResults],
  );
  const productsByStatus = {
    all: matches,
    low: useLowStockProducts(matches, store),
    inactive: useMemo(() => matches.filter((product) => !product.active), [matches]),
  };

  return {
    criteria: { ...criteria, category },
    updateCriteria: (changes) => setCriteria({ ...criteria, ...changes }),
    productsByStatus,
    products: productsByStatus[criteria.status],
  };
}
