import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReorderRow } from './ReorderRow';
import { ReorderShareButton } from './ReorderShareButton';
import { Button } from '../../components/Button';
import { FigureRow } from '../../components/FigureRow';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { useCreateReceipt } from '../../hooks/useDrafts';
import { useFormat } from '../../hooks/useFormat';
import { useToast } from '../../hooks/useToast';
import { sumBy } from '../../utils/decimal';
import { multiplyPrice } from '../../utils/pricing';
import { groupBySupplier } from '../../utils/stock';

const getItemKey = (item) => item.productId;

/** Shows the non-empty items of store one supplier at a time. quantities is a result of useReorderQuantities. */
export function ReorderForm({ store, items, quantities, storePicker, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { showSuccess } = useToast();
  const createReceipt = useCreateReceipt();
  const [selectedSupplier, setSelectedSupplier] = useState(null);
  const { getQty, setQty, markUsed } = quantities;

  const groups = useMemo(() => groupBySupplier(items), [items]);
  const { supplier, items: supplierItems } = groups.find((group) => group.supplier === selectedSupplier) ?? groups[0];
  const lines = supplierItems.map((item) => ({ ...item, qty: getQty(item) })).filter(({ qty }) => qty > 0);
  const supplierOptions = groups.map((group) => ({
    value: group.supplier,
    label: group.supplier || t('stock.reorder.noSupplier'),
    detail: t('stock.reorder.productCount', { count: group.items.length }),
  }));

  function createDraft() {
    // A second tap arrives after the first has opened its draft.
    if (!navigation.isFocused()) {
      return;
    }
    const expectedLines = lines.map(({ productId, qty }) => ({ productId, expectedQty: qty }));
    const receiptId = createReceipt({ storeId: store.id, supplier, lines: expectedLines });
    markUsed(supplier);
    showSuccess(t('stock.reorder.draftCreated'));
    navigation.navigate('Receipt', { receiptId });
  }

  const filters = (
    <>
      {storePicker}
      <SelectField
        label={t('stock.reorder.supplier')}
        options={supplierOptions}
        value={supplier}
        onChange={setSelectedSupplier}
      />
    </>
  );
  const otherSuppliers = (
    <RowGroup title={t('stock.reorder.otherSuppliers')}>
      {supplierOptions
        .filter(({ value }) => value !== supplier)
        .map(({ value, label, detail }) => (
          <Row
            key={value}
            icon="business-outline"
            tone="blue"
            title={label}
            subtitle={detail}
            onPress={() => setSelectedSupplier(value)}
          />
        ))}
    </RowGroup>
  );
  const footer = (
    <>
      <FigureRow
        label={t('stock.reorder.cost')}
        value={formatMoney(sumBy(lines, ({ qty, unitCost }) => multiplyPrice(qty, unitCost)))}
        isTotal
      />
      <Button label={t('stock.reorder.createDraft')} isDisabled={lines.length === 0} onPress={createDraft} />
    </>
  );

  return (
    <Screen
      title={t('destinations.Reorder')}
      actions={<ReorderShareButton store={store} lines={lines} onOrderShared={() => markUsed(supplier)} />}
      hasList
      footer={footer}
    >
      <List
        key={supplier}
        items={supplierItems}
        getKey={getItemKey}
        renderItem={(item) => <ReorderRow item={item} qty={getQty(item)} onQuantityChange={setQty} />}
        header={filters}
        footer={otherSuppliers}
        onRefresh={onRefresh}
      />
    </Screen>
  );
}
