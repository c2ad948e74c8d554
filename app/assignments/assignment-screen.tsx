import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { useAssignmentQuery } from '@/lib/api/assignments';
import type { AssignmentDetail } from '@/lib/api/generated';
import type { ScreenProps } from '@/lib/navigation/routes';

import { ActiveTask } from './active/active-task';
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
  const isActive = assignment.status === 'active';
  return (
    <>
      <Header title={t(isActive ? 'assignments.active.title' : 'assignments.past.title')} />
      {isActive ? (
        <ActiveTask assignment={assignment} />
      ) : (
        <PastAssignment assignment={assignment} />
      )}
    </>
  );
}
