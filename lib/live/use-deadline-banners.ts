import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useHeldAssignments } from '@/lib/api/assignments';
import { useMe } from '@/lib/api/me';
import { getServerNow } from '@/lib/api/server-clock';
import { getReportDeadline, isReportDue } from '@/lib/assignments/corrections';
import { getTimeLeftTone } from '@/lib/assignments/time-left';
import { formatMinutes, MINUTE_MS } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/toast-store';

const CHECK_INTERVAL_MS = 30_000;

/** Warns once a launch for each deadline and threshold, if the worker's preference is on. */
export function useDeadlineBanners(): void {
  const isEnabled = useMe().notifications_enabled;
  const assignments = useHeldAssignments(getServerNow()).filter(isReportDue);
  const navigation = useNavigation();
  const shownKeys = useRef(new Set<string>());

  // Shows one banner a call, nearest deadline first: a second would replace it.
  const showNextBanner = useEffectEvent(() => {
    if (!isEnabled || !focusManager.isFocused()) return;
    for (const assignment of assignments) {
      const { id, title } = assignment;
      const deadline = getReportDeadline(assignment);
      const remainingMs = Date.parse(deadline) - getServerNow();
      const tone = getTimeLeftTone(remainingMs);
      const key = `${id}/${deadline}/${tone}`;
      if (tone === 'accent' || remainingMs <= 0 || shownKeys.current.has(key)) continue;
      shownKeys.current.add(key);
      const duration = formatMinutes(Math.max(1, Math.floor(remainingMs / MINUTE_MS)));
      return showToast({
        tone,
        message: i18n.t('live.deadlineNear', { title, duration }),
        onPress: () => navigation.navigate('ActiveTask', { assignmentId: id }),
      });
    }
  });

  const hasAssignments = assignments.length > 0;
  useEffect(() => {
    if (!hasAssignments) return;
    showNextBanner();
    const timer = setInterval(() => showNextBanner(), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasAssignments]);
}
