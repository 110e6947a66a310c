import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DatePicker, DatePickerProps } from './datePicker';

function IosPicker({ mode, value, theme, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      themeVariant={theme.scheme}
      accentColor={theme.colors.link}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

// The library's Android component opens its dialog again whenever a callback prop changes.
function AndroidPicker({ mode, value, uses24HourClock, onChange, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onChange(date),
      onDismiss,
      onError(error) {
        console.warn(`Opening the ${mode} picker failed`, error);
        onDismiss();
      },
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { isSystemDialog: true, Picker: AndroidPicker }
    : { isSystemDialog: false, Picker: IosPicker };

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
