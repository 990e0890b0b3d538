import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useForm } from '../../hooks/useForm';
import { createNoteRule } from '../../utils/validation';

/** Confirms a transfer. onSubmit receives the optional note. */
export function TransferReviewSheet({ fromStoreId, toStoreId, lineCount, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const getStoreName = (storeId) => stores.find(({ id }) => id === storeId).name;
  const form = useForm({
    initialValues: { note: '' },
    validationSchema: object({ note: createNoteRule() }),
    async onSubmit({ note }) {
      await onSubmit(note.trim());
      onClose();
    },
  });

  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button label={t('stock.transfer.confirm')} onPress={form.submit} isBusy={form.isSubmitting} />
          <Button label={t('common.cancel')} variant="link" onPress={onClose} />
        </>
      }
    >
      <Notice
        icon="swap-horizontal-outline"
        title={t('stock.transfer.question', { count: lineCount })}
        message={t('stock.transfer.effect', { from: getStoreName(fromStoreId), to: getStoreName(toStoreId) })}
      />
      <FormField form={form} name="note" label={t('stock.note')} />
    </Sheet>
  );
}
