import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { AssignmentStatus } from '@/lib/api/generated';
import type { Tone } from '@/lib/theme';

const STATUS_TONES: Record<AssignmentStatus, Tone> = {
  active: 'accent',
  reported: 'warning',
  correction_requested: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
};

export function AssignmentStatusBadge({ status }: { status: AssignmentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`common.assignmentStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
