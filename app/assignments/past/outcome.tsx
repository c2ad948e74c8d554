import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useTranslation } from 'react-i18next';

import { SupportLink } from '@/components/support/support-link';
import { Banner } from '@/components/ui/banner';
import { Column } from '@/components/ui/layout';
import type { AssignmentDetail } from '@/lib/api/generated';
import { getCorrectionLapseTime } from '@/lib/assignments/history';
import { formatYen } from '@/lib/format/numbers';
import { useQueuedActions } from '@/lib/offline-queue/hooks';
import { findAction } from '@/lib/offline-queue/records';

const OUTCOME_TONES = {
  reported: 'info',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  expired: 'warning',
} as const;

export function Outcome({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const isCancellationQueued =
    findAction(useQueuedActions(), assignment.id, 'cancel') !== undefined;
  const { status, review_reason: reason } = assignment;
  if (status === 'active' || status === 'correction_requested') return null;

  const messages = [
    status === 'rejected' && reason && t('assignments.list.reason', { reason }),
    status === 'reported' && getCorrectionLapseTime(assignment) && t('workerCorrections.lapsed'),
    t(`assignments.past.outcomes.${status}.message`, { reward: formatYen(assignment.reward_yen) }),
    isCancellationQueued && t('assignments.queue.cancellationWaiting'),
  ];
  return (
    <Column gap="xs">
      <Banner
        tone={OUTCOME_TONES[status]}
        icon={status === 'reported' ? HourglassIcon : undefined}
        title={t(`assignments.past.outcomes.${status}.title`)}
        message={messages.filter(Boolean).join('\n')}
      />
      {(status === 'rejected' || status === 'expired') && <SupportLink />}
    </Column>
  );
}
