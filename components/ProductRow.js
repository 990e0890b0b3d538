import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import { colors } from '../theme';
import { Avatar } from './Avatar';
import { Pill } from './Pill';
import { Row } from './Row';
import { StockPill } from './StockPill';

/** A product with its price and its stock in storeId. onPress receives the product. `accessory` replaces the stock. */
export const ProductRow = memo(function ProductRow({ product, storeId, onPress, accessory, ...props }) {
  const { t } = useTranslation();
  const { formatUnitPrice } = useFormat();
  return (
    <Row
      leading={<Avatar name={product.name} photoId={product.photoId} />}
      title={product.name}
      subtitle={product.asksPrice ? t('common.askedPrice') : formatUnitPrice(product.salePrice, product.unit)}
      subtitleColor={colors.primaryDark}
      trailing={
        <>
          {!product.active && <Pill label={t('common.inactive')} />}
          {accessory ?? (product.active && <StockPill product={product} storeId={storeId} />)}
        </>
      }
      onPress={() => onPress(product)}
      {...props}
    />
  );
});
