import { useNavigation } from '@react-navigation/native';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';

import { PressableCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { PayoutItem, PayoutStatus } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';
import { colors } from '@/lib/theme';

export const PAYOUT_STATUS_TONES = {
  processing: 'info',
  paid: 'success',
  failed: 'danger',
} as const satisfies Record<PayoutStatus, string>;

export function PayoutCard({ payout }: { payout: PayoutItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tone = PAYOUT_STATUS_TONES[payout.status];
  const date = formatDate(payout.paid_at ?? payout.created_at, 'date');
  const amount = formatYen(payout.amount_yen);
  const status = t(`earnings.payout.${payout.status}.status`);
  return (
    <PressableCard
      label={[date, amount, status].join(', ')}
      onPress={() => navigation.navigate('PayoutDetail', { payoutId: payout.id })}
    >
      <Row gap="md">
        <IconTile icon={BankIcon} tone={tone} size={40} />
        <Row isFlexible isSpread isWrapping>
          <Column gap="xs">
            <Text variant="label">{date}</Text>
            <Text variant="metadata" color={tone}>
              {status}
            </Text>
          </Column>
          <Text variant="cardTitle">{amount}</Text>
        </Row>
        <CaretRightIcon size={16} color={colors.inactiveIcon} />
      </Row>
    </PressableCard>
  );
}
