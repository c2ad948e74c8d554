import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/ui/detail-row';
import { Column } from '@/components/ui/layout';
import { SettingsGroup } from '@/components/ui/settings-group';
import { Text } from '@/components/ui/text';
import type { AssignmentTerms } from '@/lib/api/generated';
import { formatDate, formatMinutes } from '@/lib/format/dates';
import { formatInteger, formatYen } from '@/lib/format/numbers';
import { spacing } from '@/lib/theme';

interface GroupProps {
  terms: AssignmentTerms;
}

export function PartiesGroup({ terms }: GroupProps) {
  const { t } = useTranslation();
  return (
    <SettingsGroup label={t('terms.parties.title')}>
      <DetailRow label={t('terms.parties.provider')} value={terms.provider_name} />
      <DetailRow label={t('terms.parties.worker')} value={terms.worker_name ?? '–'} />
      <DetailRow
        label={t('terms.parties.appliedAt')}
        value={formatDate(terms.applied_at, 'dateAndTime')}
      />
    </SettingsGroup>
  );
}

export function PaymentGroup({ terms }: GroupProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SettingsGroup label={t('terms.payment.title')}>
        <DetailRow label={t('terms.payment.reward')} value={formatYen(terms.reward_yen)} />
        <DetailRow
          label={t('terms.payment.reviewPeriod')}
          value={t('terms.payment.reviewPeriodValue', { days: terms.review_period_days })}
        />
        <DetailRow
          label={t('terms.payment.dueDate')}
          value={formatDate(terms.payment_due_at, 'date')}
        />
        <DetailRow
          label={t('terms.payment.method')}
          value={t(`terms.payment.${terms.payment_method}`)}
        />
      </SettingsGroup>
      <Text variant="metadata" color="textSecondary" style={styles.note}>
        {t('terms.payment.note')}
      </Text>
    </Column>
  );
}

export function WorkGroup({ terms }: GroupProps) {
  const { t } = useTranslation();
  return (
    <SettingsGroup label={t('terms.work.title')}>
      <DetailRow label={t('terms.work.category')} value={t(`common.category.${terms.category}`)} />
      <DetailRow label={t('terms.work.address')} value={terms.address} />
      <DetailRow
        label={t('terms.work.deadline')}
        value={formatDate(terms.deadline_at, 'dateAndTime')}
      />
      <DetailRow label={t('terms.work.minutes')} value={formatMinutes(terms.est_minutes)} />
      <DetailRow label={t('terms.work.photos')} value={formatInteger(terms.min_photos)} />
      {terms.required_equipment.length > 0 && (
        <DetailRow label={t('terms.work.equipment')} value={terms.required_equipment.join('\n')} />
      )}
    </SettingsGroup>
  );
}

export function StepsGroup({ terms }: GroupProps) {
  const { t } = useTranslation();
  return (
    <SettingsGroup label={t('terms.steps')}>
      {terms.step_texts.map((text, index) => (
        <View key={index} accessible style={styles.step}>
          <Text variant="label" color="accent" style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text style={styles.stepText}>{text}</Text>
        </View>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs },
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  stepNumber: { minWidth: spacing.xl },
  stepText: { flex: 1 },
});
