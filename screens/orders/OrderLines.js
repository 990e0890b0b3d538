import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FigureRow } from '../../components/FigureRow';
import { PagedRowGroup } from '../../components/PagedRowGroup';
import { Row } from '../../components/Row';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { sumBy } from '../../utils/decimal';
import { multiplyPrice } from '../../utils/pricing';

export function OrderLines({ order }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const addedTax = order.total - sumBy(order.lines, ({ qty, price }) => multiplyPrice(qty, price));

  const renderLine = ({ name, qty, unit, price }, index) => (
    <Row
      key={index}
      title={name}
      subtitle={t('orders.linePrice', { quantity: formatQuantity(qty, unit), price: formatMoney(price) })}
      value={formatMoney(multiplyPrice(qty, price))}
    />
  );

  return (
    <PagedRowGroup items={order.lines} renderItem={renderLine}>
      <View style={styles.totals}>
        {addedTax > 0 && <FigureRow label={t('orders.addedTax')} value={formatMoney(addedTax)} />}
        <FigureRow label={t('common.total')} value={formatMoney(order.total)} isTotal />
      </View>
    </PagedRowGroup>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.inline, paddingVertical: spacing.gap },
});
