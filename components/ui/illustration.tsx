import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors, type Tone, tones } from '@/lib/theme';

import type { Icon } from './icon';

const WIDTH = 200;
const HEIGHT = 144;
const ICON_SIZE = 36;

/** A street with a map pin that holds `icon`. */
export function Illustration({ icon: PinIcon, tone = 'accent' }: { icon: Icon; tone?: Tone }) {
  const { text, fill, border } = tones[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={100} cy={70} r={68} fill={fill} />
        <Rect x={22} y={78} width={38} height={58} rx={5} fill={border} />
        <Path
          d="M31 90h6m8 0h6m-20 12h6m8 0h6m-20 12h6m8 0h6"
          stroke={colors.card}
          strokeWidth={5}
        />
        <Path
          d="M136 136v-30l20-16 20 16v30z"
          fill={border}
          stroke={border}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Rect x={150} y={116} width={12} height={20} rx={2} fill={colors.card} />
        <Path d="M10 137h180" stroke={border} strokeWidth={3} strokeLinecap="round" />
        <Path
          d="M100 124c-14-16-36-35-36-60a36 36 0 0 1 72 0c0 25-22 44-36 60z"
          fill={colors.card}
          stroke={text}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Path
          d="M166 30v12m-6-6h12M30 44v8m-4-4h8"
          stroke={text}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.45}
        />
      </Svg>
      <View style={styles.icon}>
        <PinIcon size={ICON_SIZE} weight="duotone" color={text} duotoneColor={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: WIDTH, height: HEIGHT },
  icon: { position: 'absolute', left: (WIDTH - ICON_SIZE) / 2, top: 65 - ICON_SIZE / 2 },
});
