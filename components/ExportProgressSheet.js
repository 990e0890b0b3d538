import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';
import { useFormat } from '../hooks/useFormat';
import { colors, layout } from '../theme';

/** Shows the progress of the `exporter` of useExport while it runs. Closing it cancels the export. */
export function ExportProgressSheet({ exporter }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  if (!exporter.progress) {
    return null;
  }
  const { stage, rowCount, fraction = 0 } = exporter.progress;
  const isReady = stage === 'ready';

  return (
    <Sheet
      onClose={exporter.stop}
      footer={<Button label={t(isReady ? 'common.done' : 'common.cancel')} variant="neutral" onPress={exporter.stop} />}
    >
      <View aria-live="polite" style={layout.stack}>
        <Notice
          icon={isReady ? 'checkmark' : 'document-text-outline'}
          tone="green"
          title={t(`export.stages.${stage}`, { percentage: formatPercent(Math.floor(fraction * 100)) })}
          message={
            rowCount ? t('export.rowCount', { count: rowCount, number: formatNumber(rowCount) }) : t('export.keepOpen')
          }
        />
        <View style={styles.indicator}>
          {stage === 'downloading' || isReady ? (
            <ProgressBar fraction={isReady ? 1 : fraction} />
          ) : (
            <ActivityIndicator color={colors.primary} />
          )}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  indicator: { height: 32, justifyContent: 'center' },
});
