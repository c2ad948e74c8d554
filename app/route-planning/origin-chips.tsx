import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MapPlaceSearch } from '@/app/map/map-place-search';
import { Chip } from '@/components/ui/chip';
import {
  SAVED_LOCATION_KINDS,
  type SavedLocationKind,
  useMapPreferences,
} from '@/lib/map/preferences-store';
import { readableColumn, spacing } from '@/lib/theme';

import { getOriginLabel, ORIGIN_ICONS, type OriginKind } from './origin';

const ORIGIN_KINDS: OriginKind[] = ['current', ...SAVED_LOCATION_KINDS];

interface OriginChipsProps {
  selectedKind: OriginKind;
  onSelect: (kind: OriginKind) => void;
}

/** A location that is not saved yet opens the place search, and becomes the origin once chosen. */
export function OriginChips({ selectedKind, onSelect }: OriginChipsProps) {
  const { t } = useTranslation();
  const { savedLocations, lastSearchArea } = useMapPreferences();
  const [kindToSave, setKindToSave] = useState<SavedLocationKind>();

  function renderChip(kind: OriginKind) {
    const label = getOriginLabel(t, kind);
    const isUnset = kind !== 'current' && !savedLocations[kind];
    return (
      <Chip
        key={kind}
        icon={ORIGIN_ICONS[kind]}
        label={t(isUnset ? 'map.saved.set' : 'routePlanning.fromOrigin', { label })}
        isSelected={kind === selectedKind}
        onPress={() => (isUnset ? setKindToSave(kind) : onSelect(kind))}
      />
    );
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={readableColumn}
        contentContainerStyle={styles.chips}
      >
        {ORIGIN_KINDS.map(renderChip)}
      </ScrollView>
      {kindToSave && (
        <MapPlaceSearch
          kindToSave={kindToSave}
          mapCenter={lastSearchArea}
          onEditSavedLocation={setKindToSave}
          onMove={() => onSelect(kindToSave)}
          onClose={() => setKindToSave(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
