import { getLocales } from 'expo-localization';
import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { string } from 'yup';

import { getCountryName } from '../locales';
import { colors, layout, sizes, spacing } from '../theme';
import { FormField } from './FormField';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { parsePhone } from '../utils/phone';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.codePointAt(0);

const getFlag = (country) =>
  String.fromCodePoint(...[...country].map((letter) => letter.codePointAt(0) + REGIONAL_INDICATOR_OFFSET));

const listCountryOptions = () =>
  getCountries()
    .filter(getCountryName)
    .sort((first, second) => getCountryName(first).localeCompare(getCountryName(second)))
    .map((country) => ({
      value: country,
      label: `${getFlag(country)}  ${getCountryName(country)}`,
      detail: `+${getCountryCallingCode(country)}`,
    }));

export function getDefaultCountry() {
  const [{ regionCode }] = getLocales();
  return isSupportedCountry(regionCode) ? regionCode : 'US';
}

/** The rule for a form's `phone`, which it reads together with `country`. It accepts empty text. */
export const phoneRule = string()
  .trim()
  .test('phone', 'errors.invalid_phone', (text, { parent }) => !text || parsePhone(text, parent.country) !== null);

/** A phone number with a country picker, bound to a form's `phone` and `country`. */
export function PhoneField({ form, ...props }) {
  const { t } = useTranslation();
  const [countryOptions, setCountryOptions] = useState(null);
  const { country } = form.values;

  const countryButton = (
    <Touchable
      label={t('common.countryOf', { country: getCountryName(country) })}
      onPress={() => setCountryOptions(listCountryOptions())}
      style={styles.country}
    >
      <Text variant="rowTitle">{`${getFlag(country)} +${getCountryCallingCode(country)}`}</Text>
      <Icon name="chevron-down" size={15} color={colors.textSecondary} />
    </Touchable>
  );

  return (
    <>
      <FormField
        form={form}
        name="phone"
        label={t('common.phone')}
        inputMode="tel"
        leading={countryButton}
        {...props}
      />
      {countryOptions && (
        <OptionSheet
          title={t('common.country')}
          options={countryOptions}
          value={country}
          onSelect={(selected) => form.setFieldValue('country', selected)}
          onClose={() => setCountryOptions(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  country: {
    ...layout.row,
    gap: spacing.tight,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.inline,
    borderRightWidth: 1,
    borderRightColor: colors.cardBorder,
  },
});
