import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { layout, tones } from '../../theme';
import { getReceiptProgress, listMismatchedLines } from '../../utils/receipt';
import { SummaryCard } from '../drafts/SummaryCard';

/** Names the delivery, and compares it with the supplier's document once a quantity is expected. */
export function ReceiptSummary({ receipt, children }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { scannedQty, expectedQty, fraction } = getReceiptProgress(receipt.lines);
  const mismatchCount = listMismatchedLines(receipt.lines).length;

  return (
    <SummaryCard
      document={receipt}
      title={receipt.supplier || t('receiving.noSupplier')}
      detail={receipt.supplierDocNo && t('receiving.document', { number: receipt.supplierDocNo })}
    >
      {receipt.precedingNumber && (
        <Text variant="label" color={tones.violet.text}>
          {t('receiving.continues', { number: receipt.precedingNumber })}
        </Text>
      )}
      {expectedQty > 0 && (
        <>
          <ProgressBar fraction={fraction} />
          <View style={styles.progress}>
            <Text variant="caption" isSecondary>
              {t('receiving.progress', { scanned: formatNumber(scannedQty), expected: formatNumber(expectedQty) })}
            </Text>
            {mismatchCount > 0 && (
              <Text variant="label" color={tones.amber.text}>
                {t('receiving.mismatches', { count: mismatchCount })}
              </Text>
            )}
          </View>
        </>
      )}
      {children}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  progress: { ...layout.spread, flexWrap: 'wrap', rowGap: 0 },
});
