import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { useIsOnline } from '../hooks/useServices';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** Says when the phone is offline, or work is delayed or has failed to sync. It is absent when all is well. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount, otherFailedCount, isDelayed } = useSyncStatus();
  const review = { actionLabel: t('sync.review'), onPress: () => navigation.navigate('Sync') };

  if (otherFailedCount > 0) {
    return (
      <Banner tone="red" message={t('sync.failedRecords', { count: failedCount + otherFailedCount })} {...review} />
    );
  }
  if (failedCount > 0) {
    return <Banner tone="red" message={t('sync.failed', { count: failedCount })} {...review} />;
  }
  if (!isOnline) {
    const message = pendingCount > 0 ? t('sync.offlineWithSales', { count: pendingCount }) : t('sync.offline');
    return <Banner icon="cloud-offline-outline" message={message} {...(pendingCount > 0 && review)} />;
  }
  if (isDelayed && pendingCount > 0) {
    return <Banner icon="time-outline" message={t('sync.delayed', { count: pendingCount })} {...review} />;
  }
  return null;
}
