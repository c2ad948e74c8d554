import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoCapture } from '@/components/photos/photo-capture';
import { PhotoImage } from '@/components/photos/photo-image';
import { AddPhotoTile } from '@/components/photos/photo-tiles';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import type { DocumentType } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/context';
import { type DocumentSide, getDocumentAspectRatio } from '@/lib/identity/document-rules';
import { radii } from '@/lib/theme';

interface DocumentPhotoTileProps {
  docType: DocumentType;
  side: DocumentSide;
  photoName?: string;
  onChange(photoName?: string): void;
}

export function DocumentPhotoTile({ docType, side, photoName, onChange }: DocumentPhotoTileProps) {
  const { t } = useTranslation();
  const { photoFiles } = useDevice();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const aspectRatio = getDocumentAspectRatio(docType);
  const passportPage = side === 'front' ? 'photoPage' : 'optionalPage';
  const sideName =
    docType === 'passport'
      ? t(`onboarding.identity.${passportPage}`)
      : t(`onboarding.side.${side}`);
  const uri = photoName && photoFiles.getPhotoUri(photoName);

  return (
    <Column gap="xs" style={styles.container}>
      {uri ? (
        <>
          <Touchable
            label={t('onboarding.identity.viewPhoto', { side: sideName })}
            onPress={() => setViewerIndex(0)}
          >
            <PhotoImage uri={uri} isSensitive style={[styles.photo, { aspectRatio }]} />
          </Touchable>
          <Row isSpread isWrapping gap="xs">
            <Button
              label={t('onboarding.identity.retake')}
              accessibleName={t('onboarding.identity.retakePhoto', { side: sideName })}
              icon={CameraIcon}
              variant="text"
              isCompact
              onPress={() => setIsCameraOpen(true)}
              style={styles.retake}
            />
            <IconButton
              icon={TrashIcon}
              label={t('onboarding.identity.removePhoto', { side: sideName })}
              color="textSecondary"
              onPress={() => onChange(undefined)}
            />
          </Row>
          <PhotoViewer
            uris={[uri]}
            index={viewerIndex}
            isSensitive
            onClose={() => setViewerIndex(null)}
          />
        </>
      ) : (
        <AddPhotoTile
          label={t('onboarding.identity.addPhoto', { side: sideName })}
          caption={sideName}
          onPress={() => setIsCameraOpen(true)}
          style={{ aspectRatio }}
        />
      )}
      <PhotoCapture
        pickerId={`identity:${side}`}
        isOpen={isCameraOpen}
        maxCount={1}
        lifetime="temporary"
        title={sideName}
        guide={{ aspectRatio, hint: t('onboarding.identity.guide') }}
        onPhoto={onChange}
        onClose={() => setIsCameraOpen(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  photo: { borderRadius: radii.button },
  retake: { paddingHorizontal: 0 },
});
