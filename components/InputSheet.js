import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from './Button';
import { FormField } from './FormField';
import { Sheet } from './Sheet';
import { useEnterGuard } from '../hooks/useEnterGuard';
import { useForm } from '../hooks/useForm';

/**
 * Asks for one text that satisfies the yup `rule`, and closes once onSubmit has succeeded.
 * With `isNumber`, a keyboard scanner's Enter does not submit its barcode.
 */
export function InputSheet({ title, initialText = '', rule, isNumber, submitLabel, onSubmit, onClose, ...fieldProps }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { text: initialText },
    validationSchema: object({ text: rule }),
    async onSubmit({ text }) {
      await onSubmit(text.trim());
      onClose();
    },
  });
  const submitUnlessScanned = useEnterGuard(form.submit);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel ?? t('common.save')} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <FormField
        form={form}
        name="text"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={isNumber ? submitUnlessScanned : form.submit}
        {...fieldProps}
      />
    </Sheet>
  );
}
