import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartPlot, PLOT_HEIGHT } from './ChartPlot';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii, spacing, typography } from '../../theme';
import { getAxisMax, groupIntoBars, listLabelIndexes } from '../../utils/chart';

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = typography.caption.lineHeight;

function getLabelFormat(unit, barCount) {
  if (unit === 'month') {
    return barCount <= 12 ? { pattern: 'month', maxCount: 6 } : { pattern: 'monthAndYear', maxCount: 3 };
  }
  return unit === 'day' && barCount <= 7 ? { pattern: 'shortWeekday', maxCount: 7 } : { pattern: 'short', maxCount: 4 };
}

/** Draws `{ date, turnover }` days as bars, and shows the value of the one that was tapped, or of the last. */
export function TurnoverChart({ dailyTurnover }) {
  const { t } = useTranslation();
  const { formatCompactAmount, formatDate, formatDateRange, formatMoney } = useFormat();
  // A date, not an index, so that the selection stays meaningful when the range changes.
  const [selectedDate, setSelectedDate] = useState(null);

  const { unit, bars } = groupIntoBars(dailyTurnover);
  const selectedBar = bars.find((bar) => bar.from === selectedDate) ?? bars.at(-1);
  const selectedIndex = bars.indexOf(selectedBar);
  const axisMax = getAxisMax(Math.max(...bars.map((bar) => bar.turnover)));
  const labelFormat = getLabelFormat(unit, bars.length);

  const describeBar = (bar) =>
    t('analytics.chart.bar', {
      period: unit === 'day' ? formatDate(bar.from, 'weekdayAndDay') : formatDateRange(bar),
      amount: formatMoney(bar.turnover),
    });

  return (
    <View role="group" aria-label={t(`analytics.chart.${unit}`)} style={styles.chart}>
      <View style={styles.tooltipRow}>
        <View style={{ flex: selectedIndex + 0.5 }} />
        <View style={styles.tooltip}>
          <Text variant="pill" color={colors.onPrimary} align="center">
            {describeBar(selectedBar)}
          </Text>
        </View>
        <View style={{ flex: bars.length - selectedIndex - 0.5 }} />
      </View>
      <View style={styles.body}>
        <View aria-hidden style={styles.amountAxis}>
          {[axisMax, axisMax / 2, 0].map((amount) => (
            <Text key={amount} variant="caption" isSecondary align="right" maxFontSizeMultiplier={1}>
              {formatCompactAmount(amount)}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <ChartPlot
            bars={bars.map((bar) => ({ key: bar.from, fraction: bar.turnover / axisMax, label: describeBar(bar) }))}
            selectedIndex={selectedIndex}
            onSelect={(index) => setSelectedDate(bars[index].from)}
          />
          <View aria-hidden style={styles.dateAxis}>
            {listLabelIndexes(bars.length, labelFormat.maxCount).map((index) => (
              <Text
                key={index}
                variant="caption"
                isSecondary
                align="center"
                maxFontSizeMultiplier={1}
                style={[styles.dateLabel, { left: `${((index + 0.5) / bars.length) * 100}%` }]}
              >
                {formatDate(bars[index].from, labelFormat.pattern)}
              </Text>
            ))}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.gap },
  tooltipRow: { flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tight,
    borderRadius: radii.tile,
    backgroundColor: colors.text,
  },
  body: { flexDirection: 'row', gap: spacing.inline },
  // Centers each label on its grid line.
  amountAxis: { justifyContent: 'space-between', height: PLOT_HEIGHT + LABEL_HEIGHT, marginTop: -LABEL_HEIGHT / 2 },
  plot: { flex: 1, gap: spacing.tight },
  dateAxis: { height: LABEL_HEIGHT },
  dateLabel: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
