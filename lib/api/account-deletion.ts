import { useQuery, useQueryClient } from '@tanstack/react-query';

import { endSession } from '@/lib/auth/session-store';
import { useDevice } from '@/lib/device/context';
import { i18n } from '@/lib/i18n';
import { deleteUserData } from '@/lib/storage/user-data';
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
  const { photoFiles } = useDevice();
  const userId = useMe().id;
  return useApiMutation({
    mutationFn: (body: AccountDeletionRequest) => deleteAccount({ body }),
    async onSuccess() {
      // The session ends first, so that the queue writes no more records. The account is already
      // gone, so a storage failure is not reported as a failed deletion.
      await Promise.allSettled([endSession(), deleteUserData(userId, photoFiles)]);
      showToast({ tone: 'success', message: i18n.t('accounts.deletion.deleted') });
    },
    async onError(error) {
      if (hasErrorCode(error, 'deletion_blocked'))
        await queryClient.invalidateQueries({ queryKey: PRECONDITIONS_KEY });
    },
  });
}
