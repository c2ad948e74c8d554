import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CODE_INPUT, NEW_PASSWORD_INPUT } from '@/components/account/input-props';
import { Button } from '@/components/ui/button';
import { FormInput } from '@/components/ui/form-input';
import { Column } from '@/components/ui/layout';
import { useRequestPasswordResetMutation, useResetPasswordMutation } from '@/lib/api/auth';
import { passwordResetSchema } from '@/lib/auth/credential-schemas';
import { createFormErrorHandler } from '@/lib/auth/form-errors';
import { showToast } from '@/lib/toast-store';

import { AuthLayout } from './auth-layout';

export function NewPasswordStep({
  email,
  onEditEmail,
}: {
  email: string;
  onEditEmail: () => void;
}) {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordResetMutation();
  const resetPassword = useResetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { code: '', new_password: '' },
  });
  const onError = createFormErrorHandler(form, { invalid_code: 'code' });
  const submitForm = form.handleSubmit((values) =>
    resetPassword.mutate({ email, ...values }, { onError }),
  );

  function resendCode() {
    form.clearErrors();
    requestReset.mutate(
      { email },
      {
        onSuccess: () => showToast({ tone: 'success', message: t('accounts.code.resent') }),
        onError,
      },
    );
  }

  return (
    <AuthLayout
      title={t('accounts.code.title')}
      subtitle={t('accounts.reset.codeSent', { email })}
      error={form.formState.errors.root?.message}
      alternative={{
        question: t('accounts.code.wrongAddress'),
        label: t('accounts.code.editAddress'),
        onPress: onEditEmail,
      }}
    >
      <FormInput
        {...CODE_INPUT}
        control={form.control}
        name="code"
        label={t('accounts.fields.code')}
        helper={t('accounts.code.helper')}
      />
      <FormInput
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="new_password"
        label={t('accounts.fields.newPassword')}
        helper={t('accounts.fields.passwordHelper')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Column gap="sm">
        <Button
          label={t('accounts.reset.action')}
          isPending={resetPassword.isPending}
          onPress={submitForm}
        />
        <Button
          variant="text"
          isCompact
          label={t('accounts.code.resend')}
          isPending={requestReset.isPending}
          onPress={resendCode}
        />
      </Column>
    </AuthLayout>
  );
}
