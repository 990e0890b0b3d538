import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CountCard } from './CountCard';
import { useFirstDownload } from '../../hooks/useFirstDownload';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useLowStockCounts } from '../../hooks/useStockLevels';

export function LowStockCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filteredStores } = useSelectedStore();
  const { isLoading, error } = useFirstDownload();
  const { lowCount, soldOutCount } = useLowStockCounts(filteredStores);

  return (
    <CountCard
      icon="alert-circle-outline"
      tone="amber"
      title={t('home.lowStock')}
      count={isLoading || error ? undefined : lowCount}
      note={!isLoading && soldOutCount > 0 && t('home.soldOut', { count: soldOutCount })}
      onPress={() => navigation.navigate('Stock', { filter: 'low' })}
    />
  );
}
