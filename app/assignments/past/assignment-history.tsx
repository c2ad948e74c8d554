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
const SETBACK_MARKS: Partial<Record<AssignmentEvent['name'], MarkState>> = {
  correction_requested: 'ended',
  correction_lapsed: 'ended',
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
  const isInReview = assignment.status === 'reported' && !queuedAt;
  const distanceMeters = assignment.start_distance_meters;

  return (
    <Section title={t('assignments.past.history')}>
      <Card>
        <View>
          {events.map(({ name, time, reason }, index) => (
            <TimelineItem
              key={`${name}/${time}`}
              state={SETBACK_MARKS[name] ?? 'checked'}
              isLast={!isInReview && index === events.length - 1}
            >
              <Text variant="label">{t(`assignments.past.events.${name}`)}</Text>
              <Text variant="metadata" color="textSecondary">
                {formatDate(time, 'dateAndTime')}
                {name === 'started' &&
                  distanceMeters !== null &&
                  ` · ${t('assignments.past.startDistance', { distance: formatDistance(distanceMeters) })}`}
              </Text>
              {reason ? <Text selectable>{reason}</Text> : null}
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
