import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LineDetailsSheet } from './LineDetailsSheet';
import { OrderScanner } from './OrderScanner';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/FieldFrame';
import { LineRow } from '../../components/LineRow';
import { PagedRowGroup } from '../../components/PagedRowGroup';
import { ProductPickerSheet } from '../../components/ProductPickerSheet';
import { useAccount } from '../../hooks/useAccount';
import { layout, spacing } from '../../theme';
import { addLine, createEditableLine, setLineQuantity } from '../../utils/orders';
import { getTaxRate } from '../../utils/pricing';

/** Edits the lines in `value`, which are added by search or by scanning. */
export function OrderLinesField({ storeId, value: lines, error, onChange }) {
  const { t } = useTranslation();
  const { organization } = useAccount();
  const [entryMethod, setEntryMethod] = useState(null);
  const [pendingProduct, setPendingProduct] = useState(null);
  const closeEntry = () => setEntryMethod(null);
  const setQuantity = (lineId, qty) => onChange(setLineQuantity(lines, lineId, qty));

  function addProductLine(product, { qty, price }) {
    const { id: productId, name, unit } = product;
    const taxRate = getTaxRate(product, organization);
    onChange(addLine(lines, createEditableLine({ productId, name, unit, qty, price, taxRate })));
  }

  function selectProduct(product) {
    if (product.asksPrice || product.unit !== 'pcs') {
      setPendingProduct(product);
    } else {
      addProductLine(product, { qty: 1, price: product.salePrice });
    }
  }

  return (
    <FieldFrame
      label={t('orders.editor.products')}
      error={error}
      hint={lines.length === 0 ? t('orders.editor.noLines') : undefined}
    >
      <View style={styles.content}>
        <View style={layout.row}>
          <Button
            label={t('orders.editor.addProduct')}
            icon="search-outline"
            variant="secondary"
            isCompact
            onPress={() => setEntryMethod('search')}
            style={styles.button}
          />
          <Button
            label={t('orders.editor.scan')}
            icon="scan-outline"
            variant="secondary"
            isCompact
            onPress={() => setEntryMethod('scan')}
            style={styles.button}
          />
        </View>
        {/* Newest first, so that the line just added is on the first page. */}
        <PagedRowGroup
          items={[...lines].reverse()}
          renderItem={(line) => <LineRow key={line.id} line={line} onQuantityChange={setQuantity} />}
        />
      </View>
      {entryMethod === 'search' && (
        <ProductPickerSheet
          title={t('orders.editor.addProduct')}
          storeId={storeId}
          onSelect={selectProduct}
          onClose={closeEntry}
        />
      )}
      {entryMethod === 'scan' && (
        <OrderScanner lines={lines} onSelect={selectProduct} onQuantityChange={setQuantity} onClose={closeEntry} />
      )}
      {pendingProduct && (
        <LineDetailsSheet
          product={pendingProduct}
          onSubmit={(details) => addProductLine(pendingProduct, details)}
          onClose={() => setPendingProduct(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.inline },
  button: { flexGrow: 1, flexShrink: 1 },
});
