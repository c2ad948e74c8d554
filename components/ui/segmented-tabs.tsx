import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BAR_FONT_SCALE, colors, radii, sizes, spacing } from '@/lib/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedTabsProps<Value extends string> {
  segments: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

const MAX_SHOWN_COUNT = 999;

/** The track scrolls sideways when the labels do not fit, as on a small phone or at a large text size. */
export function SegmentedTabs<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  const scrollRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const isLastSelected = segments.at(-1)?.value === value;

  // Navigation can select a segment that is scrolled out of view.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: isLastSelected ? contentWidth : 0, animated: false });
  }, [isLastSelected, contentWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      onContentSizeChange={setContentWidth}
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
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
                maxFontSizeMultiplier={BAR_FONT_SCALE}
              >
                {label}
              </Text>
              {count ? (
                <Text
                  variant="groupLabel"
                  color={isSelected ? 'accent' : 'textSecondary'}
                  maxFontSizeMultiplier={BAR_FONT_SCALE}
                >
                  {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
                </Text>
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 0,
    borderRadius: radii.input,
    backgroundColor: colors.recessed,
  },
  segments: { flexGrow: 1, paddingHorizontal: 2 },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: 2,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input - 2,
  },
  selected: { backgroundColor: colors.card },
});
