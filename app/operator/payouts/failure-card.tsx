import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/payouts/amount-line';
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
      <IconText
        icon={WarningCircleIcon}
        color="danger"
        text={t(`payouts.failure.${reason}.title`)}
      />
      {failure.retryable_at && (
        <IconText
          icon={ClockIcon}
          text={t('payouts.failure.retryableAt', {
            time: formatDate(failure.retryable_at, 'dayAndTime'),
          })}
        />
      )}
      <Text color="textSecondary">{t(`payouts.failure.${reason}.remedy`)}</Text>
      <Text selectable variant="badge" color="textSecondary">
        {t('payouts.failure.code', { code: failure.error_code })}
      </Text>
    </Card>
  );
}
