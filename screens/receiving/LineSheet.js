import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { parseAmount, toAmountText } from '../../utils/money';
import { parseQuantity } from '../../utils/quantity';
import { createAmountRule, createQuantityRule } from '../../utils/validation';

/** Edits a line's expected quantity and cost, or removes it. focusedField is 'expected' or 'cost'. */
export function LineSheet({ line, focusedField, onEdit, onClose }) {
  const { t } = useTranslation();
  const { currencyExponent } = useAccount().organization;
  const { productId, barcode, unit } = line;

  function editAndClose(edit) {
    onEdit({ ...edit, productId, barcode });
    onClose();
  }

  const form = useForm({
    initialValues: { expected: String(line.expectedQty ?? ''), cost: toAmountText(line.unitCost, currencyExponent) },
    validationSchema: object({
      expected: createQuantityRule(unit),
      cost: createAmountRule(currencyExponent).required('validation.required'),
    }),
    // Only a changed field is sent, so that another phone's edit of the other one is kept.
    onSubmit({ expected, cost }) {
      const expectedQty = parseQuantity(expected, unit) ?? undefined;
      const unitCost = parseAmount(cost, currencyExponent);
      editAndClose({
        type: 'setLine',
        ...(expectedQty !== line.expectedQty && { expectedQty, clearsExpectedQty: expectedQty === undefined }),
        ...(unitCost !== line.unitCost && { unitCost, currencyExponent }),
      });
    },
  });

  const getFieldProps = (name) => ({
    form,
    name,
    autoFocus: name === focusedField,
    selectTextOnFocus: true,
    onSubmitEditing: form.submit,
  });

  return (
    <Sheet title={line.name} onClose={onClose} footer={<Button label={t('common.save')} onPress={form.submit} />}>
      <FormField
        {...getFieldProps('expected')}
        label={t('receiving.line.expectedQty')}
        hint={t('receiving.line.expectedHint')}
        inputMode={unit === 'pcs' ? 'numeric' : 'decimal'}
      />
      <FormField {...getFieldProps('cost')} label={t(`receiving.line.unitCost.${unit}`)} inputMode="decimal" />
      <Button
        label={t('receiving.line.remove')}
        icon="trash-outline"
        variant="dangerLink"
        onPress={() => editAndClose({ type: 'removeLine' })}
      />
    </Sheet>
  );
}
