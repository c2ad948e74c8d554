import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { TrainIcon } from 'phosphor-react-native/src/icons/Train';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/card';
import type { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { PlaceKind, PlaceResponse } from '@/lib/api/generated';
import { spacing, type Tone } from '@/lib/theme';

const KIND_ICONS: Record<PlaceKind, Icon> = {
  prefecture: MapTrifoldIcon,
  municipality: BuildingsIcon,
  ward: BuildingsIcon,
  station: TrainIcon,
  town: MapPinIcon,
  chome: MapPinIcon,
};

interface PlaceRowProps {
  icon: Icon;
  title: string;
  subtitle: string;
  tone?: Tone;
  onPress: () => void;
  /** A control beside the row, such as an IconButton. */
  trailing?: ReactNode;
}

/** A search result or a shortcut. Put rows in a DividedCard. */
export function PlaceRow({ icon, title, subtitle, tone, onPress, trailing }: PlaceRowProps) {
  return (
    <Row>
      <Touchable label={`${title}, ${subtitle}`} onPress={() => onPress()} style={styles.row}>
        <IconTile icon={icon} tone={tone} size={40} />
        <View style={styles.text}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="metadata" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {trailing}
    </Row>
  );
}

export function PlaceList({
  places,
  onSelect,
}: {
  places: PlaceResponse[];
  onSelect: (place: PlaceResponse) => void;
}) {
  const { t } = useTranslation();
  return (
    <DividedCard>
      {places.map((place) => (
        <PlaceRow
          key={`${place.name} ${place.context}`}
          icon={KIND_ICONS[place.kind] ?? MapPinIcon}
          tone={place.kind === 'station' ? 'accent' : 'neutral'}
          title={place.name}
          subtitle={place.kind === 'prefecture' ? t('places.prefecture') : place.context}
          onPress={() => onSelect(place)}
        />
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
