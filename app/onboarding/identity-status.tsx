import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CenteredText } from '@/components/ui/centered-text';
import { Footer } from '@/components/ui/footer';
import { Illustration } from '@/components/ui/illustration';
import { Column } from '@/components/ui/layout';
import { StaleDataBanner } from '@/components/ui/query-content';
import { ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TimelineItem } from '@/components/ui/timeline';
import { useMeQuery } from '@/lib/api/me';
import { spacing } from '@/lib/theme';
import { showToast } from '@/lib/toast-store';

const STEPS = ['submitted', 'review', 'apply'] as const;

const APPEARANCES = {
  pending: {
    icon: HourglassMediumIcon,
    tone: 'accent',
    steps: { submitted: 'checked', review: 'current', apply: 'future' },
  },
  approved: {
    icon: SealCheckIcon,
    tone: 'success',
    steps: { submitted: 'checked', review: 'checked', apply: 'current' },
  },
} as const;

interface IdentityStatusProps {
  status: keyof typeof APPEARANCES;
  onFindTasks(): void;
}

export function IdentityStatus({ status, onFindTasks }: IdentityStatusProps) {
  const { t } = useTranslation();
  const meQuery = useMeQuery();
  const [isChecking, setIsChecking] = useState(false);
  const { icon, tone, steps } = APPEARANCES[status];

  async function checkStatus() {
    setIsChecking(true);
    const { data, isSuccess } = await meQuery.refetch();
    setIsChecking(false);
    if (isSuccess && data.identity_status === 'pending') {
      showToast({ message: t('onboarding.identity.pending.unchanged') });
    }
  }

  const footer = (
    <Footer>
      <Button label={t('onboarding.identity.findTasks')} onPress={onFindTasks} />
      {status === 'pending' && (
        <Button
          label={t('onboarding.identity.pending.refresh')}
          variant="secondary"
          isPending={isChecking}
          onPress={checkStatus}
        />
      )}
    </Footer>
  );

  return (
    <ScrollBody footer={footer}>
      <StaleDataBanner query={meQuery} />
      <Column style={styles.summary}>
        <Illustration icon={icon} tone={tone} />
        <CenteredText role="heading" variant="pageTitle">
          {t(`onboarding.identity.${status}.title`)}
        </CenteredText>
        <CenteredText color="textSecondary">
          {t(`onboarding.identity.${status}.message`)}
        </CenteredText>
      </Column>
      <Card>
        <View>
          {STEPS.map((step) => (
            <TimelineItem key={step} state={steps[step]} isLast={step === 'apply'}>
              <Text variant="label" color={steps[step] === 'future' ? 'textSecondary' : 'text'}>
                {t(`onboarding.identity.steps.${step}`)}
              </Text>
            </TimelineItem>
          ))}
        </View>
      </Card>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingTop: spacing.xxl },
});
