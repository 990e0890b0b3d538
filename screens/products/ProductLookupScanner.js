import { useState } from 'react';

import { useFindByBarcode } from '../../hooks/useCatalog';
import { Scanner } from '../scanner/Scanner';
import { UnknownBarcodeBanner } from '../scanner/UnknownBarcodeBanner';

/** Scans until a product is found, and then closes. */
export function ProductLookupScanner({ onFound, onClose }) {
  const findByBarcode = useFindByBarcode();
  const [unknownBarcode, setUnknownBarcode] = useState(null);

  function handleScan(barcode) {
    const product = findByBarcode(barcode);
    if (product) {
      onClose();
      onFound(product);
    } else {
      setUnknownBarcode(barcode);
    }
  }

  return (
    <Scanner
      onScan={handleScan}
      onClose={onClose}
      status={unknownBarcode && <UnknownBarcodeBanner barcode={unknownBarcode} onCreate={onClose} />}
    />
  );
}
