import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ListNumbersIcon } from 'phosphor-react-native/src/icons/ListNumbers';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaskDetailBody } from '@/components/tasks/task-detail-body';
import { PageIntro } from '@/components/ui/page-intro';
import { SettingsGroup, SettingsRow } from '@/components/ui/settings-group';
import type { TaskSeriesSummary } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/context';
import { formatDate, formatMinutes } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';
import { buildRecurrenceRule, formatRecurrence } from '@/lib/task-editor/recurrence';
import type { ValidTaskForm } from '@/lib/task-editor/schema';
import { buildTaskPreview } from '@/lib/task-editor/values';
import { colors, radii, spacing } from '@/lib/theme';

import { OccurrencePreview } from './occurrence-list';
import type { EditorStep } from './steps';

interface PreviewStepProps {
  values: ValidTaskForm;
  editedSeries: TaskSeriesSummary | undefined;
  onOpenStep: (step: EditorStep) => void;
}

export function PreviewStep({ values, editedSeries, onOpenStep }: PreviewStepProps) {
  const { t } = useTranslation();
  const task = buildTaskPreview(values, useDevice().photoFiles);
  const window = [task.available_from, task.available_until].map((time) =>
    formatDate(time, 'dayAndTime'),
  );
  const recurrence = editedSeries ?? values.recurrence;
  const sections = [
    {
      step: 'basics',
      icon: TextAaIcon,
      summary: `${formatYen(task.reward_yen)} · ${formatMinutes(task.est_minutes)}`,
    },
    { step: 'location', icon: MapPinIcon, summary: task.address },
    {
      step: 'manual',
      icon: ListNumbersIcon,
      summary: t('taskEditor.preview.stepCount', { count: task.step_count }),
    },
    {
      step: 'availability',
      icon: CalendarBlankIcon,
      summary: recurrence ? formatRecurrence(recurrence) : window.join(' – '),
    },
  ] as const;

  return (
    <>
      <PageIntro
        title={t('taskEditor.preview.title')}
        subtitle={t('taskEditor.preview.subtitle')}
      />
      <View style={styles.frame}>
        <TaskDetailBody task={{ ...task, measured_duration: editedSeries?.measured_duration }} />
      </View>
      {values.recurrence && (
        <OccurrencePreview rule={buildRecurrenceRule(values.window, values.recurrence)} />
      )}
      <SettingsGroup label={t('taskEditor.preview.sections')}>
        {sections.map(({ step, icon, summary }) => (
          <SettingsRow
            key={step}
            icon={icon}
            label={t(`taskEditor.preview.${step}`)}
            description={summary}
            onPress={() => onOpenStep(step)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: spacing.xxl,
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 2,
    borderColor: colors.accentBorder,
  },
});
