import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AssignmentStatusBadge } from '@/components/assignments/assignment-status-badge';
import { Button } from '@/components/ui/button';
import { Card, DividedCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { TaskAssignmentRecord } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';
import { spacing } from '@/lib/theme';

function AssignmentRow({ assignment }: { assignment: TaskAssignmentRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, report_id: reportId, cancel_reason: cancelReason } = assignment;
  const describeTime = (event: 'appliedAt' | 'deadlineAt' | 'cancelledAt', time: string) =>
    t(`operatorTasks.view.${event}`, { date: formatDate(time, 'dayAndTime') });
  const lines = [
    `${describeTime('appliedAt', assignment.applied_at)} · ${formatYen(assignment.reward_yen)}`,
    (status === 'active' || status === 'expired') &&
      describeTime('deadlineAt', assignment.deadline_at),
    assignment.cancelled_at && describeTime('cancelledAt', assignment.cancelled_at),
  ];

  return (
    <Column gap="sm" style={styles.row}>
      <Row>
        <Text variant="label" style={styles.name}>
          {assignment.worker_name ?? t('operatorTasks.view.deletedWorker')}
        </Text>
        <AssignmentStatusBadge status={status} />
      </Row>
      <Text variant="metadata" color="textSecondary">
        {lines.filter(Boolean).join('\n')}
      </Text>
      {cancelReason && (
        <Text>
          {t('correctionReview.cancelReason', { reason: t(`common.cancelReason.${cancelReason}`) })}
        </Text>
      )}
      {reportId && (
        <Button
          isCompact
          variant="secondary"
          label={t('operatorTasks.view.openReport')}
          onPress={() => navigation.navigate('ReportReview', { reportId })}
        />
      )}
    </Column>
  );
}

export function AssignmentHistory({ assignments }: { assignments: TaskAssignmentRecord[] }) {
  const { t } = useTranslation();
  if (assignments.length === 0) {
    return (
      <Card>
        <Text color="textSecondary">{t('operatorTasks.view.noHistory')}</Text>
      </Card>
    );
  }
  return (
    <DividedCard>
      {assignments.map((assignment) => (
        <AssignmentRow key={assignment.id} assignment={assignment} />
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  name: { flex: 1 },
});
