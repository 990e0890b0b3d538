import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export function PriceChangeRow({ change: { row, name, field, oldPrice, newPrice } }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Row
      title={name}
      subtitle={t('import.rowAndColumn', { row, column: t(`import.fields.${field}`) })}
      trailing={
        <View style={styles.prices}>
          <Text variant="rowTitle">{formatMoney(newPrice)}</Text>
          <Text variant="caption" isSecondary>
            {t('import.oldPrice', { price: formatMoney(oldPrice) })}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  prices: { alignItems: 'flex-end' },
});
