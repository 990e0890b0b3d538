import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../hooks/useFormat';
import { useUnknownBarcodes } from '../../hooks/useUnknownBarcodes';

export function UnknownBarcodesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatMoney, formatTimeAgo } = useFormat();
  const query = useUnknownBarcodes();

  const renderBarcode = ({ barcode, saleCount, lastPrice, lastSoldAt }) => (
    <Row
      icon="barcode-outline"
      tone="amber"
      title={barcode}
      subtitle={t('products.unknownBarcodes.sales', {
        count: saleCount,
        price: formatMoney(lastPrice),
        timeAgo: formatTimeAgo(lastSoldAt),
      })}
      onPress={() => navigation.navigate('ProductEditor', { barcode, salePrice: lastPrice })}
    />
  );

  return (
    <Screen title={t('destinations.UnknownBarcodes')} hasList>
      <QueryContent query={query}>
        {({ items }) => (
          <List
            items={items}
            renderItem={renderBarcode}
            getKey={(item) => item.barcode}
            onRefresh={() => query.refetch({ throwOnError: true })}
            header={
              items.length > 0 ? (
                <Banner tone="blue" icon="information-circle-outline" message={t('products.unknownBarcodes.hint')} />
              ) : undefined
            }
            emptyState={
              <EmptyState
                icon="checkmark-done-outline"
                tone="green"
                title={t('products.unknownBarcodes.emptyTitle')}
                message={t('products.unknownBarcodes.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
