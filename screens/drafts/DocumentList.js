import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useServices';

/** Shows the query of useDraftList, and says when it may be incomplete. */
export function DocumentList({ query, renderItem, emptyState }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  const banner = isOnline ? (
    query.error && (
      <Banner
        tone="red"
        message={getErrorMessage(query.error)}
        actionLabel={t('common.retry')}
        onPress={query.refetch}
      />
    )
  ) : (
    <Banner icon="cloud-offline-outline" message={t('drafts.offlineList')} />
  );

  return (
    <QueryContent query={query} skeletonRowCount={5}>
      {(rows) => (
        <List
          items={rows}
          renderItem={renderItem}
          isSpaced
          header={banner}
          emptyState={emptyState}
          onRefresh={query.refetch}
          onEndReached={query.loadMore}
        />
      )}
    </QueryContent>
  );
}
