import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AmountLine } from '@/components/payouts/amount-line';
import { Badge } from '@/components/ui/badge';
import { PressableCard } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { EarningItem, EarningStatus } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';
import type { Tone } from '@/lib/theme';

const STATUS_TONES: Record<EarningStatus, Tone> = {
  pending: 'warning',
  payable: 'accent',
  paid: 'success',
  failed: 'danger',
};

export function EarningCard({ earning }: { earning: EarningItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = t(`earnings.earningStatus.${earning.status}`);
  const date = t('earnings.approvedOn', { date: formatDate(earning.created_at, 'date') });
  return (
    <PressableCard
      label={[earning.title, formatYen(earning.amount_yen), status, date].join(', ')}
      onPress={() =>
        navigation.navigate('AssignmentDetail', { assignmentId: earning.assignment_id })
      }
    >
      <AmountLine title={earning.title} amountYen={earning.amount_yen} />
      <Row isSpread isWrapping>
        <Text variant="metadata" color="textSecondary">
          {date}
        </Text>
        <Badge tone={STATUS_TONES[earning.status]} label={status} />
      </Row>
    </PressableCard>
  );
}
