import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { layout, spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { FigureRow } from './FigureRow';
import { PagedRowGroup } from './PagedRowGroup';
import { Row } from './Row';
import { describeSaleLine, listPaymentRows, listTotalRows } from '../utils/saleText';

/** The lines, discounts, tax by rate and payments of a sale summary or a stored sale. */
export function SaleBreakdown({ sale }) {
  const { t } = useTranslation();
  const format = useFormat();

  function renderLine(line) {
    const { name, detail, discount, amount } = describeSaleLine(line, { t, format });
    const refunded =
      line.refundedQty > 0 &&
      t('checkout.receipt.refunded', { quantity: format.formatQuantity(line.refundedQty, line.unit) });
    const subtitle = [detail, discount, refunded].filter(Boolean).join('\n');
    return <Row key={line.lineNumber} title={name} subtitle={subtitle} value={amount} />;
  }

  const renderFigures = (rows) => (
    <View style={styles.figures}>
      {rows.map((row) => (
        <FigureRow key={row.label} {...row} />
      ))}
    </View>
  );

  return (
    <View style={layout.stack}>
      <PagedRowGroup items={sale.lines} renderItem={renderLine} />
      <Card>
        {renderFigures(listTotalRows(sale, { t, format }))}
        <Divider />
        {renderFigures(listPaymentRows(sale, { t, format }))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.inline },
});
