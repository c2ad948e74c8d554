import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/lib/api/connectivity';
import { getErrorMessage } from '@/lib/api/errors';

import { Banner } from './banner';
import { OfflineBanner } from './offline-banner';
import { ErrorState, LoadingState } from './states';

interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** Shows a skeleton, an error with Retry, or `children` once the query has data. */
export function QueryContent<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching)
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingState />;
}

/** Says that the data on screen may be outdated: the app is offline or the refresh failed. */
export function StaleDataBanner({
  query,
}: {
  query: Pick<QueryState<unknown>, 'error' | 'refetch'>;
}) {
  const { t } = useTranslation();
  if (!useIsOnline()) return <OfflineBanner />;
  if (!query.error) return null;
  return (
    <Banner
      tone="danger"
      title={t('common.refreshFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
