import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { AssignmentDetail } from '@/lib/api/generated';
import { getOpenCorrection } from '@/lib/assignments/corrections';
import { formatYen } from '@/lib/format/numbers';
import { tones } from '@/lib/theme';

import { PhotoGallery } from '../photo-gallery';
import { useReportPhotoUris } from './use-report-photo-uris';

/** What the reviewer marked, and why. It renders nothing unless a correction is open. */
export function CorrectionRequestCard({ assignment }: { assignment: AssignmentDetail }) {
  const { t } = useTranslation();
  const correction = getOpenCorrection(assignment);
  const photoUris = useReportPhotoUris(assignment, correction?.photo_paths ?? []);
  if (!correction) return null;
  const markedSteps = assignment.manual_steps.filter(({ order }) =>
    correction.steps.includes(order),
  );

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={ArrowUUpLeftIcon} tone="warning" isOnTint />
        <Text role="heading" variant="cardTitle" color="warning" style={styles.title}>
          {t('workerCorrections.request.title')}
        </Text>
      </Row>
      <Text selectable variant="label">
        {correction.reason}
      </Text>
      {markedSteps.length > 0 && (
        <Column gap="xs">
          <Text variant="groupLabel" color="warning">
            {t('workerCorrections.request.steps')}
          </Text>
          {markedSteps.map(({ order, text }) => (
            <Text key={order}>{t('workerCorrections.request.step', { step: order, text })}</Text>
          ))}
        </Column>
      )}
      {photoUris.length > 0 && (
        <Column gap="sm">
          <Text variant="groupLabel" color="warning">
            {t('workerCorrections.request.photos')}
          </Text>
          <PhotoGallery uris={photoUris} />
        </Column>
      )}
      <Divider />
      <Text variant="metadata" color="textSecondary">
        {t('workerCorrections.request.explanation', { reward: formatYen(assignment.reward_yen) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tones.warning.border, backgroundColor: tones.warning.fill },
  title: { flex: 1 },
});
