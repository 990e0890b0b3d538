import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LineRow } from '../../components/LineRow';
import { List } from '../../components/List';
import { useCart } from '../../hooks/useCart';

export function CartList({ lines, onScanPress }) {
  const { t } = useTranslation();
  const { setQuantity } = useCart();
  const renderLine = useCallback((line) => <LineRow line={line} onQuantityChange={setQuantity} />, [setQuantity]);

  return (
    <List
      // Newest first, so that the line just scanned is in view.
      items={[...lines].reverse()}
      renderItem={renderLine}
      emptyState={
        <EmptyState icon="basket-outline" title={t('checkout.empty.title')} message={t('checkout.empty.message')}>
          <Button label={t('checkout.empty.action')} icon="scan-outline" isCompact onPress={onScanPress} />
        </EmptyState>
      }
    />
  );
}
