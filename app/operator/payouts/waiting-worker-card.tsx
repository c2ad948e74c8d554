import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { useTranslation } from 'react-i18next';

import { AccountStatusBadge } from '@/components/payouts/account-status-badge';
import { AmountLine } from '@/components/payouts/amount-line';
import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Row } from '@/components/ui/layout';
import { useServerNow } from '@/hooks/use-server-now';
import type { WaitingWorker } from '@/lib/api/generated';
import { formatRoughDuration, MINUTE_MS } from '@/lib/format/dates';

export function WaitingWorkerCard({ worker }: { worker: WaitingWorker }) {
  const { t } = useTranslation();
  const duration = formatRoughDuration(useServerNow(MINUTE_MS) - Date.parse(worker.waiting_since));
  return (
    <Card>
      <AmountLine
        title={worker.full_name ?? t('payouts.deletedWorker')}
        amountYen={worker.unpaid_yen}
      />
      {worker.email && <IconText icon={EnvelopeSimpleIcon} text={worker.email} />}
      <Row isSpread isWrapping>
        <IconText icon={ClockIcon} text={t('payouts.waitingFor', { duration })} />
        <AccountStatusBadge status={worker.account_status} />
      </Row>
    </Card>
  );
}
