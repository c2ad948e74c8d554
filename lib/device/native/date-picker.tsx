import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { parseJapanTime, toJapanDate, toJapanDateTime } from '@/lib/format/dates';

import type { DatePickerAdapter, DatePickerProps } from '../types';

const TIME_MODE_DATE = '2000-01-01';

function NativeDatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, label, locale, onChange, onDismiss } = props;
  const isDate = mode === 'date';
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
      onValueChange={(_, date) =>
        onChange(isDate ? toJapanDate(date) : toJapanDateTime(date).slice(11))
      }
      onDismiss={onDismiss}
    />
  );
}

export const datePicker: DatePickerAdapter = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: NativeDatePicker,
};
