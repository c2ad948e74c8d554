import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CredentialFields } from '@/components/account/credential-fields';
import { Button } from '@/components/ui/button';
import { useSignUpMutation } from '@/lib/api/auth';
import { signUpSchema } from '@/lib/auth/credential-schemas';
import { createFormErrorHandler } from '@/lib/auth/form-errors';
import type { ScreenProps } from '@/lib/navigation/routes';

import { AuthLayout } from './auth-layout';
import { LegalConsent } from './legal-consent';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const signUp = useSignUpMutation();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = form.handleSubmit((values) =>
    signUp.mutate(values, {
      onError: createFormErrorHandler(form, { email_already_registered: 'email' }),
    }),
  );

  return (
    <AuthLayout
      title={t('accounts.signUp.title')}
      subtitle={t('accounts.signUp.subtitle')}
      error={form.formState.errors.root?.message}
      alternative={{
        question: t('accounts.signUp.hasAccount'),
        label: t('accounts.signIn.action'),
        onPress: () => navigation.replace('SignIn'),
      }}
    >
      <CredentialFields form={form} isNewPassword onSubmit={submitForm} />
      <Button
        label={t('accounts.signUp.action')}
        isPending={signUp.isPending}
        onPress={submitForm}
      />
      <LegalConsent />
    </AuthLayout>
  );
}
