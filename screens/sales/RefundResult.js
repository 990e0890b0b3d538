import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { RefundCard } from './RefundCard';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useDevice } from '../../hooks/useServices';

export function RefundResult({ refund, sale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { formatMoney } = useFormat();

  useEffect(() => {
    haptics.signalSuccess();
  }, [haptics]);

  return (
    <Screen
      title={t('sales.refund.title')}
      subtitle={sale.number}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="checkmark"
        tone="green"
        title={t('sales.refund.done')}
        message={t(`sales.refund.doneMessage.${refund.method}`, { amount: formatMoney(refund.total) })}
      />
      <RefundCard refund={refund} sale={sale} />
    </Screen>
  );
}
