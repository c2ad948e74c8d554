import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { parseJapanTime, toJapanDate, toJapanDateTime } from '@/lib/format/dates';

import type { DatePickerAdapter, DatePickerProps } from '../types';

const TIME_MODE_DATE = '2000-01-01';

function NativeDatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, label, locale } = props;
  const isDate = mode === 'date';

  // Android's dialog returns to `value` whenever a callback's identity changes.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });
  const reportValue = useCallback(
    (_: unknown, date: Date) =>
      propsRef.current.onChange(isDate ? toJapanDate(date) : toJapanDateTime(date).slice(11)),
    [isDate],
  );
  const reportDismissal = useCallback(() => propsRef.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      timeZoneName="Asia/Tokyo"
      themeVariant="light"
      locale={locale}
      accessibilityLabel={label}
      // Noon keeps the date right in 1948–1951, when Japan had daylight saving time.
      value={isDate ? parseJapanTime(value, '12:00') : parseJapanTime(TIME_MODE_DATE, value)}
      minimumDate={minimumDate ? parseJapanTime(minimumDate) : undefined}
      maximumDate={maximumDate ? parseJapanTime(maximumDate, '23:59') : undefined}
      onValueChange={reportValue}
      onDismiss={reportDismissal}
      style={styles.picker}
    />
  );
}

export const datePicker: DatePickerAdapter = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: NativeDatePicker,
};

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
