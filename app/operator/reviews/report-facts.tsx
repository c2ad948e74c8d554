import type { TFunction } from 'i18next';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { DividedCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Section } from '@/components/ui/layout';
import type { AssignmentFields, ReportReview } from '@/lib/api/generated';
import { formatDate, formatMinutes, formatRoughDuration } from '@/lib/format/dates';
import { formatDistance } from '@/lib/format/numbers';

function describeCheckIn(t: TFunction, assignment: AssignmentFields): string {
  if (assignment.started_at === null) return t('reviews.facts.notStarted');
  if (assignment.start_distance_meters === null) return t('reviews.facts.noPosition');
  return t('reviews.facts.distance', {
    distance: formatDistance(assignment.start_distance_meters),
  });
}

function describeDuration(t: TFunction, durationSeconds: number | null): string {
  if (durationSeconds === null) return t('reviews.facts.unknownDuration');
  if (durationSeconds < 60) return t('reviews.facts.underOneMinute');
  return formatMinutes(Math.round(durationSeconds / 60));
}

export function ReportFacts({ review }: { review: ReportReview }) {
  const { t } = useTranslation();
  const { assignment, flags } = review;
  const isCheckInFlagged = flags.includes('check_in_far') || flags.includes('check_in_missing');

  return (
    <DividedCard>
      <DetailRow
        label={t('reviews.facts.checkIn')}
        value={describeCheckIn(t, assignment)}
        color={isCheckInFlagged ? 'warning' : 'success'}
      />
      <DetailRow
        label={t('reviews.facts.duration')}
        value={t('reviews.facts.durationAgainstEstimate', {
          duration: describeDuration(t, review.duration_seconds),
          estimate: formatMinutes(assignment.est_minutes),
        })}
      />
    </DividedCard>
  );
}

/** Explains the flags that are unusual, so that the reviewer does not reject for them. */
export function ReportWarnings({ review }: { review: ReportReview }) {
  const { t } = useTranslation();
  const delayMs = Date.parse(review.report.submitted_at) - Date.parse(review.deadline_at);

  return (
    <>
      {review.flags.includes('late_arrival') && (
        <Banner
          tone="warning"
          icon={ClockCountdownIcon}
          title={t('reviews.late.title', { duration: formatRoughDuration(delayMs) })}
          message={t('reviews.late.message')}
        />
      )}
      {review.flags.includes('correction_lapsed') && (
        <Banner
          tone="warning"
          icon={ClockCountdownIcon}
          title={t('correctionReview.lapsed.title')}
          message={t('correctionReview.lapsed.message')}
        />
      )}
      {review.overlaps.map((overlap) => (
        <Banner
          key={overlap.id}
          tone="warning"
          icon={UsersIcon}
          title={t('reviews.overlap.title', {
            name: overlap.worker_name ?? t('reviews.deletedWorker'),
            status: t(`common.assignmentStatus.${overlap.status}`),
          })}
          message={t('reviews.overlap.message')}
        />
      ))}
    </>
  );
}

export function ReportTimes({ review }: { review: ReportReview }) {
  const { assignment, report } = review;
  const { t } = useTranslation();
  const times = [
    ['applied', assignment.applied_at],
    ['started', assignment.started_at],
    ['submitted', report.client_submitted_at],
    ['arrived', report.submitted_at],
    ['deadline', review.deadline_at],
  ] as const;

  return (
    <Section title={t('reviews.report.timeline')}>
      <DividedCard>
        {times.map(
          ([name, instant]) =>
            instant && (
              <DetailRow
                key={name}
                label={t(`reviews.facts.${name}`)}
                value={formatDate(instant, 'dayAndTime')}
              />
            ),
        )}
      </DividedCard>
    </Section>
  );
}
