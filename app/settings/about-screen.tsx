import Constants from 'expo-constants';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandLockup } from '@/components/account/brand-lockup';
import { CenteredText } from '@/components/ui/centered-text';
import { Header } from '@/components/ui/header';
import { Column } from '@/components/ui/layout';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SettingsGroup, SettingsRow } from '@/components/ui/settings-group';
import { Text } from '@/components/ui/text';
import { useOpenLink } from '@/hooks/use-open-link';
import { spacing } from '@/lib/theme';

const DATA_SOURCES = [
  {
    key: 'openStreetMap',
    credit: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { key: 'geoNames', credit: 'GeoNames', url: 'https://www.geonames.org' },
  {
    key: 'japanPost',
    credit: '日本郵便 郵便番号データ',
    url: 'https://www.post.japanpost.jp/zipcode/download.html',
  },
  {
    key: 'stations',
    credit: 'japan-train-data © 2017 Marco Lüthy',
    url: 'https://www.npmjs.com/package/japan-train-data',
  },
  {
    key: 'geolonia',
    credit: 'Geolonia 住所データ © Geolonia Inc.',
    url: 'https://github.com/geolonia/japanese-addresses',
  },
] as const;

const DESIGN_SOURCES = [
  { key: 'typeface', credit: 'Geist', url: 'https://github.com/vercel/geist-font' },
  { key: 'icons', credit: 'Phosphor Icons', url: 'https://phosphoricons.com' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Screen>
      <Header title={t('accounts.about.title')} />
      <ScrollBody>
        <Column gap="sm" style={styles.introduction}>
          <BrandLockup />
          <CenteredText color="textSecondary">{t('accounts.about.description')}</CenteredText>
          <Text variant="metadata" color="textSecondary">
            {t('accounts.about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Column>
        <Column gap="sm">
          <SettingsGroup label={t('accounts.about.dataGroup')}>
            {DATA_SOURCES.map(({ key, credit, url }) => (
              <SettingsRow
                key={key}
                icon={MapTrifoldIcon}
                label={credit}
                description={t(`accounts.about.sources.${key}`)}
                onPress={() => openLink(url)}
              />
            ))}
          </SettingsGroup>
          <Text variant="metadata" color="textSecondary" style={styles.notice}>
            {t('accounts.about.modificationNotice')}
          </Text>
        </Column>
        <SettingsGroup label={t('accounts.about.designGroup')}>
          {DESIGN_SOURCES.map(({ key, credit, url }) => (
            <SettingsRow
              key={key}
              icon={TextAaIcon}
              tone="info"
              label={credit}
              description={t(`accounts.about.sources.${key}`)}
              onPress={() => openLink(url)}
            />
          ))}
        </SettingsGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', paddingTop: spacing.lg },
  notice: { paddingHorizontal: spacing.xs },
});
