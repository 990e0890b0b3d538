import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { codeInputStyle } from './codeInputStyle';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useForm } from '../../hooks/useForm';

const normalizeCode = (text) => text.replace(/\s/g, '').toUpperCase();

const validationSchema = object({
  storeCode: string()
    .transform(normalizeCode)
    .required('auth.cashier.codeIncomplete')
    .matches(/^[A-Z0-9]{6}$/, 'auth.cashier.codeIncomplete'),
});

export function StoreCodeForm({ header, initialCode, onSubmit }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { storeCode: initialCode },
    validationSchema,
    onSubmit: ({ storeCode }) => onSubmit(normalizeCode(storeCode)),
  });

  return (
    <Screen {...header} footer={<Button label={t('auth.cashier.continue')} onPress={form.submit} />}>
      <Notice icon="storefront-outline" title={t('auth.cashier.codeHeading')} message={t('auth.cashier.codeMessage')} />
      <FormField
        form={form}
        name="storeCode"
        label={t('auth.cashier.storeCode')}
        autoFocus
        selectTextOnFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        inputStyle={codeInputStyle}
      />
    </Screen>
  );
}
