import { useCatalogStatus } from './useCatalog';
import { useSelectedStore } from './useSelectedStore';
import { useStockDownload } from './useStockLevels';

/** Returns the state of the first download of the catalog and of the selected stores' stock, as useStockDownload does. */
export function useFirstDownload() {
  const catalog = useCatalogStatus();
  const stock = useStockDownload(useSelectedStore().filteredStores);
  return {
    isLoading: catalog.isLoading || stock.isLoading,
    isDownloading: catalog.isLoading || stock.isDownloading,
    error: catalog.error ?? stock.error,
  };
}
