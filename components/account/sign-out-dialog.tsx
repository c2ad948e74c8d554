import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/dialog';
import { useSignOutMutation } from '@/lib/api/auth';

export function SignOutDialog({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  return (
    <Dialog
      isOpen={isOpen}
      isDestructive
      title={t('accounts.signOut.title')}
      message={t('accounts.signOut.message')}
      confirmLabel={t('accounts.signOut.action')}
      isPending={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    />
  );
}
