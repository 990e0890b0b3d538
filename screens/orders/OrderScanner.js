import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LineRow } from '../../components/LineRow';
import { useFindByBarcode } from '../../hooks/useCatalog';
import { Scanner } from '../scanner/Scanner';
import { UnknownBarcodeBanner } from '../scanner/UnknownBarcodeBanner';

/** Scans continuously, calls onSelect with each product that is on sale, and shows what the last scan did. */
export function OrderScanner({ lines, onSelect, onQuantityChange, onClose }) {
  const { t } = useTranslation();
  const findByBarcode = useFindByBarcode();
  const [{ barcode, product }, setLastScan] = useState({});
  const line = product?.active && lines.findLast(({ productId }) => productId === product.id);

  function handleScan(scannedBarcode) {
    const scannedProduct = findByBarcode(scannedBarcode);
    setLastScan({ barcode: scannedBarcode, product: scannedProduct });
    if (scannedProduct?.active) {
      onSelect(scannedProduct);
    }
  }

  const status = (
    <>
      {barcode && !product && <UnknownBarcodeBanner barcode={barcode} onCreate={() => setLastScan({})} />}
      {product && !product.active && <Banner message={t('orders.editor.inactive', { name: product.name })} />}
      {line && <LineRow line={line} onQuantityChange={onQuantityChange} />}
    </>
  );

  return (
    <Scanner
      onScan={handleScan}
      onClose={onClose}
      status={status}
      action={<Button label={t('common.done')} onPress={onClose} />}
    />
  );
}
