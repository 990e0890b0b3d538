import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useCanOpen } from '../../hooks/useCanOpen';
import { useFormat } from '../../hooks/useFormat';
import { useSelectedStore } from '../../hooks/useSelectedStore';
import { toLocalDate } from '../../utils/dates';

export function ProductReceipts({ receipts, unit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenReceipt = useCanOpen()('Receipt');
  const { timeZone } = useSelectedStore().store;
  const { formatDate, formatQuantity, formatUnitPrice } = useFormat();

  return (
    <RowGroup title={t('analytics.product.receipts')}>
      {receipts.length === 0 && (
        <Row
          icon="download-outline"
          tone="grey"
          title={t('analytics.product.noReceipts')}
          subtitle={t('analytics.product.noReceiptsHint')}
        />
      )}
      {receipts.map(({ receiptId, number, supplier, qty, unitCost, postedAt }) => (
        <Row
          key={receiptId}
          icon="download-outline"
          tone="green"
          title={supplier}
          subtitle={t('analytics.product.receipt', { number, date: formatDate(toLocalDate(postedAt, timeZone)) })}
          trailing={
            <View>
              <Text variant="rowTitle" align="right">
                {t('format.increase', { value: formatQuantity(qty, unit) })}
              </Text>
              <Text variant="caption" isSecondary align="right">
                {formatUnitPrice(unitCost, unit)}
              </Text>
            </View>
          }
          onPress={canOpenReceipt ? () => navigation.navigate('Receipt', { receiptId }) : undefined}
        />
      ))}
    </RowGroup>
  );
}
