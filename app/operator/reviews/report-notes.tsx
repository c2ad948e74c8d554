import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ChecklistItem, ManualStep } from '@/lib/api/generated';

export function Note({ label, text }: { label: string; text: string }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="metadata" color="textSecondary">
        {label}
      </Text>
      <Text selectable>{text}</Text>
    </Column>
  );
}

export function StepReference({ steps, order }: { steps: ManualStep[]; order: number }) {
  const { t } = useTranslation();
  const text = steps.find((step) => step.order === order)?.text;
  return (
    <Text variant="metadata" color="textSecondary" numberOfLines={2}>
      {t('correctionReview.step', { number: order, text })}
    </Text>
  );
}

export function DefectBadge({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t('correctionReview.defects.count', { count })}
      tone="danger"
      icon={WarningIcon}
    />
  );
}

export function listDefects(checklist: ChecklistItem[]): ChecklistItem[] {
  return checklist.filter((item) => item.defect_note);
}

export function DefectNotes({ defects, steps }: { defects: ChecklistItem[]; steps: ManualStep[] }) {
  return (
    <Column>
      <DefectBadge count={defects.length} />
      {defects.map(({ step, defect_note: note }) => (
        <Column key={step} gap="xs">
          <StepReference steps={steps} order={step} />
          <Text variant="label" selectable>
            {note}
          </Text>
        </Column>
      ))}
    </Column>
  );
}
