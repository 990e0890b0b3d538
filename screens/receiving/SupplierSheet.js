import { useTranslation } from 'react-i18next';

import { SupplierFields, supplierSchema } from './SupplierFields';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useForm } from '../../hooks/useForm';

export function SupplierSheet({ receipt, onEdit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { supplier: receipt.supplier, supplierDocNo: receipt.supplierDocNo },
    validationSchema: supplierSchema,
    // Only a changed field is sent, so that another phone's edit of the other one is kept.
    onSubmit(values) {
      const changes = Object.entries(supplierSchema.cast(values)).filter(
        ([field, value]) => value !== form.initialValues[field],
      );
      if (changes.length > 0) {
        onEdit({ type: 'setHeader', ...Object.fromEntries(changes) });
      }
      onClose();
    },
  });

  return (
    <Sheet
      title={t('receiving.editDetails')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={form.submit} />}
    >
      <SupplierFields form={form} />
    </Sheet>
  );
}
