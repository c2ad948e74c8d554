import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT, NEXT_KEY } from '@/components/account/input-props';
import { Button } from '@/components/ui/button';
import { FormInput } from '@/components/ui/form-input';
import { Column } from '@/components/ui/layout';
import { useSignInMutation } from '@/lib/api/auth';
import { credentialsSchema } from '@/lib/auth/credential-schemas';
import { createFormErrorHandler } from '@/lib/auth/form-errors';
import type { ScreenProps } from '@/lib/navigation/routes';

import { AuthLayout } from './auth-layout';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const signIn = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = form.handleSubmit((values) =>
    signIn.mutate(values, { onError: createFormErrorHandler(form) }),
  );

  return (
    <AuthLayout
      title={t('accounts.signIn.title')}
      subtitle={t('accounts.signIn.subtitle')}
      error={form.formState.errors.root?.message}
      alternative={{
        question: t('accounts.signIn.noAccount'),
        label: t('accounts.signUp.action'),
        onPress: () => navigation.replace('SignUp'),
      }}
    >
      <FormInput
        {...EMAIL_INPUT}
        {...NEXT_KEY}
        control={form.control}
        name="email"
        label={t('accounts.fields.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormInput
        {...CURRENT_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label={t('accounts.fields.password')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Column gap="sm">
        <Button
          label={t('accounts.signIn.action')}
          isPending={signIn.isPending}
          onPress={submitForm}
        />
        <Button
          variant="text"
          isCompact
          label={t('accounts.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </Column>
    </AuthLayout>
  );
}
