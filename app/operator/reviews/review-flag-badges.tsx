import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import type { ReviewFlag } from '@/lib/api/generated';

export function ReviewFlagBadges({ flags }: { flags: ReviewFlag[] }) {
  const { t } = useTranslation();
  if (flags.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {flags.map((flag) => (
        <Badge key={flag} label={t(`reviews.flags.${flag}`)} tone="warning" />
      ))}
    </Row>
  );
}
