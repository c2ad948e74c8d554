import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useTranslation } from 'react-i18next';

import { AmountCardLine } from '@/components/payouts/amount-card-line';
import { AmountCard } from '@/components/ui/amount-card';
import { Banner } from '@/components/ui/banner';
import { DividedCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import type { PayoutPreview } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';

import { formatWorkerCount } from './batch-status';

export function PayoutOverview({ preview }: { preview: PayoutPreview }) {
  const { t } = useTranslation();
  const balanceYen = preview.balance_yen;
  return (
    <>
      <AmountCard label={t('payouts.due')} amountYen={preview.due_yen}>
        <AmountCardLine
          label={t('payouts.workers')}
          value={formatWorkerCount(preview.due_worker_count)}
        />
        <AmountCardLine
          label={t('payouts.nextBatch')}
          value={formatDate(preview.next_payout_at, 'dayAndTime')}
        />
      </AmountCard>
      <DividedCard>
        <DetailRow
          label={t('payouts.balance')}
          value={balanceYen === null ? t('payouts.balanceUnknown') : formatYen(balanceYen)}
        />
        <DetailRow label={t('payouts.waitingAmount')} value={formatYen(preview.waiting_yen)} />
      </DividedCard>
      <BalanceWarning preview={preview} />
      {preview.retryable_at && (
        <Banner
          tone="warning"
          icon={ClockIcon}
          title={t('payouts.retryBlocked.title', { amount: formatYen(preview.retry_blocked_yen) })}
          message={t('payouts.retryBlocked.message', {
            time: formatDate(preview.retryable_at, 'dayAndTime'),
          })}
        />
      )}
    </>
  );
}

/** Renders nothing when the balance covers the amount due. */
export function BalanceWarning({ preview }: { preview: PayoutPreview }) {
  const { t } = useTranslation();
  if (preview.balance_yen === null) {
    return (
      <Banner
        tone="warning"
        title={t('payouts.unreachable.title')}
        message={t('payouts.unreachable.message')}
      />
    );
  }
  const shortfallYen = preview.due_yen - preview.balance_yen;
  if (shortfallYen <= 0) return null;
  return (
    <Banner
      tone="danger"
      title={t('payouts.shortfall.title', { amount: formatYen(shortfallYen) })}
      message={t('payouts.shortfall.message')}
    />
  );
}
