import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { useDevice } from '@/lib/device/context';
import type { DatePickerProps } from '@/lib/device/types';
import { formatDate } from '@/lib/format/dates';
import { colors, radii, sizes, spacing } from '@/lib/theme';

import { Button } from './button';
import { Field, type FieldProps } from './field';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

interface DateFieldProps
  extends
    FieldProps,
    Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'onChange'> {
  /** Shown while `value` is empty. */
  placeholder?: string;
  /** Where the picker starts while `value` is empty. */
  initialValue?: string;
}

export function DateField(props: DateFieldProps) {
  const {
    mode,
    value,
    label,
    placeholder = '',
    initialValue = '',
    minimumDate,
    maximumDate,
    onChange,
  } = props;
  const { t, i18n } = useTranslation();
  const { Picker, presentation } = useDevice().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState('');
  const text = value && mode === 'date' ? formatDate(value, 'date') : value;
  const FieldIcon = mode === 'date' ? CalendarBlankIcon : ClockIcon;

  function openPicker() {
    Keyboard.dismiss();
    setDraft(value || initialValue);
    setIsOpen(true);
  }

  function confirmValue(confirmedValue: string) {
    setIsOpen(false);
    onChange(confirmedValue);
  }

  const closePicker = () => setIsOpen(false);
  const pickerProps = {
    mode,
    label,
    minimumDate,
    maximumDate,
    value: draft,
    locale: i18n.language,
    onDismiss: closePicker,
  };

  return (
    <Field label={label} helper={props.helper} error={props.error}>
      <Touchable
        label={label}
        aria-valuetext={text}
        onPress={openPicker}
        style={[styles.box, !!props.error && styles.invalid]}
      >
        <Text variant="control" color={value ? 'text' : 'placeholder'} style={styles.text}>
          {text || placeholder}
        </Text>
        <FieldIcon size={20} color={colors.textSecondary} />
      </Touchable>
      {presentation === 'dialog' && isOpen && <Picker {...pickerProps} onChange={confirmValue} />}
      {presentation === 'inline' && (
        <Sheet
          isOpen={isOpen}
          title={label}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={() => confirmValue(draft)} />}
        >
          <Picker {...pickerProps} onChange={setDraft} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  text: { flexShrink: 1, fontWeight: '400' },
});
