import { useQueryClient } from '@tanstack/react-query';

import {
  changeEmail,
  changePassword,
  confirmEmail,
  type EmailChangeRequest,
  type EmailConfirmationRequest,
  type Me,
  type PasswordChangeRequest,
  type PreferencesRequest,
  type ProfileRequest,
  resendConfirmationCode,
  updatePreferences,
  updateProfile,
} from './generated';
import { queryRoots } from './query-keys';
import { useApiMutation } from './use-api-mutation';

function useMeCache() {
  const queryClient = useQueryClient();
  return {
    storeMe: (me: Me) => void queryClient.setQueryData(queryRoots.me, me),
    refetchMe: () => queryClient.invalidateQueries({ queryKey: queryRoots.me }),
  };
}

export function useUpdateProfileMutation() {
  return useApiMutation({
    mutationFn: async (body: ProfileRequest) => (await updateProfile({ body })).data,
    onSuccess: useMeCache().storeMe,
  });
}

export function useUpdatePreferencesMutation() {
  return useApiMutation({
    mutationFn: async (body: PreferencesRequest) => (await updatePreferences({ body })).data,
    onSuccess: useMeCache().storeMe,
    meta: { showsOwnProgress: true },
  });
}

export function useConfirmEmailMutation() {
  return useApiMutation({
    mutationFn: (body: EmailConfirmationRequest) => confirmEmail({ body }),
    onSuccess: useMeCache().refetchMe,
  });
}

export function useResendConfirmationMutation() {
  return useApiMutation({ mutationFn: () => resendConfirmationCode() });
}

export function useChangeEmailMutation() {
  return useApiMutation({
    mutationFn: (body: EmailChangeRequest) => changeEmail({ body }),
    onSuccess: useMeCache().refetchMe,
  });
}

export function useChangePasswordMutation() {
  return useApiMutation({ mutationFn: (body: PasswordChangeRequest) => changePassword({ body }) });
}
