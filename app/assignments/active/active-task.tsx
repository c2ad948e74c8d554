import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useTranslation } from 'react-i18next';

import { SupportLink } from '@/components/support/support-link';
import { RequiredEquipment } from '@/components/tasks/required-equipment';
import { IconText } from '@/components/ui/icon-text';
import { Column } from '@/components/ui/layout';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScrollBody } from '@/components/ui/screen';
import type { AssignmentDetail } from '@/lib/api/generated';
import { getOpenCorrection, getReportDeadline } from '@/lib/assignments/corrections';
import { formatDate } from '@/lib/format/dates';

import { AssignmentHeading } from '../assignment-heading';
import { CorrectionRequestCard } from '../correction/correction-request-card';
import { DraftPhotos } from '../draft-photos';
import { ActiveTaskFooter } from './active-task-footer';
import { AddressCard } from './address-card';
import { CancelButton } from './cancel-button';
import { Countdown } from './countdown';
import { ManualTimeline } from './manual-timeline';
import { OfflineCopyStatus } from './offline-copy-status';
import { TermsLink } from '../terms/terms-link';

export function ActiveTask({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const isCorrection = getOpenCorrection(assignment) !== null;
  return (
    <ScrollBody footer={<ActiveTaskFooter assignment={assignment} />}>
      <Column gap="lg">
        <OfflineBanner message={t('assignments.active.offline')} />
        <AssignmentHeading assignment={assignment}>
          {assignment.started_at && !isCorrection && (
            <IconText
              icon={PlayIcon}
              text={t('assignments.active.startedAt', {
                time: formatDate(assignment.started_at, 'time'),
              })}
            />
          )}
        </AssignmentHeading>
        <Column>
          <Countdown deadline={getReportDeadline(assignment)} isCorrection={isCorrection} />
          <CorrectionRequestCard assignment={assignment} />
          <RequiredEquipment items={assignment.required_equipment} />
          <AddressCard assignment={assignment} />
          <OfflineCopyStatus assignmentId={assignment.id} />
        </Column>
      </Column>
      <ManualTimeline assignment={assignment} />
      <DraftPhotos assignment={assignment} />
      <TermsLink assignmentId={assignment.id} />
      <Column gap="xs">
        <SupportLink />
        {!isCorrection && <CancelButton assignment={assignment} />}
      </Column>
    </ScrollBody>
  );
}
