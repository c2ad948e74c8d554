import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profile/profile-fields';
import { useProfileForm } from '@/components/profile/use-profile-form';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useUpdateProfileMutation } from '@/lib/api/account';
import { getErrorMessage } from '@/lib/api/errors';
import type { ProfileRequest } from '@/lib/api/generated';
import { useMe } from '@/lib/api/me';
import type { ScreenProps } from '@/lib/navigation/routes';
import { hasCurrentIdentityCheck, requiresNewIdentityCheck } from '@/lib/profile/profile-schema';
import { showToast } from '@/lib/toast-store';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const me = useMe();
  const form = useProfileForm();
  const { mutate: saveProfile, data: savedMe, error, isPending } = useUpdateProfileMutation();
  const [unconfirmedProfile, setUnconfirmedProfile] = useState<ProfileRequest | null>(null);

  // Leaves only after a render in which the guard is inactive.
  useEffect(() => {
    if (!savedMe) return;
    showToast({ tone: 'success', message: t('accounts.profile.saved') });
    if (savedMe.identity_status === 'superseded') navigation.popTo('IdUpload');
    else navigation.goBack();
  }, [savedMe, navigation, t]);

  const submitForm = form.handleSubmit((profile) => {
    if (requiresNewIdentityCheck(me, profile)) setUnconfirmedProfile(profile);
    else saveProfile(profile);
  });

  function confirmProfile() {
    if (unconfirmedProfile) saveProfile(unconfirmedProfile);
    setUnconfirmedProfile(null);
  }

  return (
    <Screen>
      <Header title={t('accounts.profile.title')} />
      <ScrollBody
        footer={
          <Footer error={error ? getErrorMessage(error) : undefined}>
            <Button label={t('common.save')} isPending={isPending} onPress={submitForm} />
          </Footer>
        }
      >
        {hasCurrentIdentityCheck(me) && (
          <Banner
            tone="accent"
            icon={IdentificationCardIcon}
            title={t('accounts.profile.linkedTitle')}
            message={t('accounts.profile.linkedMessage')}
          />
        )}
        <ProfileFields form={form} />
      </ScrollBody>
      <Dialog
        isOpen={unconfirmedProfile !== null}
        title={t('accounts.profile.recheckTitle')}
        message={t('accounts.profile.recheckMessage')}
        confirmLabel={t('accounts.profile.recheckConfirm')}
        onConfirm={confirmProfile}
        onClose={() => setUnconfirmedProfile(null)}
      />
      <UnsavedChangesGuard isActive={form.formState.isDirty && !savedMe} />
    </Screen>
  );
}
