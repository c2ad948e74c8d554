import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Header, StepHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useMe } from '@/lib/api/me';
import type { ScreenProps } from '@/lib/navigation/routes';
import { BAR_FONT_SCALE } from '@/lib/theme';

import { IdentityForm } from './identity-form';
import { IdentityStatus } from './identity-status';

export function IdUploadScreen({ navigation }: ScreenProps<'IdUpload'>) {
  const { t } = useTranslation();
  const { identity_status: status } = useMe();
  // As the first route, the screen is replaced; otherwise the stack returns to the tabs.
  const openMap = () => navigation.popTo('WorkerTabs', { screen: 'Map' });
  const isSubmitted = status === 'pending' || status === 'approved';
  const laterButton = !isSubmitted && (
    <Button
      label={t('onboarding.identity.later')}
      maxFontSizeMultiplier={BAR_FONT_SCALE}
      variant="text"
      isCompact
      onPress={openMap}
    />
  );

  return (
    <Screen>
      {status === null ? (
        <StepHeader current={3} total={3} action={laterButton} />
      ) : (
        <Header title={t('onboarding.identity.header')} action={laterButton} />
      )}
      {isSubmitted ? <IdentityStatus status={status} onFindTasks={openMap} /> : <IdentityForm />}
    </Screen>
  );
}
