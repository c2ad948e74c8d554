import { useQueryClient } from '@tanstack/react-query';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { TrayIcon } from 'phosphor-react-native/src/icons/Tray';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { mapPageItems, useAssignmentListQuery } from '@/lib/api/assignments';
import type { AssignmentSummary, AssignmentTab } from '@/lib/api/generated';
import { queryRoots } from '@/lib/api/query-keys';
import { TABS_BY_STATUS } from '@/lib/assignments/local-state';
import { useOfflineStore, useQueuedActions } from '@/lib/offline-queue/hooks';

import { AssignmentCard } from './assignment-card';
import { QueuedReportCard } from './queued-report-card';

const EMPTY_STATE_ICONS = {
  active: ClipboardTextIcon,
  reported: HourglassIcon,
  done: SealCheckIcon,
  closed: TrayIcon,
};

interface AssignmentListProps {
  tab: AssignmentTab;
  now: number;
  /** The server's Active tab, with local statuses. */
  heldAssignments: AssignmentSummary[];
  onFindTasks: () => void;
}

/** Cards that only this device knows of come first, and show even if the server's list fails. */
export function AssignmentList({ tab, now, heldAssignments, onFindTasks }: AssignmentListProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { queue } = useOfflineStore();
  const queuedReports = useQueuedActions().filter((action) => action.type === 'report');
  const heldInTab = heldAssignments.filter(({ status }) => TABS_BY_STATUS[status] === tab);
  const queuedIds = queuedReports.map(({ assignment }) => assignment.id);
  // Cancelled or past a deadline on this device, while the server still lists them under Active.
  const locallyEnded =
    tab === 'active' ? [] : heldInTab.filter(({ id }) => !queuedIds.includes(id));
  const locallyPlacedIds = [...queuedIds, ...locallyEnded.map(({ id }) => id)];

  const query = useAssignmentListQuery(tab, (data) =>
    mapPageItems(data, (items) =>
      tab === 'active' ? heldInTab : items.filter(({ id }) => !locallyPlacedIds.includes(id)),
    ),
  );

  const renderCard = (assignment: AssignmentSummary) => (
    <AssignmentCard key={assignment.id} assignment={assignment} now={now} />
  );
  const localCards = [
    ...(tab === 'reported'
      ? queuedReports.map((report) => (
          <QueuedReportCard key={report.assignment.id} report={report} />
        ))
      : []),
    ...locallyEnded.map(renderCard),
  ];

  function refreshAssignments() {
    void queue.flush();
    return queryClient.invalidateQueries({ queryKey: queryRoots.assignments });
  }

  return (
    <PagedList
      query={query}
      renderItem={renderCard}
      header={localCards.length > 0 ? localCards : undefined}
      hasHeaderItems={localCards.length > 0}
      onRefresh={refreshAssignments}
      empty={
        <EmptyState
          icon={EMPTY_STATE_ICONS[tab]}
          title={t(`assignments.list.empty.${tab}.title`)}
          message={t(`assignments.list.empty.${tab}.message`)}
          action={{ label: t('assignments.list.findTasks'), onPress: onFindTasks }}
        />
      }
    />
  );
}
