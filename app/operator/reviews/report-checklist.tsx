import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Card } from '@/components/ui/card';
import { Row, Section } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TimelineItem } from '@/components/ui/timeline';
import { Touchable } from '@/components/ui/touchable';
import type { ChecklistItem, ManualStep } from '@/lib/api/generated';
import { radii } from '@/lib/theme';

const THUMBNAIL_SIZE = 56;

function StepImage({ uri, stepNumber }: { uri: string; stepNumber: number }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Touchable
        label={t('reviews.report.openStepImage', { number: stepNumber })}
        onPress={() => setIsOpen(true)}
      >
        <PhotoImage uri={uri} style={styles.thumbnail} />
      </Touchable>
      <PhotoViewer uris={[uri]} index={isOpen ? 0 : null} onClose={() => setIsOpen(false)} />
    </View>
  );
}

/** The manual as it was at Apply, with the worker's ticks. */
export function ReportChecklist({
  steps,
  checklist,
}: {
  steps: ManualStep[];
  checklist: ChecklistItem[];
}) {
  const { t } = useTranslation();
  const doneSteps = checklist.filter((item) => item.done).map((item) => item.step);

  return (
    <Section
      title={t('reviews.report.checklist')}
      trailing={
        <Text variant="metadata" color="textSecondary">
          {t('reviews.report.stepsDone', { done: doneSteps.length, total: steps.length })}
        </Text>
      }
    >
      <Card style={styles.card}>
        {steps.map((step, index) => (
          <TimelineItem
            key={step.order}
            state={doneSteps.includes(step.order) ? 'checked' : 'empty'}
            isLast={index === steps.length - 1}
          >
            <Row gap="md" style={styles.step}>
              <Text style={styles.text}>{step.text}</Text>
              {step.image_url && <StepImage uri={step.image_url} stepNumber={step.order} />}
            </Row>
          </TimelineItem>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { alignItems: 'flex-start' },
  text: { flex: 1 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.input },
});
