import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { useModalQueueStore } from '@/hooks/use-modal-queue';
import { restoreServerClockOffset } from '@/lib/api/server-clock';
import { useSessionStore } from '@/lib/auth/session-store';
import { i18n } from '@/lib/i18n';
import { hideToast } from '@/lib/toast-store';

import { fakeApi } from './fake-api';

configure({ asyncUtilTimeout: 15_000 });
// TanStack Query notifies components from a timer, which React would report as outside act().
notifyManager.setNotifyFunction((notify) => void act(notify));

beforeEach(async () => {
  await AsyncStorage.clear();
  await restoreServerClockOffset();
  await i18n.changeLanguage('en');
  useSessionStore.setState({ session: null });
  useModalQueueStore.setState({ ids: [] });
  onlineManager.setOnline(true);
  hideToast();
  fakeApi.reset();
});
