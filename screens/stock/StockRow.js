import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { StockPill } from '../../components/StockPill';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useStockQuantities } from '../../hooks/useStockLevels';
import { tones } from '../../theme';
import { addQuantities } from '../../utils/quantity';
import { getStockStatus } from '../../utils/stock';

const COLORS_BY_STATUS = { negative: tones.red.text, low: tones.amber.text };

/** Returns `{ status, stores }` for the worst status other than 'normal' among stores, or undefined. */
function findWorstStatus(product, stores, quantities) {
  return ['negative', 'low']
    .map((status) => ({
      status,
      stores: stores.filter((_, index) => getStockStatus(product, quantities[index]) === status),
    }))
    .find((group) => group.stores.length > 0);
}

/** A product's live quantity in storeId, or without it in the selected stores. onPress receives (product, storeId). */
export const StockRow = memo(function StockRow({ product, storeId, onPress }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { filteredStores } = useSelectedStore();
  const stores = filteredStores.filter(({ id }) => !storeId || id === storeId);
  const quantities = useStockQuantities(stores, product.id);

  const minimum =
    product.minStock > 0 && t('stock.minimum', { quantity: formatQuantity(product.minStock, product.unit) });
  const detail = product.active ? minimum : t('common.inactive');
  const rowProps = {
    leading: <Avatar name={product.name} photoId={product.photoId} />,
    title: product.name,
    maxSubtitleLines: 2,
  };

  if (stores.length === 1) {
    const [store] = stores;
    return (
      <Row
        {...rowProps}
        subtitle={[filteredStores.length > 1 && store.name, detail].filter(Boolean).join(' · ')}
        trailing={<StockPill product={product} storeId={store.id} />}
        onPress={() => onPress(product, store.id)}
      />
    );
  }

  // A total can hide a shortage, so the subtitle names the store that has one.
  const worst = findWorstStatus(product, stores, quantities);
  return (
    <Row
      {...rowProps}
      subtitle={
        worst
          ? t(`stock.flaggedIn.${worst.status}`, { count: worst.stores.length, store: worst.stores[0].name })
          : detail
      }
      subtitleColor={COLORS_BY_STATUS[worst?.status]}
      trailing={<Pill label={formatQuantity(quantities.reduce(addQuantities, 0), product.unit)} />}
      onPress={() => onPress(product, worst?.stores[0].id)}
    />
  );
});
