import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Footer } from '@/components/ui/footer';
import { getErrorMessage } from '@/lib/api/errors';
import type { OperatorTaskSummary, TaskSeriesChange } from '@/lib/api/generated';
import { useSeriesWithdrawalMutation } from '@/lib/api/task-series';

import { formatSkippedDates } from './skipped-tasks';

function WithdrawalResult({ change }: { change: TaskSeriesChange }) {
  const { t } = useTranslation();
  const dates = formatSkippedDates(change.skipped_tasks);
  return (
    <Banner
      tone={dates ? 'warning' : 'success'}
      title={t('series.withdraw.done')}
      message={dates && t('series.withdraw.skipped', { dates })}
    />
  );
}

interface SeriesFooterProps {
  seriesId: string;
  /** The task whose content the editor starts from. */
  templateTask: OperatorTaskSummary;
  openTaskCount: number;
}

export function SeriesFooter({ seriesId, templateTask, openTaskCount }: SeriesFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const withdrawal = useSeriesWithdrawalMutation(seriesId);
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
      <Footer hint={openTaskCount === 0 && !withdrawal.data ? t('series.noOpenDates') : undefined}>
        {withdrawal.data && <WithdrawalResult change={withdrawal.data} />}
        {openTaskCount === 0 ? (
          <Button label={t('series.repeatAgain')} onPress={() => openEditor('duplicate')} />
        ) : (
          <>
            <Button label={t('series.edit.action')} onPress={() => openEditor('editSeries')} />
            <Button variant="secondary" label={t('series.withdraw.action')} onPress={openDialog} />
          </>
        )}
      </Footer>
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
