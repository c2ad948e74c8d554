import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, DividedCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Field } from '@/components/ui/field';
import { getErrorMessage, toApiError } from '@/lib/api/errors';
import type { Occurrence, RecurrenceRule } from '@/lib/api/generated';
import { useOccurrencesQuery } from '@/lib/api/task-series';
import { formatDate, toJapanDate } from '@/lib/format/dates';
import { i18n } from '@/lib/i18n';
import { TASK_LIMITS } from '@/lib/task-editor/schema';
import { colors, spacing } from '@/lib/theme';

const COLLAPSED_ROW_COUNT = 5;

/** Returns undefined unless the server refused the recurrence rule. */
export function getRuleErrorMessage(error: unknown): string | undefined {
  const code = toApiError(error).fieldErrors[0]?.code;
  if (code !== 'no_occurrences' && code !== 'too_many_occurrences') return undefined;
  return i18n.t(`series.ruleError.${code}`, { max: TASK_LIMITS.occurrenceCount });
}

function formatWindow({ available_from: from, available_until: until }: Occurrence): string {
  const untilPattern = toJapanDate(from) === toJapanDate(until) ? 'time' : 'dayAndTime';
  return `${formatDate(from, 'time')} – ${formatDate(until, untilPattern)}`;
}

interface OccurrenceListProps {
  label: string;
  occurrences: Occurrence[] | undefined;
  error: Error | null;
  onRetry: () => void;
}

export function OccurrenceList({ label, occurrences, error, onRetry }: OccurrenceListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (occurrences) {
    const shownOccurrences = isExpanded ? occurrences : occurrences.slice(0, COLLAPSED_ROW_COUNT);
    return (
      <Field label={label} annotation={t('series.dateCount', { count: occurrences.length })}>
        <DividedCard>
          {shownOccurrences.map((occurrence) => (
            <DetailRow
              key={occurrence.available_from}
              label={formatDate(occurrence.available_from, 'day')}
              value={formatWindow(occurrence)}
            />
          ))}
          {shownOccurrences.length < occurrences.length && (
            <Button
              variant="text"
              isCompact
              label={t('series.showAll')}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </DividedCard>
      </Field>
    );
  }
  if (!error) {
    return (
      <Card style={styles.loading}>
        <ActivityIndicator aria-label={t('series.loadingDates')} color={colors.accent} />
      </Card>
    );
  }
  const ruleError = getRuleErrorMessage(error);
  if (ruleError) return <Banner tone="danger" title={ruleError} />;
  return (
    <Banner
      tone="danger"
      title={t('series.datesFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function OccurrencePreview({ rule }: { rule: RecurrenceRule }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useOccurrencesQuery(rule);
  return (
    <OccurrenceList
      label={t('series.previewDates')}
      occurrences={data}
      error={error}
      onRetry={refetch}
    />
  );
}

const styles = StyleSheet.create({
  loading: { paddingVertical: spacing.xxxl },
});
