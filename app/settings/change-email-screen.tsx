import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CredentialFields } from '@/components/account/credential-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useChangeEmailMutation } from '@/lib/api/account';
import { useMe } from '@/lib/api/me';
import { credentialsSchema } from '@/lib/auth/credential-schemas';
import { createFormErrorHandler } from '@/lib/auth/form-errors';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation();
  const { email } = useMe();
  const changeEmail = useChangeEmailMutation();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const submitForm = form.handleSubmit((values) =>
    changeEmail.mutate(values, {
      // popTo replaces this screen when ConfirmEmail is not already under it.
      onSuccess: () => navigation.popTo('ConfirmEmail'),
      onError: createFormErrorHandler(form, {
        email_already_registered: 'email',
        incorrect_password: 'password',
      }),
    }),
  );

  return (
    <Screen>
      <Header title={t('accounts.changeEmail.title')} />
      <ScrollBody
        footer={
          <Footer error={form.formState.errors.root?.message}>
            <Button
              label={t('accounts.changeEmail.action')}
              isPending={changeEmail.isPending}
              onPress={submitForm}
            />
          </Footer>
        }
      >
        <Card>
          <Column gap="xs">
            <Text variant="metadata" color="textSecondary">
              {t('accounts.changeEmail.currentEmail')}
            </Text>
            <Text variant="cardTitle">{email}</Text>
          </Column>
        </Card>
        <CredentialFields
          form={form}
          emailLabel={t('accounts.changeEmail.newEmail')}
          emailHelper={t('accounts.changeEmail.helper')}
          onSubmit={submitForm}
        />
      </ScrollBody>
    </Screen>
  );
}
