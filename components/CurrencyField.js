import { data as currencies } from 'currency-codes';
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';

// ISO 4217 also lists metals and accounting units under X; only these are spent in shops.
const SPENDABLE_X_CODES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

const OPTIONS = currencies
  .filter(({ code }) => !code.startsWith('X') || SPENDABLE_X_CODES.includes(code))
  .map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));

export function CurrencyField(props) {
  const { t } = useTranslation();
  return <SelectField label={t('common.currency')} options={OPTIONS} {...props} />;
}
