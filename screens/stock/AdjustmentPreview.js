import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { FigureRow } from '../../components/FigureRow';
import { Row } from '../../components/Row';
import { useFormat } from '../../hooks/useFormat';
import { useStockQuantity } from '../../hooks/useStockLevels';
import { colors, spacing } from '../../theme';
import { addQuantities } from '../../utils/quantity';

/** Shows the product's quantity in storeId before and after qtyDelta. */
export function AdjustmentPreview({ product, storeId, qtyDelta }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const quantity = useStockQuantity(storeId, product.id);
  const result = addQuantities(quantity ?? 0, qtyDelta);
  const formatLevel = (level) => (quantity === null ? t('common.unknownValue') : formatQuantity(level, product.unit));

  return (
    <Card style={styles.card}>
      <Row
        leading={<Avatar name={product.name} photoId={product.photoId} />}
        title={product.name}
        subtitle={t('stock.adjustment.before', { quantity: formatLevel(quantity) })}
      />
      <FigureRow
        label={t('stock.adjustment.after')}
        value={formatLevel(result)}
        color={result < 0 ? colors.danger : undefined}
        isTotal
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tight },
});
