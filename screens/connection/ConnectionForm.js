import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CurrencyField } from '../../components/CurrencyField';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { TimeZoneField } from '../../components/TimeZoneField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useToast } from '../../hooks/useToast';
import { createNameRule, createTextRule } from '../../utils/validation';

const validationSchema = object({
  businessName: createNameRule(),
  storeName: createNameRule(),
  city: createNameRule(),
  note: createTextRule(1000),
});

function getInitialValues({ businessName = '', storeName = '', city = '', note = '', currency, timeZone } = {}) {
  return {
    businessName,
    storeName,
    city,
    note,
    currency: currency ?? getLocales()[0].currencyCode ?? 'EUR',
    timeZone: timeZone ?? getCalendars()[0].timeZone ?? 'UTC',
  };
}

export function ConnectionForm({ rejectedRequest, onSubmit }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const form = useForm({
    initialValues: getInitialValues(rejectedRequest),
    validationSchema,
    fieldsByErrorCode: { invalid_currency: 'currency', invalid_time_zone: 'timeZone' },
    async onSubmit(values) {
      await onSubmit(values);
      showSuccess(t('connection.sent'));
    },
  });
  useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t('connection.title')}
      showsStoreData={false}
      footer={
        <Button
          label={t(rejectedRequest ? 'connection.resubmit' : 'connection.submit')}
          onPress={form.submit}
          isBusy={form.isSubmitting}
        />
      }
    >
      {rejectedRequest ? (
        <Banner tone="red" message={t('connection.rejected', { reason: rejectedRequest.rejectReason })} />
      ) : (
        <Banner tone="violet" icon="sparkles-outline" message={t('connection.introduction')} />
      )}
      <FormField form={form} name="businessName" label={t('connection.businessName')} autoCapitalize="words" />
      <FormField form={form} name="storeName" label={t('connection.storeName')} autoCapitalize="words" />
      <FormField form={form} name="city" label={t('common.city')} autoCapitalize="words" />
      <CurrencyField {...form.bindChoice('currency')} error={form.getError('currency')} />
      <TimeZoneField {...form.bindChoice('timeZone')} error={form.getError('timeZone')} />
      <FormField form={form} name="note" label={t('connection.note')} hint={t('connection.noteHint')} multiline />
    </Screen>
  );
}
