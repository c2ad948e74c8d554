import { useNavigation } from '@react-navigation/native';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useTranslation } from 'react-i18next';

import { CategoryBadge } from '@/components/tasks/category-badge';
import { LocationMap } from '@/components/tasks/location-map';
import { ManualPreview } from '@/components/tasks/manual-preview';
import { RequiredEquipment } from '@/components/tasks/required-equipment';
import { RewardCard } from '@/components/tasks/task-detail-body';
import { Banner } from '@/components/ui/banner';
import { Card, DividedCard } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row, Section } from '@/components/ui/layout';
import { PhraseText } from '@/components/ui/phrase-text';
import type { OperatorTask } from '@/lib/api/generated';
import { formatDate } from '@/lib/format/dates';

import { AssignmentHistory } from './assignment-history';
import { getDisplayStatus, TaskStatusBadge } from './task-status-badge';
import { DurationWarning } from '../series/duration-warning';
import { SeriesLink } from '../series/series-link';

export function OperatorTaskBody({ task }: { task: OperatorTask }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duration = task.series?.measured_duration;
  const editDates = () =>
    navigation.navigate('TaskEditor', {
      taskId: task.id,
      mode: 'edit',
      initialStep: 'availability',
    });
  return (
    <>
      <Column>
        <Row isWrapping>
          <CategoryBadge category={task.category} />
          <TaskStatusBadge task={task} />
        </Row>
        <PhraseText role="heading" variant="pageTitle">
          {task.title}
        </PhraseText>
        {getDisplayStatus(task) === 'window_closed' && (
          <Banner
            tone="warning"
            title={t('operatorTasks.view.windowClosedTitle')}
            message={t('operatorTasks.view.windowClosedMessage')}
            action={{ label: t('operatorTasks.view.extendDates'), onPress: editDates }}
          />
        )}
        <DurationWarning estimatedMinutes={task.est_minutes} duration={duration} />
        <RewardCard task={{ ...task, measured_duration: duration }} />
        {task.series && <SeriesLink series={task.series} />}
        <DividedCard>
          <DetailRow
            label={t('taskEditor.availability.from')}
            value={formatDate(task.available_from, 'dateAndTime')}
          />
          <DetailRow
            label={t('taskEditor.availability.until')}
            value={formatDate(task.available_until, 'dateAndTime')}
          />
        </DividedCard>
        <RequiredEquipment items={task.required_equipment} />
      </Column>
      <Section title={t('operatorTasks.view.history')}>
        <AssignmentHistory assignments={task.assignments} />
      </Section>
      <Section title={t('operatorTasks.view.location')}>
        <Card>
          <LocationMap position={task} />
          <IconText icon={MapPinIcon} text={task.address} color="text" isParagraph />
          {task.access_notes && <IconText icon={KeyIcon} text={task.access_notes} isParagraph />}
        </Card>
      </Section>
      <ManualPreview
        title={t('operatorTasks.view.manual')}
        steps={task.manual_steps}
        stepCount={task.manual_steps.length}
      />
    </>
  );
}
