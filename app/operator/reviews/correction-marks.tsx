import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/photo-image';
import { Field } from '@/components/ui/field';
import { OptionRow } from '@/components/ui/option-row';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Touchable } from '@/components/ui/touchable';
import type { ManualStep, ReportPhoto } from '@/lib/api/generated';
import { playSelectionHaptic } from '@/lib/haptics';
import { colors, radii, spacing } from '@/lib/theme';

const THUMBNAIL_SIZE = 88;
const OUTLINE_WIDTH = 2;

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function PhotoMarks({
  photos,
  markedPaths,
  onChange,
}: {
  photos: ReportPhoto[];
  markedPaths: string[];
  onChange: (markedPaths: string[]) => void;
}) {
  const { t } = useTranslation();
  if (photos.length === 0) return null;

  function togglePhoto(path: string) {
    playSelectionHaptic();
    onChange(toggleItem(markedPaths, path));
  }

  return (
    <Field label={t('correctionReview.sheet.photos')}>
      <View style={styles.grid}>
        {photos.map(({ path, url }, index) => {
          const isMarked = markedPaths.includes(path);
          return (
            <Touchable
              key={path}
              role="checkbox"
              label={t('correctionReview.sheet.photo', { number: index + 1 })}
              aria-checked={isMarked}
              onPress={() => togglePhoto(path)}
              style={[styles.tile, isMarked && styles.markedTile]}
            >
              <PhotoImage uri={url} style={styles.photo} />
              <View style={styles.mark}>
                <SelectionMark state={isMarked ? 'checked' : 'empty'} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

export function StepMarks({
  steps,
  markedSteps,
  onChange,
}: {
  steps: ManualStep[];
  markedSteps: number[];
  onChange: (markedSteps: number[]) => void;
}) {
  const { t } = useTranslation();
  return (
    <Field label={t('correctionReview.sheet.steps')}>
      {steps.map(({ order, text }) => (
        <OptionRow
          key={order}
          role="checkbox"
          label={t('correctionReview.step', { number: order, text })}
          isChecked={markedSteps.includes(order)}
          onPress={() => onChange(toggleItem(markedSteps, order))}
        />
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.button,
  },
  markedTile: { borderColor: colors.accent },
  photo: { flex: 1, borderRadius: radii.input },
  mark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
