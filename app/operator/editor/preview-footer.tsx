import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Footer } from '@/components/ui/footer';
import { useServerNow } from '@/hooks/use-server-now';
import { useIsOnline } from '@/lib/api/connectivity';
import type { OperatorTask } from '@/lib/api/generated';
import { MINUTE_MS } from '@/lib/format/dates';
import type { ValidTaskForm } from '@/lib/task-editor/schema';
import { parseDateTime } from '@/lib/task-editor/values';

import type { SaveIntent } from './use-task-save';

interface PreviewFooterProps {
  values: ValidTaskForm;
  storedTask: OperatorTask | undefined;
  pendingIntent: SaveIntent | undefined;
  error: string | undefined;
  onSave: (intent: SaveIntent) => void;
}

export function PreviewFooter({
  values,
  storedTask,
  pendingIntent,
  error,
  onSave,
}: PreviewFooterProps) {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE_MS);
  const isDraft = !storedTask || storedTask.status === 'draft';
  const isPublishable = isDraft || !!storedTask.withdrawn_at;
  const hasWindowPassed = parseDateTime(values.window.until).getTime() <= now;
  const offlineHint = useIsOnline() ? undefined : t('taskEditor.preview.offline');

  return (
    <Footer
      hint={hasWindowPassed ? t('taskEditor.preview.windowPassed') : offlineHint}
      error={error}
    >
      <ButtonRow>
        <Button
          variant={isPublishable ? 'secondary' : 'primary'}
          label={t(isDraft ? 'taskEditor.preview.saveDraft' : 'taskEditor.preview.saveChanges')}
          isPending={pendingIntent === 'save'}
          onPress={() => onSave('save')}
        />
        {isPublishable && (
          <Button
            label={t('taskEditor.preview.publish')}
            isDisabled={hasWindowPassed}
            isPending={pendingIntent === 'publish'}
            onPress={() => onSave('publish')}
          />
        )}
      </ButtonRow>
    </Footer>
  );
}
