import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useOpenLink } from '@/hooks/use-open-link';
import { getSupportLinks } from '@/lib/support-links';

export function SupportLink() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const url = getSupportLinks().support;
  if (!url) return null;
  return (
    <Button
      variant="text"
      isCompact
      icon={HeadsetIcon}
      label={t('accounts.links.support')}
      onPress={() => openLink(url)}
    />
  );
}
