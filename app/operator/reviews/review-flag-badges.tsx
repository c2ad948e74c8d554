import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import type { ReviewFlag } from '@/lib/api/generated';

import { DefectBadge } from './report-notes';

interface ReviewFlagBadgesProps {
  flags: ReviewFlag[];
  revision: number;
  defectCount: number;
}

export function ReviewFlagBadges({ flags, revision, defectCount }: ReviewFlagBadgesProps) {
  const { t } = useTranslation();
  if (flags.length === 0 && revision === 1 && defectCount === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {defectCount > 0 && <DefectBadge count={defectCount} />}
      {revision > 1 && (
        <Badge label={t('correctionReview.revision.number', { number: revision })} tone="info" />
      )}
      {flags.map((flag) => (
        <Badge key={flag} label={t(`reviews.flags.${flag}`)} tone="warning" />
      ))}
    </Row>
  );
}
