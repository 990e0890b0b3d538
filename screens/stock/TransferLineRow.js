import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { Stepper } from '../../components/Stepper';
import { useFormat } from '../../hooks/useFormat';
import { useStockQuantity } from '../../hooks/useStockLevels';
import { tones } from '../../theme';

/** A line with the stock of the source storeId. onQuantityChange receives the product's id and the new quantity. */
export const TransferLineRow = memo(function TransferLineRow({ line, storeId, onQuantityChange }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { product, qty } = line;
  const available = useStockQuantity(storeId, product.id);
  const exceedsStock = available !== null && qty > available;
  const shortageKey = available > 0 ? 'stock.transfer.exceedsStock' : 'stock.transfer.noStock';
  const subtitleKey = exceedsStock ? shortageKey : 'stock.available';

  return (
    <Row
      title={product.name}
      subtitle={available !== null && t(subtitleKey, { quantity: formatQuantity(available, product.unit) })}
      subtitleColor={exceedsStock ? tones.amber.text : undefined}
      trailing={
        <Stepper
          name={product.name}
          unit={product.unit}
          value={qty}
          onChange={(nextQty) => onQuantityChange(product.id, nextQty)}
        />
      }
    />
  );
});
