import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { Dialog } from '@/components/ui/dialog';
import { useSignOutMutation } from '@/lib/api/auth';
import { usePendingActions } from '@/lib/offline-queue/hooks';

export function SignOutDialog({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  const isQueueEmpty = usePendingActions().length === 0;
  return (
    <Dialog
      isOpen={isOpen}
      isDestructive
      title={t('accounts.signOut.title')}
      message={isQueueEmpty ? t('accounts.signOut.message') : undefined}
      confirmLabel={t('accounts.signOut.action')}
      isPending={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    >
      {!isQueueEmpty && (
        <Banner
          tone="warning"
          title={t('accounts.queuedItems')}
          message={t('accounts.signOut.queueWarning')}
        />
      )}
    </Dialog>
  );
}
