import { CameraSlashIcon } from 'phosphor-react-native/src/icons/CameraSlash';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { CenteredText } from '@/components/ui/centered-text';
import { Column } from '@/components/ui/layout';
import { colors, readableColumn, spacing } from '@/lib/theme';

interface CameraUnavailableProps {
  reason: 'denied' | 'blocked' | 'failed';
  isImporting: boolean;
  onResolve(): void;
  onOpenGallery(): void;
}

export function CameraUnavailable({
  reason,
  isImporting,
  onResolve,
  onOpenGallery,
}: CameraUnavailableProps) {
  const { t } = useTranslation();
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Column style={styles.explanation}>
        <CameraSlashIcon size={56} weight="light" color={colors.onAccent} />
        <CenteredText variant="sectionTitle" color="onAccent">
          {t(`photos.camera.${reason}.title`)}
        </CenteredText>
        <CenteredText color="border">{t(`photos.camera.${reason}.message`)}</CenteredText>
      </Column>
      <Button
        label={t('photos.camera.gallery')}
        icon={ImagesIcon}
        isPending={isImporting}
        onPress={onOpenGallery}
      />
      <Button label={t(`photos.camera.${reason}.action`)} variant="secondary" onPress={onResolve} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
});
