import { useTranslation } from 'react-i18next';

import { BusinessRows } from './BusinessRows';
import { StoreCard } from './StoreCard';
import { FloatingButton } from '../../../components/FloatingButton';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { useAccount } from '../../../hooks/useAccount';
import { useSession } from '../../../hooks/useSession';

export function StoresScreen({ navigation }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { refreshAccount } = useSession();
  const openEditor = (store) => navigation.navigate('StoreEditor', { store });

  return (
    <Screen
      title={t('destinations.Stores')}
      hasList
      floatingButton={<FloatingButton label={t('team.stores.add')} onPress={() => openEditor()} />}
    >
      <List
        items={stores}
        isSpaced
        header={<BusinessRows />}
        renderItem={(store) => <StoreCard store={store} onEdit={() => openEditor(store)} />}
        onRefresh={refreshAccount}
      />
    </Screen>
  );
}
