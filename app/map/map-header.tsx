import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { countActiveFilters } from '@/lib/api/tasks';
import type { Position } from '@/lib/geo/distance';
import {
  type NamedPosition,
  SAVED_LOCATION_KINDS,
  type SavedLocationKind,
  updateMapPreferences,
  useMapPreferences,
} from '@/lib/map/preferences-store';
import { colors, floatingShadow, radii, sizes, spacing } from '@/lib/theme';

import { FILTER_NAMES, FilterSheet, formatFilter } from './filter-sheet';
import { MapPlaceSearch, SAVED_LOCATION_ICONS } from './map-place-search';

interface MapHeaderProps {
  mapCenter: Position;
  onMove: (destination: NamedPosition, radiusMeters?: number) => void;
}

/** The place search box, the filter button, and chips for the filters and the saved locations. */
export function MapHeader({ mapCenter, onMove }: MapHeaderProps) {
  const { t } = useTranslation();
  const { filters, lastSearchArea, savedLocations } = useMapPreferences();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [placeSearch, setPlaceSearch] = useState<{ kindToSave?: SavedLocationKind }>();
  const filterCount = countActiveFilters(filters);

  function openSavedLocation(kind: SavedLocationKind) {
    const savedLocation = savedLocations[kind];
    if (savedLocation) onMove(savedLocation);
    else setPlaceSearch({ kindToSave: kind });
  }

  return (
    <View style={styles.header}>
      <Row style={styles.searchRow}>
        <Touchable
          label={t('map.searchLabel')}
          aria-valuetext={lastSearchArea.name ?? undefined}
          onPress={() => setPlaceSearch({})}
          style={styles.searchBox}
        >
          <MagnifyingGlassIcon size={20} weight="bold" color={colors.accent} />
          <Text
            variant="control"
            color={lastSearchArea.name ? 'text' : 'placeholder'}
            numberOfLines={1}
            style={styles.searchText}
          >
            {lastSearchArea.name ?? t('map.searchPlaceholder')}
          </Text>
        </Touchable>
        <IconButton
          isFloating
          icon={SlidersHorizontalIcon}
          color={filterCount > 0 ? 'accent' : 'text'}
          label={
            filterCount > 0
              ? t('map.filters.labelWithCount', { count: filterCount })
              : t('map.filters.title')
          }
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {FILTER_NAMES.filter((name) => filters[name] !== null).map((name) => {
          const label = formatFilter(t, name, filters[name]);
          return (
            <Chip
              key={name}
              isFloating
              isSelected
              isRemovable
              label={label}
              accessibleName={t('map.filters.remove', { filter: label })}
              onPress={() => updateMapPreferences({ filters: { ...filters, [name]: null } })}
            />
          );
        })}
        {SAVED_LOCATION_KINDS.map((kind) => {
          const label = t(`map.saved.${kind}`);
          return (
            <Chip
              key={kind}
              isFloating
              icon={SAVED_LOCATION_ICONS[kind]}
              label={savedLocations[kind] ? label : t('map.saved.set', { label })}
              onPress={() => openSavedLocation(kind)}
            />
          );
        })}
      </ScrollView>
      {isFilterSheetOpen && <FilterSheet onClose={() => setIsFilterSheetOpen(false)} />}
      {placeSearch && (
        <MapPlaceSearch
          kindToSave={placeSearch.kindToSave}
          mapCenter={mapCenter}
          onEditSavedLocation={(kindToSave) => setPlaceSearch({ kindToSave })}
          onMove={onMove}
          onClose={() => setPlaceSearch(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  searchRow: { paddingHorizontal: spacing.lg },
  searchBox: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    ...floatingShadow,
  },
  searchText: { flex: 1 },
  chipScroller: { flexGrow: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  // The bottom padding keeps the scroll view from clipping the chips' shadows.
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
