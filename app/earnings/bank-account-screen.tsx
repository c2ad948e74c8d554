import { ArrowSquareOutIcon } from 'phosphor-react-native/src/icons/ArrowSquareOut';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useTranslation } from 'react-i18next';

import { AccountStatusBadge } from '@/components/payouts/account-status-badge';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Footer } from '@/components/ui/footer';
import { Header } from '@/components/ui/header';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/layout';
import { QueryContent, StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/lib/api/connectivity';
import { getErrorMessage } from '@/lib/api/errors';
import type { PayoutAccountStatus } from '@/lib/api/generated';
import {
  useOnboardingMutation,
  usePayoutAccountQuery,
  useRefreshPayoutAccount,
} from '@/lib/api/payout-account';

import { OnboardingSteps } from './onboarding-steps';

export function BankAccountScreen() {
  const { t } = useTranslation();
  const query = usePayoutAccountQuery();
  const refreshAccount = useRefreshPayoutAccount();
  return (
    <Screen>
      <Header title={t('earnings.account.title')} />
      <QueryContent query={query}>
        {({ status, is_provider_reachable }) => (
          <ScrollBody onRefresh={refreshAccount} footer={<OnboardingFooter status={status} />}>
            <Column>
              <StaleDataBanner query={query} />
              {!is_provider_reachable && (
                <Banner
                  tone="warning"
                  title={t('earnings.account.unreachable.title')}
                  message={t('earnings.account.unreachable.message')}
                  action={{ label: t('common.retry'), onPress: refreshAccount }}
                />
              )}
              <Banner
                tone="accent"
                icon={BankIcon}
                title={t('earnings.account.explanation.title')}
                message={t('earnings.account.explanation.message')}
              />
              <Card>
                <Row>
                  <AccountStatusBadge status={status} />
                </Row>
                <Text role="heading" aria-live="polite" variant="cardTitle">
                  {t(`earnings.account.${status}.title`)}
                </Text>
                <Text color="textSecondary">{t(`earnings.account.${status}.message`)}</Text>
              </Card>
              {(status === 'none' || status === 'pending') && <OnboardingSteps />}
              <IconText isParagraph icon={LockSimpleIcon} text={t('earnings.account.privacy')} />
            </Column>
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}

function OnboardingFooter({ status }: { status: PayoutAccountStatus }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const onboarding = useOnboardingMutation();
  return (
    <Footer
      hint={t(isOnline ? 'earnings.account.opensProvider' : 'earnings.account.needsConnection')}
      error={onboarding.error && isOnline ? getErrorMessage(onboarding.error) : undefined}
    >
      <Button
        label={t(`earnings.account.${status}.action`)}
        icon={ArrowSquareOutIcon}
        variant={status === 'enabled' ? 'secondary' : 'primary'}
        isDisabled={!isOnline}
        isPending={onboarding.isPending}
        onPress={onboarding.mutate}
      />
    </Footer>
  );
}
