import { useTranslation } from 'react-i18next';

import { InputSheet } from './InputSheet';
import { useAccount } from '../hooks/useAccount';
import { MAX_AMOUNT, parseAmount, toAmountText } from '../utils/money';
import { createAmountRule } from '../utils/validation';

/** Asks for an amount of money. initialValue, max and the argument of onSubmit are in minor units. */
export function AmountSheet({ initialValue, max = MAX_AMOUNT, onSubmit, ...props }) {
  const { t } = useTranslation();
  const { currencyExponent: exponent } = useAccount().organization;
  const rule = createAmountRule(exponent)
    .required('validation.required')
    .test('max', 'validation.tooLarge', (text) => !text || parseAmount(text, exponent) <= max);

  return (
    <InputSheet
      submitLabel={t('common.done')}
      initialText={initialValue === undefined ? '' : toAmountText(initialValue, exponent)}
      inputMode={exponent === 0 ? 'numeric' : 'decimal'}
      rule={rule}
      isNumber
      onSubmit={(text) => onSubmit(parseAmount(text, exponent))}
      {...props}
    />
  );
}
