import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CurrencyField } from '../../../components/CurrencyField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../hooks/useAccount';
import { useForm } from '../../../hooks/useForm';
import { useStoreActions } from '../../../hooks/useStoreActions';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useToast } from '../../../hooks/useToast';

export function CurrencySheet({ onClose }) {
  const { t } = useTranslation();
  const { currency } = useAccount().organization;
  const { changeCurrency } = useStoreActions();
  const { showSuccess } = useToast();
  // A queued sale carries no currency, so the server would read its amounts in the new one.
  const { hasUnsyncedWork } = useSyncStatus();

  const form = useForm({
    initialValues: { currency },
    fieldsByErrorCode: { invalid_currency: 'currency', currency_locked: 'currency' },
    async onSubmit(values) {
      await changeCurrency(values.currency);
      showSuccess(t('team.currency.changed'));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('team.currency.change')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          onPress={form.submit}
          isBusy={form.isSubmitting}
          isDisabled={!form.dirty || hasUnsyncedWork}
        />
      }
    >
      <Text isSecondary>{t('team.currency.explanation')}</Text>
      <CurrencyField {...form.bindChoice('currency')} error={form.getError('currency')} />
      <Banner message={t(hasUnsyncedWork ? 'team.currency.unsynced' : 'team.currency.otherPhones')} />
    </Sheet>
  );
}
