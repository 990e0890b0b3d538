import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useAction } from '../../hooks/useAction';
import { useRefreshCatalog } from '../../hooks/useCatalog';
import { useFirstDownload } from '../../hooks/useFirstDownload';

/** Says that products and stock are not on this phone yet. It is absent after their first download. */
export function DownloadBanner() {
  const { t } = useTranslation();
  const { isDownloading, error } = useFirstDownload();
  const [retry, isRetrying] = useAction(useRefreshCatalog());

  if (error && !isRetrying) {
    return <Banner tone="red" message={t('home.download.failed')} actionLabel={t('common.retry')} onPress={retry} />;
  }
  if (isDownloading || isRetrying) {
    return <Banner tone="blue" icon="cloud-download-outline" message={t('home.download.running')} />;
  }
  return null;
}
