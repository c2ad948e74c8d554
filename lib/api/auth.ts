import { endSession, startSession } from '@/lib/auth/session-store';
import { getLanguage } from '@/lib/i18n';

import {
  type PasswordResetCodeRequest,
  type PasswordResetRequest,
  requestPasswordReset,
  resetPassword,
  signIn,
  type SignInRequest,
  signOut,
  signUp,
} from './generated';
import { useApiMutation } from './use-api-mutation';

export function useSignUpMutation() {
  return useApiMutation({
    async mutationFn(credentials: SignInRequest) {
      const { data: tokens } = await signUp({ body: { ...credentials, locale: getLanguage() } });
      await startSession(tokens);
    },
  });
}

export function useSignInMutation() {
  return useApiMutation({
    mutationFn: async (body: SignInRequest) => startSession((await signIn({ body })).data),
  });
}

export function useRequestPasswordResetMutation() {
  return useApiMutation({
    mutationFn: (body: PasswordResetCodeRequest) => requestPasswordReset({ body }),
  });
}

export function useResetPasswordMutation() {
  return useApiMutation({
    mutationFn: async (body: PasswordResetRequest) =>
      startSession((await resetPassword({ body })).data),
  });
}

export function useSignOutMutation() {
  return useApiMutation({
    mutationFn: () => signOut(),
    // Without a connection the server cannot revoke the session, but the device forgets its tokens.
    onSettled: endSession,
  });
}
