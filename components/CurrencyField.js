import { data as currencies } from 'currency-codes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from './SelectField';

// ISO 4217 also lists metals and accounting units under X; only these are spent in shops.
const SPENDABLE_X_CODES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

/** ISO 4217's names are English. Hermes has no Intl.DisplayNames, so others are cut from a formatted amount. */
function getCurrencyName({ code, currency: englishName }, language) {
  if (language === 'en') {
    return englishName;
  }
  const format = new Intl.NumberFormat(language, { style: 'currency', currency: code, currencyDisplay: 'name' });
  return format
    .format(2)
    .replace(/[\d.,]+/, '')
    .trim();
}

const listCurrencyOptions = (language) =>
  currencies
    .filter(({ code }) => !code.startsWith('X') || SPENDABLE_X_CODES.includes(code))
    .map((record) => ({ value: record.code, label: `${record.code} · ${getCurrencyName(record, language)}` }));

export function CurrencyField(props) {
  const { t, i18n } = useTranslation();
  const options = useMemo(() => listCurrencyOptions(i18n.language), [i18n.language]);
  return <SelectField label={t('common.currency')} options={options} {...props} />;
}
