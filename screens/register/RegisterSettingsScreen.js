import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ScaleLabelSettings } from './ScaleLabelSettings';
import { TaxSettings } from './TaxSettings';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useStoreActions } from '../../hooks/useStoreActions';
import { useToast } from '../../hooks/useToast';
import { parseRate } from '../../utils/rate';
import { createRateRule } from '../../utils/validation';

const SCHEMA = object({ defaultTaxRate: createRateRule() });

function toFormValues({ defaultTaxRate, taxIncluded, cashiersCanRefund, cashiersCanDiscount, scaleLabels }) {
  return {
    defaultTaxRate: defaultTaxRate === 0 ? '' : String(defaultTaxRate),
    taxIncluded,
    cashiersCanRefund,
    cashiersCanDiscount,
    scaleLabels,
  };
}

export function RegisterSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { organization } = useAccount();
  const { updateOrganization } = useStoreActions();
  const { showSuccess } = useToast();

  const form = useForm({
    initialValues: toFormValues(organization),
    validationSchema: SCHEMA,
    async onSubmit(values) {
      await updateOrganization({ ...values, defaultTaxRate: parseRate(values.defaultTaxRate) ?? 0 });
      showSuccess(t('register.saved'));
      allowExit();
      navigation.goBack();
    },
  });
  const allowExit = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t('destinations.RegisterSettings')}
      subtitle={t('register.scope')}
      footer={
        <Button label={t('common.save')} onPress={form.submit} isDisabled={!form.dirty} isBusy={form.isSubmitting} />
      }
    >
      <TaxSettings form={form} />
      <RowGroup title={t('register.cashiers.title')}>
        <SwitchRow
          title={t('register.cashiers.refund')}
          subtitle={t('register.cashiers.refundDetail')}
          {...form.bindChoice('cashiersCanRefund')}
        />
        <SwitchRow
          title={t('register.cashiers.discount')}
          subtitle={t('register.cashiers.discountDetail')}
          {...form.bindChoice('cashiersCanDiscount')}
        />
      </RowGroup>
      <ScaleLabelSettings {...form.bindChoice('scaleLabels')} />
    </Screen>
  );
}
