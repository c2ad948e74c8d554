import { useNavigation } from '@react-navigation/native';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { useTranslation } from 'react-i18next';

import { ACCOUNT_STATUS_TONES } from '@/components/payouts/account-status-badge';
import { AmountCardLine } from '@/components/payouts/amount-card-line';
import { AmountCard } from '@/components/ui/amount-card';
import { Banner } from '@/components/ui/banner';
import { SettingsGroup, SettingsRow } from '@/components/ui/settings-group';
import type { EarningsSummary } from '@/lib/api/generated';
import { usePayoutAccountQuery } from '@/lib/api/payout-account';
import { formatDate } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';

export function EarningsOverview({ summary }: { summary: EarningsSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = usePayoutAccountQuery().data?.status;
  const needsAction = status !== undefined && status !== 'enabled';
  const hasEarnings = summary.unpaid_yen + summary.paid_yen > 0;
  const openBankAccount = () => navigation.navigate('BankAccount');

  return (
    <>
      <AmountCard label={t('earnings.unpaid')} amountYen={summary.unpaid_yen}>
        <AmountCardLine label={t('earnings.pending')} value={formatYen(summary.pending_yen)} />
        <AmountCardLine
          label={t('earnings.nextPayout')}
          value={formatDate(summary.next_payout_at, 'day')}
        />
      </AmountCard>
      {needsAction && (
        <Banner
          tone={status === 'none' ? 'accent' : ACCOUNT_STATUS_TONES[status]}
          icon={BankIcon}
          title={t(`earnings.account.${status}.title`)}
          message={t('earnings.account.prompt')}
          action={{ label: t(`earnings.account.${status}.action`), onPress: openBankAccount }}
        />
      )}
      {(!needsAction || hasEarnings) && (
        <SettingsGroup>
          {!needsAction && (
            <SettingsRow
              icon={BankIcon}
              label={t('earnings.account.title')}
              value={status && t(`earnings.account.${status}.status`)}
              onPress={openBankAccount}
            />
          )}
          {hasEarnings && (
            <SettingsRow
              icon={ChartBarIcon}
              label={t('earnings.totals.title')}
              onPress={() => navigation.navigate('EarningsTotals')}
            />
          )}
        </SettingsGroup>
      )}
    </>
  );
}
