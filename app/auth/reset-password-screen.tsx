import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT } from '@/components/account/input-props';
import { Button } from '@/components/ui/button';
import { FormInput } from '@/components/ui/form-input';
import { useRequestPasswordResetMutation } from '@/lib/api/auth';
import { emailSchema } from '@/lib/auth/credential-schemas';
import { createFormErrorHandler } from '@/lib/auth/form-errors';
import type { ScreenProps } from '@/lib/navigation/routes';

import { AuthLayout } from './auth-layout';
import { NewPasswordStep } from './new-password-step';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const requestReset = useRequestPasswordResetMutation();
  const form = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const requestCode = form.handleSubmit((values) =>
    requestReset.mutate(values, {
      onSuccess: () => setRecipient(values.email),
      onError: createFormErrorHandler(form),
    }),
  );

  if (recipient)
    return <NewPasswordStep email={recipient} onEditEmail={() => setRecipient(null)} />;
  return (
    <AuthLayout
      title={t('accounts.reset.title')}
      subtitle={t('accounts.reset.subtitle')}
      error={form.formState.errors.root?.message}
      alternative={{
        question: t('accounts.reset.hasCode'),
        label: t('accounts.code.enter'),
        onPress: form.handleSubmit(({ email }) => setRecipient(email)),
      }}
    >
      <FormInput
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        label={t('accounts.fields.email')}
        returnKeyType="send"
        onSubmitEditing={() => requestCode()}
      />
      <Button
        label={t('accounts.reset.sendCode')}
        isPending={requestReset.isPending}
        onPress={requestCode}
      />
    </AuthLayout>
  );
}
