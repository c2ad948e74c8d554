import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useOpenMyTasks } from '@/hooks/use-open-my-tasks';
import type { AssignmentTab } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import type { ApplyBlocker } from '@/lib/map/apply-blocker';

const REMEDIES = {
  queued: { tone: 'info', remedy: 'myTasks' },
  taken: { tone: 'neutral', remedy: 'otherTasks' },
  ended: { tone: 'neutral', remedy: 'otherTasks' },
  notStarted: { tone: 'info', remedy: 'otherTasks' },
  offline: { tone: 'warning', remedy: 'reconnect' },
  identityMissing: { tone: 'accent', remedy: 'submitId' },
  identityPending: { tone: 'info', remedy: 'viewId' },
  identityRejected: { tone: 'danger', remedy: 'resubmitId' },
  activeLimit: { tone: 'warning', remedy: 'myTasks' },
} as const satisfies Record<ApplyBlocker, unknown>;

interface BlockerBannerProps {
  blocker: ApplyBlocker;
  availableFrom?: string;
  /** The tab that lists the blocking assignment. */
  myTasksTab?: AssignmentTab;
  onReconnect: () => void;
}

/** Why Apply is disabled, with the remedy. */
export function BlockerBanner({
  blocker,
  availableFrom,
  myTasksTab = 'active',
  onReconnect,
}: BlockerBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMyTasks = useOpenMyTasks();
  const openIdUpload = () => navigation.dispatch(StackActions.push('IdUpload'));
  const handlers = {
    myTasks: () => openMyTasks(myTasksTab),
    otherTasks: () => navigation.dispatch(StackActions.popTo('WorkerTabs', { screen: 'Map' })),
    reconnect: () => onReconnect(),
    submitId: openIdUpload,
    viewId: openIdUpload,
    resubmitId: openIdUpload,
  };
  const { tone, remedy } = REMEDIES[blocker];
  const time = availableFrom && formatDate(availableFrom, 'dayAndTime');
  return (
    <Banner
      tone={tone}
      title={t(`tasks.blocker.${blocker}`, { time })}
      action={{ label: t(`tasks.remedy.${remedy}`), onPress: handlers[remedy] }}
    />
  );
}
