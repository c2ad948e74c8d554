import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/lib/device/context';

import { createOnboardingLink, getPayoutAccount, refreshPayoutAccount } from './generated';
import { queryRoots } from './query-keys';
import { useApiMutation } from './use-api-mutation';

export function usePayoutAccountQuery() {
  return useQuery({
    queryKey: queryRoots.payoutAccount,
    queryFn: async () => (await getPayoutAccount()).data,
  });
}

/** Returns a function that makes the server ask the provider now, and updates the query. */
export function useRefreshPayoutAccount() {
  const queryClient = useQueryClient();
  return async () => {
    // A refetch that foregrounding started could otherwise overwrite the newer status.
    await queryClient.cancelQueries({ queryKey: queryRoots.payoutAccount });
    await queryClient.prefetchQuery({
      queryKey: queryRoots.payoutAccount,
      queryFn: async () => (await refreshPayoutAccount()).data,
      staleTime: 0,
    });
  };
}

/** Opens the provider's hosted onboarding, and stays pending until the worker is back. */
export function useOnboardingMutation() {
  const { browser } = useDevice();
  const refreshAccount = useRefreshPayoutAccount();
  return useApiMutation({
    async mutationFn() {
      const { data: link } = await createOnboardingLink();
      await browser.openPageUntilReturn(link.url, link.app_return_url);
      // Returning does not mean that onboarding finished.
      await refreshAccount();
    },
    meta: { showsOwnProgress: true },
  });
}
