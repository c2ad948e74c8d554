import { FunnelXIcon } from 'phosphor-react-native/src/icons/FunnelX';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/layout';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { NO_FILTERS } from '@/lib/api/tasks';
import { updateMapPreferences } from '@/lib/map/preferences-store';
import { floatingShadow, spacing } from '@/lib/theme';

interface EmptyResultProps {
  layout: 'card' | 'page';
  isEmptiedByFilters: boolean;
  onWidenSearch: () => void;
}

export function EmptyResult({ layout, isEmptiedByFilters, onWidenSearch }: EmptyResultProps) {
  const { t } = useTranslation();
  const { icon, title, action } = isEmptiedByFilters
    ? {
        icon: FunnelXIcon,
        title: t('map.filteredOut.title'),
        action: {
          label: t('map.filteredOut.action'),
          onPress: () => updateMapPreferences({ filters: NO_FILTERS }),
        },
      }
    : {
        icon: MapTrifoldIcon,
        title: t('map.empty.title'),
        action: { label: t('map.empty.action'), onPress: onWidenSearch },
      };

  if (layout === 'page') return <EmptyState icon={icon} title={title} action={action} />;
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} size={40} />
        <Text aria-live="polite" variant="label" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Button {...action} variant="secondary" isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, ...floatingShadow },
  title: { flex: 1 },
});
