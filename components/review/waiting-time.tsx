import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui/icon-text';
import { useServerNow } from '@/hooks/use-server-now';
import { DAY_MS, formatRoughDuration, MINUTE_MS } from '@/lib/format/dates';

/** How long a queue item has waited, in the warning colour after a day. */
export function WaitingTime({ since }: { since: string }) {
  const { t } = useTranslation();
  const waitingMs = useServerNow(MINUTE_MS) - new Date(since).getTime();
  return (
    <IconText
      icon={HourglassIcon}
      text={t('reviews.waiting', { duration: formatRoughDuration(waitingMs) })}
      color={waitingMs >= DAY_MS ? 'warning' : 'textSecondary'}
    />
  );
}
