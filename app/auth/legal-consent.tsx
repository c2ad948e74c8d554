import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { CenteredText } from '@/components/ui/centered-text';
import { Row } from '@/components/ui/layout';
import { useOpenLink } from '@/hooks/use-open-link';
import { getSupportLinks } from '@/lib/support-links';

export function LegalConsent() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { terms, privacy } = getSupportLinks();
  if (!terms && !privacy) return null;
  return (
    <View>
      <CenteredText variant="metadata" color="textSecondary">
        {t('accounts.signUp.consent')}
      </CenteredText>
      <Row isWrapping gap="xs" style={styles.links}>
        {terms ? (
          <Button
            variant="text"
            isCompact
            label={t('accounts.links.terms')}
            onPress={() => openLink(terms)}
          />
        ) : null}
        {privacy ? (
          <Button
            variant="text"
            isCompact
            label={t('accounts.links.privacy')}
            onPress={() => openLink(privacy)}
          />
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
