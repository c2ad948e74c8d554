import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { TaskCluster, TaskSummary } from '@/lib/api/generated';
import type { TaskSearchResult } from '@/lib/api/tasks';
import { useDevice } from '@/lib/device/context';
import type { MapMarker } from '@/lib/device/map';
import { formatYen } from '@/lib/format/numbers';
import { getBoundsRadiusMeters } from '@/lib/geo/bounds';
import type { Position } from '@/lib/geo/distance';
import {
  getGroupRadiusMeters,
  groupIntoMarkers,
  isSelectableGroup,
  type MarkerGroup,
} from '@/lib/map/marker-groups';

import { ClusterPin, RewardPin, UserDot } from './pins';
import type { MapCamera } from './use-map-camera';

const SERVER_CLUSTER_ZOOM_FACTOR = 3;
const GROUP_PADDING_FACTOR = 1.6;
const MIN_RADIUS_METERS = 40;
const Z_INDEXES = { user: 0, task: 1, selectedTask: 2 };

interface TaskMapProps {
  camera: MapCamera;
  result: TaskSearchResult | undefined;
  userPosition: Position | undefined;
  selectedTaskIds: string[];
  onSelect: (taskIds: string[]) => void;
}

/** The best reward leads its group. The order is total, so groups are stable across searches. */
function compareByReward(first: TaskSummary, second: TaskSummary): number {
  return second.reward_yen - first.reward_yen || (first.id < second.id ? -1 : 1);
}

export function TaskMap({ camera, result, userPosition, selectedTaskIds, onSelect }: TaskMapProps) {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const { width } = useWindowDimensions();

  function buildClusterMarker(
    { lat, lng }: Position,
    count: number,
    radiusMeters: number,
  ): MapMarker {
    return {
      id: `cluster/${lat}/${lng}/${count}`,
      position: { lat, lng },
      anchor: 'center',
      zIndex: Z_INDEXES.task,
      content: <ClusterPin count={count} />,
      accessibilityLabel: t('map.marker.cluster', { count }),
      onPress() {
        onSelect([]);
        camera.moveTo({ lat, lng, name: null }, Math.max(MIN_RADIUS_METERS, radiusMeters));
      },
    };
  }

  function buildServerClusterMarker(group: MarkerGroup<TaskCluster>): MapMarker {
    const count = group.reduce((total, cluster) => total + cluster.count, 0);
    return buildClusterMarker(
      group[0],
      count,
      getBoundsRadiusMeters(camera.visibleBounds) / SERVER_CLUSTER_ZOOM_FACTOR,
    );
  }

  function buildTaskMarker(group: MarkerGroup<TaskSummary>): MapMarker {
    const [task, ...otherTasks] = group;
    if (!isSelectableGroup(group)) {
      return buildClusterMarker(
        task,
        group.length,
        getGroupRadiusMeters(group) * GROUP_PADDING_FACTOR,
      );
    }
    const isSelected = selectedTaskIds.includes(task.id);
    const reward = formatYen(task.reward_yen);
    return {
      id: `task/${task.id}/${task.category}/${reward}/${group.length}/${isSelected}`,
      position: task,
      anchor: 'bottom',
      zIndex: isSelected ? Z_INDEXES.selectedTask : Z_INDEXES.task,
      content: <RewardPin task={task} otherCount={otherTasks.length} isSelected={isSelected} />,
      accessibilityLabel:
        otherTasks.length > 0
          ? t('map.marker.group', { count: group.length, reward })
          : t('map.marker.task', { reward, title: task.title }),
      onPress: () => onSelect(group.map(({ id }) => id)),
    };
  }

  function buildResultMarkers({ tasks, clusters }: TaskSearchResult): MapMarker[] {
    if (clusters) {
      const largestFirst = [...clusters].sort((first, second) => second.count - first.count);
      return groupIntoMarkers(largestFirst, camera.visibleBounds, width).map(
        buildServerClusterMarker,
      );
    }
    return groupIntoMarkers([...tasks].sort(compareByReward), camera.visibleBounds, width).map(
      buildTaskMarker,
    );
  }

  const markers = result ? buildResultMarkers(result) : [];
  if (userPosition) {
    markers.push({
      id: 'user',
      position: userPosition,
      anchor: 'center',
      zIndex: Z_INDEXES.user,
      content: <UserDot />,
      accessibilityLabel: t('map.userPosition'),
    });
  }

  return (
    <MapView
      accessibilityLabel={t('map.label')}
      targetBounds={camera.targetBounds}
      markers={markers}
      onBoundsChange={camera.recordBounds}
      onPress={() => onSelect([])}
    />
  );
}
