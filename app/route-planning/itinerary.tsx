import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RoutePlan, TaskSummary } from '@/lib/api/generated';
import { formatMinutes } from '@/lib/format/dates';
import { formatYen } from '@/lib/format/numbers';
import { colors, sizes, spacing } from '@/lib/theme';

import { getOriginLabel, type Origin } from './origin';
import { MARK_SIZE, OriginMark, StopMark } from './route-marks';

const CONNECTOR_WIDTH = 2;

export function Itinerary({ plan, origin }: { plan: RoutePlan; origin: Origin }) {
  const { t } = useTranslation();
  const label = getOriginLabel(t, origin.kind);
  return (
    <Card style={styles.card}>
      <OriginRow origin={origin} text={t('routePlanning.start', { label })} />
      {plan.stops.map(({ task, walk_minutes: walkMinutes }, index) => (
        <Fragment key={task.id}>
          <WalkRow minutes={walkMinutes} />
          <StopRow task={task} stopNumber={index + 1} />
        </Fragment>
      ))}
      <WalkRow minutes={plan.return_walk_minutes} />
      <OriginRow origin={origin} text={t('routePlanning.finish', { label })} />
    </Card>
  );
}

function OriginRow({ origin, text }: { origin: Origin; text: string }) {
  return (
    <Row gap="md">
      <OriginMark kind={origin.kind} />
      <Text variant="label" style={styles.flexible}>
        {text}
      </Text>
    </Row>
  );
}

function WalkRow({ minutes }: { minutes: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.walk}>
      <IconText
        icon={PersonSimpleWalkIcon}
        text={minutes > 0 ? t('routePlanning.walk', { minutes }) : t('routePlanning.shortWalk')}
      />
    </View>
  );
}

function StopRow({ task, stopNumber }: { task: TaskSummary; stopNumber: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reward = formatYen(task.reward_yen);
  const duration = formatMinutes(task.est_minutes);
  return (
    <Touchable
      label={[t('routePlanning.stop', { number: stopNumber }), task.title, reward, duration].join(
        ', ',
      )}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={styles.stop}
    >
      <StopMark label={String(stopNumber)} />
      <Column isFlexible gap="xs">
        <Text variant="label" numberOfLines={2}>
          {task.title}
        </Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={1}>
          {task.address}
        </Text>
      </Column>
      <Row gap="xs">
        <View style={styles.terms}>
          <Text variant="cardTitle">{reward}</Text>
          <Text variant="metadata" color="textSecondary">
            {duration}
          </Text>
        </View>
        <CaretRightIcon size={16} color={colors.inactiveIcon} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  flexible: { flex: 1 },
  walk: {
    marginLeft: (MARK_SIZE - CONNECTOR_WIDTH) / 2,
    paddingLeft: (MARK_SIZE - CONNECTOR_WIDTH) / 2 + spacing.md,
    paddingVertical: spacing.sm,
    borderLeftWidth: CONNECTOR_WIDTH,
    borderLeftColor: colors.accentBorder,
  },
  stop: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  terms: { alignItems: 'flex-end', gap: 2 },
});
