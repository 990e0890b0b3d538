import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';

/** Says how a handed-over order was paid. Without saleId it was paid elsewhere. */
export function OrderPayment({ saleId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {saleId ? (
        <Row
          icon="receipt-outline"
          tone="green"
          title={t('orders.handOver.paid')}
          subtitle={t('orders.handOver.viewReceipt')}
          onPress={() => navigation.navigate('SaleDetail', { saleId })}
        />
      ) : (
        <Row
          icon="document-text-outline"
          tone="blue"
          title={t('orders.handOver.paidElsewhere')}
          subtitle={t('orders.handOver.paidElsewhereHint')}
        />
      )}
    </RowGroup>
  );
}
