import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RankedRow } from './RankedRow';
import { Card } from '../../components/Card';
import { useFormat } from '../../hooks/useFormat';

export function StoresCard({ stores }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  return (
    <Card title={t('analytics.byStore')}>
      <View>
        {stores.map(({ storeId, name, turnover, saleCount }) => (
          <RankedRow
            key={storeId}
            name={name}
            detail={t('analytics.saleCount', { count: saleCount, number: formatNumber(saleCount) })}
            value={formatMoney(turnover)}
            fraction={turnover / (stores[0].turnover || 1)}
          />
        ))}
      </View>
    </Card>
  );
}
