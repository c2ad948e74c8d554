import type { DatePickerAdapter, DatePickerProps } from '@/lib/device/types';
import { FONT_FAMILY, spacing, typography } from '@/lib/theme';

function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  label,
  onChange,
}: DatePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      data-testid="date-picker"
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        fontFamily: FONT_FAMILY,
        fontSize: typography.control.fontSize,
        padding: spacing.md,
      }}
    />
  );
}

export const datePicker: DatePickerAdapter = { presentation: 'inline', Picker: BrowserDatePicker };
