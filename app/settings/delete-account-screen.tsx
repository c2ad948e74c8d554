import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CURRENT_PASSWORD_INPUT } from '@/components/account/input-props';
import { SupportLink } from '@/components/support/support-link';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Footer } from '@/components/ui/footer';
import { FormInput } from '@/components/ui/form-input';
import { Header } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import {
  useDeleteAccountMutation,
  useDeletionPreconditionsQuery,
} from '@/lib/api/account-deletion';
import type { DeletionPreconditions } from '@/lib/api/generated';
import { passwordSchema } from '@/lib/auth/credential-schemas';
import { createFormErrorHandler } from '@/lib/auth/form-errors';
import { usePendingActions } from '@/lib/offline-queue/hooks';
import { tones } from '@/lib/theme';

import { DeletionBlockers } from './deletion-blockers';

interface DeletionFormProps {
  preconditions: DeletionPreconditions;
  onRefresh: () => Promise<unknown>;
}

function DeletionForm({ preconditions, onRefresh }: DeletionFormProps) {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccountMutation();
  const pendingAction = usePendingActions().at(-1);
  const isBlocked = !preconditions.is_deletable || pendingAction !== undefined;
  const form = useForm({ resolver: zodResolver(passwordSchema), defaultValues: { password: '' } });
  const submitForm = form.handleSubmit((values) =>
    deleteAccount.mutate(values, {
      onError: createFormErrorHandler(form, { incorrect_password: 'password' }),
    }),
  );

  return (
    <ScrollBody
      onRefresh={onRefresh}
      footer={
        <Footer
          hint={isBlocked ? t('accounts.deletion.blockedHint') : undefined}
          error={form.formState.errors.root?.message}
        >
          <Button
            variant="danger"
            label={t('accounts.deletion.action')}
            isDisabled={isBlocked}
            isPending={deleteAccount.isPending}
            onPress={submitForm}
          />
        </Footer>
      }
    >
      <Card style={styles.warning}>
        <Text variant="cardTitle" color="danger">
          {t('accounts.deletion.warning')}
        </Text>
        <Text>{t('accounts.deletion.erased')}</Text>
        <Text color="textSecondary">{t('accounts.deletion.kept')}</Text>
      </Card>
      {isBlocked ? (
        <DeletionBlockers preconditions={preconditions} pendingAction={pendingAction} />
      ) : (
        <FormInput
          {...CURRENT_PASSWORD_INPUT}
          control={form.control}
          name="password"
          label={t('accounts.fields.password')}
          helper={t('accounts.deletion.passwordHelper')}
        />
      )}
      <SupportLink />
    </ScrollBody>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const query = useDeletionPreconditionsQuery();
  return (
    <Screen>
      <Header title={t('accounts.deletion.title')} />
      <QueryContent query={query}>
        {(preconditions) => (
          <DeletionForm preconditions={preconditions} onRefresh={query.refetch} />
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { backgroundColor: tones.danger.fill, borderColor: tones.danger.border },
});
