import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useOpenLink } from '@/hooks/use-open-link';
import { getSupportLinks } from '@/lib/support-links';

export function SupportLink({ isIconOnly }: { isIconOnly?: boolean }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const url = getSupportLinks().support;
  if (!url) return null;
  const props = {
    icon: HeadsetIcon,
    label: t('accounts.links.support'),
    onPress: () => openLink(url),
  };
  return isIconOnly ? <IconButton {...props} /> : <Button {...props} variant="text" isCompact />;
}
