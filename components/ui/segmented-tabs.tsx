import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/lib/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedTabsProps<Value extends string> {
  segments: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

const MAX_SHOWN_COUNT = 999;

export function SegmentedTabs<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(({ value: segmentValue, label, count }) => {
        const isSelected = segmentValue === value;
        return (
          <Touchable
            key={segmentValue}
            role="tab"
            label={count ? `${label} ${count}` : label}
            aria-selected={isSelected}
            onPress={() => onChange(segmentValue)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="metadata"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Text>
              {count ? (
                <Text
                  variant="groupLabel"
                  color={isSelected ? 'accent' : 'textSecondary'}
                  maxFontSizeMultiplier={1.4}
                >
                  {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radii.input,
    backgroundColor: colors.recessed,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - 2,
  },
  selected: { backgroundColor: colors.card },
});
