import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { useIsOnline } from '@/lib/api/connectivity';

import type { useSeriesSave } from './use-series-save';

export function SeriesPreviewFooter({ saving }: { saving: ReturnType<typeof useSeriesSave> }) {
  const { t } = useTranslation();
  const offlineHint = useIsOnline() ? undefined : t('taskEditor.preview.offline');
  return (
    <Footer hint={offlineHint} error={saving.errorMessage}>
      <Button
        label={t(saving.storedSeries ? 'series.edit.save' : 'series.publish')}
        isPending={saving.isPending}
        onPress={saving.save}
      />
    </Footer>
  );
}
