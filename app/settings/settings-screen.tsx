import { useNavigation } from '@react-navigation/native';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutDialog } from '@/components/account/sign-out-dialog';
import { Banner } from '@/components/ui/banner';
import { PageHeader } from '@/components/ui/header';
import { StaleDataBanner } from '@/components/ui/query-content';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SettingsGroup, SettingsRow } from '@/components/ui/settings-group';
import { useOpenLink } from '@/hooks/use-open-link';
import { useMe, useMeQuery } from '@/lib/api/me';
import { getSupportLinks } from '@/lib/support-links';

import { AccountSummary } from './account-summary';
import { LanguageRow, NotificationsRow } from './preference-rows';

const LINK_ROWS = [
  { key: 'support', icon: HeadsetIcon },
  { key: 'terms', icon: FileTextIcon },
  { key: 'privacy', icon: ShieldCheckIcon },
] as const;

function AccountGroup({ isWorker }: { isWorker: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <SettingsGroup label={t('accounts.settings.accountGroup')}>
      {isWorker && (
        <SettingsRow
          icon={UserIcon}
          label={t('accounts.profile.title')}
          onPress={() => navigate('EditProfile')}
        />
      )}
      {isWorker && (
        <SettingsRow
          icon={IdentificationCardIcon}
          label={t('accounts.settings.identity')}
          onPress={() => navigate('IdUpload')}
        />
      )}
      {isWorker && (
        <SettingsRow
          icon={BankIcon}
          label={t('accounts.settings.bankAccount')}
          onPress={() => navigate('BankAccount')}
        />
      )}
      <SettingsRow
        icon={EnvelopeSimpleIcon}
        label={t('accounts.changeEmail.title')}
        onPress={() => navigate('ChangeEmail')}
      />
      <SettingsRow
        icon={LockIcon}
        label={t('accounts.changePassword.title')}
        onPress={() => navigate('ChangePassword')}
      />
    </SettingsGroup>
  );
}

function HelpGroup() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const openLink = useOpenLink();
  return (
    <SettingsGroup label={t('accounts.settings.helpGroup')}>
      {LINK_ROWS.map(({ key, icon }) => {
        const url = getSupportLinks()[key];
        return url ? (
          <SettingsRow
            key={key}
            icon={icon}
            tone="success"
            label={t(`accounts.links.${key}`)}
            onPress={() => openLink(url)}
          />
        ) : null;
      })}
      <SettingsRow
        icon={InfoIcon}
        tone="success"
        label={t('accounts.about.title')}
        onPress={() => navigate('About')}
      />
    </SettingsGroup>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const meQuery = useMeQuery();
  const me = useMe();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const isWorker = me.role === 'worker';

  return (
    <Screen>
      <PageHeader title={t('common.tabs.Settings')} />
      <ScrollBody onRefresh={meQuery.refetch}>
        <StaleDataBanner query={meQuery} />
        <AccountSummary me={me} />
        {me.email_confirmed_at === null && (
          <Banner
            tone="accent"
            icon={EnvelopeSimpleIcon}
            title={t('accounts.confirmEmail.reminderTitle')}
            message={t('accounts.confirmEmail.reminderMessage')}
            action={{ label: t('accounts.code.enter'), onPress: () => navigate('ConfirmEmail') }}
          />
        )}
        <AccountGroup isWorker={isWorker} />
        <SettingsGroup label={t('accounts.settings.appGroup')}>
          {isWorker && <NotificationsRow />}
          <LanguageRow />
        </SettingsGroup>
        <HelpGroup />
        <SettingsGroup>
          <SettingsRow
            icon={SignOutIcon}
            tone="neutral"
            label={t('accounts.signOut.action')}
            onPress={() => setIsSignOutOpen(true)}
          />
          {isWorker && (
            <SettingsRow
              icon={TrashIcon}
              tone="danger"
              label={t('accounts.deletion.title')}
              onPress={() => navigate('DeleteAccount')}
            />
          )}
        </SettingsGroup>
      </ScrollBody>
      <SignOutDialog isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
