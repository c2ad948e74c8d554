import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandLockup } from '@/components/account/brand-lockup';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { getLanguage, setLanguage } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/navigation/routes';
import { spacing } from '@/lib/theme';

import { WelcomeIllustration } from './welcome-illustration';

const BENEFITS = [
  { key: 'short', icon: TimerIcon },
  { key: 'nearby', icon: MapPinIcon },
  { key: 'noInterview', icon: LightningIcon },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const otherLanguage = getLanguage() === 'ja' ? 'en' : 'ja';
  return (
    <Screen>
      <View style={{ height: top }} />
      <ScrollBody
        footer={
          <Footer>
            <Button
              label={t('accounts.signUp.action')}
              onPress={() => navigation.navigate('SignUp')}
            />
            <Button
              variant="secondary"
              label={t('accounts.signIn.action')}
              onPress={() => navigation.navigate('SignIn')}
            />
          </Footer>
        }
      >
        <Row isSpread isWrapping>
          <BrandLockup />
          <Button
            variant="text"
            isCompact
            icon={TranslateIcon}
            label={t(`accounts.languages.${otherLanguage}`)}
            onPress={() => setLanguage(otherLanguage)}
          />
        </Row>
        <View style={styles.introduction}>
          <WelcomeIllustration />
          <Text role="heading" variant="amount" maxFontSizeMultiplier={1.2}>
            {t('accounts.welcome.headline')}
          </Text>
          <Column>
            {BENEFITS.map(({ key, icon }) => (
              <Row key={key} gap="md">
                <IconTile icon={icon} />
                <Text variant="label" style={styles.benefit}>
                  {t(`accounts.welcome.${key}`)}
                </Text>
              </Row>
            ))}
          </Column>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  benefit: { flex: 1 },
});
