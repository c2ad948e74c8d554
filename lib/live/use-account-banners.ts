import { useNavigation } from '@react-navigation/native';

import { type AccountChangedEvent, getAssignment, getPayout } from '@/lib/api/generated';
import { useMe } from '@/lib/api/me';
import { useSessionStore } from '@/lib/auth/session-store';
import { formatYen } from '@/lib/format/numbers';
import { i18n } from '@/lib/i18n';
import { showToast, type Toast } from '@/lib/toast-store';

import { useLiveMessages } from './subscriptions';

/** An event carries only ids, so the title and the amount are fetched. */
async function fetchDetailedMessage({ change, subject_id }: AccountChangedEvent) {
  if (
    change === 'report_approved' ||
    change === 'report_rejected' ||
    change === 'correction_requested'
  ) {
    const { data } = await getAssignment({ path: { assignment_id: subject_id } });
    const values = { title: data.title, amount: formatYen(data.reward_yen) };
    return i18n.t(`live.detailedChange.${change}`, values);
  }
  if (change === 'payout_paid') {
    const { data } = await getPayout({ path: { payout_id: subject_id } });
    return i18n.t('live.detailedChange.payout_paid', { amount: formatYen(data.amount_yen) });
  }
  return null;
}

/** Announces decisions and payouts, if the worker's preference is on. */
export function useAccountBanners(): void {
  const me = useMe();
  const navigation = useNavigation();

  function getAppearance({ change, subject_id }: AccountChangedEvent) {
    const openAssignment = () =>
      navigation.navigate('AssignmentDetail', { assignmentId: subject_id });
    const openPayout = () => navigation.navigate('PayoutDetail', { payoutId: subject_id });
    const appearances: Record<typeof change, Omit<Toast, 'message'>> = {
      identity_approved: { tone: 'success' },
      identity_rejected: { tone: 'danger', onPress: () => navigation.navigate('IdUpload') },
      report_approved: { tone: 'success', onPress: openAssignment },
      report_rejected: { tone: 'danger', onPress: openAssignment },
      correction_requested: { tone: 'warning', onPress: openAssignment },
      payout_paid: { tone: 'success', onPress: openPayout },
      payout_failed: { tone: 'warning', onPress: openPayout },
    };
    return appearances[change];
  }

  async function showBanner(event: AccountChangedEvent) {
    const appearance = getAppearance(event);
    const detailedMessage = await fetchDetailedMessage(event).catch(() => null);
    const isSignedIn = useSessionStore.getState().session?.userId === me.id;
    // A newer server may send a change that this version has no appearance for.
    if (!appearance || !isSignedIn) return;
    showToast({ ...appearance, message: detailedMessage ?? i18n.t(`live.change.${event.change}`) });
  }

  useLiveMessages((message) => {
    if (message.type === 'account_changed' && me.notifications_enabled) void showBanner(message);
  });
}
