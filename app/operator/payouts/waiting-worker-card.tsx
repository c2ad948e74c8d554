import { AtIcon } from 'phosphor-react-native/src/icons/At';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useTranslation } from 'react-i18next';

import { AccountStatusBadge } from '@/components/payouts/account-status-badge';
import { AmountLine } from '@/components/payouts/amount-line';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Row } from '@/components/ui/layout';
import { useOpenLink } from '@/hooks/use-open-link';
import { useServerNow } from '@/hooks/use-server-now';
import type { WaitingWorker } from '@/lib/api/generated';
import { formatRoughDuration, MINUTE_MS } from '@/lib/format/dates';

/** An address may contain `?` or `&`, which would otherwise add header fields to the message. */
function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function WaitingWorkerCard({ worker }: { worker: WaitingWorker }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { email } = worker;
  const duration = formatRoughDuration(useServerNow(MINUTE_MS) - Date.parse(worker.waiting_since));
  return (
    <Card>
      <AmountLine
        title={worker.full_name ?? t('payouts.deletedWorker')}
        amountYen={worker.unpaid_yen}
      />
      {email && <IconText icon={AtIcon} text={email} />}
      <Row isSpread isWrapping>
        <IconText icon={ClockIcon} text={t('payouts.waitingFor', { duration })} />
        <AccountStatusBadge status={worker.account_status} />
      </Row>
      {email && (
        <Button
          isCompact
          variant="secondary"
          icon={EnvelopeSimpleIcon}
          label={t('payouts.sendEmail')}
          accessibleName={t('payouts.sendEmailTo', { email })}
          onPress={() => openLink(buildMailUrl(email))}
        />
      )}
    </Card>
  );
}
