import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { PersonSimpleWalkIcon } from 'phosphor-react-native/src/icons/PersonSimpleWalk';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Card, Divider } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/layout';
import { PhraseText } from '@/components/ui/phrase-text';
import { Text } from '@/components/ui/text';
import type { TaskDetail, TaskSummary } from '@/lib/api/generated';
import { formatMultilineAddress } from '@/lib/format/addresses';
import { formatMinutes } from '@/lib/format/dates';
import { formatDistance, formatHourlyYen, formatYen } from '@/lib/format/numbers';

import { CategoryBadge } from './category-badge';
import { LocationMap } from './location-map';
import { ManualPreview } from './manual-preview';
import { MeasuredDurationRow } from './measured-duration-row';
import { RequiredEquipment } from './required-equipment';

/** A map result lacks the optional fields; the body then leaves those parts out. */
export type TaskPreview = Omit<TaskSummary, 'id'> &
  Partial<
    Pick<
      TaskDetail,
      'min_photos' | 'step_count' | 'preview_steps' | 'required_equipment' | 'measured_duration'
    >
  >;

/** A task as a worker sees it before applying. */
export function TaskDetailBody({
  task,
  distanceMeters,
}: {
  task: TaskPreview;
  distanceMeters?: number;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="xxl">
      <Column gap="lg">
        <Column gap="sm">
          <CategoryBadge category={task.category} />
          <PhraseText role="heading" variant="pageTitle">
            {task.title}
          </PhraseText>
        </Column>
        <RewardCard task={task} />
        <RequiredEquipment items={task.required_equipment} />
        <Card>
          <LocationMap position={task} />
          <Column gap="xs">
            <Text variant="label" selectable>
              {formatMultilineAddress(task.address)}
            </Text>
            {distanceMeters !== undefined && (
              <IconText
                icon={PersonSimpleWalkIcon}
                text={t('tasks.distanceFromUser', { distance: formatDistance(distanceMeters) })}
              />
            )}
          </Column>
        </Card>
      </Column>
      {task.preview_steps && task.step_count ? (
        <ManualPreview steps={task.preview_steps} stepCount={task.step_count} />
      ) : null}
      <Banner
        tone="accent"
        icon={HourglassIcon}
        title={t('tasks.deadlineRule.title')}
        message={t('tasks.deadlineRule.message')}
      />
    </Column>
  );
}

export function RewardCard({ task }: { task: TaskPreview }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row isSpread isWrapping gap="lg">
        <Column gap="xs">
          <Text variant="metadata" color="textSecondary">
            {t('tasks.reward')}
          </Text>
          <Text variant="amount" color="accent">
            {formatYen(task.reward_yen)}
          </Text>
        </Column>
        <Column gap="sm">
          <IconText
            icon={ClockIcon}
            color="text"
            text={t('tasks.aboutDuration', { duration: formatMinutes(task.est_minutes) })}
          />
          <IconText
            icon={CoinsIcon}
            color="text"
            text={t('taskFacts.hourlyRate', {
              amount: formatHourlyYen(task.reward_yen, task.est_minutes),
            })}
          />
          {task.min_photos !== undefined && (
            <IconText
              icon={CameraIcon}
              color="text"
              text={
                task.min_photos > 0
                  ? t('tasks.minPhotos', { count: task.min_photos })
                  : t('tasks.noPhotos')
              }
            />
          )}
        </Column>
      </Row>
      {task.measured_duration && (
        <>
          <Divider />
          <MeasuredDurationRow task={task} duration={task.measured_duration} />
        </>
      )}
    </Card>
  );
}
