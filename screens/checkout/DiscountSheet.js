import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../hooks/useAccount';
import { useEnterGuard } from '../../hooks/useEnterGuard';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { layout } from '../../theme';
import { getDiscount } from '../../utils/discount';
import { parseAmount, toAmountText } from '../../utils/money';
import { parseRate } from '../../utils/rate';
import { createAmountRule, createRateRule } from '../../utils/validation';

function createSchema(baseAmount, exponent) {
  const amountRule = createAmountRule(exponent).test(
    'max',
    'errors.discount_too_large',
    (text) => !text || parseAmount(text, exponent) <= baseAmount,
  );
  return object({
    text: string().when('type', ([type]) =>
      (type === 'percent' ? createRateRule() : amountRule).required('validation.required'),
    ),
  });
}

function toFormValues(rule, exponent) {
  if (!rule) {
    return { type: 'percent', text: '' };
  }
  return { type: rule.type, text: rule.type === 'percent' ? String(rule.value) : toAmountText(rule.value, exponent) };
}

/** Returns the typed rule, or undefined for 0 and for invalid text. */
function toRule({ type, text }, exponent) {
  const value = type === 'percent' ? parseRate(text) : parseAmount(text, exponent);
  return value ? { type, value } : undefined;
}

/** Edits the discount rule for baseAmount. onSubmit receives the new rule, or undefined to remove it. */
export function DiscountSheet({ title, hint, baseAmount, rule, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { currencyExponent } = useAccount().organization;
  const { formatMoney } = useFormat();

  function applyRule(nextRule) {
    onSubmit(nextRule);
    onClose();
  }

  const form = useForm({
    initialValues: toFormValues(rule, currencyExponent),
    validationSchema: createSchema(baseAmount, currencyExponent),
    onSubmit: (values) => applyRule(toRule(values, currencyExponent)),
  });
  const submitOnEnter = useEnterGuard(form.submit);
  const discount = getDiscount(toRule(form.values, currencyExponent), baseAmount);
  const preview = t('checkout.discount.preview', {
    before: formatMoney(baseAmount),
    after: formatMoney(baseAmount - discount),
  });
  const types = ['percent', 'amount'].map((value) => ({ value, label: t(`checkout.discount.type.${value}`) }));

  const footer = (
    <View style={layout.row}>
      {rule && <Button label={t('checkout.discount.remove')} variant="neutral" onPress={() => applyRule(undefined)} />}
      <Button label={t('checkout.discount.apply')} style={layout.fill} onPress={form.submit} />
    </View>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Segments options={types} {...form.bindChoice('type')} />
      <FormField
        form={form}
        name="text"
        label={t(`checkout.discount.label.${form.values.type}`)}
        hint={discount > 0 ? preview : hint}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitOnEnter}
      />
    </Sheet>
  );
}
