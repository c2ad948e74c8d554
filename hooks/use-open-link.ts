import { useTranslation } from 'react-i18next';

import { useDevice } from '@/lib/device/context';
import { showToast } from '@/lib/toast-store';

/** Returns a function that shows a web page in the app, or hands `mailto:` and `tel:` to another. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const { browser } = useDevice();
  return (url) => {
    const opening = /^https?:/.test(url) ? browser.openPage(url) : browser.openExternalUrl(url);
    opening.catch(() => {
      const address = url.replace(/^(mailto|tel):/, '');
      showToast({ tone: 'danger', message: t('accounts.links.openFailed', { address }) });
    });
  };
}
