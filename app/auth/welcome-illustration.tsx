import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { formatYen } from '@/lib/format/numbers';
import { colors, FONT_FAMILY, tones } from '@/lib/theme';

const WINDOW_XS = [210, 234, 258];
const WINDOW_YS = [98, 126, 154];

function RewardPin({
  x,
  y,
  amountYen,
  isSelected,
}: {
  x: number;
  y: number;
  amountYen: number;
  isSelected?: boolean;
}) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M0 0l-7-8h-11a15 15 0 0 1 0-30h36a15 15 0 0 1 0 30H7z"
        fill={isSelected ? colors.accent : colors.card}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <SvgText
        y={-17.5}
        textAnchor="middle"
        fontFamily={FONT_FAMILY}
        fontSize={15}
        fontWeight="700"
        fill={isSelected ? colors.onAccent : colors.accent}
      >
        {formatYen(amountYen)}
      </SvgText>
    </G>
  );
}

function Buildings() {
  return (
    <>
      <Path d="M30 222v-66l36-28 36 28v66z" fill={colors.accentBorder} />
      <Path
        d="M24 159l42-33 42 33"
        stroke={colors.accent}
        strokeWidth={5}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={42} y={170} width={20} height={20} rx={3} fill={colors.card} />
      <Path d="M72 222v-32a3 3 0 0 1 3-3h14a3 3 0 0 1 3 3v32z" fill={colors.card} />

      <Rect
        x={196}
        y={82}
        width={92}
        height={140}
        rx={6}
        fill={colors.card}
        stroke={colors.accentBorder}
        strokeWidth={3}
      />
      <Rect x={190} y={76} width={104} height={10} rx={5} fill={colors.accentPressed} />
      {WINDOW_YS.flatMap((y) =>
        WINDOW_XS.map((x) => (
          <Rect
            key={`${x},${y}`}
            x={x}
            y={y}
            width={16}
            height={18}
            rx={3}
            fill={colors.accentBorder}
          />
        )),
      )}
      <Rect x={258} y={126} width={16} height={18} rx={3} fill={tones.warning.border} />
      <Rect x={210} y={98} width={16} height={18} rx={3} fill={tones.warning.border} />
      <Path d="M230 222v-31a4 4 0 0 1 4-4h16a4 4 0 0 1 4 4v31z" fill={colors.accent} />

      <Rect x={294} y={164} width={32} height={44} rx={16} fill={tones.success.border} />
      <Path
        d="M310 222v-36m0 14l7-7"
        stroke={colors.success}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}

function Walker() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path
        d="M143 180l-4 20-12 19 6 2M147 180l9 19 3 22h7"
        stroke={colors.text}
        strokeWidth={8}
        fill="none"
      />
      <Path d="M141 151l-12 13-2 12" stroke={colors.accentPressed} strokeWidth={7} fill="none" />
      <Path d="M121 184a6 7 0 0 1 12 0" stroke={colors.warning} strokeWidth={1.5} fill="none" />
      <Path
        d="M118 184h18l2 18h-22z"
        fill={tones.warning.border}
        stroke={colors.warning}
        strokeWidth={1.5}
      />
      <Path d="M136 153a10 10 0 0 1 20 0v29h-21z" fill={colors.accent} />
      <Path d="M149 152l10 13 12-6" stroke={colors.accent} strokeWidth={7} fill="none" />
      <Path d="M173 157l4-11" stroke={colors.text} strokeWidth={6} />
      <Circle cx={148} cy={129} r={11} fill={tones.danger.border} />
      <Path d="M159 126a12 12 0 1 0-19 12c3-2 4-6 5-10 5 1 10 0 14-2z" fill={colors.text} />
      <Circle cx={134} cy={120} r={5} fill={colors.text} />
    </G>
  );
}

/** Someone on the way home from shopping, in a street whose buildings carry reward pins. */
export function WelcomeIllustration() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 340 236" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d="M34 222a146 146 0 1 1 272 0z" fill={colors.accentTint} />
        <Circle cx={92} cy={52} r={18} fill={tones.warning.border} />
        <Path
          d="M102 68h46m-32-10h20"
          stroke={colors.card}
          strokeWidth={14}
          strokeLinecap="round"
        />
        <Buildings />
        <Path d="M8 224h324" stroke={colors.accentBorder} strokeWidth={4} strokeLinecap="round" />
        <Walker />
        <RewardPin x={66} y={118} amountYen={300} />
        <RewardPin x={242} y={69} amountYen={500} isSelected />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, minHeight: 140, maxHeight: 280 } });
