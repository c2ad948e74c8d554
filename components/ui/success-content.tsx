import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSuccessHaptic } from '@/lib/haptics';
import { spacing, type Tone } from '@/lib/theme';

import { CenteredText } from './centered-text';
import { Footer } from './footer';
import type { Icon } from './icon';
import { Illustration } from './illustration';
import { ScrollBody } from './screen';

interface SuccessContentProps {
  title: string;
  subtitle: string;
  icon?: Icon;
  tone?: Tone;
  /** The buttons. */
  children: ReactNode;
}

/** The body of a Screen that confirms a finished flow. */
export function SuccessContent({
  title,
  subtitle,
  icon = CheckCircleIcon,
  tone = 'success',
  children,
}: SuccessContentProps) {
  useEffect(() => {
    if (tone === 'success') playSuccessHaptic();
  }, [tone]);
  return (
    <ScrollBody footer={<Footer>{children}</Footer>}>
      <View style={styles.content}>
        <View style={styles.illustration}>
          <Illustration icon={icon} tone={tone} />
        </View>
        <CenteredText role="heading" variant="pageTitle">
          {title}
        </CenteredText>
        <CenteredText color="textSecondary">{subtitle}</CenteredText>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  illustration: { marginBottom: spacing.lg },
});
