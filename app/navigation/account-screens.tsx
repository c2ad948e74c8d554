import { AboutScreen } from '@/app/settings/about-screen';
import { ChangeEmailScreen } from '@/app/settings/change-email-screen';
import { ChangePasswordScreen } from '@/app/settings/change-password-screen';
import { ConfirmEmailScreen } from '@/app/settings/confirm-email-screen';

import { Stack } from './stack';

/** The screens that workers and operators share. */
export const accountScreens = (
  <>
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
