import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CountCard } from './CountCard';
import { useOrderSummary } from '../../hooks/useOrders';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { sumBy } from '../../utils/decimal';

export function OpenOrdersCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storeFilter } = useSelectedStore();
  const summaries = useOrderSummary().data?.items.filter(({ storeId }) => !storeFilter || storeId === storeFilter);
  const readyCount = sumBy(summaries ?? [], (summary) => summary.readyCount);

  return (
    <CountCard
      icon="bag-outline"
      tone="pink"
      title={t('home.ordersOpen')}
      count={summaries && sumBy(summaries, (summary) => summary.placedCount + summary.confirmedCount) + readyCount}
      note={readyCount > 0 && t('home.ordersReady', { count: readyCount })}
      onPress={() => navigation.navigate('Orders', { status: 'open' })}
    />
  );
}
