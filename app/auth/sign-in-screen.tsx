import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CredentialFields } from '@/components/account/credential-fields';
import { Button } from '@/components/ui/button';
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
      <CredentialFields form={form} onSubmit={submitForm} />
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
