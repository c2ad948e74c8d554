import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Card } from '@/components/ui/card';
import { FormInput } from '@/components/ui/form-input';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { playSelectionHaptic } from '@/lib/haptics';
import { PREVIEW_STEP_COUNT } from '@/lib/task-editor/values';
import { colors, sizes } from '@/lib/theme';

import { StepImageField } from './step-image-field';
import type { TaskFormControl } from './steps';

export const DRAG_DELAY_MS = 150;

interface ManualStepCardProps {
  control: TaskFormControl;
  index: number;
  stepCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onFocus: () => void;
}

export function ManualStepCard(props: ManualStepCardProps) {
  const { control, index, stepCount, onMove, onRemove, onFocus } = props;
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const order = index + 1;

  function handleLongPress() {
    playSelectionHaptic();
    startDrag();
  }

  return (
    <Card>
      <FormInput
        control={control}
        name={`manual_steps.${index}.text`}
        label={t('taskEditor.manual.step', { order })}
        annotation={order <= PREVIEW_STEP_COUNT ? t('taskEditor.manual.public') : undefined}
        placeholder={t('taskEditor.manual.textExample')}
        multiline
        onFocus={onFocus}
      />
      <Row isSpread>
        <StepImageField control={control} index={index} />
        <Row style={styles.actions}>
          <IconButton
            icon={TrashIcon}
            label={t('taskEditor.manual.remove', { order })}
            color="textSecondary"
            isDisabled={stepCount === 1}
            onPress={onRemove}
          />
          <IconButton
            icon={ArrowUpIcon}
            label={t('taskEditor.manual.moveUp', { order })}
            color="textSecondary"
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon={ArrowDownIcon}
            label={t('taskEditor.manual.moveDown', { order })}
            color="textSecondary"
            isDisabled={order === stepCount}
            onPress={() => onMove(index + 1)}
          />
          {/* Hidden from screen readers, which reorder with the two buttons. */}
          <Pressable
            aria-hidden
            testID="drag-handle"
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={handleLongPress}
            style={styles.handle}
          >
            <DotsSixVerticalIcon size={24} weight="bold" color={colors.textSecondary} />
          </Pressable>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: 0 },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
