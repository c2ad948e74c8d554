import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PageHeader } from '@/components/ui/header';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { EmptyState } from '@/components/ui/states';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { OperatorTaskSummary } from '@/lib/api/generated';
import { useOperatorTasksQuery } from '@/lib/api/operator-tasks';

import { AttentionTiles } from './attention-tiles';
import { OperatorTaskCard } from './operator-task-card';
import { OverdueWarnings } from './overdue-warnings';
import { type StatusSegment, StatusSegments } from './status-segments';
import { TaskActionSheet } from './task-action-sheet';

const SEARCH_DELAY_MS = 300;

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [segment, setSegment] = useState<StatusSegment>('all');
  const [typedText, setTypedText] = useState('');
  const [selectedTask, setSelectedTask] = useState<OperatorTaskSummary>();
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const query = useOperatorTasksQuery(segment === 'all' ? undefined : segment, searchText);
  const isFiltered = segment !== 'all' || searchText !== '';
  // The sheet follows live updates, and stays open if its task leaves the filtered list.
  const sheetTask =
    query.data?.pages.flatMap((page) => page.items).find(({ id }) => id === selectedTask?.id) ??
    selectedTask;

  function clearFilters() {
    setSegment('all');
    setTypedText('');
  }

  function openActions(task: OperatorTaskSummary) {
    Keyboard.dismiss();
    setSelectedTask(task);
  }

  const empty = isFiltered ? (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t('operatorTasks.empty.filteredTitle')}
      message={t('operatorTasks.empty.filteredMessage')}
      action={{ label: t('operatorTasks.empty.showAll'), onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon={BuildingsIcon}
      title={t('operatorTasks.empty.title')}
      message={t('operatorTasks.empty.message')}
      action={{
        label: t('operatorTasks.empty.create'),
        onPress: () => navigation.navigate('TaskEditor'),
      }}
    />
  );

  return (
    <Screen>
      <PageHeader title={t('operatorTasks.title')}>
        <SearchInput
          label={t('operatorTasks.search')}
          value={typedText}
          onChangeText={setTypedText}
        />
        <StatusSegments value={segment} onChange={setSegment} />
      </PageHeader>
      <PagedList
        // A new filter starts at the top of the list.
        key={`${segment}:${searchText}`}
        query={query}
        header={
          !isFiltered && (
            <>
              <OverdueWarnings />
              <AttentionTiles onFilter={setSegment} />
            </>
          )
        }
        empty={empty}
        renderItem={(task) => (
          <OperatorTaskCard task={task} onOpenActions={() => openActions(task)} />
        )}
        onRefresh={() => queryClient.invalidateQueries()}
      />
      <TaskActionSheet task={sheetTask} onClose={() => setSelectedTask(undefined)} />
    </Screen>
  );
}
