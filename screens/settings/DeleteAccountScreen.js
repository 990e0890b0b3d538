import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { OwnedBusinesses } from './OwnedBusinesses';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useForm } from '../../hooks/useForm';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useToast } from '../../hooks/useToast';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const deleteAccount = useAccountDeletion();
  const { showSuccess } = useToast();
  const { hasUnsyncedWork } = useSyncStatus();
  const ownedMemberships = memberships.filter(({ role }) => role === 'owner');
  const isOwner = ownedMemberships.length > 0;
  const word = t('settings.deletion.word');

  const form = useForm({
    initialValues: { confirmation: '', deletedMembershipIds: [] },
    validationSchema: object({
      confirmation: string()
        .trim()
        .uppercase()
        .required('validation.required')
        .oneOf([word], 'settings.deletion.mismatch'),
    }),
    async onSubmit() {
      await deleteAccount({ deleteOrganizations: isOwner });
      showSuccess(t('settings.deletion.done'));
    },
  });
  const hasUnconfirmedBusiness = ownedMemberships.some(({ id }) => !form.values.deletedMembershipIds.includes(id));

  return (
    <Screen
      title={t('settings.deletion.title')}
      showsStoreData={false}
      footer={
        <Button
          label={t('settings.deletion.submit')}
          variant="danger"
          onPress={form.submit}
          isDisabled={hasUnconfirmedBusiness}
          isBusy={form.isSubmitting}
        />
      }
    >
      <Notice
        icon="trash-outline"
        tone="red"
        title={t('settings.deletion.heading')}
        message={t(isOwner ? 'settings.deletion.ownerMessage' : 'settings.deletion.message')}
      />
      {!isOwner && hasUnsyncedWork && <Banner message={t('settings.deletion.unsynced')} />}
      {isOwner && <OwnedBusinesses memberships={ownedMemberships} {...form.bindChoice('deletedMembershipIds')} />}
      <FormField
        form={form}
        name="confirmation"
        label={t('settings.deletion.label', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Screen>
  );
}
