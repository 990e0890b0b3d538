import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscountSheet } from './DiscountSheet';
import { LastSaleCard } from './LastSaleCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LineRow } from '../../components/LineRow';
import { List } from '../../components/List';
import { useAccount } from '../../hooks/useAccount';
import { useLastSale } from '../../hooks/useCart';
import { getDiscount } from '../../utils/discount';
import { multiplyPrice } from '../../utils/pricing';

export function CartList({ ref, cart, onScanPress }) {
  const { t } = useTranslation();
  const canDiscount = useAccount().can('discount');
  const lastSale = useLastSale();
  const { lines, setQuantity, setLineDiscount } = cart;
  const [discountedLineId, setDiscountedLineId] = useState(null);
  const discountedLine = lines.find(({ id }) => id === discountedLineId);
  // Newest first, so that the line just scanned is in view.
  const newestLines = useMemo(() => [...lines].reverse(), [lines]);

  // A row shows only its own discount. Its share of the cart's would render every row on each scan.
  const renderLine = useCallback(
    (line) => (
      <LineRow
        line={line}
        onQuantityChange={setQuantity}
        {...(canDiscount && {
          discount: getDiscount(line.discountRule, multiplyPrice(line.qty, line.price)),
          onDiscountPress: setDiscountedLineId,
        })}
      />
    ),
    [canDiscount, setQuantity],
  );

  return (
    <>
      <List
        ref={ref}
        items={newestLines}
        renderItem={renderLine}
        header={lines.length === 0 && lastSale ? <LastSaleCard summary={lastSale} /> : null}
        emptyState={
          <EmptyState icon="basket-outline" title={t('checkout.empty.title')} message={t('checkout.empty.message')}>
            <Button label={t('checkout.empty.action')} icon="scan-outline" isCompact onPress={onScanPress} />
          </EmptyState>
        }
      />
      {discountedLine && (
        <DiscountSheet
          title={discountedLine.name}
          baseAmount={multiplyPrice(discountedLine.qty, discountedLine.price)}
          rule={discountedLine.discountRule}
          onSubmit={(rule) => setLineDiscount(discountedLine.id, rule)}
          onClose={() => setDiscountedLineId(null)}
        />
      )}
    </>
  );
}
