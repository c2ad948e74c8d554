import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Me } from '@/lib/api/generated';
import { colors, radii } from '@/lib/theme';

const AVATAR_SIZE = 72;
const BADGE_APPEARANCES = {
  operator: { tone: 'accent', icon: ShieldCheckIcon },
  approved: { tone: 'success', icon: ShieldCheckIcon },
  pending: { tone: 'warning', icon: ClockIcon },
  rejected: { tone: 'danger', icon: WarningCircleIcon },
  superseded: { tone: 'warning', icon: WarningCircleIcon },
  missing: { tone: 'neutral', icon: WarningCircleIcon },
} as const;

/** A Latin name gives two initials. A Japanese name gives its first character, as a seal does. */
function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => [...word][0]);
  return initials
    .slice(0, /^[a-z]/i.test(name) ? 2 : 1)
    .join('')
    .toUpperCase();
}

export function AccountSummary({ me }: { me: Me }) {
  const { t } = useTranslation();
  const name = me.full_name ?? me.email;
  const status = me.role === 'operator' ? 'operator' : (me.identity_status ?? 'missing');
  return (
    <Row gap="lg">
      <View aria-hidden style={styles.avatar}>
        <Text variant="pageTitle" color="onAccent" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      </View>
      <Column gap="xs" isFlexible>
        <Text variant="sectionTitle">{name}</Text>
        {me.full_name ? <Text color="textSecondary">{me.email}</Text> : null}
        <Badge label={t(`accounts.status.${status}`)} {...BADGE_APPEARANCES[status]} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentPressed,
  },
});
