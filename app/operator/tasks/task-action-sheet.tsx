import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/card';
import { Dialog } from '@/components/ui/dialog';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { PhraseText } from '@/components/ui/phrase-text';
import { SettingsRow } from '@/components/ui/settings-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { OperatorTaskSummary } from '@/lib/api/generated';
import { spacing } from '@/lib/theme';

import { describeWindow } from './task-status-badge';
import { type TaskAction, useTaskActions } from './use-task-actions';

const ACTIONS = [
  { action: 'edit', icon: PencilSimpleIcon },
  { action: 'duplicate', icon: CopyIcon },
  { action: 'publish', icon: MegaphoneIcon },
  { action: 'withdraw', icon: EyeSlashIcon },
  { action: 'delete', icon: TrashIcon },
] as const;

interface ActionListProps {
  task: OperatorTaskSummary;
  onSelect: (action: TaskAction, task: OperatorTaskSummary) => void;
}

function ActionList({ task, onSelect }: ActionListProps) {
  const { t } = useTranslation();
  return (
    <DividedCard>
      {ACTIONS.map(({ action, icon }) => {
        const label = t(`operatorTasks.actions.${action}`);
        const blocker = action === 'duplicate' ? null : task.action_blockers[action];
        // These only repeat the task's status.
        if (
          blocker === 'already_published' ||
          blocker === 'already_withdrawn' ||
          blocker === 'not_published'
        )
          return null;
        // Plain text, because a disabled row would dim the explanation below readable contrast.
        if (blocker) {
          return (
            <Row key={action} gap="md" style={styles.blockedRow}>
              <IconTile icon={icon} tone="neutral" />
              <View accessible style={styles.blockedText}>
                <Text variant="label" color="placeholder">
                  {label}
                </Text>
                <Text variant="metadata" color="placeholder">
                  {t(`operatorTasks.blocker.${blocker}`)}
                </Text>
              </View>
            </Row>
          );
        }
        return (
          <SettingsRow
            key={action}
            icon={icon}
            label={label}
            description={t(`operatorTasks.actionHint.${action}`)}
            tone={action === 'delete' ? 'danger' : 'accent'}
            onPress={() => onSelect(action, task)}
          />
        );
      })}
    </DividedCard>
  );
}

interface TaskActionSheetProps {
  /** The sheet is open while it has a task. */
  task: OperatorTaskSummary | undefined;
  onClose: () => void;
  onDeleted?: () => void;
}

export function TaskActionSheet({ task, onClose, onDeleted }: TaskActionSheetProps) {
  const { t } = useTranslation();
  const { runAction, isPending } = useTaskActions(onDeleted);
  const [confirmation, setConfirmation] = useState<{
    action: 'withdraw' | 'delete';
    task: OperatorTaskSummary;
  } | null>(null);
  const closeDialog = () => setConfirmation(null);

  function selectAction(action: TaskAction, selectedTask: OperatorTaskSummary) {
    onClose();
    if (action === 'withdraw' || action === 'delete')
      setConfirmation({ action, task: selectedTask });
    else runAction(action, selectedTask.id);
  }

  return (
    <>
      {task && (
        <Sheet isOpen title={t('operatorTasks.actions.title')} onClose={onClose}>
          <Column gap="xs">
            <PhraseText variant="label">{task.title}</PhraseText>
            <Text variant="metadata" color="textSecondary">
              {describeWindow(task)}
            </Text>
          </Column>
          <ActionList task={task} onSelect={selectAction} />
        </Sheet>
      )}
      {confirmation && (
        <Dialog
          isOpen
          isDestructive
          isPending={isPending}
          title={t(`operatorTasks.confirm.${confirmation.action}.title`)}
          message={t(`operatorTasks.confirm.${confirmation.action}.message`, {
            title: confirmation.task.title,
          })}
          confirmLabel={t(`operatorTasks.actions.${confirmation.action}`)}
          onConfirm={() => runAction(confirmation.action, confirmation.task.id, closeDialog)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  blockedRow: { paddingVertical: spacing.md },
  blockedText: { flex: 1, gap: 2 },
});
