import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

const STEPS = [
  { key: 'details', icon: PencilSimpleIcon },
  { key: 'review', icon: HourglassMediumIcon },
  { key: 'payout', icon: WalletIcon },
] as const;

/** The status `pending` does not tell the first two steps apart, so no step is marked as done. */
export function OnboardingSteps() {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="lg">
        {STEPS.map(({ key, icon }) => (
          <Row key={key} gap="md">
            <IconTile icon={icon} />
            <Column gap="xs" isFlexible>
              <Text variant="label">{t(`earnings.account.steps.${key}.title`)}</Text>
              <Text variant="metadata" color="textSecondary">
                {t(`earnings.account.steps.${key}.message`)}
              </Text>
            </Column>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
