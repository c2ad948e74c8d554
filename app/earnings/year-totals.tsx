import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DividedCard } from '@/components/ui/card';
import { Section } from '@/components/ui/layout';
import { Text, type TextProps } from '@/components/ui/text';
import type { MonthlyEarnings, YearlyEarnings } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';
import { spacing } from '@/lib/theme';

export function YearTotals({ totals }: { totals: YearlyEarnings }) {
  const { t } = useTranslation();
  const { year } = totals;
  return (
    <Section
      title={t('earnings.totals.year', { year })}
      trailing={
        <Text variant="metadata" color="textSecondary">
          {t('earnings.taskCount', { count: totals.task_count })}
        </Text>
      }
    >
      <DividedCard>
        <TableRow
          cells={[
            t('earnings.totals.month'),
            t('earnings.totals.earned'),
            t('earnings.totals.paid'),
          ]}
          variant="metadata"
          color="textSecondary"
        />
        {totals.months.map((month) => (
          <AmountsRow
            key={month.month}
            title={formatDate(Date.UTC(year, month.month - 1), 'monthName')}
            totals={month}
            variant="body"
          />
        ))}
        <AmountsRow title={t('earnings.totals.total')} totals={totals} variant="cardTitle" />
      </DividedCard>
    </Section>
  );
}

interface AmountsRowProps extends Pick<TextProps, 'variant'> {
  title: string;
  totals: MonthlyEarnings | YearlyEarnings;
}

function AmountsRow({ title, totals, variant }: AmountsRowProps) {
  const { t } = useTranslation();
  const earned = formatYen(totals.earned_yen);
  const paid = formatYen(totals.paid_yen);
  return (
    <TableRow
      cells={[title, earned, paid]}
      label={t('earnings.totals.rowLabel', { title, earned, paid })}
      variant={variant}
    />
  );
}

interface TableRowProps extends Pick<TextProps, 'variant' | 'color'> {
  cells: [string, string, string];
  /** A screen reader reads one row at a time, without the column headings. */
  label?: string;
}

function TableRow({ cells, label, ...textProps }: TableRowProps) {
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          maxFontSizeMultiplier={1.3}
          style={index === 0 ? styles.title : styles.amount}
          {...textProps}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
  title: { flex: 1 },
  amount: { flex: 2, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
