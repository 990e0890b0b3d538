import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BarcodesField } from './BarcodesField';
import { CategoryField } from './CategoryField';
import { DeleteProductButton } from './DeleteProductButton';
import { PhotoField } from './PhotoField';
import { createProductSchema, toFormValues, toProductChanges, toProductInput } from './productForm';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { useHasTax, useProduct } from '../../hooks/useCatalog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useProductActions } from '../../hooks/useProductActions';
import { useToast } from '../../hooks/useToast';
import { layout, spacing } from '../../theme';

const UNITS = ['pcs', 'kg', 'l'];

/** Edits `productId`, or creates a product, optionally with a `barcode` and `salePrice`. */
export function ProductEditorScreen({ navigation, route }) {
  const { productId: existingId, ...defaults } = route.params ?? {};
  const { t } = useTranslation();
  const { currency, currencyExponent, defaultTaxRate } = useAccount().organization;
  const { formatPercent } = useFormat();
  const hasTax = useHasTax();
  const { createProduct, updateProduct, savePhoto } = useProductActions();
  const { showSuccess } = useToast();
  // Made once, so that saving again after a lost response does not create a second product.
  const [productId] = useState(() => existingId ?? randomUUID());
  const product = useProduct(existingId);
  const [initialProduct] = useState(product);
  // The values of each earlier save. One that failed may have been stored in whole or in part.
  const [submittedValues, setSubmittedValues] = useState([]);

  const form = useForm({
    initialValues: toFormValues(initialProduct, currencyExponent, defaults),
    validationSchema: createProductSchema(currencyExponent),
    fieldsByErrorCode: { duplicate_barcode: 'newBarcode', duplicate_sku: 'sku' },
    async onSubmit(values) {
      const earlierValues = [form.initialValues, ...submittedValues];
      setSubmittedValues([...submittedValues, values]);
      if (initialProduct) {
        await updateProduct(initialProduct, toProductChanges(values, earlierValues, currencyExponent));
      } else {
        await createProduct(productId, toProductInput(values, currencyExponent));
      }
      if (values.photo?.formPart || (!values.photo && earlierValues.some(({ photo }) => photo))) {
        await savePhoto(productId, values.photo);
      }
      showSuccess(t('products.saved'));
      allowExit();
      navigation.goBack();
    },
  });
  const allowExit = useDiscardGuard(form.dirty || submittedValues.length > 0);

  function closeAfterRemoval() {
    allowExit();
    const isOpenedFromProduct = navigation.getState().routes.at(-2)?.name === 'Product';
    navigation.pop(isOpenedFromProduct ? 2 : 1);
  }

  const priceProps = { form, inputMode: 'decimal', placeholder: currency, style: layout.fill };
  return (
    <Screen
      title={t(existingId ? 'products.edit' : 'products.new')}
      footer={<Button label={t('common.save')} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <View style={styles.pair}>
        <PhotoField {...form.bindChoice('photo')} />
        <FormField form={form} name="name" label={t('common.name')} autoFocus={!existingId} style={layout.fill} />
      </View>
      <View style={styles.pair}>
        <FormField name="salePrice" label={t('products.salePrice')} {...priceProps} />
        <FormField name="purchasePrice" label={t('products.purchasePrice')} {...priceProps} />
      </View>
      <BarcodesField form={form} />
      <CategoryField form={form} />
      {hasTax && (
        <FormField
          form={form}
          name="taxRate"
          label={t('products.taxRateInPercent')}
          hint={t('products.taxRateHint', { rate: formatPercent(defaultTaxRate) })}
          inputMode="decimal"
        />
      )}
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
        {form.values.tracksStock && (
          <FormField
            form={form}
            name="minStock"
            label={t('products.minStock')}
            inputMode="decimal"
            style={layout.fill}
          />
        )}
      </View>
      <RowGroup>
        <SwitchRow
          title={t('products.tracksStock')}
          subtitle={t('products.tracksStockHint')}
          {...form.bindChoice('tracksStock')}
        />
        <SwitchRow
          title={t('products.asksPrice')}
          subtitle={t('products.asksPriceHint')}
          {...form.bindChoice('asksPrice')}
        />
        <SwitchRow title={t('products.active')} subtitle={t('products.activeHint')} {...form.bindChoice('active')} />
      </RowGroup>
      {product && <DeleteProductButton product={product} onRemoved={closeAfterRemoval} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.gap },
});
