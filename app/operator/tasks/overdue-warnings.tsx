import { useNavigation } from '@react-navigation/native';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useRefreshOnFocus } from '@/hooks/use-refresh-on-focus';
import { queryRoots } from '@/lib/api/query-keys';
import { useOverdueWorkQuery } from '@/lib/api/terms';
import { formatYen } from '@/lib/format/numbers';

/** Each group of unpaid work, with the tab of Payouts that holds its remedy. */
const UNPAID_GROUPS = [
  { field: 'unpaid_with_account', messageKey: 'withAccount', tab: 'batches' },
  { field: 'unpaid_without_account', messageKey: 'withoutAccount', tab: 'waiting' },
] as const;

export function OverdueWarnings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: work } = useOverdueWorkQuery();
  useRefreshOnFocus(queryRoots.overdueWork);
  if (!work) return null;

  return (
    <>
      {UNPAID_GROUPS.filter(({ field }) => work[field].amount_yen > 0).map(
        ({ field, messageKey, tab }) => (
          <Banner
            key={field}
            tone="danger"
            icon={BankIcon}
            title={t('terms.overdue.unpaidTitle', {
              amount: formatYen(work[field].amount_yen),
              days: work.payment_warning_days,
            })}
            message={t(`terms.overdue.${messageKey}.message`, { days: work.legal_payment_days })}
            action={{
              label: t(`terms.overdue.${messageKey}.action`),
              onPress: () =>
                navigation.navigate('OperatorTabs', { screen: 'Payouts', params: { tab } }),
            }}
          />
        ),
      )}
      {work.unreviewed_count > 0 && (
        <Banner
          tone="warning"
          icon={HourglassIcon}
          title={t('terms.overdue.unreviewed.title', {
            count: work.unreviewed_count,
            days: work.review_period_days,
          })}
          message={t('terms.overdue.unreviewed.message')}
          action={{
            label: t('terms.overdue.unreviewed.action'),
            onPress: () =>
              navigation.navigate('OperatorTabs', {
                screen: 'Reviews',
                params: { queue: 'reports' },
              }),
          }}
        />
      )}
    </>
  );
}
