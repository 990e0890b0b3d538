import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useEnterGuard } from '../../hooks/useEnterGuard';
import { useForm } from '../../hooks/useForm';
import { parseAmount, toAmountText } from '../../utils/money';
import { parseQuantity } from '../../utils/quantity';
import { createAmountRule, createQuantityRule } from '../../utils/validation';

/** Asks for what the catalog cannot supply: the quantity, and the price if product has none. onSubmit gets `{ qty, price }`. */
export function LineDetailsSheet({ product, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { currency, currencyExponent } = useAccount().organization;
  const { name, unit, asksPrice, salePrice } = product;

  const form = useForm({
    initialValues: {
      qty: unit === 'pcs' ? '1' : '',
      price: asksPrice ? '' : toAmountText(salePrice, currencyExponent),
    },
    validationSchema: object({
      qty: createQuantityRule(unit)
        .required('validation.required')
        .test('positive', 'errors.invalid_amount', (text) => parseQuantity(text ?? '', unit) !== 0),
      price: createAmountRule(currencyExponent).required('validation.required'),
    }),
    onSubmit({ qty, price }) {
      onSubmit({ qty: parseQuantity(qty, unit), price: parseAmount(price, currencyExponent) });
      onClose();
    },
  });
  const submitOnEnter = useEnterGuard(form.submit);

  return (
    <Sheet title={name} onClose={onClose} footer={<Button label={t('common.done')} onPress={form.submit} />}>
      {asksPrice && (
        <FormField
          form={form}
          name="price"
          label={t('orders.editor.price')}
          placeholder={currency}
          inputMode="decimal"
          autoFocus
        />
      )}
      <FormField
        form={form}
        name="qty"
        label={t(`units.quantityLabel.${unit}`)}
        inputMode={unit === 'pcs' ? 'numeric' : 'decimal'}
        autoFocus={!asksPrice}
        onSubmitEditing={submitOnEnter}
      />
    </Sheet>
  );
}
