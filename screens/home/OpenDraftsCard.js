import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CountCard } from './CountCard';
import { useDraftList } from '../../hooks/useDraftList';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { DESTINATIONS } from '../../navigation/destinations';

export function OpenDraftsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { storeFilter } = useSelectedStore();
  const drafts = useDraftList('receipt', { storeId: storeFilter, status: 'draft' }).data;

  return (
    <CountCard
      {...DESTINATIONS.Receipts}
      title={t('home.openDrafts')}
      count={drafts?.length}
      onPress={() => navigation.navigate('Receipts', { filter: 'draft' })}
    />
  );
}
