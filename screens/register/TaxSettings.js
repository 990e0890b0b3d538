import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { FieldFrame } from '../../components/FieldFrame';
import { FormField } from '../../components/FormField';
import { RowGroup } from '../../components/RowGroup';
import { Segments } from '../../components/Segments';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';
import { priceLine } from '../../utils/pricing';
import { parseRate } from '../../utils/rate';

const EXAMPLE_MAJOR_UNITS = 100;

/** The form's `defaultTaxRate` and `taxIncluded`, with an example of what a customer then pays. */
export function TaxSettings({ form }) {
  const { t } = useTranslation();
  const { currencyExponent } = useAccount().organization;
  const { formatMoney } = useFormat();
  const { taxIncluded } = form.values;
  const taxRate = parseRate(form.values.defaultTaxRate) ?? 0;

  const price = EXAMPLE_MAJOR_UNITS * 10 ** currencyExponent;
  const { tax, total } = priceLine({ qty: 1, price, taxRate }, taxIncluded);
  const example = t('register.tax.example', {
    price: formatMoney(price),
    total: formatMoney(total),
    tax: formatMoney(tax),
  });

  return (
    <RowGroup title={t('register.tax.title')}>
      <View style={styles.fields}>
        <FormField
          form={form}
          name="defaultTaxRate"
          label={t('register.tax.rate')}
          hint={t('register.tax.rateHint')}
          placeholder={t('register.tax.none')}
          inputMode="decimal"
        />
        <FieldFrame
          label={t('register.tax.prices')}
          hint={t(taxIncluded ? 'register.tax.includedHint' : 'register.tax.addedHint')}
        >
          <Segments
            options={[
              { value: true, label: t('register.tax.included') },
              { value: false, label: t('register.tax.added') },
            ]}
            {...form.bindChoice('taxIncluded')}
          />
        </FieldFrame>
        {taxRate > 0 && <Banner tone="violet" icon="calculator-outline" message={example} />}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fields: { ...layout.stack, paddingVertical: spacing.gap },
});
