import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PhotoImage } from '@/components/photos/photo-image';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row, Section } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TimelineItem } from '@/components/ui/timeline';
import { Touchable } from '@/components/ui/touchable';
import type { AssignmentDetail } from '@/lib/api/generated';
import { isStepMarked } from '@/lib/assignments/corrections';
import { playSelectionHaptic } from '@/lib/haptics';
import { useOfflineStore } from '@/lib/offline-queue/hooks';
import { radii, sizes, spacing } from '@/lib/theme';

import { CountBadge } from '../count-badge';
import { DefectNoteField } from '../defect-note-field';
import { useDraftEditor } from '../use-draft-editor';

/** The timeline's circle and the gap after it. */
const RAIL_WIDTH = spacing.xxl + spacing.md;

/** Lists the steps' images, each from the device if it is saved there. */
function useManualImages({ id, manual_steps }: AssignmentDetail) {
  const { savedAssignments } = useOfflineStore();
  useStore(savedAssignments.records.state, (records) => records[id]);
  return manual_steps.flatMap(({ order, image_path: path, image_url: url }) =>
    path && url ? { order, uri: savedAssignments.getImageUri(id, path) ?? url } : [],
  );
}

export function ManualTimeline({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const { draft, toggleStep } = useDraftEditor(assignment.id);
  const images = useManualImages(assignment);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const steps = assignment.manual_steps;
  const currentStep = steps.find(({ order }) => !draft.checkedSteps.includes(order));

  function handleStepPress(order: number) {
    playSelectionHaptic();
    void toggleStep(order);
  }

  return (
    <Section
      title={t('assignments.active.manual')}
      trailing={<CountBadge count={draft.checkedSteps.length} requiredCount={steps.length} />}
    >
      <Card>
        <Text variant="metadata" color="textSecondary">
          {t('assignments.active.manualHelp')}
        </Text>
        <View>
          {steps.map(({ order, text }, index) => {
            const isChecked = draft.checkedSteps.includes(order);
            const uncheckedState = order === currentStep?.order ? 'current' : 'empty';
            const isMarked = isStepMarked(assignment, order);
            const image = images.find((candidate) => candidate.order === order);
            return (
              <TimelineItem
                key={order}
                state={isChecked ? 'checked' : uncheckedState}
                isLast={index === steps.length - 1}
              >
                <Touchable
                  role="checkbox"
                  label={text}
                  accessibilityHint={isMarked ? t('workerCorrections.markedStepHelp') : undefined}
                  aria-checked={isChecked}
                  onPress={() => handleStepPress(order)}
                  style={styles.step}
                >
                  <Row isWrapping>
                    <Text
                      variant="metadata"
                      color={order === currentStep?.order ? 'accent' : 'textSecondary'}
                    >
                      {t('assignments.active.stepNumber', { number: order })}
                    </Text>
                    {isMarked && <Badge tone="warning" label={t('workerCorrections.markedStep')} />}
                  </Row>
                  <Text variant="label" color={isChecked ? 'textSecondary' : 'text'}>
                    {text}
                  </Text>
                </Touchable>
                {image && (
                  <Touchable
                    label={t('assignments.active.enlargeImage', { number: order })}
                    onPress={() => setViewerIndex(images.indexOf(image))}
                    style={styles.imageButton}
                  >
                    <PhotoImage uri={image.uri} contentFit="contain" style={styles.image} />
                    <View style={styles.zoomMark}>
                      <IconTile icon={MagnifyingGlassPlusIcon} tone="neutral" isOnTint />
                    </View>
                  </Touchable>
                )}
                <DefectNoteField assignmentId={assignment.id} step={order} />
              </TimelineItem>
            );
          })}
        </View>
        <PhotoViewer
          uris={images.map(({ uri }) => uri)}
          index={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the circle.
  step: {
    minHeight: sizes.touchTarget,
    marginLeft: -RAIL_WIDTH,
    paddingLeft: RAIL_WIDTH,
    gap: spacing.xs,
  },
  imageButton: { marginTop: spacing.xs, maxWidth: 400 },
  image: { aspectRatio: 4 / 3, borderRadius: radii.button },
  zoomMark: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
