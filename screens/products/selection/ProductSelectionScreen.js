import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BulkEditButton } from './BulkEditButton';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ProductList } from '../../../components/ProductList';
import { ProductRow } from '../../../components/ProductRow';
import { Screen } from '../../../components/Screen';
import { useFormat } from '../../../hooks/useFormat';
import { colors, layout } from '../../../theme';
import { ProductFilterBar } from '../ProductFilterBar';
import { ProductListToolbar } from '../ProductListToolbar';
import { useProductFilter } from '../useProductFilter';

/** Selects products for a bulk edit or for labels, starting from the list's `criteria`. The selection outlasts a change of filter. */
export function ProductSelectionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const filter = useProductFilter(route.params?.criteria);
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const productIds = useMemo(() => [...selectedIds], [selectedIds]);
  const isEmpty = productIds.length === 0;

  const toggleProduct = useCallback(
    ({ id }) => setSelectedIds((ids) => new Set(ids.has(id) ? [...ids].filter((other) => other !== id) : [...ids, id])),
    [],
  );

  const renderProduct = useCallback(
    (product) => {
      const isSelected = selectedIds.has(product.id);
      const checkMark = (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? colors.primary : colors.textSecondary}
        />
      );
      return (
        <ProductRow
          product={product}
          onPress={toggleProduct}
          role="checkbox"
          aria-checked={isSelected}
          accessory={checkMark}
        />
      );
    },
    [selectedIds, toggleProduct],
  );

  const selectAllAction = {
    label: t('products.selection.selectAll'),
    onPress: () => setSelectedIds(new Set([...selectedIds, ...filter.products.map(({ id }) => id)])),
  };

  return (
    <Screen
      title={t('products.selection.title')}
      subtitle={t('products.selection.count', { count: productIds.length, total: formatNumber(productIds.length) })}
      actions={
        !isEmpty && (
          <Button
            variant="link"
            isCompact
            label={t('products.selection.clear')}
            onPress={() => setSelectedIds(new Set())}
          />
        )
      }
      hasList
      footer={
        <View style={layout.row}>
          <Button
            variant="secondary"
            icon="print-outline"
            label={t('products.labels.open')}
            isDisabled={isEmpty}
            onPress={() => navigation.navigate('Labels', { productIds })}
            style={layout.fill}
          />
          <BulkEditButton productIds={productIds} />
        </View>
      }
    >
      <ProductFilterBar filter={filter} />
      <ProductListToolbar filter={filter} action={selectAllAction} />
      <ProductList products={filter.products} renderItem={renderProduct} />
    </Screen>
  );
}
