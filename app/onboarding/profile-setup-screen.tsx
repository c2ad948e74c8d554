import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutDialog } from '@/components/account/sign-out-dialog';
import { ProfileFields } from '@/components/profile/profile-fields';
import { useProfileForm } from '@/components/profile/use-profile-form';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { StepHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { PageIntro } from '@/components/ui/page-intro';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useUpdateProfileMutation } from '@/lib/api/account';
import { getErrorMessage } from '@/lib/api/errors';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ProfileSetupScreen({ navigation }: ScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const form = useProfileForm();
  const { mutate: saveProfile, error, isPending } = useUpdateProfileMutation();
  const [isSigningOut, setIsSigningOut] = useState(false);

  const submitForm = form.handleSubmit((profile) =>
    saveProfile(profile, { onSuccess: () => navigation.replace('IdUpload') }),
  );

  return (
    <Screen>
      <StepHeader
        current={2}
        total={3}
        action={
          <IconButton
            icon={SignOutIcon}
            label={t('onboarding.profile.signOut')}
            color="textSecondary"
            onPress={() => setIsSigningOut(true)}
          />
        }
      />
      <ScrollBody
        footer={
          <Footer error={error ? getErrorMessage(error) : undefined}>
            <Button label={t('common.next')} isPending={isPending} onPress={submitForm} />
          </Footer>
        }
      >
        <PageIntro
          title={t('onboarding.profile.title')}
          subtitle={t('onboarding.profile.subtitle')}
        />
        <ProfileFields form={form} />
      </ScrollBody>
      <SignOutDialog isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
