import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { AdjustmentPreview } from './AdjustmentPreview';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldFrame } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { StoreField } from '../../components/StoreField';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useStockActions } from '../../hooks/useStockControl';
import { useToast } from '../../hooks/useToast';
import { layout } from '../../theme';
import { parseQuantity } from '../../utils/quantity';
import { getAdjustmentDelta } from '../../utils/stock';
import { createNoteRule, createQuantityRule } from '../../utils/validation';

const ICONS_BY_REASON = {
  damaged: 'bandage-outline',
  expired: 'hourglass-outline',
  lost: 'help-circle-outline',
  correction: 'create-outline',
};
const DIRECTIONS = ['remove', 'add'];

function createAdjustmentSchema(unit) {
  return object({
    qty: createQuantityRule(unit)
      .required('validation.required')
      .test('positive', 'stock.adjustment.aboveZero', (text) => !text || parseQuantity(text, unit) !== 0),
    note: createNoteRule(),
  });
}

export function AdjustmentForm({ product, initialStoreId, onSaved }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { adjustStock } = useStockActions();
  const { showSuccess } = useToast();
  const [id] = useState(randomUUID);

  const getDelta = ({ reason, direction, qty }) =>
    getAdjustmentDelta({ reason, direction, qty: parseQuantity(qty, product.unit) ?? 0 });

  const form = useForm({
    initialValues: { storeId: initialStoreId, reason: 'damaged', direction: 'remove', qty: '', note: '' },
    validationSchema: createAdjustmentSchema(product.unit),
    async onSubmit(values) {
      const { storeId, reason, note } = values;
      await adjustStock({ id, storeId, productId: product.id, qtyDelta: getDelta(values), reason, note: note.trim() });
      showSuccess(t('stock.adjustment.saved'));
      allowExit();
      onSaved();
    },
  });
  const { values } = form;
  const allowExit = useDiscardGuard(values.qty !== '' || values.note !== '');

  return (
    <Screen
      title={t('stock.adjustment.title')}
      footer={<Button label={t('stock.adjustment.save')} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <AdjustmentPreview product={product} storeId={values.storeId} qtyDelta={getDelta(values)} />
      {stores.length > 1 && <StoreField {...form.bindChoice('storeId')} />}
      <FieldFrame label={t('stock.adjustment.reason')}>
        <View role="radiogroup" style={styles.reasons}>
          {Object.entries(ICONS_BY_REASON).map(([reason, icon]) => (
            <Chip
              key={reason}
              label={t(`stock.reasons.${reason}`)}
              icon={icon}
              isSelected={reason === values.reason}
              onPress={() => form.setFieldValue('reason', reason)}
              style={styles.reason}
            />
          ))}
        </View>
      </FieldFrame>
      {values.reason === 'correction' && (
        <FieldFrame label={t('stock.adjustment.direction')}>
          <Segments
            options={DIRECTIONS.map((value) => ({ value, icon: value, label: t(`stock.adjustment.${value}`) }))}
            {...form.bindChoice('direction')}
          />
        </FieldFrame>
      )}
      <FormField
        form={form}
        name="qty"
        label={t(`units.quantityLabel.${product.unit}`)}
        inputMode={product.unit === 'pcs' ? 'numeric' : 'decimal'}
      />
      <FormField form={form} name="note" label={t('stock.note')} multiline />
    </Screen>
  );
}

const styles = StyleSheet.create({
  reasons: { ...layout.row, flexWrap: 'wrap' },
  reason: { flexGrow: 1, flexBasis: '45%' },
});
