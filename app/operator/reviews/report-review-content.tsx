import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import type { ReportReview } from '@/lib/api/generated';
import { readableColumn, sizes, spacing } from '@/lib/theme';

import { ReportChecklist } from './report-checklist';
import { ReportFacts, ReportTimes, ReportWarnings } from './report-facts';
import { DefectNotes, listDefects, Note } from './report-notes';
import { ReportPhotos } from './report-photos';
import { CorrectionRequestCards, findPreviousRevision, OtherRevisions } from './report-revisions';
import { ReportSummary } from './report-summary';

const DETAILS_COLUMN_WIDTH = 360;

function NoteCard({ label, text }: { label: string; text: string | null }) {
  if (!text) return null;
  return (
    <Card>
      <Note label={label} text={text} />
    </Card>
  );
}

/** A phone shows the photos right under the summary; a tablet gives them a column of their own. */
export function ReportReviewContent({ review }: { review: ReportReview }) {
  const { t } = useTranslation();
  const { report } = review;
  const isWide = useWindowDimensions().width > sizes.readableWidth && report.photos.length > 0;
  const photos = (
    <ReportPhotos
      report={report}
      previousReport={findPreviousRevision(review)}
      size={isWide ? 'large' : 'medium'}
    />
  );
  const defects = listDefects(report.checklist);

  return (
    <View style={isWide ? styles.columns : readableColumn}>
      {isWide && <Column isFlexible>{photos}</Column>}
      <Column gap="xxl" style={isWide && styles.details}>
        <Column>
          <ReportSummary review={review} />
          <CorrectionRequestCards review={review} />
          {!isWide && photos}
          {defects.length > 0 && (
            <Card>
              <DefectNotes defects={defects} steps={review.manual_steps} />
            </Card>
          )}
          <ReportFacts review={review} />
          <ReportWarnings review={review} />
          <NoteCard label={t('reviews.report.comment')} text={report.comment} />
          <NoteCard label={t('reviews.report.rejectionReason')} text={report.review_reason} />
        </Column>
        <ReportChecklist steps={review.manual_steps} checklist={report.checklist} />
        <OtherRevisions review={review} />
        <ReportTimes review={review} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  details: { width: DETAILS_COLUMN_WIDTH },
});
