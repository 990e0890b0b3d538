import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useServices';
import { layout } from '../../theme';

const APPEARANCES_BY_STATUS = {
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  offline: { icon: 'cloud-offline-outline', tone: 'amber' },
  sending: { icon: 'cloud-upload-outline', tone: 'violet' },
  synced: { icon: 'cloud-done-outline', tone: 'green' },
};

function getStatus({ failedCount, pendingCount, isOnline }) {
  if (failedCount > 0) {
    return 'failed';
  }
  if (!isOnline) {
    return 'offline';
  }
  return pendingCount > 0 ? 'sending' : 'synced';
}

export function StatusCard({ failedCount, pendingCount }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isOnline = useIsOnline();
  const status = getStatus({ failedCount, pendingCount, isOnline });
  const formatCount = (key, count) => t(`sync.counts.${key}`, { count, number: formatNumber(count) });

  return (
    <EmptyState
      {...APPEARANCES_BY_STATUS[status]}
      title={t(`sync.status.${status}.title`)}
      message={t(`sync.status.${status}.message`)}
    >
      {status !== 'synced' && (
        <View style={styles.pills}>
          {failedCount > 0 && <Pill tone="red" icon="alert-circle" label={formatCount('failed', failedCount)} />}
          <Pill tone={pendingCount > 0 ? 'amber' : 'grey'} icon="time" label={formatCount('pending', pendingCount)} />
          {status === 'failed' && !isOnline && <Pill icon="cloud-offline" label={t('sync.status.offline.title')} />}
        </View>
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  pills: { ...layout.row, flexShrink: 1, flexWrap: 'wrap', justifyContent: 'center' },
});
