import { useNavigation } from '@react-navigation/native';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/ui/settings-group';
import { useOpenMyTasks } from '@/hooks/use-open-my-tasks';
import type { DeletionPreconditions } from '@/lib/api/generated';
import { TABS_BY_ACTION_TYPE } from '@/lib/assignments/local-state';
import { formatYen } from '@/lib/format/numbers';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { QueuedAction } from '@/lib/offline-queue/records';

interface DeletionBlockersProps {
  preconditions: DeletionPreconditions;
  pendingAction: QueuedAction | undefined;
}

/** Each row says what blocks the deletion and opens the screen that resolves it. */
export function DeletionBlockers({ preconditions, pendingAction }: DeletionBlockersProps) {
  const { t } = useTranslation();
  const { popTo } = useNavigation<ScreenProps<'DeleteAccount'>['navigation']>();
  const openMyTasks = useOpenMyTasks();
  const { active_assignment_count, open_correction_count, pending_report_count, unpaid_yen } =
    preconditions;

  return (
    <SettingsGroup label={t('accounts.deletion.blockersGroup')}>
      {active_assignment_count > 0 && (
        <SettingsRow
          icon={ClipboardTextIcon}
          tone="warning"
          label={t('accounts.deletion.activeTasks', { count: active_assignment_count })}
          description={t('accounts.deletion.activeTasksRemedy')}
          onPress={() => openMyTasks('active')}
        />
      )}
      {open_correction_count > 0 && (
        <SettingsRow
          icon={ArrowUUpLeftIcon}
          tone="warning"
          label={t('accounts.deletion.openCorrections', { count: open_correction_count })}
          description={t('accounts.deletion.openCorrectionsRemedy')}
          onPress={() => openMyTasks('active')}
        />
      )}
      {pendingAction && (
        <SettingsRow
          icon={CloudArrowUpIcon}
          tone="warning"
          label={t('accounts.queuedItems')}
          description={t('accounts.deletion.queuedItemsRemedy')}
          onPress={() => openMyTasks(TABS_BY_ACTION_TYPE[pendingAction.type])}
        />
      )}
      {pending_report_count > 0 && (
        <SettingsRow
          icon={HourglassIcon}
          tone="warning"
          label={t('accounts.deletion.pendingReports', { count: pending_report_count })}
          description={t('accounts.deletion.pendingReportsRemedy')}
          onPress={() => openMyTasks('reported')}
        />
      )}
      {unpaid_yen > 0 && (
        <SettingsRow
          icon={WalletIcon}
          tone="warning"
          label={t('accounts.deletion.unpaid', { amount: formatYen(unpaid_yen) })}
          description={t('accounts.deletion.unpaidRemedy')}
          onPress={() => popTo('WorkerTabs', { screen: 'Earnings' })}
        />
      )}
    </SettingsGroup>
  );
}
