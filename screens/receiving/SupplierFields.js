import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FormField } from '../../components/FormField';
import { useRecentSuppliers } from '../../hooks/useReceipts';
import { foldText } from '../../utils/text';
import { createNameRule, createTextRule } from '../../utils/validation';

export const supplierSchema = object({ supplier: createNameRule(), supplierDocNo: createTextRule(100) });

/** The `supplier` and `supplierDocNo` fields of form, with the recent suppliers that match what was typed. */
export function SupplierFields({ form }) {
  const { t } = useTranslation();
  const typedName = form.values.supplier.trim();
  const suggestions = useRecentSuppliers().filter(
    (supplier) => supplier !== typedName && foldText(supplier).includes(foldText(typedName)),
  );

  return (
    <>
      <FormField
        form={form}
        name="supplier"
        label={t('receiving.supplier')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((supplier) => (
            <Chip
              key={supplier}
              label={supplier}
              icon="time-outline"
              onPress={() => form.setFieldValue('supplier', supplier)}
            />
          ))}
        </ChipRow>
      )}
      <FormField
        form={form}
        name="supplierDocNo"
        label={t('receiving.documentNumber')}
        hint={t('receiving.documentNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </>
  );
}
