import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useServices';
import { useStockSyncStatus } from '../../hooks/useStockLevels';

/** Says when the levels of stores were last synced. It is absent while they are live. */
export function StockSyncBanner({ stores }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const { syncedAt, hasFailed } = useStockSyncStatus(stores);

  if (!syncedAt || (isOnline && !hasFailed)) {
    return null;
  }
  const message = t(isOnline ? 'stock.syncFailed' : 'stock.offline', { time: formatDateTime(syncedAt) });
  return <Banner icon="cloud-offline-outline" message={message} />;
}
