import type { TFunction } from 'i18next';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';

import { SAVED_LOCATION_ICONS } from '@/app/map/map-place-search';
import type { Position } from '@/lib/geo/distance';
import type { SavedLocationKind } from '@/lib/map/preferences-store';

export type OriginKind = 'current' | SavedLocationKind;

/** Where a route starts and ends. */
export interface Origin {
  kind: OriginKind;
  position: Position;
}

export const ORIGIN_ICONS = { current: NavigationArrowIcon, ...SAVED_LOCATION_ICONS };

export function getOriginLabel(t: TFunction, kind: OriginKind): string {
  return kind === 'current' ? t('routePlanning.currentLocation') : t(`map.saved.${kind}`);
}
