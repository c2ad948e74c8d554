import { useTranslation } from 'react-i18next';

import { AmountCardLine } from '@/components/payouts/amount-card-line';
import { AmountCard } from '@/components/ui/amount-card';
import { Banner } from '@/components/ui/banner';
import { Header } from '@/components/ui/header';
import { Column, Section } from '@/components/ui/layout';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { usePayoutQuery } from '@/lib/api/earnings';
import { formatDate } from '@/lib/format/dates';
import type { ScreenProps } from '@/lib/navigation/routes';

import { EarningCard } from './earning-card';
import { PAYOUT_STATUS_TONES } from './payout-card';

export function PayoutDetailScreen({ route }: ScreenProps<'PayoutDetail'>) {
  const { t } = useTranslation();
  const query = usePayoutQuery(route.params.payoutId);
  return (
    <Screen>
      <Header title={t('earnings.payout.title')} />
      <QueryContent query={query}>
        {(payout) => (
          <ScrollBody onRefresh={query.refetch}>
            <Column>
              <StaleDataBanner query={query} />
              <AmountCard label={t('earnings.payout.amount')} amountYen={payout.amount_yen}>
                <AmountCardLine
                  label={t(payout.paid_at ? 'earnings.payout.paidAt' : 'earnings.payout.createdAt')}
                  value={formatDate(payout.paid_at ?? payout.created_at, 'date')}
                />
              </AmountCard>
              <Banner
                tone={PAYOUT_STATUS_TONES[payout.status]}
                title={t(`earnings.payout.${payout.status}.status`)}
                message={t(`earnings.payout.${payout.status}.message`)}
              />
            </Column>
            <Section title={t('earnings.taskCount', { count: payout.earnings.length })}>
              {payout.earnings.map((earning) => (
                <EarningCard key={earning.id} earning={earning} />
              ))}
            </Section>
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
