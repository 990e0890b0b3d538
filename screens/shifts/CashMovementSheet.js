import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { parseAmount } from '../../utils/money';
import { createAmountRule, createTextRule } from '../../utils/validation';

/** Asks for the amount and reason of cash put in or taken out, and closes once onSubmit has succeeded. */
export function CashMovementSheet({ direction, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { currencyExponent } = useAccount().organization;
  const form = useForm({
    initialValues: { amount: '', note: '' },
    validationSchema: object({
      amount: createAmountRule(currencyExponent)
        .required('validation.required')
        .test('positive', 'errors.invalid_amount', (text) => !text || parseAmount(text, currencyExponent) !== 0),
      note: createTextRule(200),
    }),
    async onSubmit({ amount, note }) {
      await onSubmit({ direction, amount: parseAmount(amount, currencyExponent), note: note.trim() });
      onClose();
    },
  });

  return (
    <Sheet
      title={t(`shifts.direction.${direction}`)}
      footer={<Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} />}
      onClose={onClose}
    >
      <FormField form={form} name="amount" label={t('shifts.amount')} inputMode="decimal" autoFocus />
      <FormField
        form={form}
        name="note"
        label={t('shifts.note')}
        placeholder={t(`shifts.noteExample.${direction}`)}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
