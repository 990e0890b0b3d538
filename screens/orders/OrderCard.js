import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { colors, layout, spacing } from '../../theme';

const TONES_BY_STATUS = { placed: 'amber', confirmed: 'blue', ready: 'green', handed_over: 'violet', cancelled: 'red' };
// More than fit on the card's one line.
const MAX_PREVIEW_LINE_COUNT = 6;

export function OrderCard({ order, showsStore, onPress }) {
  const { t } = useTranslation();
  const { stores } = useAccount();
  const { formatMoney, formatQuantity, formatTimeAgo } = useFormat();
  const linePreviews = order.lines
    .slice(0, MAX_PREVIEW_LINE_COUNT)
    .map(({ name, qty, unit }) => t('orders.line', { name, quantity: formatQuantity(qty, unit) }));

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <Text variant="subheading">{t('orders.number', { number: order.number })}</Text>
        <Pill label={t(`orders.statuses.${order.status}`)} tone={TONES_BY_STATUS[order.status]} />
        <Pill label={t(order.isPickup ? 'orders.pickup' : 'orders.delivery')} />
        <Text variant="subheading" color={colors.primaryDark} style={styles.total}>
          {formatMoney(order.total)}
        </Text>
      </View>
      <Text isSecondary numberOfLines={1}>
        {linePreviews.join(', ')}
      </Text>
      <View style={layout.row}>
        <Icon name="person-outline" size={16} color={colors.textSecondary} />
        <Text variant="chip" numberOfLines={1} style={layout.fill}>
          {order.customerName}
        </Text>
        <Text variant="caption" isSecondary>
          {formatTimeAgo(order.statusChangedAt)}
        </Text>
      </View>
      {showsStore && (
        <View style={layout.row}>
          <Icon name="location-outline" size={16} color={colors.textSecondary} />
          <Text variant="caption" isSecondary numberOfLines={1}>
            {stores.find(({ id }) => id === order.storeId)?.name}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  heading: { ...layout.row, flexWrap: 'wrap', columnGap: 6, rowGap: spacing.tight },
  total: { marginLeft: 'auto' },
});
