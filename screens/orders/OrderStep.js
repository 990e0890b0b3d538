import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors, layout, radii, spacing } from '../../theme';
import { toLocalDate } from '../../utils/dates';

const getTrackColor = (step) => (step.changedAt ? colors.primary : colors.cardBorder);

/** One step of listOrderSteps, with its halves of the track that joins it to its neighbors. */
export function OrderStep({ step, nextStep, isFirst, timeZone }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime } = useFormat();
  const { status, changedAt } = step;
  const name = t(`orders.statuses.${status}`);
  const isCancellation = status === 'cancelled';
  const date = changedAt && toLocalDate(changedAt, timeZone);
  const label = changedAt
    ? t('orders.stepDone', { step: name, time: formatDateTime(changedAt, timeZone) })
    : t('orders.stepPending', { step: name });

  return (
    <View accessible aria-label={label} style={styles.step}>
      <View style={styles.marker}>
        <View style={[styles.track, !isFirst && { backgroundColor: getTrackColor(step) }]} />
        <View
          style={[styles.circle, changedAt ? styles.reached : styles.remaining, isCancellation && styles.cancelled]}
        >
          {changedAt && <Icon name={isCancellation ? 'close' : 'checkmark'} size={17} color={colors.onPrimary} />}
        </View>
        <View style={[styles.track, nextStep && { backgroundColor: getTrackColor(nextStep) }]} />
      </View>
      <Text variant="pill" align="center" isSecondary={!changedAt}>
        {name}
      </Text>
      {changedAt && (
        <Text variant="caption" align="center" isSecondary>
          {date === toLocalDate(new Date(), timeZone) ? formatTime(changedAt, timeZone) : formatDate(date, 'short')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  marker: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.inline },
  track: { flex: 1, height: 3 },
  circle: { ...layout.center, width: 28, height: 28, borderRadius: radii.round },
  reached: { backgroundColor: colors.primary },
  remaining: { borderWidth: 3, borderColor: colors.primarySoft },
  cancelled: { backgroundColor: colors.danger },
});
