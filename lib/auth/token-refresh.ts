import { ApiError, hasErrorCode } from '@/lib/api/errors';
import { refreshTokens } from '@/lib/api/generated';

import { endSession, saveSession, useSessionStore } from './session-store';

let pendingRefresh: Promise<string> | null = null;

async function rotateTokens(): Promise<string> {
  const { session } = useSessionStore.getState();
  const hasSessionChanged = () => useSessionStore.getState().session !== session;
  if (!session) throw new ApiError('unauthenticated', 'there is no session to refresh');
  try {
    const { data: tokens } = await refreshTokens({ body: { refresh_token: session.refreshToken } });
    if (hasSessionChanged()) throw new ApiError('unauthenticated', 'session ended during refresh');
    await saveSession(session.userId, tokens);
    return tokens.access_token;
  } catch (error) {
    // Only the server's refusal ends the session; a network error never does.
    if (hasErrorCode(error, 'unauthenticated') && !hasSessionChanged()) await endSession();
    throw error;
  }
}

/** Returns a new access token. Concurrent callers share one request. */
export function refreshAccessToken(): Promise<string> {
  pendingRefresh ??= rotateTokens().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}
