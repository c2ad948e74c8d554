import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getErrorMessage } from '@/lib/api/errors';
import { formatYen } from '@/lib/format/numbers';
import type { StopOutcome } from '@/lib/route-planning/use-route-application';
import { colors, spacing, type Tone } from '@/lib/theme';

import { StopMark } from './route-marks';

const CARET_SIZE = 16;
const STATUS_TONES: Record<StopOutcome['status'], Tone> = {
  pending: 'neutral',
  secured: 'success',
  refused: 'danger',
  unconfirmed: 'warning',
};

/** One task's result. A secured task opens Active task. */
export function OutcomeRow({ outcome, stopNumber }: { outcome: StopOutcome; stopNumber: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title } = outcome.task;
  const reward = formatYen(outcome.task.reward_yen);
  const status = t(`routePlanning.status.${outcome.status}`);
  const reason = outcome.status === 'refused' ? getErrorMessage(outcome.error) : undefined;
  const label = [title, reward, status, reason].filter(Boolean).join(', ');

  const content = (
    <>
      <StopMark label={String(stopNumber)} />
      <Column isFlexible gap="xs">
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        <Badge label={status} tone={STATUS_TONES[outcome.status]} />
        {reason && (
          <Text variant="metadata" color="textSecondary">
            {reason}
          </Text>
        )}
      </Column>
      <Text
        variant="cardTitle"
        color={outcome.status === 'secured' ? 'text' : 'textSecondary'}
        style={outcome.status === 'refused' && styles.refusedReward}
      >
        {reward}
      </Text>
    </>
  );

  if (outcome.status !== 'secured') {
    return (
      <View accessible role="group" aria-label={label} style={styles.row}>
        {content}
        <View style={styles.caretSpacer} />
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      onPress={() => navigation.navigate('ActiveTask', { assignmentId: outcome.assignmentId })}
      style={styles.row}
    >
      {content}
      <CaretRightIcon size={CARET_SIZE} color={colors.inactiveIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  caretSpacer: { width: CARET_SIZE },
  refusedReward: { textDecorationLine: 'line-through' },
});
