import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SaleRow } from './SaleRow';
import { Banner } from '../../components/Banner';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useServices';
import { colors, spacing } from '../../theme';

/** Lists the sales of a plain or paged query under a heading for each day. */
export function SaleList({ query, showsStore, emptyState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();

  const renderSale = (sale, index) => (
    <>
      {sale.localDate !== query.data[index - 1]?.localDate && (
        <Text variant="subheading" role="heading" style={styles.day}>
          {formatDate(sale.localDate, 'long')}
        </Text>
      )}
      <SaleRow
        sale={sale}
        showsStore={showsStore}
        onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
      />
    </>
  );

  function renderFooter() {
    if (query.isFetchingNextPage) {
      return <ActivityIndicator color={colors.primary} />;
    }
    if (query.isFetchNextPageError) {
      return (
        <Banner message={t('sales.history.moreFailed')} actionLabel={t('common.retry')} onPress={query.loadMore} />
      );
    }
    return undefined;
  }

  return (
    <QueryContent query={query} skeletonRowCount={6}>
      {(sales) => (
        <List
          items={sales}
          renderItem={renderSale}
          header={isOnline ? undefined : <Banner icon="cloud-offline-outline" message={t('sales.offline')} />}
          footer={renderFooter()}
          onRefresh={query.refetch}
          onEndReached={query.loadMore}
          emptyState={emptyState}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: spacing.card },
});
