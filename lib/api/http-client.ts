import { onlineManager } from '@tanstack/react-query';
import {
  type AxiosResponse,
  create,
  type InternalAxiosRequestConfig,
  isAxiosError,
  isCancel,
} from 'axios';

import { useSessionStore } from '@/lib/auth/session-store';
import { refreshAccessToken } from '@/lib/auth/token-refresh';

import { ApiError, toApiError } from './errors';
import { client } from './generated/client.gen';
import { recordServerTime } from './server-clock';

const REQUEST_TIMEOUT_MS = 15_000;
const SERVER_TIME_HEADER = 'x-server-time';

type RequestConfig = InternalAxiosRequestConfig & { isRetry?: boolean; userId?: string };

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

function acceptResponse(response: AxiosResponse): AxiosResponse {
  const serverTime = response.headers[SERVER_TIME_HEADER];
  // A captive portal answers 200 too, but without the API's header.
  if (!serverTime) {
    onlineManager.setOnline(false);
    throw new ApiError('network', `response has no ${SERVER_TIME_HEADER} header`);
  }
  recordServerTime(serverTime);
  onlineManager.setOnline(true);
  return response;
}

async function handleFailure(error: unknown): Promise<AxiosResponse> {
  if (isCancel(error) || !isAxiosError(error)) throw error;
  const apiError = toApiError(error);
  if (apiError.code !== 'timeout') onlineManager.setOnline(apiError.code !== 'network');

  const config: RequestConfig | undefined = error.config;
  const { session } = useSessionStore.getState();
  // Another user may have signed in since the request was sent; it must not be retried as them.
  const isOwnRequest = session !== null && config?.userId === session.userId;
  if (apiError.code !== 'unauthenticated' || !isOwnRequest || config.isRetry) throw apiError;

  const isTokenCurrent = config.headers.Authorization === `Bearer ${session.accessToken}`;
  const accessToken = isTokenCurrent ? await refreshAccessToken() : session.accessToken;
  config.headers.Authorization = `Bearer ${accessToken}`;
  config.isRetry = true;
  return httpClient(config);
}

httpClient.interceptors.request.use((config: RequestConfig) => {
  if (config.headers.Authorization) config.userId ??= useSessionStore.getState().session?.userId;
  return config;
});
httpClient.interceptors.response.use(acceptResponse, handleFailure);

/** Points the generated client at the server. It sends the token only to routes that need it. */
export function configureApiClient(apiUrl: string): void {
  client.setConfig({
    axios: httpClient,
    baseURL: apiUrl.replace(/\/$/, ''),
    auth: () => useSessionStore.getState().session?.accessToken,
  });
}
