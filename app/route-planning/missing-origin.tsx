import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useTranslation } from 'react-i18next';

import { ScrollBody } from '@/components/ui/screen';
import { EmptyState, LoadingState } from '@/components/ui/states';
import type { LocationProblem } from '@/hooks/use-user-location';
import { useDevice } from '@/lib/device/context';

interface MissingOriginProps {
  /** Undefined while the position is being read. */
  problem: LocationProblem | undefined;
  onRequestLocation: () => void;
}

export function MissingOrigin({ problem, onRequestLocation }: MissingOriginProps) {
  const { t } = useTranslation();
  const { browser } = useDevice();
  if (!problem) return <LoadingState />;
  return (
    <ScrollBody>
      <EmptyState
        icon={NavigationArrowIcon}
        title={t(`map.location.${problem}.title`)}
        message={t('routePlanning.originNeeded')}
        action={{
          label: t(`map.location.${problem}.action`),
          onPress: problem === 'blocked' ? browser.openSystemSettings : onRequestLocation,
        }}
      />
    </ScrollBody>
  );
}
