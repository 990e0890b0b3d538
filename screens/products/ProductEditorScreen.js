import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarcodesField } from './BarcodesField';
import { DeleteProductButton } from './DeleteProductButton';
import { createProductSchema, toFormValues, toProductInput } from './productForm';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { useProduct } from '../../hooks/useCatalog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useProductActions } from '../../hooks/useProductActions';
import { useToast } from '../../hooks/useToast';
import { layout, spacing } from '../../theme';

const UNITS = ['pcs', 'kg', 'l'];

/** Edits `productId`, or creates a product, optionally with a scanned `barcode`. */
export function ProductEditorScreen({ navigation, route }) {
  const { productId: existingId, barcode } = route.params ?? {};
  const { t } = useTranslation();
  const { currency, currencyExponent } = useAccount().organization;
  const { saveProduct } = useProductActions();
  const { showSuccess } = useToast();
  // Made once, so that saving again after a lost response does not create a second product.
  const [productId] = useState(() => existingId ?? randomUUID());
  const product = useProduct(existingId);

  const form = useForm({
    initialValues: toFormValues(product, currencyExponent, barcode),
    validationSchema: createProductSchema(currencyExponent),
    fieldsByErrorCode: { duplicate_barcode: 'newBarcode', duplicate_sku: 'sku' },
    async onSubmit(values) {
      await saveProduct(productId, { ...product, ...toProductInput(values, currencyExponent) });
      showSuccess(t('products.saved'));
      allowExit();
      navigation.goBack();
    },
  });
  const allowExit = useDiscardGuard(form.dirty);

  function closeAfterRemoval() {
    allowExit();
    // Past the product's own screen too.
    navigation.pop(2);
  }

  const priceProps = { form, inputMode: 'decimal', placeholder: currency, style: layout.fill };
  return (
    <Screen
      title={t(existingId ? 'products.edit' : 'products.new')}
      footer={<Button label={t('common.save')} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <FormField form={form} name="name" label={t('common.name')} autoFocus={!existingId} />
      <View style={styles.pair}>
        <FormField name="salePrice" label={t('products.salePrice')} {...priceProps} />
        <FormField name="purchasePrice" label={t('products.purchasePrice')} {...priceProps} />
      </View>
      <BarcodesField form={form} />
      <FieldFrame label={t('products.unit')}>
        <Segments
          options={UNITS.map((unit) => ({ value: unit, label: t(`units.name.${unit}`) }))}
          {...form.bindChoice('unit')}
        />
      </FieldFrame>
      <View style={styles.pair}>
        <FormField
          form={form}
          name="sku"
          label={t('products.sku')}
          autoCapitalize="characters"
          autoCorrect={false}
          style={layout.fill}
        />
        <FormField form={form} name="minStock" label={t('products.minStock')} inputMode="decimal" style={layout.fill} />
      </View>
      <RowGroup>
        <SwitchRow title={t('products.active')} subtitle={t('products.activeHint')} {...form.bindChoice('active')} />
      </RowGroup>
      {product && <DeleteProductButton product={product} onRemoved={closeAfterRemoval} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.gap },
});
