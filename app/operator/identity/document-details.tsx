import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DOCUMENT_ICONS } from '@/components/identity/document-icons';
import { WaitingTime } from '@/components/review/waiting-time';
import { Badge } from '@/components/ui/badge';
import { Banner } from '@/components/ui/banner';
import { Card, DividedCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { DocumentType, IdentityDocumentDetail } from '@/lib/api/generated';
import { getPhotoUrls } from '@/lib/api/identity-review';
import { formatDate } from '@/lib/format/dates';
import { formatJapaneseEraDate } from '@/lib/identity/japanese-era';
import { sizes, spacing } from '@/lib/theme';

import { DocumentPhotos } from './document-photos';

const CHECKS = {
  driver_license: ['match', 'expiry', 'amendments'],
  my_number_card: ['match', 'expiry', 'individualNumber'],
  passport: ['match', 'expiry', 'machineReadableZone'],
  residence_card: ['match', 'periodOfStay', 'workPermission', 'individualNumber'],
} as const;

const ERA_DATE_DOCUMENT_TYPES: DocumentType[] = ['driver_license', 'my_number_card'];

interface DocumentDetailsProps {
  document: IdentityDocumentDetail;
  onReloadPhotos(): void;
}

export function DocumentDetails({ document, onReloadPhotos }: DocumentDetailsProps) {
  const isWide = useWindowDimensions().width > sizes.readableWidth;
  const profile = <ApplicantProfile document={document} />;
  const photos = <DocumentPhotos urls={getPhotoUrls(document)} onRetry={onReloadPhotos} />;
  const checks = <ReviewChecks docType={document.doc_type} />;

  return isWide ? (
    <View style={styles.columns}>
      <Column style={styles.profileColumn}>
        {profile}
        {checks}
      </Column>
      <View style={styles.photoColumn}>{photos}</View>
    </View>
  ) : (
    <Column>
      {profile}
      {photos}
      {checks}
    </Column>
  );
}

function ApplicantProfile({ document }: { document: IdentityDocumentDetail }) {
  const { t } = useTranslation();
  const { worker, doc_type: docType } = document;
  const eraBirthDate =
    ERA_DATE_DOCUMENT_TYPES.includes(docType) && formatJapaneseEraDate(worker.birth_date);
  return (
    <Column>
      {document.previous_rejection_reason && (
        <Banner
          tone="info"
          title={t('identityReview.resubmission')}
          message={document.previous_rejection_reason}
        />
      )}
      <DividedCard>
        <Column gap="sm" style={styles.applicant}>
          <Row isSpread isWrapping>
            <Badge
              label={t(`onboarding.documentType.${docType}`)}
              tone="accent"
              icon={DOCUMENT_ICONS[docType]}
            />
            {document.status === 'pending' && <WaitingTime since={document.submitted_at} />}
          </Row>
          <Column gap="xs">
            <Text role="heading" variant="sectionTitle">
              {worker.full_name}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {worker.kana_name}
            </Text>
          </Column>
        </Column>
        <DetailRow
          label={t('identityReview.birthDate')}
          value={formatDate(worker.birth_date, 'date')}
        />
        {eraBirthDate && (
          <DetailRow label={t('identityReview.eraBirthDate')} value={eraBirthDate} />
        )}
      </DividedCard>
    </Column>
  );
}

function ReviewChecks({ docType }: { docType: DocumentType }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        {t('identityReview.checksHeading')}
      </Text>
      {CHECKS[docType].map((check) => (
        <IconText
          key={check}
          icon={MagnifyingGlassIcon}
          color="text"
          isParagraph
          text={t(`identityReview.checks.${check}`)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  applicant: { paddingVertical: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.lg },
  profileColumn: { flex: 2, maxWidth: sizes.readableWidth / 2 },
  photoColumn: { flex: 3 },
});
