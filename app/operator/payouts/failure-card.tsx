import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/payouts/amount-line';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Text } from '@/components/ui/text';
import type { PayoutFailure } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';

function getFailureReason({ outcome, error_code }: PayoutFailure) {
  if (outcome === 'refused') return error_code === 'balance_insufficient' ? 'balance' : 'refused';
  return outcome === 'provider_unavailable' ? 'unavailable' : 'internal';
}

export function FailureCard({ failure }: { failure: PayoutFailure }) {
  const { t } = useTranslation();
  const reason = getFailureReason(failure);
  return (
    <Card>
      <AmountLine
        title={failure.full_name ?? t('payouts.deletedWorker')}
        amountYen={failure.unpaid_yen}
      />
      <Banner
        tone="danger"
        title={t(`payouts.failure.${reason}.title`)}
        message={t(`payouts.failure.${reason}.remedy`)}
      />
      {failure.retryable_at && (
        <IconText
          icon={ClockIcon}
          text={t('payouts.failure.retryableAt', {
            time: formatDate(failure.retryable_at, 'dayAndTime'),
          })}
        />
      )}
      {(reason === 'refused' || reason === 'internal') && (
        <Text selectable variant="metadata" color="textSecondary">
          {t('payouts.failure.code', { code: failure.error_code })}
        </Text>
      )}
    </Card>
  );
}
