import { useTranslation } from 'react-i18next';

import { METHOD_APPEARANCES } from './methodAppearances';
import { RefundCard } from './RefundCard';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { QueryContent } from '../../components/QueryContent';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SaleBreakdown } from '../../components/SaleBreakdown';
import { SalePrintButtons } from '../../components/SalePrintButtons';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useSaleDetail } from '../../hooks/useSales';
import { listRefundableLines, sumRefunds } from '../../utils/refunds';

export function SaleDetailScreen({ navigation, route }) {
  const { saleId } = route.params;
  const { t } = useTranslation();
  const { can, stores } = useAccount();
  const { formatDate, formatMoney, formatTime } = useFormat();
  const detailQuery = useSaleDetail(saleId);
  const { sale, cashierName, refunds } = detailQuery.data ?? {};
  const store = stores.find(({ id }) => id === sale?.storeId);
  const isRefundable = Boolean(sale) && listRefundableLines(sale).length > 0;

  const footer = sale && can('sell') && (
    <>
      <SalePrintButtons sale={sale} cashierName={cashierName} />
      {isRefundable && can('refund') && (
        <Button
          label={t('sales.refund.title')}
          icon="return-down-back"
          onPress={() => navigation.navigate('Refund', { detail: detailQuery.data })}
        />
      )}
    </>
  );

  const renderSale = () => (
    <>
      <RowGroup>
        <Row
          {...METHOD_APPEARANCES[sale.method]}
          title={`${formatDate(sale.localDate)} · ${formatTime(sale.createdAt, store?.timeZone)}`}
          subtitle={[store?.name, cashierName || t('common.formerMember')].filter(Boolean).join(' · ')}
        />
        {sale.orderId && can('viewOrders') && (
          <Row
            icon="bag-outline"
            tone="pink"
            title={t('sales.detail.order')}
            // Returns to the order when the sale was opened from it.
            onPress={() => navigation.navigate('Order', { orderId: sale.orderId }, { pop: true })}
          />
        )}
      </RowGroup>
      {can('viewAnalytics') && (
        <RowGroup title={t('sales.detail.marked')}>
          {sale.marks.map((mark) => (
            <Row
              key={mark}
              icon="flag-outline"
              tone="amber"
              title={t(`sales.marks.${mark}.label`)}
              subtitle={t(`sales.marks.${mark}.explanation`)}
            />
          ))}
        </RowGroup>
      )}
      <SaleBreakdown sale={sale} />
      {refunds.map((refund) => (
        <RefundCard key={refund.id} refund={refund} sale={sale} />
      ))}
      {refunds.length > 0 && (
        <Card>
          <FigureRow label={t('sales.detail.net')} value={formatMoney(sale.total - sumRefunds(refunds))} />
        </Card>
      )}
      {isRefundable && can('sell') && !can('refund') && (
        <Banner tone="grey" icon="information-circle-outline" message={t('sales.detail.askManager')} />
      )}
    </>
  );

  return (
    <Screen title={t('sales.sale')} subtitle={sale?.number} footer={footer} onRefresh={detailQuery.refetch}>
      <QueryContent query={detailQuery}>{renderSale}</QueryContent>
    </Screen>
  );
}
