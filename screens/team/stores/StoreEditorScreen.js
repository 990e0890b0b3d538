import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { TimeZoneField } from '../../../components/TimeZoneField';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useForm } from '../../../hooks/useForm';
import { useSelectedStore } from '../../../hooks/useSelectedStore';
import { useStoreActions } from '../../../hooks/useStoreActions';
import { useToast } from '../../../hooks/useToast';
import { createNameRule, createTextRule } from '../../../utils/validation';

const validationSchema = object({ name: createNameRule(), city: createTextRule(200) });

/** Edits `store`, or adds one without it. */
export function StoreEditorScreen({ navigation, route }) {
  const { store } = route.params;
  const { t } = useTranslation();
  const selectedStore = useSelectedStore().store;
  const { saveStore } = useStoreActions();
  const { showSuccess } = useToast();
  const [storeId] = useState(() => store?.id ?? randomUUID());
  const { name = '', city = '', timeZone = selectedStore.timeZone, shiftsEnabled = false } = store ?? {};

  const form = useForm({
    initialValues: { name, city, timeZone, shiftsEnabled },
    validationSchema,
    fieldsByErrorCode: { invalid_time_zone: 'timeZone' },
    async onSubmit(values) {
      await saveStore(storeId, validationSchema.cast(values));
      showSuccess(t('team.stores.saved'));
      allowExit();
      navigation.goBack();
    },
  });
  const allowExit = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t(store ? 'team.stores.editTitle' : 'team.stores.newTitle')}
      footer={<Button label={t('common.save')} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <FormField form={form} name="name" label={t('connection.storeName')} autoCapitalize="words" />
      <FormField form={form} name="city" label={t('common.city')} autoCapitalize="words" />
      <TimeZoneField
        {...form.bindChoice('timeZone')}
        error={form.getError('timeZone')}
        hint={t('team.stores.timeZoneHint')}
      />
      <RowGroup>
        <SwitchRow
          icon="time-outline"
          tone="amber"
          title={t('team.stores.shifts')}
          subtitle={t('team.stores.shiftsHint')}
          {...form.bindChoice('shiftsEnabled')}
        />
      </RowGroup>
    </Screen>
  );
}
