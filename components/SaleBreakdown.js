import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { layout, spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Divider } from './Divider';
import { FigureRow } from './FigureRow';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { describeSaleLine, listPaymentRows, listTotalRows } from '../utils/saleText';

// A sale can have thousands of lines, and this is not a virtualized list.
const LINE_PAGE_SIZE = 50;

/** The lines, discounts, tax by rate and payments of a sale summary or a stored sale. */
export function SaleBreakdown({ sale }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shownLineCount, setShownLineCount] = useState(LINE_PAGE_SIZE);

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
      <RowGroup>
        {sale.lines.slice(0, shownLineCount).map(renderLine)}
        {sale.lines.length > shownLineCount && (
          <Button
            label={t('checkout.receipt.showMore')}
            variant="link"
            onPress={() => setShownLineCount(shownLineCount + LINE_PAGE_SIZE)}
          />
        )}
      </RowGroup>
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
