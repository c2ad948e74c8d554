import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { useAssignmentQuery } from '@/lib/api/assignments';
import type { AssignmentDetail } from '@/lib/api/generated';
import { getOpenCorrection, isReportDue } from '@/lib/assignments/corrections';
import type { ScreenProps } from '@/lib/navigation/routes';

import { ActiveTask } from './active/active-task';
import { useCorrectionDraft } from './correction/use-correction-draft';
import { PastAssignment } from './past/past-assignment';
import { useLocalAssignment } from './use-local-assignment';

/** Serves both routes, because an assignment can end while it is on screen. */
export function AssignmentScreen({ route }: ScreenProps<'ActiveTask' | 'AssignmentDetail'>) {
  const { t } = useTranslation();
  const query = useAssignmentQuery(route.params.assignmentId);
  return (
    <Screen>
      {!query.data && (
        <Header
          title={t(
            route.name === 'ActiveTask' ? 'assignments.active.title' : 'assignments.past.title',
          )}
        />
      )}
      <QueryContent query={query}>
        {(assignment) => <AssignmentContent serverAssignment={assignment} />}
      </QueryContent>
    </Screen>
  );
}

function AssignmentContent({ serverAssignment }: { serverAssignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const assignment = useLocalAssignment(serverAssignment);
  useCorrectionDraft(assignment);
  if (!isReportDue(assignment)) {
    return (
      <>
        <Header title={t('assignments.past.title')} />
        <PastAssignment assignment={assignment} />
      </>
    );
  }
  return (
    <>
      <Header
        title={t(
          getOpenCorrection(assignment) ? 'workerCorrections.title' : 'assignments.active.title',
        )}
      />
      <ActiveTask assignment={assignment} />
    </>
  );
}
