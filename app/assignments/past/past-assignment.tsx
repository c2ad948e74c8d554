import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';

import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column } from '@/components/ui/layout';
import { StaleDataBanner } from '@/components/ui/query-content';
import { ScrollBody } from '@/components/ui/screen';
import { useAssignmentQuery } from '@/lib/api/assignments';
import type { AssignmentDetail } from '@/lib/api/generated';
import { useQueuedActions } from '@/lib/offline-queue/hooks';
import { findAction } from '@/lib/offline-queue/records';

import { AssignmentHeading } from '../assignment-heading';
import { RefusedReportActions } from '../refused-report-actions';
import { SendStatus } from '../send-status';
import { AssignmentHistory } from './assignment-history';
import { NextStepFooter } from './next-step-footer';
import { Outcome } from './outcome';
import { ReportSummary } from './report-summary';
import { TermsLink } from '../terms/terms-link';

/** An assignment that has been reported, cancelled or has expired. */
export function PastAssignment({ assignment }: { assignment: AssignmentDetail }) {
  const query = useAssignmentQuery(assignment.id);
  const queuedReport = findAction(useQueuedActions(), assignment.id, 'report');
  const hasNextStep = !queuedReport && assignment.status !== 'reported';

  return (
    <ScrollBody
      onRefresh={query.refetch}
      footer={hasNextStep ? <NextStepFooter status={assignment.status} /> : undefined}
    >
      <Column gap="lg">
        {!queuedReport && <StaleDataBanner query={query} />}
        <AssignmentHeading assignment={assignment}>
          <IconText icon={MapPinIcon} text={assignment.address} />
        </AssignmentHeading>
        {queuedReport ? (
          <Card>
            <SendStatus report={queuedReport} />
            {queuedReport.refusal && <RefusedReportActions report={queuedReport} />}
          </Card>
        ) : (
          <Outcome assignment={assignment} />
        )}
      </Column>
      <AssignmentHistory assignment={assignment} queuedAt={queuedReport?.createdAt} />
      <ReportSummary assignment={assignment} queuedReport={queuedReport} />
      <TermsLink assignmentId={assignment.id} />
    </ScrollBody>
  );
}
