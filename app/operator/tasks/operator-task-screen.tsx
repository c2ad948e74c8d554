import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { hasErrorCode } from '@/lib/api/errors';
import type { OperatorTask } from '@/lib/api/generated';
import { useOperatorTaskQuery } from '@/lib/api/operator-tasks';
import type { ScreenProps } from '@/lib/navigation/routes';

import { OperatorTaskBody } from './operator-task-body';
import { TaskActionSheet } from './task-action-sheet';
import { type TaskAction, useTaskActions } from './use-task-actions';

function getMainActions({ action_blockers: blockers }: OperatorTask): {
  primary: TaskAction;
  secondary?: TaskAction;
} {
  if (blockers.edit) return { primary: 'duplicate' };
  if (blockers.publish) return { primary: 'edit', secondary: 'duplicate' };
  return { primary: 'publish', secondary: 'edit' };
}

function TaskFooter({ task }: { task: OperatorTask }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useTaskActions();
  const { primary, secondary } = getMainActions(task);
  return (
    <Footer>
      <ButtonRow>
        {secondary && (
          <Button
            variant="secondary"
            label={t(`operatorTasks.actions.${secondary}`)}
            onPress={() => runAction(secondary, task.id)}
          />
        )}
        <Button
          label={t(`operatorTasks.actions.${primary}`)}
          isPending={isPending}
          onPress={() => runAction(primary, task.id)}
        />
      </ButtonRow>
    </Footer>
  );
}

export function OperatorTaskScreen({ route, navigation }: ScreenProps<'OperatorTask'>) {
  const { t } = useTranslation();
  const query = useOperatorTaskQuery(route.params.taskId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isDeleted = hasErrorCode(query.error, 'not_found');
  const actionsButton = (
    <IconButton
      icon={DotsThreeIcon}
      label={t('operatorTasks.actions.more')}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Screen>
      <Header
        title={t('operatorTasks.view.title')}
        action={query.data && !isDeleted && actionsButton}
      />
      {isDeleted ? (
        <EmptyState
          icon={TrashIcon}
          tone="neutral"
          title={t('operatorTasks.view.deletedTitle')}
          action={{ label: t('operatorTasks.view.backToList'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryContent query={query}>
          {(task) => (
            <ScrollBody footer={<TaskFooter task={task} />} onRefresh={query.refetch}>
              <StaleDataBanner query={query} />
              <OperatorTaskBody task={task} />
            </ScrollBody>
          )}
        </QueryContent>
      )}
      <TaskActionSheet
        task={isSheetOpen && !isDeleted ? query.data : undefined}
        onClose={() => setIsSheetOpen(false)}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
