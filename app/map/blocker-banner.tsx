import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { formatDate } from '@/lib/format/dates';
import type { ApplyBlocker } from '@/lib/map/apply-blocker';

const OPEN_ID_UPLOAD = StackActions.push('IdUpload');
const OPEN_MAP = StackActions.popTo('WorkerTabs', { screen: 'Map' });

function buildMyTasksAction(tab?: 'active') {
  return StackActions.popTo('WorkerTabs', { screen: 'MyTasks', params: { tab } });
}

const REMEDIES = {
  queued: { tone: 'info', label: 'myTasks', navigationAction: buildMyTasksAction() },
  taken: { tone: 'neutral', label: 'otherTasks', navigationAction: OPEN_MAP },
  ended: { tone: 'neutral', label: 'otherTasks', navigationAction: OPEN_MAP },
  notStarted: { tone: 'info', label: 'otherTasks', navigationAction: OPEN_MAP },
  offline: { tone: 'warning', label: 'reconnect', navigationAction: null },
  identityMissing: { tone: 'accent', label: 'submitId', navigationAction: OPEN_ID_UPLOAD },
  identityPending: { tone: 'info', label: 'viewId', navigationAction: OPEN_ID_UPLOAD },
  identityRejected: { tone: 'danger', label: 'resubmitId', navigationAction: OPEN_ID_UPLOAD },
  activeLimit: {
    tone: 'warning',
    label: 'myTasks',
    navigationAction: buildMyTasksAction('active'),
  },
} as const satisfies Record<ApplyBlocker, unknown>;

interface BlockerBannerProps {
  blocker: ApplyBlocker;
  availableFrom?: string;
  onReconnect: () => void;
}

/** Why Apply is disabled, with the remedy. */
export function BlockerBanner({ blocker, availableFrom, onReconnect }: BlockerBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone, label, navigationAction } = REMEDIES[blocker];
  const time = availableFrom && formatDate(availableFrom, 'dayAndTime');
  return (
    <Banner
      tone={tone}
      title={t(`tasks.blocker.${blocker}`, { time })}
      action={{
        label: t(`tasks.remedy.${label}`),
        onPress: () => (navigationAction ? navigation.dispatch(navigationAction) : onReconnect()),
      }}
    />
  );
}
