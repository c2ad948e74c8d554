import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { PhraseText } from '@/components/ui/phrase-text';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useTermsQuery } from '@/lib/api/terms';
import type { ScreenProps } from '@/lib/navigation/routes';

import { PartiesGroup, PaymentGroup, StepsGroup, WorkGroup } from './terms-groups';

export function TermsScreen({ route }: ScreenProps<'AssignmentTerms'>) {
  const { t } = useTranslation();
  const query = useTermsQuery(route.params.assignmentId);
  return (
    <Screen>
      <Header title={t('terms.title')} />
      <QueryContent query={query}>
        {(terms) => (
          <ScrollBody onRefresh={query.refetch}>
            <Column gap="lg">
              <StaleDataBanner query={query} />
              <PhraseText role="heading" variant="sectionTitle">
                {terms.title}
              </PhraseText>
              <Banner
                tone="accent"
                icon={SealCheckIcon}
                title={t('terms.intro.title')}
                message={t('terms.intro.message')}
              />
            </Column>
            <PartiesGroup terms={terms} />
            <PaymentGroup terms={terms} />
            <WorkGroup terms={terms} />
            <StepsGroup terms={terms} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
