import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from './Button';
import { FormField } from './FormField';
import { Sheet } from './Sheet';
import { useForm } from '../hooks/useForm';

/** Asks for one text that satisfies the yup `rule`, and closes once onSubmit has succeeded. */
export function InputSheet({ title, initialText = '', rule, submitLabel, onSubmit, onClose, ...fieldProps }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { text: initialText },
    validationSchema: object({ text: rule }),
    async onSubmit({ text }) {
      await onSubmit(text.trim());
      onClose();
    },
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <FormField form={form} name="text" autoFocus selectTextOnFocus onSubmitEditing={form.submit} {...fieldProps} />
    </Sheet>
  );
}
