import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { DividedCard } from '@/components/ui/card';
import { CenteredText } from '@/components/ui/centered-text';
import { Footer } from '@/components/ui/footer';
import { Illustration } from '@/components/ui/illustration';
import { Column } from '@/components/ui/layout';
import { ScrollBody } from '@/components/ui/screen';
import { useOpenMyTasks } from '@/hooks/use-open-my-tasks';
import { formatYen } from '@/lib/format/numbers';
import type { StopOutcome } from '@/lib/route-planning/use-route-application';

import { OutcomeRow } from './outcome-row';

const ILLUSTRATIONS = {
  pending: { icon: PersonSimpleWalkIcon, tone: 'accent' },
  unconfirmed: { icon: WifiSlashIcon, tone: 'warning' },
  all: { icon: CheckCircleIcon, tone: 'success' },
  some: { icon: CheckCircleIcon, tone: 'accent' },
  none: { icon: MapTrifoldIcon, tone: 'neutral' },
} as const;

type ResultKind = keyof typeof ILLUSTRATIONS;

function getResultKind(outcomes: StopOutcome[]): ResultKind {
  const statuses = outcomes.map(({ status }) => status);
  if (statuses.includes('pending')) return 'pending';
  if (statuses.includes('unconfirmed')) return 'unconfirmed';
  if (!statuses.includes('refused')) return 'all';
  return statuses.includes('secured') ? 'some' : 'none';
}

interface ApplicationResultProps {
  outcomes: StopOutcome[];
  onRetry: () => void;
  onPlanAgain: () => void;
}

export function ApplicationResult({ outcomes, onRetry, onPlanAgain }: ApplicationResultProps) {
  const { t } = useTranslation();
  const openMyTasks = useOpenMyTasks();
  const kind = getResultKind(outcomes);
  const securedOutcomes = outcomes.filter(({ status }) => status === 'secured');
  const securedYen = securedOutcomes.reduce((total, { task }) => total + task.reward_yen, 0);
  const values = {
    count: securedOutcomes.length,
    total: outcomes.length,
    reward: formatYen(securedYen),
  };

  const myTasks = { label: t('tasks.remedy.myTasks'), onPress: () => openMyTasks('active') };
  const planAgain = { label: t('routePlanning.planAgain'), onPress: onPlanAgain };
  const buttons = {
    pending: [{ ...myTasks, isPending: true }],
    unconfirmed: [{ label: t('common.retry'), onPress: onRetry }, myTasks],
    all: [myTasks],
    some: [myTasks, planAgain],
    none: [planAgain],
  }[kind];

  return (
    <ScrollBody
      footer={
        <Footer>
          {buttons.map((button, index) => (
            <Button key={button.label} {...button} variant={index === 0 ? 'primary' : 'text'} />
          ))}
        </Footer>
      }
    >
      <Column gap="sm" style={styles.heading}>
        <Illustration {...ILLUSTRATIONS[kind]} />
        <CenteredText role="heading" aria-live="polite" variant="pageTitle">
          {t(`routePlanning.result.${kind}.title`, values)}
        </CenteredText>
        <CenteredText color="textSecondary">
          {t(`routePlanning.result.${kind}.message`, values)}
        </CenteredText>
      </Column>
      <DividedCard>
        {outcomes.map((outcome, index) => (
          <OutcomeRow key={outcome.task.id} outcome={outcome} stopNumber={index + 1} />
        ))}
      </DividedCard>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
});
