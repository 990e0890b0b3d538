import { useTranslation } from 'react-i18next';

import { InputSheet } from './InputSheet';
import { MAX_QUANTITY, parseQuantity } from '../utils/quantity';
import { createQuantityRule } from '../utils/validation';

/** Asks for a quantity of unit, such as a weight. */
export function QuantitySheet({ unit, initialValue, max = MAX_QUANTITY, onSubmit, ...props }) {
  const { t } = useTranslation();
  const rule = createQuantityRule(unit)
    .required('validation.required')
    .test('max', 'validation.tooLarge', (text) => !text || parseQuantity(text, unit) <= max);

  return (
    <InputSheet
      label={t(`units.quantityLabel.${unit}`)}
      submitLabel={t('common.done')}
      initialText={initialValue?.toString()}
      inputMode={unit === 'pcs' ? 'numeric' : 'decimal'}
      rule={rule}
      isNumber
      onSubmit={(text) => onSubmit(parseQuantity(text, unit))}
      {...props}
    />
  );
}
