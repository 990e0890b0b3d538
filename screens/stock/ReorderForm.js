import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReorderRow } from './ReorderRow';
import { ReorderShareButton } from './ReorderShareButton';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FigureRow } from '../../components/FigureRow';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { StorePicker } from '../../components/StorePicker';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCreateReceipt } from '../../hooks/useDrafts';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { sumBy } from '../../utils/decimal';
import { multiplyPrice } from '../../utils/pricing';
import { MAX_QUANTITY } from '../../utils/quantity';
import { groupBySupplier } from '../../utils/stock';

const getItemKey = (item) => item.productId;

/** Shows the reorder items of store one supplier at a time. items is not empty. */
export function ReorderForm({ store, items, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stores } = useAccount();
  const { formatMoney, formatNumber } = useFormat();
  const { showSuccess } = useToast();
  const createReceipt = useCreateReceipt();
  const [selectedSupplier, setSelectedSupplier] = useState(null);
  const [editedQuantities, setEditedQuantities] = useState({});
  // The suppliers whose edited quantities are in no draft or file yet.
  const [unusedEditSuppliers, setUnusedEditSuppliers] = useState([]);
  useDiscardGuard(unusedEditSuppliers.length > 0);

  const groups = useMemo(() => groupBySupplier(items), [items]);
  const group = groups.find(({ supplier }) => supplier === selectedSupplier) ?? groups[0];
  const getQty = (item) => editedQuantities[item.productId] ?? Math.min(item.suggestedQty, MAX_QUANTITY);
  const lines = group.items.map((item) => ({ ...item, qty: getQty(item) })).filter(({ qty }) => qty > 0);

  const setQuantity = useCallback(({ productId, supplier }, qty) => {
    setEditedQuantities((current) => ({ ...current, [productId]: qty }));
    setUnusedEditSuppliers((current) => [...new Set(current).add(supplier)]);
  }, []);
  const markEditsUsed = () => setUnusedEditSuppliers(unusedEditSuppliers.filter((name) => name !== group.supplier));

  // The list stays mounted under the draft, so lost focus identifies a second tap.
  function createDraft() {
    if (!navigation.isFocused()) {
      return;
    }
    const receiptId = createReceipt({
      storeId: store.id,
      supplier: group.supplier,
      lines: lines.map(({ productId, qty }) => ({ productId, expectedQty: qty })),
    });
    markEditsUsed();
    showSuccess(t('stock.reorder.draftCreated'));
    navigation.navigate('Receipt', { receiptId });
  }

  const footer = (
    <>
      <FigureRow
        label={t('stock.reorder.cost', { count: lines.length })}
        value={formatMoney(sumBy(lines, ({ qty, unitCost }) => multiplyPrice(qty, unitCost)))}
        isTotal
      />
      <Button label={t('stock.reorder.createDraft')} isDisabled={lines.length === 0} onPress={createDraft} />
    </>
  );

  return (
    <Screen
      title={t('destinations.Reorder')}
      actions={<ReorderShareButton store={store} lines={lines} onOrderShared={markEditsUsed} />}
      hasList
      footer={footer}
    >
      <ChipRow>
        {stores.length > 1 && (
          <View style={styles.chip}>
            <StorePicker />
          </View>
        )}
        {groups.map(({ supplier, items: supplierItems }) => (
          <Chip
            key={supplier}
            label={t('stock.reorder.supplier', {
              supplier: supplier || t('stock.reorder.noSupplier'),
              total: formatNumber(supplierItems.length),
            })}
            isSelected={supplier === group.supplier}
            onPress={() => setSelectedSupplier(supplier)}
            style={styles.chip}
          />
        ))}
      </ChipRow>
      <List
        key={group.supplier}
        items={group.items}
        getKey={getItemKey}
        renderItem={(item) => <ReorderRow item={item} qty={getQty(item)} onQuantityChange={setQuantity} />}
        onRefresh={onRefresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 220 },
});
