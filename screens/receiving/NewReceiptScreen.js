import { useTranslation } from 'react-i18next';

import { SupplierFields, supplierSchema } from './SupplierFields';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StoreField } from '../../components/StoreField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useCreateReceipt } from '../../hooks/useDrafts';
import { useForm } from '../../hooks/useForm';
import { useSelectedStore } from '../../hooks/useSelectedStore';

export function NewReceiptScreen({ navigation }) {
  const { t } = useTranslation();
  const { store } = useSelectedStore();
  const createReceipt = useCreateReceipt();

  const form = useForm({
    initialValues: { supplier: '', supplierDocNo: '', storeId: store.id },
    validationSchema: supplierSchema,
    onSubmit(values) {
      allowExit();
      navigation.replace('Receipt', { receiptId: createReceipt(supplierSchema.cast(values)) });
    },
  });
  const allowExit = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t('receiving.new')}
      footer={<Button label={t('receiving.start')} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <SupplierFields form={form} />
      <StoreField {...form.bindChoice('storeId')} />
    </Screen>
  );
}
