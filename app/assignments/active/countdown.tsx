import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useServerNow } from '@/hooks/use-server-now';
import { formatCountdown, getTimeLeftTone } from '@/lib/assignments/time-left';
import { formatDate, formatMinutes, MINUTE_MS } from '@/lib/format/dates';
import { radii, spacing, tones } from '@/lib/theme';

const TICK_INTERVAL_MS = 1000;

/** It owns the clock state, so that a tick redraws nothing else on the screen. */
export function Countdown({ deadline, isCorrection }: { deadline: string; isCorrection: boolean }) {
  const { t } = useTranslation();
  const timeLeftMs = Math.max(0, Date.parse(deadline) - useServerNow(TICK_INTERVAL_MS));
  const tone = getTimeLeftTone(timeLeftMs);
  const title = t(isCorrection ? 'workerCorrections.timeLeft' : 'assignments.active.timeLeft');
  const dueText = t(isCorrection ? 'workerCorrections.dueAt' : 'assignments.active.dueAt', {
    time: formatDate(deadline, 'dayAndTime'),
  });
  // A name that changed every second would keep interrupting a screen reader.
  const label = `${title} ${formatMinutes(Math.floor(timeLeftMs / MINUTE_MS))}, ${dueText}`;

  return (
    <View
      accessible
      role="timer"
      aria-label={label}
      style={[styles.card, { backgroundColor: tones[tone].fill, borderColor: tones[tone].border }]}
    >
      <View style={styles.text}>
        <Text variant="metadata" color={tone}>
          {title}
        </Text>
        <Text variant="amount" color={tone}>
          {formatCountdown(timeLeftMs)}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {dueText}
        </Text>
      </View>
      <IconTile icon={TimerIcon} tone={tone} size={40} isOnTint />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
