import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { TaskStatusFilter } from '@/lib/api/generated';
import { sizes, spacing } from '@/lib/theme';

export type StatusSegment = TaskStatusFilter | 'all';

const SEGMENTS: StatusSegment[] = [
  'all',
  'open',
  'assigned',
  'draft',
  'window_closed',
  'completed',
  'withdrawn',
];

interface StatusSegmentsProps {
  value: StatusSegment;
  onChange: (segment: StatusSegment) => void;
}

export function StatusSegments({ value, onChange }: StatusSegmentsProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<StatusSegment, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  // An attention tile can select a segment that is off the screen.
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - 2 * sizes.touchTarget) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.content}
    >
      {SEGMENTS.map((segment) => (
        <View
          key={segment}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((current) => ({ ...current, [segment]: layout.x }))
          }
        >
          <Chip
            label={t(`operatorTasks.status.${segment}`)}
            isSelected={segment === value}
            onPress={() => onChange(segment)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
});
