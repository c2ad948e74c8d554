import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { TaskSummary } from '@/lib/api/generated';
import { formatMinutes } from '@/lib/format/dates';
import { formatDistance, formatYen } from '@/lib/format/numbers';

import { CategoryBadge } from './category-badge';

interface TaskCardProps {
  task: Pick<TaskSummary, 'title' | 'category' | 'address' | 'est_minutes' | 'reward_yen'>;
  onPress: () => void;
  distanceMeters?: number;
  /** Shown beside the category, such as a status badge. */
  badge?: ReactNode;
  /** What `badge` and `children` say, for the accessible name. */
  statusLabel?: string;
  /** Shown below the metadata. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TaskCard({
  task,
  onPress,
  distanceMeters,
  badge,
  statusLabel,
  children,
  style,
}: TaskCardProps) {
  const reward = formatYen(task.reward_yen);
  const duration = formatMinutes(task.est_minutes);
  const distance = distanceMeters === undefined ? undefined : formatDistance(distanceMeters);
  const label = [task.title, reward, duration, distance, task.address, statusLabel]
    .filter(Boolean)
    .join(', ');

  return (
    <PressableCard label={label} onPress={onPress} style={style}>
      <Column gap="sm">
        <Row>
          <Row isFlexible isWrapping>
            <CategoryBadge category={task.category} />
            {badge}
          </Row>
          <Text variant="sectionTitle">{reward}</Text>
        </Row>
        <Text variant="cardTitle" numberOfLines={2}>
          {task.title}
        </Text>
        <Row gap="md" isWrapping>
          {distance && <IconText icon={PersonSimpleWalkIcon} text={distance} />}
          <IconText icon={ClockIcon} text={duration} />
          <View style={styles.address}>
            <IconText icon={MapPinIcon} text={task.address} numberOfLines={1} />
          </View>
        </Row>
      </Column>
      {children}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  // The address is truncated to the rest of the line, and moves to the next below this width.
  address: { flexGrow: 1, flexBasis: 220 },
});
