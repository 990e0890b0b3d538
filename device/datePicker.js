import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { getNumberLocale, i18n } from '../locales';
import { colors } from '../theme';

// The native pickers show an instant in the phone's zone. Noon exists on every day, unlike midnight.
const toInstant = (date) => moment(date).hour(12).toDate();
const toDate = (instant) => moment(instant).format('YYYY-MM-DD');

// The library's component would open the dialog again on each render, which resets the user's choice.
export function DateDialog({ value, maxDate, onChange, onDismiss }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toInstant(value),
      maximumDate: toInstant(maxDate),
      // The calendar itself follows Android's language for the app, which JavaScript cannot set.
      positiveButton: { label: i18n.t('common.done') },
      negativeButton: { label: i18n.t('common.cancel') },
      onValueChange(_event, instant) {
        onChange(toDate(instant));
        onDismiss();
      },
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export function InlineCalendar({ label, value, maxDate, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      locale={getNumberLocale(i18n.language)}
      themeVariant="light"
      accentColor={colors.primary}
      accessibilityLabel={label}
      value={toInstant(value)}
      maximumDate={toInstant(maxDate)}
      onValueChange={(_event, instant) => onChange(toDate(instant))}
      style={{ alignSelf: 'center' }}
    />
  );
}

/**
 * DatePicker edits a YYYY-MM-DD `value` while it is mounted. On Android it is a dialog,
 * which calls onDismiss when it closes; on iOS it is a calendar in the layout.
 */
export const datePicker = { DatePicker: Platform.OS === 'android' ? DateDialog : InlineCalendar };
