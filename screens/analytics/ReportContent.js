import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { QueryContent } from '../../components/QueryContent';
import { useNeedsConnection } from '../../hooks/useReports';

/** Like QueryContent, and says so when the figures on screen can no longer be refreshed. */
export function ReportContent({ query, children }) {
  const { t } = useTranslation();
  const needsConnection = useNeedsConnection();
  return (
    <QueryContent query={query} skeletonRowCount={6}>
      {(report) => (
        <>
          {needsConnection && <Banner icon="cloud-offline-outline" message={t('analytics.outdated')} />}
          {!needsConnection && query.error && (
            <Banner message={t('analytics.refreshFailed')} actionLabel={t('common.retry')} onPress={query.refetch} />
          )}
          {children(report)}
        </>
      )}
    </QueryContent>
  );
}
