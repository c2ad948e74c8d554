import { create } from 'zustand';

import { getMe, type TokenPair } from '@/lib/api/generated';
import type { SecureStoreAdapter } from '@/lib/device/types';
import { clearUserCache } from '@/lib/storage/stored-value';

const SESSION_KEY = 'session.v1';

interface Session {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

let secureStore: SecureStoreAdapter;

export async function restoreSession(adapter: SecureStoreAdapter): Promise<void> {
  secureStore = adapter;
  try {
    useSessionStore.setState({
      session: JSON.parse((await adapter.getItem(SESSION_KEY)) ?? 'null'),
    });
  } catch {
    // After a restore from backup the keystore cannot decrypt the value; the user signs in again.
    useSessionStore.setState({ session: null });
  }
}

export async function saveSession(userId: string, tokens: TokenPair): Promise<void> {
  const session = { userId, accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
  await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  useSessionStore.setState({ session });
}

/** Signs the app in with the tokens from a sign-in, a sign-up or a password reset. */
export async function startSession(tokens: TokenPair): Promise<void> {
  const { data: me } = await getMe({ auth: tokens.access_token });
  await saveSession(me.id, tokens);
}

/** Returns to Welcome and clears the user's cached data. Their offline queue stays. */
export async function endSession(): Promise<void> {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState({ session: null });
  await Promise.all([secureStore.removeItem(SESSION_KEY), clearUserCache(session.userId)]);
}
