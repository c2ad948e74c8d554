import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { Column } from '@/components/ui/layout';
import { SegmentedTabs } from '@/components/ui/segmented-tabs';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import {
  buildDefaultRecurrence,
  buildRecurrenceRule,
  toggleWeekday,
  WEEKDAY_NAMES,
} from '@/lib/task-editor/recurrence';
import { splitDateTime } from '@/lib/task-editor/values';
import { colors, radii, sizes, spacing } from '@/lib/theme';

import { OccurrencePreview } from './occurrence-list';
import type { TaskFormControl } from './steps';

// Keeps a weekday that wraps on a narrow phone from filling its row.
const MAX_WEEKDAY_WIDTH = 56;

export function RecurrenceTabs({ control }: { control: TaskFormControl }) {
  const { t } = useTranslation();
  const { value: recurrence, onChange } = useController({ control, name: 'recurrence' }).field;
  const window = useWatch({ control, name: 'window' });
  return (
    <Column gap="sm">
      <SegmentedTabs
        segments={[
          { value: 'once', label: t('series.once') },
          { value: 'repeat', label: t('series.repeat') },
        ]}
        value={recurrence ? 'repeat' : 'once'}
        onChange={(value) =>
          onChange(value === 'once' ? null : (recurrence ?? buildDefaultRecurrence(window)))
        }
      />
      {recurrence && (
        <Text variant="metadata" color="textSecondary">
          {t('series.repeatHint')}
        </Text>
      )}
    </Column>
  );
}

function WeekdayPicker({
  value,
  onChange,
}: {
  value: number[];
  onChange: (value: number[]) => void;
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.weekdays}>
      {WEEKDAY_NAMES.map((name, index) => {
        const isChecked = value.includes(index + 1);
        return (
          <Touchable
            key={name}
            role="checkbox"
            label={t(`series.weekday.${name}`)}
            aria-checked={isChecked}
            onPress={() => onChange(toggleWeekday(value, index + 1))}
            style={[styles.weekday, isChecked && styles.checked]}
          >
            <Text
              variant="metadata"
              color={isChecked ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={1.3}
            >
              {t(`series.weekday.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function RecurrenceFields({ control }: { control: TaskFormControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'recurrence' });
  const window = useWatch({ control, name: 'window' });
  const recurrence = field.value;
  if (!recurrence) return null;

  return (
    <>
      <Field
        label={t('series.weekdays')}
        helper={t('series.weekdaysHint')}
        error={fieldState.error?.message}
      >
        <WeekdayPicker
          value={recurrence.weekdays}
          onChange={(weekdays) => field.onChange({ ...recurrence, weekdays })}
        />
      </Field>
      <DateField
        mode="date"
        label={t('series.endDate')}
        value={recurrence.end_date}
        minimumDate={splitDateTime(window.from).date}
        onChange={(endDate) => field.onChange({ ...recurrence, end_date: endDate })}
      />
      {recurrence.weekdays.length > 0 && window.from < window.until && (
        <OccurrencePreview rule={buildRecurrenceRule(window, recurrence)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  weekday: {
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    maxWidth: MAX_WEEKDAY_WIDTH,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
});
