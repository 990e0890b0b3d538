import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useQueuedMoneyFormat } from './useQueuedMoneyFormat';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { useWorkspace } from '../../hooks/useWorkspace';
import { layout } from '../../theme';

const MAX_LINE_COUNT = 50;

/** The lines of a queued sale, so that it can be rung up again. They carry no names, so the catalog supplies them. */
export function SaleLines({ sale }) {
  const { t } = useTranslation();
  const { catalog } = useWorkspace();
  const { formatNumber } = useFormat();
  const formatMoney = useQueuedMoneyFormat(sale);
  const { lines } = sale;

  return (
    <>
      {lines.slice(0, MAX_LINE_COUNT).map(({ productId, barcode, qty, price }, index) => (
        <View key={index} accessible style={styles.line}>
          <Text numberOfLines={2}>
            {catalog.getProduct(productId)?.name ?? barcode ?? t('sync.entry.unknownProduct')}
          </Text>
          <Text isSecondary>{t('sync.entry.line', { qty: formatNumber(qty), price: formatMoney(price) })}</Text>
        </View>
      ))}
      {lines.length > MAX_LINE_COUNT && (
        <Text isSecondary>{t('sync.entry.moreLines', { count: lines.length - MAX_LINE_COUNT })}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.spread, flexWrap: 'wrap', rowGap: 0 },
});
