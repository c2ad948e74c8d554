import { BriefcaseIcon } from 'phosphor-react-native/src/icons/Briefcase';
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';

import { PlaceRow } from '@/components/places/place-list';
import { PlaceSearchModal } from '@/components/places/place-search-modal';
import { Button } from '@/components/ui/button';
import { DividedCard } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import type { PlaceKind, PlaceResponse } from '@/lib/api/generated';
import type { Position } from '@/lib/geo/distance';
import {
  type NamedPosition,
  SAVED_LOCATION_KINDS,
  type SavedLocationKind,
  updateMapPreferences,
  useMapPreferences,
} from '@/lib/map/preferences-store';
import { showToast } from '@/lib/toast-store';

export const SAVED_LOCATION_ICONS = { home: HouseIcon, work: BriefcaseIcon };

/** The other kinds of place open at walking distance. */
const RADIUS_METERS_BY_PLACE_KIND: Partial<Record<PlaceKind, number>> = {
  prefecture: 30_000,
  municipality: 3000,
  ward: 2000,
};

interface MapPlaceSearchProps {
  /** When set, the chosen place is also saved as this location. */
  kindToSave: SavedLocationKind | undefined;
  mapCenter: Position;
  onEditSavedLocation: (kind: SavedLocationKind) => void;
  onMove: (destination: NamedPosition, radiusMeters?: number) => void;
  onClose: () => void;
}

export function MapPlaceSearch({
  kindToSave,
  mapCenter,
  onEditSavedLocation,
  onMove,
  onClose,
}: MapPlaceSearchProps) {
  const { t } = useTranslation();
  const { savedLocations } = useMapPreferences();
  const labelToSave = kindToSave && t(`map.saved.${kindToSave}`);

  function chooseDestination(destination: NamedPosition, radiusMeters?: number) {
    if (kindToSave) {
      updateMapPreferences({ savedLocations: { ...savedLocations, [kindToSave]: destination } });
      showToast({ tone: 'success', message: t('map.saved.confirmation', { label: labelToSave }) });
    }
    onMove(destination, radiusMeters);
    onClose();
  }

  function choosePlace({ lat, lng, name, kind }: PlaceResponse) {
    chooseDestination({ lat, lng, name }, RADIUS_METERS_BY_PLACE_KIND[kind]);
  }

  function removeSavedLocation(kind: SavedLocationKind) {
    updateMapPreferences({ savedLocations: { ...savedLocations, [kind]: undefined } });
    onClose();
  }

  function renderShortcut(kind: SavedLocationKind) {
    const label = t(`map.saved.${kind}`);
    const savedLocation = savedLocations[kind];
    const editLocation = () => onEditSavedLocation(kind);
    const rowProps = { icon: SAVED_LOCATION_ICONS[kind], title: label };
    if (!savedLocation) {
      return (
        <PlaceRow
          key={kind}
          {...rowProps}
          tone="neutral"
          subtitle={t('map.saved.notSet')}
          onPress={editLocation}
        />
      );
    }
    return (
      <PlaceRow
        key={kind}
        {...rowProps}
        subtitle={savedLocation.name ?? t('map.saved.mapPoint')}
        onPress={() => chooseDestination(savedLocation)}
        trailing={
          <IconButton
            icon={PencilSimpleIcon}
            color="textSecondary"
            label={t('map.saved.change', { label })}
            onPress={editLocation}
          />
        }
      />
    );
  }

  return (
    <PlaceSearchModal
      isOpen
      label={labelToSave && t('map.saved.search', { label: labelToSave })}
      onSelect={choosePlace}
      onClose={onClose}
    >
      <DividedCard>
        {kindToSave ? (
          <PlaceRow
            icon={CrosshairIcon}
            title={t('map.saved.useMapCenter')}
            subtitle={t('map.saved.hint')}
            onPress={() => chooseDestination({ ...mapCenter, name: null })}
          />
        ) : (
          SAVED_LOCATION_KINDS.map(renderShortcut)
        )}
      </DividedCard>
      {kindToSave && savedLocations[kindToSave] && (
        <Button
          variant="text"
          label={t('map.saved.remove', { label: labelToSave })}
          onPress={() => removeSavedLocation(kindToSave)}
        />
      )}
    </PlaceSearchModal>
  );
}
