import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from './Banner';
import { Button } from './Button';
import { Chip } from './Chip';
import { FieldFrame } from './FieldFrame';
import { inputFrameStyle } from './Input';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFormat } from '../hooks/useFormat';
import { useDevice } from '../hooks/useServices';
import { colors, layout, spacing } from '../theme';
import { isRangeTooLong, RANGE_PRESETS, setRangeBound } from '../utils/dateRange';

/** Offers every preset, and two dates of the user's own. */
export function DateRangeSheet({ range, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { DatePicker } = useDevice().datePicker;
  const [draft, setDraft] = useState({ from: range.from, to: range.to });
  const [editedBound, setEditedBound] = useState(null);
  const isTooLong = isRangeTooLong(draft);

  function applySelection(selection) {
    onClose();
    range.select(selection);
  }

  const renderBound = (bound) => (
    <FieldFrame label={t(`analytics.range.${bound}`)} style={layout.fill}>
      <Touchable
        label={`${t(`analytics.range.${bound}`)}: ${formatDate(draft[bound])}`}
        aria-expanded={bound === editedBound}
        onPress={() => setEditedBound(bound === editedBound ? null : bound)}
        style={[inputFrameStyle, bound === editedBound && styles.edited]}
      >
        <Text variant="input" fitsOneLine>
          {formatDate(draft[bound])}
        </Text>
      </Touchable>
    </FieldFrame>
  );

  return (
    <Sheet
      title={t('analytics.range.title')}
      onClose={onClose}
      footer={
        <>
          {isTooLong && <Banner tone="red" message={t('errors.invalid_range')} />}
          <Button label={t('analytics.range.apply')} isDisabled={isTooLong} onPress={() => applySelection(draft)} />
        </>
      }
    >
      {!editedBound && (
        <View role="radiogroup" style={styles.presets}>
          {RANGE_PRESETS.map((preset) => (
            <Chip
              key={preset}
              label={t(`analytics.range.presets.${preset}`)}
              isSelected={preset === range.preset}
              onPress={() => applySelection({ preset })}
              style={styles.preset}
            />
          ))}
        </View>
      )}
      <View style={layout.row}>
        {renderBound('from')}
        {renderBound('to')}
      </View>
      {editedBound && (
        <DatePicker
          key={editedBound}
          label={t(`analytics.range.${editedBound}`)}
          value={draft[editedBound]}
          maxDate={range.today}
          onChange={(date) => setDraft(setRangeBound(draft, editedBound, date))}
          onDismiss={() => setEditedBound(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.inline },
  preset: { flexGrow: 1, minWidth: '30%', paddingHorizontal: spacing.inline },
  edited: { borderColor: colors.primary },
});
