import { useCatalogStatus } from './useCatalog';
import { useSelectedStore } from './useSelectedStore';
import { useStockDownload } from './useStockLevels';

/** Returns the state of the first download of the catalog and of the selected stores' stock. */
export function useFirstDownload() {
  const catalog = useCatalogStatus();
  const stock = useStockDownload(useSelectedStore().filteredStores);
  return { isLoading: catalog.isLoading || stock.isLoading, error: catalog.error ?? stock.error };
}
