import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/lib/api/connectivity';

import { Banner } from './banner';

/** Renders nothing while online. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      tone="warning"
      icon={WifiSlashIcon}
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
    />
  );
}
