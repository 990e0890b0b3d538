import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { Segments } from '../../../components/Segments';
import { Sheet } from '../../../components/Sheet';
import { useForm } from '../../../hooks/useForm';
import { parseRate } from '../../../utils/rate';
import { createRateRule } from '../../../utils/validation';

const SCHEMA = object({ percentage: createRateRule().required('validation.required') });

/** Asks for a signed percentage. The sign is a separate choice, because the decimal keypad has no minus key. */
export function PriceChangeSheet({ title, submitLabel, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { sign: 1, percentage: '' },
    validationSchema: SCHEMA,
    async onSubmit({ sign, percentage }) {
      await onSubmit(sign * parseRate(percentage));
      onClose();
    },
  });
  const signOptions = [
    { value: 1, label: t('products.bulk.raise'), icon: 'arrow-up' },
    { value: -1, label: t('products.bulk.lower'), icon: 'arrow-down' },
  ];

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <Segments options={signOptions} {...form.bindChoice('sign')} />
      <FormField form={form} name="percentage" label={t('products.bulk.percentage')} inputMode="decimal" autoFocus />
    </Sheet>
  );
}
