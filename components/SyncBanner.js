import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { useIsOnline } from '../hooks/useServices';
import { useSyncStatus } from '../hooks/useSyncStatus';

/** Says when the phone is offline or a sale could not be synced. It is absent when all is well. */
export function SyncBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pendingCount, failedCount } = useSyncStatus();

  if (failedCount > 0) {
    return <Banner tone="red" message={t('sync.failed', { count: failedCount })} />;
  }
  if (isOnline) {
    return null;
  }
  const message = pendingCount > 0 ? t('sync.offlineWithSales', { count: pendingCount }) : t('sync.offline');
  return <Banner icon="cloud-offline-outline" message={message} />;
}
