import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FigureRow } from '../../components/FigureRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';

export function PendingRequest({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refreshAccount } = useSession();

  return (
    <Screen
      title={t('connection.title')}
      showsStoreData={false}
      onRefresh={refreshAccount}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyState
        icon="hourglass-outline"
        tone="amber"
        title={t('connection.pending.title')}
        message={t('connection.pending.message')}
      />
      <Card
        title={t('connection.pending.request')}
        accessory={<Pill label={t('connection.pending.status')} tone="amber" />}
      >
        <FigureRow label={t('connection.businessName')} value={request.businessName} />
        <FigureRow label={t('connection.storeName')} value={request.storeName} />
        <FigureRow label={t('common.city')} value={request.city} />
        <FigureRow label={t('common.currency')} value={request.currency} />
      </Card>
    </Screen>
  );
}
