import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { useModalQueueStore } from '@/hooks/use-modal-queue';
import { restoreServerClockOffset } from '@/lib/api/server-clock';
import { useSessionStore } from '@/lib/auth/session-store';
import { i18n } from '@/lib/i18n';
import { hideToast } from '@/lib/toast-store';

import { fakeApi } from './fake-api';
import { installFakeTimers } from './timers';

configure({ asyncUtilTimeout: 15_000 });

// A test file builds some of its fixtures while it loads, before the first `beforeEach`.
installFakeTimers();

beforeEach(async () => {
  installFakeTimers();
  await AsyncStorage.clear();
  await restoreServerClockOffset();
  await i18n.changeLanguage('en');
  useSessionStore.setState({ session: null });
  useModalQueueStore.setState({ ids: [] });
  onlineManager.setOnline(true);
  hideToast();
  fakeApi.reset();
});
