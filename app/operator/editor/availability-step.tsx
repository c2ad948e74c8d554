import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { Column, Row } from '@/components/ui/layout';
import { PageIntro } from '@/components/ui/page-intro';
import { getServerNow } from '@/lib/api/server-clock';
import { DAY_MS } from '@/lib/format/dates';
import { buildWindow, parseDateTime, splitDateTime } from '@/lib/task-editor/values';
import { spacing } from '@/lib/theme';

import { RecurrenceFields, RecurrenceTabs } from './recurrence-fields';
import type { TaskFormControl } from './steps';

const PRESET_DAY_COUNTS = [1, 3, 7, 14, 30];

interface DateTimeFieldsProps {
  bound: 'from' | 'until';
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

function DateTimeFields({ bound, value, error, onChange }: DateTimeFieldsProps) {
  const { t } = useTranslation();
  const { date, time } = splitDateTime(value);
  return (
    <Row gap="md" isWrapping style={styles.fields}>
      <Column style={styles.date}>
        <DateField
          mode="date"
          label={t(`taskEditor.availability.${bound}Date`)}
          value={date}
          error={error}
          onChange={(newDate) => onChange(`${newDate}T${time}`)}
        />
      </Column>
      <Column style={styles.time}>
        <DateField
          mode="time"
          label={t(`taskEditor.availability.${bound}Time`)}
          value={time}
          onChange={(newTime) => onChange(`${date}T${newTime}`)}
        />
      </Column>
    </Row>
  );
}

interface AvailabilityStepProps {
  control: TaskFormControl;
  canRepeat: boolean;
}

export function AvailabilityStep({ control, canRepeat }: AvailabilityStepProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'window' });
  const { from, until } = field.value;
  const startMs = parseDateTime(from).getTime();
  const lengthMs = parseDateTime(until).getTime() - startMs;

  function applyPreset(dayCount: number) {
    // A window that began in the past restarts now, or a preset could end in the past too.
    field.onChange(buildWindow(Math.max(startMs, getServerNow()), dayCount * DAY_MS));
  }

  return (
    <>
      <PageIntro
        title={t('taskEditor.availability.title')}
        subtitle={t('taskEditor.availability.subtitle')}
      />
      {canRepeat && <RecurrenceTabs control={control} />}
      <DateTimeFields
        bound="from"
        value={from}
        onChange={(value) => field.onChange({ from: value, until })}
      />
      <DateTimeFields
        bound="until"
        value={until}
        error={fieldState.error?.message}
        onChange={(value) => field.onChange({ from, until: value })}
      />
      <Field label={t('taskEditor.availability.length')}>
        <ChipGroup>
          {PRESET_DAY_COUNTS.map((dayCount) => (
            <Chip
              key={dayCount}
              label={t('common.duration.days', { count: dayCount })}
              isSelected={lengthMs === dayCount * DAY_MS}
              onPress={() => applyPreset(dayCount)}
            />
          ))}
        </ChipGroup>
      </Field>
      <RecurrenceFields control={control} />
      <Banner
        tone="info"
        icon={TimerIcon}
        title={t('taskEditor.availability.deadlineTitle')}
        message={t('taskEditor.availability.deadlineMessage')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start', rowGap: spacing.md },
  // The date takes the free space, so that both rows' columns align. A wrapped time fills its line.
  date: { flexGrow: 100, maxWidth: '100%' },
  time: { flexGrow: 1, minWidth: 104, maxWidth: '100%' },
});
