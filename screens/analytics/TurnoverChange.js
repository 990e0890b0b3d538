import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { TrendPill } from '../../components/TrendPill';
import { useFormat } from '../../hooks/useFormat';
import { useTurnoverComparison } from '../../hooks/useReports';
import { layout } from '../../theme';

export function TurnoverChange({ analytics, range }) {
  const { t } = useTranslation();
  const { formatDate, formatDateRange } = useFormat();
  const comparison = useTurnoverComparison(analytics, range);

  if (!comparison?.previous) {
    return null;
  }
  const { basis, current, previous, previousRange } = comparison;
  return (
    <View accessible style={layout.row}>
      <TrendPill current={current} previous={previous} />
      <Text variant="caption" isSecondary style={layout.fill}>
        {t(`analytics.versus.${basis}`, {
          range: previousRange && formatDateRange(previousRange),
          weekday: formatDate(range.today, 'weekday'),
        })}
      </Text>
    </View>
  );
}
