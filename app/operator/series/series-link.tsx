import { useNavigation } from '@react-navigation/native';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { useTranslation } from 'react-i18next';

import { DividedCard } from '@/components/ui/card';
import { SettingsRow } from '@/components/ui/settings-group';
import type { TaskSeriesSummary } from '@/lib/api/generated';
import { formatRecurrence } from '@/lib/task-editor/recurrence';

export function SeriesLink({ series }: { series: TaskSeriesSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DividedCard>
      <SettingsRow
        icon={RepeatIcon}
        label={t('series.title')}
        description={formatRecurrence(series)}
        onPress={() => navigation.navigate('TaskSeries', { seriesId: series.id }, { pop: true })}
      />
    </DividedCard>
  );
}
