import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone, tones } from '@/lib/theme';

import type { Icon } from './icon';

interface IconTileProps {
  icon: Icon;
  tone?: Tone;
  size?: 32 | 40;
  /** A white tile, for use on a tinted background. */
  isOnTint?: boolean;
}

export function IconTile({ icon: TileIcon, tone = 'accent', size = 32, isOnTint }: IconTileProps) {
  const backgroundColor = isOnTint ? colors.card : tones[tone].fill;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <TileIcon size={size / 2 + 2} color={tones[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.input, alignItems: 'center', justifyContent: 'center' },
});
