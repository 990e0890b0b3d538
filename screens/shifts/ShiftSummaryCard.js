import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShiftStatusPill } from './ShiftStatusPill';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { layout } from '../../theme';

/** The cash in the drawer, expected or counted, and who opened the shift when. Its children are actions. */
export function ShiftSummaryCard({ report, timeZone, children }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const { openedAt, closedAt, openedByName } = report;

  return (
    <Card>
      <View style={styles.heading}>
        <Text isSecondary>{t(closedAt ? 'shifts.countedInDrawer' : 'shifts.expectedInDrawer')}</Text>
        <ShiftStatusPill difference={report.difference} />
      </View>
      <Text variant="display" fitsOneLine>
        {formatMoney(closedAt ? report.countedCash : report.expectedCash)}
      </Text>
      <View>
        <Text variant="caption" isSecondary>
          {t(openedByName ? 'shifts.openedBy' : 'shifts.opened', {
            time: formatDateTime(openedAt, timeZone),
            name: openedByName,
          })}
        </Text>
        {closedAt && (
          <Text variant="caption" isSecondary>
            {t('shifts.closed', { time: formatDateTime(closedAt, timeZone) })}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { ...layout.spread, flexWrap: 'wrap' },
});
