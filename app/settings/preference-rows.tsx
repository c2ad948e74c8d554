import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { SettingsRow, SettingsSwitchRow } from '@/components/ui/settings-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useUpdatePreferencesMutation } from '@/lib/api/account';
import { getErrorMessage } from '@/lib/api/errors';
import { useMe } from '@/lib/api/me';
import { getLanguage, i18n, setLanguage } from '@/lib/i18n';
import type { Language } from '@/lib/i18n/options';
import { showToast } from '@/lib/toast-store';

const LANGUAGES: Language[] = ['ja', 'en'];

export function NotificationsRow() {
  const { t } = useTranslation();
  const me = useMe();
  const { mutate: savePreferences, isPending, variables } = useUpdatePreferencesMutation();

  function saveNotifications(isEnabled: boolean) {
    savePreferences(
      { notifications_enabled: isEnabled },
      { onError: (error) => showToast({ tone: 'danger', message: getErrorMessage(error) }) },
    );
  }

  return (
    <SettingsSwitchRow
      icon={BellIcon}
      tone="warning"
      label={t('accounts.settings.notifications')}
      description={t('accounts.settings.notificationsDescription')}
      isOn={isPending ? variables?.notifications_enabled === true : me.notifications_enabled}
      onChange={saveNotifications}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutate: savePreferences } = useUpdatePreferencesMutation();

  function selectLanguage(language: Language) {
    setIsSheetOpen(false);
    void setLanguage(language);
    savePreferences(
      { locale: language },
      // This render's `t` is bound to the previous language.
      {
        onError: () =>
          showToast({ tone: 'warning', message: i18n.t('accounts.settings.mailLanguageFailed') }),
      },
    );
  }

  return (
    <>
      <SettingsRow
        icon={TranslateIcon}
        tone="info"
        label={t('accounts.settings.language')}
        value={t(`accounts.languages.${getLanguage()}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('accounts.settings.language')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text color="textSecondary">{t('accounts.settings.languageDescription')}</Text>
        <Column gap="sm">
          {LANGUAGES.map((language) => (
            <OptionRow
              key={language}
              role="radio"
              label={t(`accounts.languages.${language}`)}
              isChecked={language === getLanguage()}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
