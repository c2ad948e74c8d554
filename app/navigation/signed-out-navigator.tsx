import { ResetPasswordScreen } from '@/app/auth/reset-password-screen';
import { SignInScreen } from '@/app/auth/sign-in-screen';
import { SignUpScreen } from '@/app/auth/sign-up-screen';
import { WelcomeScreen } from '@/app/auth/welcome-screen';
import { useCachedPhotoDeletion } from '@/hooks/use-cached-photo-deletion';

import { Stack, STACK_SCREEN_OPTIONS } from './stack';

export function SignedOutNavigator() {
  useCachedPhotoDeletion();
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
