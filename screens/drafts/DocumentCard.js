import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from './StatusPill';
import { useDocumentStore } from './useDocumentStore';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors, layout, spacing } from '../../theme';

/** One row of mergeDraftList. */
export function DocumentCard({ row, title, detail, amount, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const store = useDocumentStore(row);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        {row.number && <Text variant="subheading">{t('receiving.number', { number: row.number })}</Text>}
        <StatusPill status={row.status} />
        {row.isRefused && <Pill label={t('drafts.refusedPill')} tone="red" icon="alert-circle" />}
        {row.isUnsynced && !row.isRefused && <Pill label={t('drafts.notSynced')} tone="amber" icon="cloud-offline" />}
        {amount && (
          <Text variant="subheading" color={colors.primaryDark} style={styles.amount}>
            {amount}
          </Text>
        )}
      </View>
      <View>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" isSecondary numberOfLines={1}>
          {[t('drafts.lineCount', { count: row.lineCount }), detail].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View style={layout.row}>
        <Icon name="location-outline" size={16} color={colors.textSecondary} />
        <Text variant="label" numberOfLines={1} style={layout.fill}>
          {store?.name}
        </Text>
        <Text variant="caption" isSecondary>
          {formatDateTime(row.postedAt ?? row.createdAt, store?.timeZone)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.inline },
  heading: { ...layout.row, flexWrap: 'wrap' },
  amount: { marginLeft: 'auto' },
});
