import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/layout';
import type { MarkState } from '@/components/ui/selection-mark';
import { Text } from '@/components/ui/text';
import { TimelineItem } from '@/components/ui/timeline';
import type { AssignmentDetail } from '@/lib/api/generated';
import { type AssignmentEvent, listAssignmentEvents } from '@/lib/assignments/history';
import { formatDate } from '@/lib/format/dates';
import { formatDistance } from '@/lib/format/numbers';

/** A tick beside these would read as a success. */
const UNPAID_ENDING_MARKS: Partial<Record<AssignmentEvent['name'], MarkState>> = {
  rejected: 'failed',
  cancelled: 'ended',
  expired: 'ended',
};

export function AssignmentHistory({
  assignment,
  queuedAt,
}: {
  assignment: AssignmentDetail;
  queuedAt?: string;
}) {
  const { t } = useTranslation();
  const events = listAssignmentEvents(assignment, queuedAt);
  const isInReview = events.at(-1)?.name === 'reported';
  const distanceMeters = assignment.start_distance_meters;

  return (
    <Section title={t('assignments.past.history')}>
      <Card>
        <View>
          {events.map(({ name, time }, index) => (
            <TimelineItem
              key={name}
              state={UNPAID_ENDING_MARKS[name] ?? 'checked'}
              isLast={!isInReview && index === events.length - 1}
            >
              <Text variant="label">{t(`assignments.past.events.${name}`)}</Text>
              <Text variant="metadata" color="textSecondary">
                {formatDate(time, 'dateAndTime')}
                {name === 'started' &&
                  distanceMeters !== null &&
                  ` · ${t('assignments.past.startDistance', { distance: formatDistance(distanceMeters) })}`}
              </Text>
            </TimelineItem>
          ))}
          {isInReview && (
            <TimelineItem state="current" isLast>
              <Text variant="label" color="accent">
                {t('assignments.past.events.review')}
              </Text>
            </TimelineItem>
          )}
        </View>
      </Card>
    </Section>
  );
}
