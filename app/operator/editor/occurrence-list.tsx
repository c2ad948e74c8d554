import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, DividedCard } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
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

function OccurrenceRow({ occurrence }: { occurrence: Occurrence }) {
  const { t } = useTranslation();
  const { available_from: from, available_until: until } = occurrence;
  const untilPattern = toJapanDate(from) === toJapanDate(until) ? 'time' : 'dayAndTime';
  return (
    <Row isSpread isWrapping style={styles.row}>
      <Text variant="label">{formatDate(from, 'dayAndTime')}</Text>
      <Text variant="metadata" color="textSecondary">
        {t('series.closesAt', { time: formatDate(until, untilPattern) })}
      </Text>
    </Row>
  );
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
            <OccurrenceRow key={occurrence.available_from} occurrence={occurrence} />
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
  row: { paddingVertical: spacing.md },
  loading: { paddingVertical: spacing.xxxl },
});
