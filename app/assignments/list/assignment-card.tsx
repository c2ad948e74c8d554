import { useNavigation } from '@react-navigation/native';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useTranslation } from 'react-i18next';

import { AssignmentStatusBadge } from '@/components/assignments/assignment-status-badge';
import { TaskCard } from '@/components/tasks/task-card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { AssignmentSummary } from '@/lib/api/generated';
import { getOpenCorrection, getReportDeadline, isReportDue } from '@/lib/assignments/corrections';
import { listAssignmentEvents } from '@/lib/assignments/history';
import { getTimeLeftTone } from '@/lib/assignments/time-left';
import { formatDate, formatMinutes, MINUTE_MS } from '@/lib/format/dates';
import { useQueuedActions } from '@/lib/offline-queue/hooks';
import { findAction } from '@/lib/offline-queue/records';

import { StageBar } from './stage-bar';

export function AssignmentCard({
  assignment,
  now,
}: {
  assignment: AssignmentSummary;
  now: number;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCancellationQueued =
    findAction(useQueuedActions(), assignment.id, 'cancel') !== undefined;
  const { id, status } = assignment;
  const isActive = isReportDue(assignment);
  const deadline = getReportDeadline(assignment);
  const reason =
    status === 'rejected' ? assignment.review_reason : getOpenCorrection(assignment)?.reason;
  const timeLeftMs = Date.parse(deadline) - now;
  const lastEvent = listAssignmentEvents(assignment).at(-1);

  const timeLeftText =
    isActive &&
    t('assignments.list.timeLeft', {
      duration: formatMinutes(Math.max(1, Math.floor(timeLeftMs / MINUTE_MS))),
    });
  const dateText = isActive
    ? t('assignments.list.dueAt', { time: formatDate(deadline, 'dayAndTime') })
    : lastEvent &&
      t('assignments.list.eventAt', {
        event: t(`assignments.past.events.${lastEvent.name}`),
        time: formatDate(lastEvent.time, 'dayAndTime'),
      });
  const reasonText = reason && t('assignments.list.reason', { reason });
  const queueText = isCancellationQueued && t('assignments.queue.cancellationWaiting');

  return (
    <TaskCard
      task={assignment}
      badge={<AssignmentStatusBadge status={status} />}
      statusLabel={[
        t(`common.assignmentStatus.${status}`),
        timeLeftText,
        dateText,
        reasonText,
        queueText,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate(isActive ? 'ActiveTask' : 'AssignmentDetail', { assignmentId: id })
      }
    >
      <Column gap="sm">
        <StageBar assignment={assignment} />
        <Row isSpread isWrapping>
          {timeLeftText && (
            <IconText icon={TimerIcon} color={getTimeLeftTone(timeLeftMs)} text={timeLeftText} />
          )}
          <Text variant="metadata" color="textSecondary">
            {dateText}
          </Text>
        </Row>
        {reasonText ? (
          <Text
            variant="metadata"
            color={status === 'rejected' ? 'danger' : 'warning'}
            numberOfLines={3}
          >
            {reasonText}
          </Text>
        ) : null}
        {queueText && (
          <Text variant="metadata" color="warning">
            {queueText}
          </Text>
        )}
      </Column>
    </TaskCard>
  );
}
