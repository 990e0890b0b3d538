import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';

import { useRefreshCatalog } from './useCatalog';
import { useSelectedStore } from './useSelectedStore';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

// The server's limit. Checking it here saves an upload that would be refused.
const MAX_FILE_BYTES = 20 * 1024 * 1024;

/**
 * Previews and applies a file of the device's pickSpreadsheet. The server keeps nothing between requests, so a
 * change of `settings` uploads the file again. Answers about shared barcodes are sent only when applying.
 */
export function useProductImport(file) {
  const { reportError } = useServices();
  const { api, queryClient } = useWorkspace();
  const { store } = useSelectedStore();
  const refreshCatalog = useRefreshCatalog();
  const importId = useId();
  const [settings, setSettings] = useState({ storeId: store.id, columns: [] });
  const [rowsByBarcode, setRowsByBarcode] = useState(() => new Map());
  const { storeId, ...options } = settings;

  function fetchPreview() {
    if (file.size > MAX_FILE_BYTES) {
      throw Object.assign(new Error(`File size ${file.size} exceeds ${MAX_FILE_BYTES} bytes`), {
        code: 'file_too_large',
      });
    }
    return api.importProducts({ file: file.formPart, storeId, dryRun: true, options });
  }

  const previewQuery = useQuery({
    queryKey: ['import', importId, settings],
    queryFn: fetchPreview,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // A preview can have 100,000 entries, which are not worth comparing or keeping.
    structuralSharing: false,
    gcTime: 0,
  });

  async function applyImport() {
    const barcodeOwners = [...rowsByBarcode].map(([barcode, row]) => ({ barcode, row }));
    const result = await api.importProducts({
      file: file.formPart,
      storeId,
      dryRun: false,
      options: { ...options, storeGroup: previewQuery.data.storeGroup, barcodeOwners },
    });
    // Not awaited: a large catalog downloads while the result is shown.
    refreshCatalog().catch(reportError);
    queryClient.invalidateQueries({ queryKey: ['stock'] });
    return result;
  }

  return {
    previewQuery,
    settings,
    updateSettings: (changes) => setSettings({ ...settings, ...changes }),
    rowsByBarcode,
    chooseBarcodeOwner: (barcode, row) => setRowsByBarcode(new Map(rowsByBarcode).set(barcode, row)),
    applyImport,
  };
}
