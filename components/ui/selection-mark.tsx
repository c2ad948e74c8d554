import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/lib/theme';

const MARK_SIZE = 24;

export type MarkState = 'checked' | 'current' | 'empty' | 'future' | 'failed' | 'ended';

/** The 24-point circle of a checklist, a radio option or a timeline. */
export function SelectionMark({ state }: { state: MarkState }) {
  return (
    <View style={[styles.mark, styles[state]]}>
      {state === 'checked' && <CheckIcon size={14} weight="bold" color={colors.onAccent} />}
      {state === 'failed' && <XIcon size={14} weight="bold" color={colors.onAccent} />}
      {state === 'ended' && <MinusIcon size={14} weight="bold" color={colors.onAccent} />}
      {state === 'current' && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  current: { borderColor: colors.accent, backgroundColor: colors.card },
  empty: { borderColor: colors.inputBorder, backgroundColor: colors.card },
  future: { borderColor: colors.border, backgroundColor: colors.border },
  failed: { borderColor: colors.danger, backgroundColor: colors.danger },
  ended: { borderColor: colors.inactiveIcon, backgroundColor: colors.inactiveIcon },
  dot: {
    width: MARK_SIZE / 2,
    height: MARK_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
