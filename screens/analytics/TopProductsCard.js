import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RankedRow } from './RankedRow';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../hooks/useFormat';
import { layout, radii, sizes, spacing, tones } from '../../theme';

const MEASURES = ['qty', 'revenue'];

export function TopProductsCard({ analytics, range }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatQuantity } = useFormat();
  const [measure, setMeasure] = useState('qty');
  const products = measure === 'qty' ? analytics.topByQuantity : analytics.topByRevenue;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="subheading" role="heading">
          {t('analytics.top.title')}
        </Text>
        <View role="radiogroup" style={styles.measures}>
          {MEASURES.map((option) => (
            <Touchable
              key={option}
              role="radio"
              aria-checked={option === measure}
              onPress={() => setMeasure(option)}
              style={styles.measure}
            >
              <View style={[styles.measurePill, option === measure && styles.selected]}>
                <Text variant="pill" color={option === measure ? tones.violet.text : undefined} isSecondary>
                  {t(`analytics.top.${option}`)}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      </View>
      {products.map((product, index) => (
        <RankedRow
          key={product.productId}
          rank={index + 1}
          name={product.name}
          value={measure === 'qty' ? formatQuantity(product.qty, product.unit) : formatMoney(product.revenue)}
          fraction={product[measure] / (products[0][measure] || 1)}
          onPress={() => navigation.navigate('ProductReport', { productId: product.productId, ...range.selection })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.inline },
  header: { ...layout.spread, flexWrap: 'wrap', gap: 0 },
  measures: { flexDirection: 'row' },
  measure: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  measurePill: { paddingHorizontal: spacing.inline, paddingVertical: 5, borderRadius: radii.round },
  selected: { backgroundColor: tones.violet.fill },
});
