import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { layout, spacing } from '../../theme';

const OVERDUE_AFTER_MS = 24 * 60 * 60 * 1000;

export function DeviceCard({ device, checkedAt }) {
  const { name, storeId, memberName, pendingCount, failedCount, syncedAt } = device;
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const storeName = useAccount().stores.find(({ id }) => id === storeId)?.name;
  const isOverdue = checkedAt - Date.parse(syncedAt) > OVERDUE_AFTER_MS;

  return (
    <Card style={styles.card}>
      <Row
        icon="phone-portrait-outline"
        tone="blue"
        title={name || t('team.devices.unnamed')}
        subtitle={[memberName, storeName].filter(Boolean).join(' · ')}
      />
      <View style={styles.pills}>
        <Pill
          label={t('team.devices.synced', { time: formatTimeAgo(syncedAt) })}
          tone={isOverdue ? 'amber' : 'green'}
          icon={isOverdue ? 'time-outline' : 'checkmark'}
        />
        {pendingCount > 0 && <Pill label={t('team.devices.pending', { count: pendingCount })} tone="amber" />}
        {failedCount > 0 && <Pill label={t('team.devices.failed', { count: failedCount })} tone="red" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tight },
  pills: { ...layout.row, flexWrap: 'wrap' },
});
