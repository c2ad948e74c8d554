import { zodResolver } from '@hookform/resolvers/zod';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CODE_INPUT } from '@/components/account/input-props';
import { Button } from '@/components/ui/button';
import { CenteredText } from '@/components/ui/centered-text';
import { Footer } from '@/components/ui/footer';
import { FormInput } from '@/components/ui/form-input';
import { Header } from '@/components/ui/header';
import { Illustration } from '@/components/ui/illustration';
import { Column } from '@/components/ui/layout';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useConfirmEmailMutation, useResendConfirmationMutation } from '@/lib/api/account';
import { useMe } from '@/lib/api/me';
import { codeSchema } from '@/lib/auth/credential-schemas';
import { createFormErrorHandler } from '@/lib/auth/form-errors';
import type { ScreenProps } from '@/lib/navigation/routes';
import { showToast } from '@/lib/toast-store';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>) {
  const { t } = useTranslation();
  const { email } = useMe();
  const confirmEmail = useConfirmEmailMutation();
  const resendConfirmation = useResendConfirmationMutation();
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } });
  const onError = createFormErrorHandler(form, { invalid_code: 'code' });

  const submitForm = form.handleSubmit((values) =>
    confirmEmail.mutate(values, {
      onSuccess() {
        showToast({ tone: 'success', message: t('accounts.confirmEmail.confirmed') });
        navigation.goBack();
      },
      onError,
    }),
  );

  function resendCode() {
    form.clearErrors();
    resendConfirmation.mutate(undefined, {
      onSuccess: () => showToast({ tone: 'success', message: t('accounts.code.resent') }),
      onError,
    });
  }

  return (
    <Screen>
      <Header title={t('accounts.confirmEmail.title')} />
      <ScrollBody
        footer={
          <Footer error={form.formState.errors.root?.message}>
            <Button
              label={t('accounts.confirmEmail.action')}
              isPending={confirmEmail.isPending}
              onPress={submitForm}
            />
          </Footer>
        }
      >
        <Column gap="lg" style={styles.introduction}>
          <Illustration icon={EnvelopeSimpleIcon} />
          <Column gap="xs" style={styles.recipient}>
            <CenteredText color="textSecondary">
              {t('accounts.confirmEmail.instruction')}
            </CenteredText>
            <Text variant="cardTitle" isCentered>
              {email}
            </Text>
          </Column>
        </Column>
        <FormInput
          {...CODE_INPUT}
          control={form.control}
          name="code"
          label={t('accounts.fields.code')}
          helper={t('accounts.code.helper')}
          onSubmitEditing={() => submitForm()}
        />
        <Column gap="xs">
          <Button
            variant="secondary"
            isCompact
            label={t('accounts.code.resend')}
            isPending={resendConfirmation.isPending}
            onPress={resendCode}
          />
          <Button
            variant="text"
            isCompact
            label={t('accounts.changeEmail.title')}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center' },
  recipient: { alignSelf: 'stretch' },
});
