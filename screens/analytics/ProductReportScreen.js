import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Figure } from './Figure';
import { ProductReceipts } from './ProductReceipts';
import { ReportContent } from './ReportContent';
import { ReportFilters } from './ReportFilters';
import { TurnoverChart } from './TurnoverChart';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { StockPill } from '../../components/StockPill';
import { Text } from '../../components/Text';
import { useProduct } from '../../hooks/useCatalog';
import { useDateRange } from '../../hooks/useDateRange';
import { useFormat } from '../../hooks/useFormat';
import { useProductReport } from '../../hooks/useReports';
import { layout } from '../../theme';

export function ProductReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney, formatQuantity } = useFormat();
  const { productId } = route.params;
  const range = useDateRange(route.params);
  const query = useProductReport(productId, range);
  // A deleted product still has a report, but no product card and no live stock.
  const product = useProduct(productId);

  const renderStock = ({ storeId, name, quantity }, unit) => (
    <Row
      key={storeId}
      icon="storefront-outline"
      title={name}
      {...(product
        ? { trailing: <StockPill product={product} storeId={storeId} /> }
        : { value: formatQuantity(quantity, unit) })}
    />
  );

  const renderReport = ({ name, unit, qty, revenue, dailyTurnover, stock, lastReceipts }) => (
    <>
      <Card>
        <Row
          leading={<Avatar name={name} photoId={product?.photoId} />}
          title={name}
          subtitle={formatDateRange(range)}
          onPress={product && (() => navigation.navigate('Product', { productId }, { pop: true }))}
        />
        <Divider />
        <View style={layout.row}>
          <Figure label={t('analytics.product.unitsSold')} value={formatQuantity(qty, unit)} />
          <Figure label={t('analytics.product.revenue')} value={formatMoney(revenue)} align="right" />
        </View>
        {qty === 0 && <Text isSecondary>{t('analytics.product.notSold')}</Text>}
        {qty > 0 && dailyTurnover.length > 1 && <TurnoverChart dailyTurnover={dailyTurnover} />}
      </Card>
      <RowGroup title={t('analytics.product.stock')}>{stock.map((level) => renderStock(level, unit))}</RowGroup>
      <ProductReceipts receipts={lastReceipts} unit={unit} />
    </>
  );

  return (
    <Screen title={t('analytics.product.title')} onRefresh={query.refetch}>
      <ReportFilters range={range} />
      <ReportContent query={query}>{renderReport}</ReportContent>
    </Screen>
  );
}
