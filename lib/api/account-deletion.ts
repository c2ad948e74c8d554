import { useQuery, useQueryClient } from '@tanstack/react-query';

import { endSession } from '@/lib/auth/session-store';
import { i18n } from '@/lib/i18n';
import { useOfflineStore } from '@/lib/offline-queue/hooks';
import { clearUserScope } from '@/lib/storage/stored-value';
import { showToast } from '@/lib/toast-store';

import { hasErrorCode } from './errors';
import { type AccountDeletionRequest, deleteAccount, getDeletionPreconditions } from './generated';
import { useMe } from './me';
import { queryRoots } from './query-keys';
import { useApiMutation } from './use-api-mutation';

// Under this root, a cancellation or a decision refreshes the blockers too.
const PRECONDITIONS_KEY = [...queryRoots.assignments, 'deletion-preconditions'];

export function useDeletionPreconditionsQuery() {
  return useQuery({
    queryKey: PRECONDITIONS_KEY,
    queryFn: async () => (await getDeletionPreconditions()).data,
    gcTime: 0,
  });
}

export function useDeleteAccountMutation() {
  const queryClient = useQueryClient();
  const { eraseAll } = useOfflineStore();
  const userId = useMe().id;
  return useApiMutation({
    mutationFn: (body: AccountDeletionRequest) => deleteAccount({ body }),
    async onSuccess() {
      // The account is already gone, so a storage failure must not keep its session on screen.
      await Promise.allSettled([eraseAll(), clearUserScope(userId, 'preferences')]);
      await endSession();
      showToast({ tone: 'success', message: i18n.t('accounts.deletion.deleted') });
    },
    async onError(error) {
      if (hasErrorCode(error, 'deletion_blocked'))
        await queryClient.invalidateQueries({ queryKey: PRECONDITIONS_KEY });
    },
  });
}
