import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark } from '@/components/account/brand-lockup';
import { SupportLink } from '@/components/support/support-link';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { PageIntro } from '@/components/ui/page-intro';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** A failure that belongs to no single field. */
  error?: string;
  /** The link to another form, at the bottom. */
  alternative: { question: string; label: string; onPress: () => void };
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, error, alternative, children }: AuthLayoutProps) {
  return (
    <Screen>
      <Header action={<SupportLink isIconOnly />} />
      <ScrollBody>
        <Column gap="xxl" style={styles.form}>
          <Column gap="lg">
            <BrandMark />
            <PageIntro title={title} subtitle={subtitle} />
          </Column>
          {error ? <Banner tone="danger" title={error} /> : null}
          <Column gap="xl">{children}</Column>
        </Column>
        <Row isWrapping gap="xs" style={styles.alternative}>
          <Text color="textSecondary">{alternative.question}</Text>
          <Button
            variant="text"
            isCompact
            label={alternative.label}
            onPress={alternative.onPress}
          />
        </Row>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  alternative: { marginTop: 'auto', justifyContent: 'center' },
});
