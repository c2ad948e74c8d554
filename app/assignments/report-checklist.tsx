import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Section } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import type { AssignmentDetail } from '@/lib/api/generated';
import { isStepMarked } from '@/lib/assignments/corrections';

import { CountBadge } from './count-badge';
import { DefectNoteField } from './defect-note-field';
import { useDraftEditor } from './use-draft-editor';

export function ReportChecklist({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const { draft, toggleStep } = useDraftEditor(assignment.id);
  const steps = assignment.manual_steps;
  return (
    <Section
      title={t('assignments.report.checklist')}
      trailing={<CountBadge count={draft.checkedSteps.length} requiredCount={steps.length} />}
    >
      <Column gap="sm">
        {steps.map(({ order, text }) => (
          <View key={order}>
            <OptionRow
              role="checkbox"
              label={text}
              description={
                isStepMarked(assignment, order) ? t('workerCorrections.markedStepHelp') : undefined
              }
              isChecked={draft.checkedSteps.includes(order)}
              onPress={() => toggleStep(order)}
            />
            <DefectNoteField assignmentId={assignment.id} step={order} />
          </View>
        ))}
      </Column>
    </Section>
  );
}
