import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors, layout, radii, spacing } from '../../theme';

export function MethodsCard({ turnoverByMethod: { card, cash } }) {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormat();
  const cardPercentage = Math.round((card / (card + cash)) * 100);
  const shares = [
    { method: 'card', amount: card, percentage: cardPercentage, color: colors.primary, align: 'flex-start' },
    { method: 'cash', amount: cash, percentage: 100 - cardPercentage, color: colors.accent, align: 'flex-end' },
  ];

  return (
    <Card title={t('analytics.methods.title')}>
      <View aria-hidden style={styles.bar}>
        {shares.map(
          ({ method, amount, percentage, color }) =>
            amount > 0 && <View key={method} style={[styles.segment, { flex: percentage, backgroundColor: color }]} />,
        )}
      </View>
      <View style={layout.row}>
        {shares.map(({ method, amount, percentage, color, align }) => (
          <View key={method} accessible style={[layout.fill, { alignItems: align }]}>
            <View style={styles.legend}>
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="caption" isSecondary>
                {t('analytics.methods.share', {
                  method: t(`methods.${method}`),
                  percentage: formatPercent(percentage),
                })}
              </Text>
            </View>
            <Text variant="button" fitsOneLine>
              {formatMoney(amount)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.tight },
  segment: { minWidth: 12, height: 12, borderRadius: radii.round },
  legend: { ...layout.row, gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
