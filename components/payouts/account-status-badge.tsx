import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { PayoutAccountStatus } from '@/lib/api/generated';
import type { Tone } from '@/lib/theme';

export const ACCOUNT_STATUS_TONES: Record<PayoutAccountStatus, Tone> = {
  none: 'neutral',
  pending: 'warning',
  enabled: 'success',
  restricted: 'danger',
};

export function AccountStatusBadge({ status }: { status: PayoutAccountStatus }) {
  const { t } = useTranslation();
  return (
    <Badge tone={ACCOUNT_STATUS_TONES[status]} label={t(`earnings.account.${status}.status`)} />
  );
}
