import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Header } from '@/components/ui/header';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useYearlyEarningsQuery } from '@/lib/api/earnings';

import { YearTotals } from './year-totals';

export function EarningsTotalsScreen() {
  const { t } = useTranslation();
  const query = useYearlyEarningsQuery();
  return (
    <Screen>
      <Header title={t('earnings.totals.title')} />
      <QueryContent query={query}>
        {(years) => (
          <ScrollBody onRefresh={query.refetch}>
            <StaleDataBanner query={query} />
            {years.length === 0 ? (
              <EmptyState
                icon={ChartBarIcon}
                title={t('earnings.empty.earnings.title')}
                message={t('earnings.totals.empty')}
              />
            ) : (
              <Banner
                tone="accent"
                title={t('earnings.totals.noteTitle')}
                message={t('earnings.totals.note')}
              />
            )}
            {years.map((totals) => (
              <YearTotals key={totals.year} totals={totals} />
            ))}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
