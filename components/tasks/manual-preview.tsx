import { Image } from 'expo-image';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Section } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { ManualStep } from '@/lib/api/generated';
import { colors, radii, spacing } from '@/lib/theme';

const NUMBER_SIZE = 24;
const THUMBNAIL_SIZE = 72;

interface ManualPreviewProps {
  steps: ManualStep[];
  stepCount: number;
  /** Replaces the heading that addresses a worker. */
  title?: string;
}

export function ManualPreview({ steps, stepCount, title }: ManualPreviewProps) {
  const { t } = useTranslation();
  const hiddenStepCount = stepCount - steps.length;
  return (
    <Section
      title={title ?? t('tasks.manual')}
      trailing={
        <Text variant="metadata" color="textSecondary">
          {t('tasks.stepCount', { count: stepCount })}
        </Text>
      }
    >
      <DividedCard>
        {steps.map((step) => (
          <StepRow key={step.order} step={step} />
        ))}
        {hiddenStepCount > 0 && (
          <View style={styles.row}>
            <IconText
              icon={LockSimpleIcon}
              text={t('tasks.hiddenSteps', { count: hiddenStepCount })}
            />
          </View>
        )}
      </DividedCard>
    </Section>
  );
}

function StepRow({ step }: { step: ManualStep }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.number}>
        <Text variant="groupLabel" color="accent">
          {step.order}
        </Text>
      </View>
      <Text style={styles.text}>{step.text}</Text>
      {step.image_url ? (
        <Image
          source={{ uri: step.image_url, cacheKey: step.image_path ?? undefined }}
          accessibilityLabel={t('tasks.stepImage', { order: step.order })}
          style={styles.thumbnail}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, paddingTop: 2 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.input,
    backgroundColor: colors.recessed,
  },
});
