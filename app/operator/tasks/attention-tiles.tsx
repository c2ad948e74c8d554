import { useNavigation } from '@react-navigation/native';
import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import type { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { TaskStatusFilter } from '@/lib/api/generated';
import { useAttentionCountsQuery } from '@/lib/api/operator-tasks';
import { useReviewCountsQuery } from '@/lib/api/report-reviews';
import { formatInteger } from '@/lib/format/numbers';
import { spacing, type Tone } from '@/lib/theme';

interface AttentionTileProps {
  icon: Icon;
  tone: Tone;
  label: string;
  /** Undefined until it has loaded. */
  count: number | undefined;
  onPress: () => void;
}

function AttentionTile({ icon, tone, label, count, onPress }: AttentionTileProps) {
  const { t } = useTranslation();
  const total = count === undefined ? '–' : formatInteger(count);
  return (
    <PressableCard
      label={t('operatorTasks.attention.label', { label, total })}
      onPress={onPress}
      style={styles.tile}
    >
      <IconTile icon={icon} tone={count ? tone : 'neutral'} />
      <View style={styles.text}>
        <Text variant="sectionTitle" color={count ? 'text' : 'textSecondary'}>
          {total}
        </Text>
        <Text variant="badge" color="textSecondary">
          {label}
        </Text>
      </View>
    </PressableCard>
  );
}

export function AttentionTiles({ onFilter }: { onFilter: (status: TaskStatusFilter) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewCounts = useReviewCountsQuery().data;
  const taskCounts = useAttentionCountsQuery().data;

  function openQueue(queue: 'reports' | 'identity') {
    navigation.navigate('OperatorTabs', { screen: 'Reviews', params: { queue } });
  }

  return (
    <View style={styles.grid}>
      <AttentionTile
        icon={ClipboardTextIcon}
        tone="accent"
        label={t('operatorTasks.attention.reports', { count: reviewCounts?.report_count ?? 0 })}
        count={reviewCounts?.report_count}
        onPress={() => openQueue('reports')}
      />
      <AttentionTile
        icon={IdentificationCardIcon}
        tone="info"
        label={t('operatorTasks.attention.identity', {
          count: reviewCounts?.identity_document_count ?? 0,
        })}
        count={reviewCounts?.identity_document_count}
        onPress={() => openQueue('identity')}
      />
      <AttentionTile
        icon={NotePencilIcon}
        tone="warning"
        label={t('operatorTasks.attention.drafts', { count: taskCounts?.draft_count ?? 0 })}
        count={taskCounts?.draft_count}
        onPress={() => onFilter('draft')}
      />
      <AttentionTile
        icon={CalendarXIcon}
        tone="danger"
        label={t('operatorTasks.attention.windowClosed')}
        count={taskCounts?.window_closed_count}
        onPress={() => onFilter('window_closed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  // Keeps the counts of a row level when only one label wraps.
  text: { flex: 1, alignSelf: 'flex-start' },
});
