import { useFocusEffect } from '@react-navigation/native';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/screen';
import { useUserLocation } from '@/hooks/use-user-location';
import { useMe } from '@/lib/api/me';
import { useTaskSearchQuery } from '@/lib/api/tasks';
import { getBoundsCenter } from '@/lib/geo/bounds';
import { playSelectionHaptic } from '@/lib/haptics';
import {
  type NamedPosition,
  updateMapPreferences,
  useMapPreferences,
  useRestoreMapPreferences,
} from '@/lib/map/preferences-store';
import { colors, radii, readableColumn, spacing } from '@/lib/theme';

import { EmptyResult } from './empty-result';
import { FloatingButton } from './floating-button';
import { MapControls } from './map-controls';
import { MapHeader } from './map-header';
import { MapNotice } from './map-notice';
import { RoutePlannerEntry } from './route-planner-entry';
import { SelectedTasks } from './selected-tasks';
import { TaskList } from './task-list';
import { TaskMap } from './task-map';
import { useLiveTaskResults } from './use-live-task-results';
import { useMapCamera } from './use-map-camera';

export function MapScreen() {
  const isRestored = useRestoreMapPreferences(useMe().id);
  return <Screen>{isRestored && <MapContent />}</Screen>;
}

/** Android's back button returns from the list to the map. */
function useListToggle() {
  const [isListShown, setIsListShown] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!isListShown) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsListShown(false);
        return true;
      });
      return () => subscription.remove();
    }, [isListShown]),
  );
  return { isListShown, toggleList: () => setIsListShown(!isListShown) };
}

function MapContent() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { filters, lastSearchArea } = useMapPreferences();
  const location = useUserLocation();
  const camera = useMapCamera(location.position);
  const search = useTaskSearchQuery(camera.searchBounds, filters);
  useLiveTaskResults(camera.searchBounds, search.result);
  const { isListShown, toggleList } = useListToggle();
  const [selectedTaskIds, setSelectedTaskIds] = useState<string[]>([]);
  const selectedTasks = selectedTaskIds.flatMap(
    (taskId) => search.result?.tasks.find(({ id }) => id === taskId) ?? [],
  );
  const hasTasks = Boolean(search.result?.tasks.length);

  function selectTasks(taskIds: string[]) {
    if (taskIds.length > 0) playSelectionHaptic();
    camera.stopFollowingUser();
    setSelectedTaskIds(taskIds);
  }

  function moveTo(destination: NamedPosition, radiusMeters?: number) {
    setSelectedTaskIds([]);
    camera.moveTo(destination, radiusMeters);
  }

  function locateUser() {
    setSelectedTaskIds([]);
    updateMapPreferences({ isLocationNoticeDismissed: false });
    camera.followUser();
    void location.requestLocation();
  }

  function renderEmptyResult(layout: 'card' | 'page') {
    if (!search.isCurrent || search.result?.tasks.length !== 0) return null;
    return (
      <EmptyResult
        layout={layout}
        isEmptiedByFilters={search.result.isEmptiedByFilters}
        onWidenSearch={camera.widenSearch}
      />
    );
  }

  const notice = (
    <MapNotice search={search} locationProblem={location.problem} onLocate={locateUser} />
  );

  return (
    <>
      <View aria-hidden={isListShown} style={StyleSheet.absoluteFill}>
        <TaskMap
          camera={camera}
          result={search.result}
          userPosition={location.position}
          selectedTaskIds={selectedTaskIds}
          onSelect={selectTasks}
        />
      </View>
      {isListShown && <View style={styles.listBackground} />}
      <View style={[styles.overlay, { paddingTop: top + spacing.md }]}>
        <MapHeader mapCenter={getBoundsCenter(camera.visibleBounds)} onMove={moveTo} />
        {isListShown ? (
          <TaskList
            search={search}
            userPosition={location.position}
            searchCenter={lastSearchArea}
            notice={notice}
            empty={renderEmptyResult('page')}
          />
        ) : (
          <View style={styles.notices}>
            <ScrollView alwaysBounceVertical={false} style={styles.noticeScroller}>
              {notice}
            </ScrollView>
            {(camera.hasLeftSearchArea || search.isSearching) && (
              <FloatingButton
                icon={ArrowClockwiseIcon}
                label={t(search.isSearching ? 'map.searching' : 'map.searchArea')}
                isPending={search.isSearching}
                onPress={camera.searchVisibleArea}
              />
            )}
          </View>
        )}
        <View style={[styles.bottom, isListShown && styles.floatingBottom]}>
          <MapControls
            result={search.result}
            hasUserPosition={location.position !== undefined}
            isListShown={isListShown}
            onToggleList={toggleList}
            onLocate={locateUser}
          />
          {!isListShown && selectedTasks.length > 0 && (
            <SelectedTasks
              key={selectedTaskIds[0]}
              tasks={selectedTasks}
              userPosition={location.position}
            />
          )}
          {!isListShown && hasTasks && selectedTasks.length === 0 && <RoutePlannerEntry />}
          {!isListShown && !camera.hasLeftSearchArea && renderEmptyResult('card')}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  listBackground: { position: 'absolute', inset: 0, backgroundColor: colors.screen },
  overlay: { ...readableColumn, flex: 1, pointerEvents: 'box-none' },
  notices: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  noticeScroller: { flexGrow: 0, borderRadius: radii.button },
  // The bottom padding leaves Google's logo uncovered, as its terms require.
  bottom: { gap: spacing.md, paddingBottom: spacing.xxxl, pointerEvents: 'box-none' },
  floatingBottom: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
