import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import type { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { AssignmentDetail } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/context';
import { formatMultilineAddress } from '@/lib/format/addresses';
import { buildMapLink } from '@/lib/geo/map-link';
import { showToast } from '@/lib/toast-store';

export function AddressCard({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const { browser } = useDevice();

  function openMapApp() {
    browser
      .openExternalUrl(buildMapLink(assignment, assignment.address))
      .catch(() => showToast({ message: t('assignments.active.noMapApp'), tone: 'danger' }));
  }

  return (
    <Card>
      <SiteDetail
        icon={MapPinIcon}
        label={t('assignments.active.location')}
        text={formatMultilineAddress(assignment.address)}
      />
      <Button
        isCompact
        variant="secondary"
        icon={NavigationArrowIcon}
        label={t('assignments.active.navigate')}
        onPress={openMapApp}
      />
      {assignment.access_notes ? (
        <>
          <Divider />
          <SiteDetail
            icon={KeyIcon}
            label={t('assignments.active.accessNotes')}
            text={assignment.access_notes}
          />
        </>
      ) : null}
    </Card>
  );
}

function SiteDetail({ icon, label, text }: { icon: Icon; label: string; text: string }) {
  return (
    <Row gap="md" style={styles.detail}>
      <IconTile icon={icon} size={40} />
      <View style={styles.text}>
        <Text variant="metadata" color="textSecondary">
          {label}
        </Text>
        <Text selectable variant="label">
          {text}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  detail: { alignItems: 'flex-start' },
  text: { flex: 1, gap: 2 },
});
