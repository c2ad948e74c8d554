import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type FlatList, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import ReorderableList from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { PageIntro } from '@/components/ui/page-intro';
import { Text } from '@/components/ui/text';
import { useKeyboardDidShow } from '@/hooks/use-keyboard-did-show';
import { TASK_LIMITS } from '@/lib/task-editor/schema';
import { readableColumn, spacing } from '@/lib/theme';

import { DRAG_DELAY_MS, ManualStepCard } from './manual-step-card';
import type { TaskForm } from './steps';

// The pan must activate after the handle's long press, or it would block scrolling and swiping back.
const PAN_DELAY_MS = DRAG_DELAY_MS + 20;

interface ManualStepProps {
  form: TaskForm;
  footer: ReactNode;
}

export function ManualStep({ form: { control, getValues }, footer }: ManualStepProps) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'manual_steps' });
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS), []);
  const listRef = useRef<FlatList>(null);
  const focusedIndex = useRef(0);
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);

  // The last cards cannot scroll to the top until the keyboard has shortened the list.
  useKeyboardDidShow(() => listRef.current?.scrollToIndex({ index: focusedIndex.current }));

  function recordFocus(index: number) {
    focusedIndex.current = index;
    if (KeyboardController.isVisible()) listRef.current?.scrollToIndex({ index });
  }

  function moveStep(fromIndex: number, toIndex: number) {
    move(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('taskEditor.manual.moved', { order: toIndex + 1 }),
    );
  }

  function removeStep(index: number) {
    remove(index);
    setRemovalIndex(null);
    focusedIndex.current = 0;
  }

  function requestRemoval(index: number) {
    const { text, image } = getValues(`manual_steps.${index}`);
    if (text || image) setRemovalIndex(index);
    else removeStep(index);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={styles.container}
    >
      <ReorderableList
        ref={listRef}
        data={fields}
        keyExtractor={(field) => field.id}
        // Every card stays mounted, so that a validation error can focus its input.
        initialNumToRender={TASK_LIMITS.stepCount}
        keyboardShouldPersistTaps="handled"
        panGesture={panGesture}
        onReorder={({ from, to }) => moveStep(from, to)}
        onScrollToIndexFailed={() => listRef.current?.scrollToEnd()}
        contentContainerStyle={styles.content}
        renderItem={({ index }) => (
          <View style={styles.item}>
            <ManualStepCard
              control={control}
              index={index}
              stepCount={fields.length}
              onMove={(toIndex) => moveStep(index, toIndex)}
              onRemove={() => requestRemoval(index)}
              onFocus={() => recordFocus(index)}
            />
          </View>
        )}
        ListHeaderComponent={
          <PageIntro
            title={t('taskEditor.manual.title')}
            subtitle={t('taskEditor.manual.subtitle')}
          />
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          fields.length < TASK_LIMITS.stepCount ? (
            <Button
              variant="secondary"
              icon={PlusIcon}
              label={t('taskEditor.manual.add')}
              onPress={() => append({ text: '', image: null })}
            />
          ) : (
            <Text variant="metadata" color="textSecondary" isCentered>
              {t('taskEditor.manual.limit', { max: TASK_LIMITS.stepCount })}
            </Text>
          )
        }
      />
      {footer}
      {removalIndex !== null && (
        <Dialog
          isOpen
          isDestructive
          title={t('taskEditor.manual.removeTitle')}
          message={t('taskEditor.manual.removeMessage')}
          confirmLabel={t('taskEditor.manual.removeConfirm')}
          onConfirm={() => removeStep(removalIndex)}
          onClose={() => setRemovalIndex(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { ...readableColumn, padding: spacing.lg },
  header: { paddingBottom: spacing.xxl },
  item: { paddingBottom: spacing.md },
});
