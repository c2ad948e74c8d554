import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TaskCard } from '@/components/tasks/task-card';
import { Column, Row } from '@/components/ui/layout';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { LoadingState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { countTasks, type TaskSearchQuery, type TaskSearchResult } from '@/lib/api/tasks';
import { formatInteger } from '@/lib/format/numbers';
import { computeDistanceMeters, type Position } from '@/lib/geo/distance';
import { sizes, spacing } from '@/lib/theme';

interface TaskListProps {
  search: TaskSearchQuery;
  userPosition: Position | undefined;
  searchCenter: Position;
  notice: ReactNode;
  empty: ReactElement | null;
}

export function TaskList({ search, userPosition, searchCenter, notice, empty }: TaskListProps) {
  const navigation = useNavigation();
  const result = search.isSearching ? undefined : search.result;
  const items = (result?.tasks ?? [])
    .map((task) => ({
      task,
      distanceMeters: computeDistanceMeters(userPosition ?? searchCenter, task),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);

  return (
    <FlashList
      data={items}
      keyExtractor={({ task }) => task.id}
      renderItem={({ item: { task, distanceMeters } }) => (
        <View style={styles.item}>
          <TaskCard
            task={task}
            distanceMeters={distanceMeters}
            onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
          />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={search.refetch} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column style={styles.item}>
          {notice}
          {result && items.length > 0 && (
            <ListSummary result={result} hasUserPosition={userPosition !== undefined} />
          )}
        </Column>
      }
      ListEmptyComponent={search.isSearching ? <LoadingState /> : empty}
    />
  );
}

function ListSummary({
  result,
  hasUserPosition,
}: {
  result: TaskSearchResult;
  hasUserPosition: boolean;
}) {
  const { t } = useTranslation();
  const count = countTasks(result);
  return (
    <Column gap="xs">
      <Row isSpread isWrapping>
        <Text role="heading" variant="cardTitle">
          {t('map.taskCount', { count, total: formatInteger(count) })}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {t(hasUserPosition ? 'map.nearestFirst' : 'map.nearestToCenterFirst')}
        </Text>
      </Row>
      {count > result.tasks.length && (
        <Text variant="metadata" color="textSecondary">
          {t('map.listTruncated', { count: result.tasks.length })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The last card scrolls clear of the floating button.
  content: { flexGrow: 1, paddingBottom: sizes.control + spacing.xxxl },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
