import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { getDifference } from '../../utils/stockCount';

/** Compares a counted quantity with the stock at the moment of counting. */
export function DifferenceRow({ line }) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormat();
  const difference = getDifference(line);
  const signKey = difference < 0 ? 'format.decrease' : 'format.increase';

  const figures = (
    <View style={styles.figures}>
      <Pill
        label={t(signKey, { value: formatQuantity(Math.abs(difference), line.unit) })}
        tone={difference < 0 ? 'red' : 'blue'}
      />
      <Text variant="chip">{t(signKey, { value: formatMoney(Math.abs(line.differenceValue)) })}</Text>
    </View>
  );

  return (
    <Row
      title={line.name}
      subtitle={t(line.isCounted ? 'counts.review.comparison' : 'counts.review.notCounted', {
        counted: formatQuantity(line.countedQty, line.unit),
        expected: formatQuantity(line.expectedQty, line.unit),
      })}
      trailing={difference === 0 ? <Pill label={t('counts.review.matches')} tone="green" icon="checkmark" /> : figures}
    />
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 2 },
});
