import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Footer } from '@/components/ui/footer';
import { getErrorMessage } from '@/lib/api/errors';
import type { OperatorTaskSummary } from '@/lib/api/generated';
import type { useSeriesWithdrawalMutation } from '@/lib/api/task-series';

interface SeriesFooterProps {
  /** The task whose content the editor starts from. */
  templateTask: OperatorTaskSummary;
  openTaskCount: number;
  withdrawal: ReturnType<typeof useSeriesWithdrawalMutation>;
}

export function SeriesFooter({ templateTask, openTaskCount, withdrawal }: SeriesFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const openEditor = (mode: 'editSeries' | 'duplicate') =>
    navigation.navigate('TaskEditor', { taskId: templateTask.id, mode });

  function openDialog() {
    withdrawal.reset();
    setIsConfirming(true);
  }

  return (
    <>
      {openTaskCount === 0 ? (
        <Footer hint={t('series.noOpenDates')}>
          <Button label={t('series.repeatAgain')} onPress={() => openEditor('duplicate')} />
        </Footer>
      ) : (
        <Footer>
          <Button label={t('series.edit.action')} onPress={() => openEditor('editSeries')} />
          <Button variant="secondary" label={t('series.withdraw.action')} onPress={openDialog} />
        </Footer>
      )}
      <Dialog
        isOpen={isConfirming}
        isDestructive
        isPending={withdrawal.isPending}
        title={t('series.withdraw.title')}
        message={t('series.withdraw.message')}
        error={withdrawal.error ? getErrorMessage(withdrawal.error) : undefined}
        confirmLabel={t('operatorTasks.actions.withdraw')}
        onConfirm={() => withdrawal.mutate(undefined, { onSuccess: closeDialog })}
        onClose={closeDialog}
      />
    </>
  );
}
