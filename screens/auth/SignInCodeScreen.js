import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { codeInputStyle } from './codeInputStyle';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useCountdown } from '../../hooks/useCountdown';
import { useForm } from '../../hooks/useForm';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { formatPhone } from '../../utils/phone';

const CODE_LENGTH = 6;

const validationSchema = object({
  code: string().required('auth.code.incomplete').length(CODE_LENGTH, 'auth.code.incomplete'),
});

export function SignInCodeScreen({ route }) {
  const { phone, resendSeconds } = route.params;
  const { t } = useTranslation();
  const { sendCode, signInWithCode } = useSession();
  const { showSuccess } = useToast();
  const [secondsLeft, startCountdown] = useCountdown(resendSeconds);

  const form = useForm({
    initialValues: { code: '' },
    validationSchema,
    fieldsByErrorCode: { invalid_code: 'code' },
    onSubmit: (values) => signInWithCode(phone, values.code),
  });

  const [resend, isResending] = useAction(async () => {
    startCountdown(await sendCode(phone));
    form.resetForm();
    showSuccess(t('auth.code.resent'));
  });

  const { code } = form.values;
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (code.length === CODE_LENGTH) {
      submit();
    }
  }, [code]);

  return (
    <Screen
      title={t('auth.phone.title')}
      footer={<Button label={t('auth.code.submit')} onPress={form.submit} isBusy={form.isSubmitting} />}
    >
      <Notice
        icon="chatbubble-ellipses-outline"
        title={t('auth.code.heading')}
        message={t('auth.code.message', { phone: formatPhone(phone) })}
      />
      <FormField
        form={form}
        name="code"
        label={t('auth.code.label')}
        autoFocus
        inputMode="numeric"
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        onChangeText={(text) => form.setFieldValue('code', text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        inputStyle={codeInputStyle}
      />
      <Button
        variant="link"
        label={secondsLeft > 0 ? t('auth.code.resendIn', { seconds: secondsLeft }) : t('auth.code.resend')}
        isDisabled={secondsLeft > 0}
        isBusy={isResending}
        onPress={resend}
      />
    </Screen>
  );
}
