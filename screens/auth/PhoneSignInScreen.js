import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { getDefaultCountry, PhoneField, phoneRule } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../hooks/useSession';
import { parsePhone } from '../../utils/phone';

const validationSchema = object({ phone: phoneRule.required('validation.required') });

export function PhoneSignInScreen({ navigation }) {
  const { t } = useTranslation();
  const { sendCode } = useSession();

  const form = useForm({
    initialValues: { phone: '', country: getDefaultCountry() },
    validationSchema,
    fieldsByErrorCode: { invalid_phone: 'phone' },
    async onSubmit(values) {
      const phone = parsePhone(values.phone, values.country);
      navigation.navigate('SignInCode', { phone, resendSeconds: await sendCode(phone) });
    },
  });

  return (
    <Screen
      title={t('auth.phone.title')}
      footer={<Button label={t('auth.phone.submit')} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <Notice icon="phone-portrait-outline" title={t('auth.phone.heading')} message={t('auth.phone.message')} />
      <PhoneField form={form} autoFocus autoComplete="tel" onSubmitEditing={form.submit} />
    </Screen>
  );
}
