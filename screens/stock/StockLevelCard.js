import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StockSyncBanner } from './StockSyncBanner';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useStockQuantity } from '../../hooks/useStockLevels';
import { layout, spacing } from '../../theme';
import { getStockStatus } from '../../utils/stock';

const TONES_BY_STATUS = { low: 'amber', negative: 'red' };

/** A product, which leads to its screen, above its live quantity in store. */
export function StockLevelCard({ product, store }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useFormat();
  const quantity = useStockQuantity(store.id, product.id);
  const status = quantity === null ? 'normal' : getStockStatus(product, quantity);

  return (
    <>
      <StockSyncBanner stores={[store]} />
      <Card style={styles.card}>
        <Row
          leading={<Avatar name={product.name} photoId={product.photoId} />}
          title={product.name}
          subtitle={
            product.minStock > 0 && t('stock.minimum', { quantity: formatQuantity(product.minStock, product.unit) })
          }
          onPress={() => navigation.navigate('Product', { productId: product.id }, { pop: true })}
        />
        <View accessible style={[layout.spread, styles.level]}>
          <View>
            <Text variant="label" isSecondary>
              {t('stock.inStock')}
            </Text>
            <Text variant="title">
              {quantity === null ? t('common.unknownValue') : formatQuantity(quantity, product.unit)}
            </Text>
          </View>
          {status !== 'normal' && <Pill label={t(`stock.status.${status}`)} tone={TONES_BY_STATUS[status]} />}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tight },
  level: { flexWrap: 'wrap' },
});
