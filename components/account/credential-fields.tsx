import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormInput } from '@/components/ui/form-input';

import { CURRENT_PASSWORD_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT, NEXT_KEY } from './input-props';

interface CredentialFieldsProps {
  form: UseFormReturn<{ email: string; password: string }>;
  emailLabel?: string;
  emailHelper?: string;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

/** An email field and a password field, whose return key calls `onSubmit`. */
export function CredentialFields({
  form,
  emailLabel,
  emailHelper,
  isNewPassword,
  onSubmit,
}: CredentialFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <FormInput
        {...EMAIL_INPUT}
        {...NEXT_KEY}
        control={form.control}
        name="email"
        label={emailLabel ?? t('accounts.fields.email')}
        helper={emailHelper}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormInput
        {...(isNewPassword ? NEW_PASSWORD_INPUT : CURRENT_PASSWORD_INPUT)}
        control={form.control}
        name="password"
        label={t('accounts.fields.password')}
        helper={isNewPassword ? t('accounts.fields.passwordHelper') : undefined}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
