import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { useStockValue } from '../../hooks/useStockLevels';
import { layout } from '../../theme';

export function StockValueCard() {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { filteredStores } = useSelectedStore();
  const value = useStockValue(filteredStores);

  return (
    <Card style={styles.card}>
      <View accessible style={layout.fill}>
        <Text variant="label" isSecondary>
          {t('stock.value')}
        </Text>
        <Text variant="title" fitsOneLine>
          {formatMoney(value)}
        </Text>
      </View>
      <IconTile icon="cube-outline" tone="blue" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
});
