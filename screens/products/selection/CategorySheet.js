import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useForm } from '../../../hooks/useForm';
import { CategoryField } from '../CategoryField';
import { categoryRule } from '../productForm';

const SCHEMA = object({ category: categoryRule });

/** Asks for a new or existing category, or '' for none. */
export function CategorySheet({ title, submitLabel, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { category: '' },
    validationSchema: SCHEMA,
    async onSubmit({ category }) {
      await onSubmit(category.trim());
      onClose();
    },
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <CategoryField form={form} hint={t('products.bulk.categoryHint')} />
    </Sheet>
  );
}
