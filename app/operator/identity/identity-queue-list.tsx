import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DOCUMENT_ICONS } from '@/components/identity/document-icons';
import { EmptyQueue } from '@/components/review/empty-queue';
import { WaitingTime } from '@/components/review/waiting-time';
import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import type { IdentityQueueItem } from '@/lib/api/generated';
import { useIdentityQueueQuery } from '@/lib/api/identity-review';

export function IdentityQueueList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useIdentityQueueQuery()}
      renderItem={(item) => <IdentityQueueCard item={item} />}
      empty={
        <EmptyQueue
          title={t('identityReview.empty.title')}
          message={t('identityReview.empty.message')}
          otherQueue="reports"
        />
      }
    />
  );
}

function IdentityQueueCard({ item }: { item: IdentityQueueItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const documentName = t(`onboarding.documentType.${item.doc_type}`);
  return (
    <PressableCard
      label={`${item.full_name}, ${documentName}`}
      onPress={() => navigation.navigate('IdentityReview', { documentId: item.id })}
    >
      <Row isSpread isWrapping>
        <Badge label={documentName} tone="accent" icon={DOCUMENT_ICONS[item.doc_type]} />
        <WaitingTime since={item.submitted_at} />
      </Row>
      <Column gap="xs">
        <Text variant="cardTitle">{item.full_name}</Text>
        <Text variant="metadata" color="textSecondary">
          {item.kana_name}
        </Text>
      </Column>
    </PressableCard>
  );
}
