import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferLineRow } from './TransferLineRow';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFindByBarcode } from '../../hooks/useCatalog';
import { Scanner } from '../scanner/Scanner';

/** Scans continuously into the lines of `entry`, a result of useTransferLines, and shows what the last scan did. */
export function TransferScanner({ entry, storeId, onClose }) {
  const { t } = useTranslation();
  const findByBarcode = useFindByBarcode();
  const [lastScan, setLastScan] = useState({});
  const line = entry.lines.find(({ product }) => product.id === lastScan.productId);

  function addBarcode(barcode) {
    const product = findByBarcode(barcode);
    if (!product) {
      setLastScan({ problem: t('scanner.unknown', { barcode }) });
    } else if (!product.tracksStock) {
      setLastScan({ problem: t('errors.stock_not_tracked', { productName: product.name }) });
    } else {
      entry.addProduct(product);
      setLastScan({ productId: product.id });
    }
  }

  return (
    <Scanner
      onScan={addBarcode}
      onClose={onClose}
      isPaused={Boolean(entry.productToMeasure)}
      status={
        <>
          {lastScan.problem && <Banner message={lastScan.problem} />}
          {line && <TransferLineRow line={line} storeId={storeId} onQuantityChange={entry.setQuantity} />}
        </>
      }
      action={<Button label={t('common.done')} onPress={onClose} />}
    />
  );
}
