import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CURRENT_PASSWORD_INPUT,
  NEW_PASSWORD_INPUT,
  NEXT_KEY,
} from '@/components/account/input-props';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { FormInput } from '@/components/ui/form-input';
import { Header } from '@/components/ui/header';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useChangePasswordMutation } from '@/lib/api/account';
import { passwordChangeSchema } from '@/lib/auth/credential-schemas';
import { createFormErrorHandler } from '@/lib/auth/form-errors';
import type { ScreenProps } from '@/lib/navigation/routes';
import { showToast } from '@/lib/toast-store';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const changePassword = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const submitForm = form.handleSubmit((values) =>
    changePassword.mutate(values, {
      onSuccess() {
        showToast({ tone: 'success', message: t('accounts.changePassword.changed') });
        navigation.goBack();
      },
      onError: createFormErrorHandler(form, { incorrect_password: 'current_password' }),
    }),
  );

  return (
    <Screen>
      <Header title={t('accounts.changePassword.title')} />
      <ScrollBody
        footer={
          <Footer error={form.formState.errors.root?.message}>
            <Button
              label={t('common.save')}
              isPending={changePassword.isPending}
              onPress={submitForm}
            />
          </Footer>
        }
      >
        <Banner
          tone="accent"
          title={t('accounts.changePassword.otherDevices')}
          message={t('accounts.changePassword.thisDevice')}
        />
        <FormInput
          {...CURRENT_PASSWORD_INPUT}
          {...NEXT_KEY}
          control={form.control}
          name="current_password"
          label={t('accounts.fields.currentPassword')}
          helper={t('accounts.changePassword.forgotten')}
          onSubmitEditing={() => form.setFocus('new_password')}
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
      </ScrollBody>
    </Screen>
  );
}
