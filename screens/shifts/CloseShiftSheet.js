import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { ShiftStatusPill } from './ShiftStatusPill';
import { Button } from '../../components/Button';
import { FigureRow } from '../../components/FigureRow';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { layout } from '../../theme';
import { parseAmount } from '../../utils/money';
import { createAmountRule } from '../../utils/validation';

/** Asks for the closing count and shows its difference while it is typed. Only the button submits, as it is final. */
export function CloseShiftSheet({ expectedCash, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { currencyExponent } = useAccount().organization;
  const { formatMoney } = useFormat();
  const form = useForm({
    initialValues: { countedCash: '' },
    validationSchema: object({ countedCash: createAmountRule(currencyExponent).required('validation.required') }),
    async onSubmit(values) {
      await onSubmit(parseAmount(values.countedCash, currencyExponent));
      onClose();
    },
  });
  const countedCash = parseAmount(form.values.countedCash, currencyExponent);

  return (
    <Sheet
      title={t('shifts.countTitle')}
      footer={<Button label={t('shifts.close')} isBusy={form.isSubmitting} onPress={form.submit} />}
      onClose={onClose}
    >
      <FormField form={form} name="countedCash" label={t('shifts.countedCash')} inputMode="decimal" autoFocus />
      <FigureRow label={t('shifts.expectedCash')} value={formatMoney(expectedCash)} />
      <View accessible aria-live="polite" style={layout.spread}>
        <Text isSecondary>{t('shifts.difference')}</Text>
        {countedCash === null ? (
          <Text isSecondary>{t('common.unknownValue')}</Text>
        ) : (
          <ShiftStatusPill difference={countedCash - expectedCash} />
        )}
      </View>
    </Sheet>
  );
}
