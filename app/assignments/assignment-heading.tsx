import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';

import { CategoryBadge } from '@/components/tasks/category-badge';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/layout';
import { PhraseText } from '@/components/ui/phrase-text';
import { Text } from '@/components/ui/text';
import type { AssignmentSummary } from '@/lib/api/generated';
import { formatMinutes } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';

/** `children` are further metadata, after the duration. */
export function AssignmentHeading({
  assignment,
  children,
}: {
  assignment: AssignmentSummary;
  children?: ReactNode;
}) {
  return (
    <Column gap="sm">
      <Row isSpread>
        <CategoryBadge category={assignment.category} />
        <Text variant="sectionTitle">{formatYen(assignment.reward_yen)}</Text>
      </Row>
      <PhraseText role="heading" variant="sectionTitle">
        {assignment.title}
      </PhraseText>
      <Row gap="md" isWrapping>
        <IconText icon={ClockIcon} text={formatMinutes(assignment.est_minutes)} />
        {children}
      </Row>
    </Column>
  );
}
