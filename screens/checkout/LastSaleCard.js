import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useFormat } from '../../hooks/useFormat';

/** Shows that a sale is stored, so that it is not rung up again when the app stopped before its summary. */
export function LastSaleCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatMoney } = useFormat();
  return (
    <RowGroup>
      <Row
        icon="checkmark"
        tone="green"
        title={t('checkout.lastSale', { total: formatMoney(summary.total) })}
        subtitle={formatDateTime(summary.createdAt)}
        onPress={() => navigation.navigate('SaleSummary', { summary })}
      />
    </RowGroup>
  );
}
