import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FigureRow } from '../../components/FigureRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useHasTax } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';
import { getTaxRate } from '../../utils/pricing';

// A longer price does not fit beside its label in the large type on a 320-point screen.
const MAX_LARGE_PRICE_LENGTH = 11;

/** A product's photo, name and prices. */
export function ProductCard({ product }) {
  const { t } = useTranslation();
  const { can, organization } = useAccount();
  const { formatPercent, formatQuantity, formatUnitPrice } = useFormat();
  const hasTax = useHasTax();
  const { name, photoId, sku, category, unit, asksPrice } = product;
  const price = asksPrice ? t('common.askedPrice') : formatUnitPrice(product.salePrice, unit);

  return (
    <Card>
      <View style={styles.header}>
        <Avatar name={name} photoId={photoId} size={photoId ? 96 : 56} />
        <View style={styles.titles}>
          <Text variant="subheading">{name}</Text>
          {sku !== '' && (
            <Text variant="caption" isSecondary>
              {sku}
            </Text>
          )}
          <View style={styles.pills}>
            {Boolean(category) && <Pill label={category} tone="violet" />}
            {!product.active && <Pill label={t('common.inactive')} />}
          </View>
        </View>
      </View>
      <Divider />
      <FigureRow
        label={t('products.salePrice')}
        value={price}
        isTotal={!asksPrice && price.length <= MAX_LARGE_PRICE_LENGTH}
      />
      {product.purchasePrice > 0 && (
        <FigureRow label={t('products.purchasePrice')} value={formatUnitPrice(product.purchasePrice, unit)} />
      )}
      {hasTax && <FigureRow label={t('products.taxRate')} value={formatPercent(getTaxRate(product, organization))} />}
      {can('viewStock') && product.tracksStock && (
        <FigureRow label={t('products.minStock')} value={formatQuantity(product.minStock, unit)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.row, gap: spacing.gap },
  titles: { flex: 1, gap: spacing.tight },
  pills: { ...layout.row, flexWrap: 'wrap' },
});
