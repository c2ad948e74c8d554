import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewFooter } from '@/components/review/review-footer';
import { useReviewFlow } from '@/components/review/use-review-flow';
import { Header } from '@/components/ui/header';
import { OptionRow } from '@/components/ui/option-row';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import {
  approveIdentityDocument,
  type DocumentType,
  rejectIdentityDocument,
} from '@/lib/api/generated';
import {
  preloadIdentityDocument,
  useIdentityDocumentQuery,
  useIdentityQueueQuery,
} from '@/lib/api/identity-review';
import type { ScreenProps } from '@/lib/navigation/routes';

import { DocumentDetails } from './document-details';

const COMMON_PRESET_IDS = [
  'unreadable',
  'mismatch',
  'expired',
  'wrongDocument',
  'individualNumber',
] as const;

function getPresetIds(docType: DocumentType) {
  return docType === 'residence_card'
    ? ([...COMMON_PRESET_IDS, 'workPermission'] as const)
    : COMMON_PRESET_IDS;
}

export function IdentityReviewScreen({ navigation, route }: ScreenProps<'IdentityReview'>) {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const queueQuery = useIdentityQueueQuery();
  const documentQuery = useIdentityDocumentQuery(documentId);
  // Holding the id rather than a flag keeps the choice from carrying over to the next document.
  const [flaggedDocumentId, setFlaggedDocumentId] = useState<string | null>(null);
  const showsIndividualNumber = flaggedDocumentId === documentId;
  const path = { document_id: documentId };

  const flow = useReviewFlow({
    itemId: documentId,
    queueIds: queueQuery.data?.pages.flatMap((page) => page.items.map(({ id }) => id)) ?? [],
    preloadItem: useCallback((id) => void preloadIdentityDocument(queryClient, id), [queryClient]),
    openItem: (id) => navigation.setParams({ documentId: id }),
    approve: () => approveIdentityDocument({ path }),
    reject: ({ reason }) =>
      rejectIdentityDocument({
        path,
        body: { reason, shows_individual_number: showsIndividualNumber },
      }),
    approvedMessage: t('identityReview.approved'),
    rejectedMessage: t('identityReview.rejected'),
  });

  function buildRejectionContent(docType: DocumentType) {
    return {
      title: t('identityReview.rejection.title'),
      message: t('identityReview.rejection.message'),
      presets: getPresetIds(docType).map((id) => ({
        id,
        label: t(`identityReview.presets.${id}.label`),
        text: t(`identityReview.presets.${id}.text`),
      })),
      onSelectPreset(presetId: string) {
        if (presetId === 'individualNumber') setFlaggedDocumentId(documentId);
      },
      children: (
        <OptionRow
          role="checkbox"
          label={t('identityReview.rejection.showsIndividualNumber')}
          description={t('identityReview.rejection.deletesPhotos')}
          isChecked={showsIndividualNumber}
          onPress={() => setFlaggedDocumentId(showsIndividualNumber ? null : documentId)}
        />
      ),
    };
  }

  return (
    <Screen>
      <Header title={t('identityReview.title')} />
      <QueryContent query={documentQuery}>
        {(document) => (
          <ScrollBody
            key={document.id}
            isFullWidth
            footer={
              <ReviewFooter
                flow={flow}
                approveLabel={t('identityReview.approve')}
                decidedMessage={
                  document.status === 'pending'
                    ? null
                    : t(`identityReview.decided.${document.status}`)
                }
                rejection={buildRejectionContent(document.doc_type)}
              />
            }
          >
            <StaleDataBanner query={documentQuery} />
            <DocumentDetails document={document} onReloadPhotos={documentQuery.refetch} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
