import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { OfflineBanner } from '@/components/ui/offline-banner';
import type { LocationProblem } from '@/hooks/use-user-location';
import { useIsOnline } from '@/lib/api/connectivity';
import { getErrorMessage } from '@/lib/api/errors';
import type { TaskSearchQuery } from '@/lib/api/tasks';
import { useDevice } from '@/lib/device/context';
import { updateMapPreferences, useMapPreferences } from '@/lib/map/preferences-store';

interface MapNoticeProps {
  search: TaskSearchQuery;
  locationProblem: LocationProblem | undefined;
  onLocate: () => void;
}

/** Shows the one most important banner: offline, a failed search, or missing location. */
export function MapNotice({ search, locationProblem, onLocate }: MapNoticeProps) {
  const { t } = useTranslation();
  const { browser } = useDevice();
  const { isLocationNoticeDismissed } = useMapPreferences();

  if (!useIsOnline()) {
    return (
      <OfflineBanner message={t(search.result ? 'map.offline.cached' : 'map.offline.empty')} />
    );
  }
  if (search.error) {
    return (
      <Banner
        tone="danger"
        title={t('map.searchFailed')}
        message={getErrorMessage(search.error)}
        action={{ label: t('common.retry'), onPress: search.refetch }}
      />
    );
  }
  if (!locationProblem || isLocationNoticeDismissed) return null;
  return (
    <Banner
      tone={locationProblem === 'undetermined' ? 'accent' : 'info'}
      icon={NavigationArrowIcon}
      title={t(`map.location.${locationProblem}.title`)}
      message={t(`map.location.${locationProblem}.message`)}
      action={{
        label: t(`map.location.${locationProblem}.action`),
        onPress: locationProblem === 'blocked' ? browser.openSystemSettings : onLocate,
      }}
      onDismiss={() => updateMapPreferences({ isLocationNoticeDismissed: true })}
    />
  );
}
