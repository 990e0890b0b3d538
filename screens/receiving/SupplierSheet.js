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
    onSubmit(values) {
      onEdit({ type: 'setHeader', ...supplierSchema.cast(values) });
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
