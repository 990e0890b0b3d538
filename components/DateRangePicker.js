import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from './Chip';
import { DateRangeSheet } from './DateRangeSheet';
import { IconButton } from './IconButton';
import { Segments } from './Segments';
import { useFormat } from '../hooks/useFormat';
import { layout } from '../theme';

const QUICK_PRESETS = ['today', 'last7Days', 'last30Days'];

/** Changes the `range` of useDateRange: the common presets in a row, and every other choice in a sheet. */
export function DateRangePicker({ range }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);

  return (
    <View style={layout.row}>
      {QUICK_PRESETS.includes(range.preset) ? (
        <>
          <View style={layout.fill}>
            <Segments
              options={QUICK_PRESETS.map((value) => ({ value, label: t(`analytics.range.presets.${value}`) }))}
              value={range.preset}
              onChange={(preset) => range.select({ preset })}
            />
          </View>
          <IconButton icon="calendar-outline" label={t('analytics.range.choose')} onPress={openSheet} />
        </>
      ) : (
        <>
          <Chip
            label={formatDateRange(range)}
            icon="calendar-outline"
            isSelected
            onPress={openSheet}
            style={layout.fill}
          />
          <IconButton
            icon="close"
            label={t('analytics.range.reset')}
            onPress={() => range.select({ preset: 'last7Days' })}
          />
        </>
      )}
      {isOpen && <DateRangeSheet range={range} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
