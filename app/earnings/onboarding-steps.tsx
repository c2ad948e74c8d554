import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TimelineItem } from '@/components/ui/timeline';

const STEPS = ['details', 'review', 'payout'] as const;

/** The status `pending` does not tell the first two steps apart, so no step is marked as done. */
export function OnboardingSteps() {
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        {STEPS.map((step, index) => (
          <TimelineItem key={step} state="empty" isLast={index === STEPS.length - 1}>
            <Text variant="label">{t(`earnings.account.steps.${step}.title`)}</Text>
            <Text variant="metadata" color="textSecondary">
              {t(`earnings.account.steps.${step}.message`)}
            </Text>
          </TimelineItem>
        ))}
      </View>
    </Card>
  );
}
