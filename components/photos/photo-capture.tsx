import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { ModalLayer } from '@/components/ui/modal-layer';
import { useDevice } from '@/lib/device/context';
import type { CameraHandle } from '@/lib/device/photo-adapters';
import { playSelectionHaptic } from '@/lib/haptics';
import { readableColumn, spacing } from '@/lib/theme';

import { CameraControls } from './camera-controls';
import { CameraUnavailable } from './camera-unavailable';
import { FramingGuide, type FramingGuideProps } from './framing-guide';
import { FullScreenFrame } from './full-screen-frame';
import { useCameraPermission } from './use-camera-permission';
import { type PhotoImportOptions, usePhotoImport } from './use-photo-import';

interface PhotoCaptureProps extends PhotoImportOptions {
  isOpen: boolean;
  title?: string;
  guide?: FramingGuideProps;
  onClose(): void;
}

/**
 * The full-screen camera, with the gallery as its fallback. Keep it mounted while it is closed:
 * it then recovers a gallery selection that Android interrupted.
 */
export function PhotoCapture(props: PhotoCaptureProps) {
  const photoImport = usePhotoImport(props);
  return (
    <ModalLayer isOpen={props.isOpen} onClose={props.onClose}>
      <CameraContent {...props} {...photoImport} />
    </ModalLayer>
  );
}

function CameraContent(props: PhotoCaptureProps & ReturnType<typeof usePhotoImport>) {
  const { title, guide, maxCount, isImporting, importPhotos, pickFromGallery, onClose } = props;
  const { t } = useTranslation();
  const { camera, browser } = useDevice();
  const { permission, requestPermission } = useCameraPermission();
  const cameraRef = useRef<CameraHandle>(null);
  const [previewState, setPreviewState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [addedCount, setAddedCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function takePhoto() {
    playSelectionHaptic();
    const result = await importPhotos(async () =>
      cameraRef.current ? [await cameraRef.current.takePhoto()] : [],
    );
    setErrorMessage(result.errorMessage);
    setAddedCount((count) => count + result.importedCount);
    if (result.importedCount >= maxCount) onClose();
  }

  async function openGallery() {
    const result = await importPhotos(pickFromGallery);
    setErrorMessage(result.errorMessage);
    if (result.importedCount > 0 && !result.errorMessage) onClose();
  }

  const remedies = {
    denied: requestPermission,
    blocked: () => browser.openSystemSettings(),
    failed: () => setPreviewState('starting'),
  };
  const isRefused = permission === 'denied' || permission === 'blocked';
  const unavailableReason = isRefused ? permission : previewState === 'failed' && 'failed';

  return (
    <FullScreenFrame
      title={
        addedCount > 0
          ? t('photos.camera.addedCount', { count: addedCount })
          : (title ?? t('photos.add'))
      }
      action={
        !unavailableReason && (
          <IconButton
            icon={FlashlightIcon}
            label={t(isTorchOn ? 'photos.camera.torchOff' : 'photos.camera.torchOn')}
            color={isTorchOn ? 'accent' : 'onAccent'}
            isFloating={isTorchOn}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )
      }
      onClose={onClose}
    >
      {errorMessage && (
        <View style={styles.error}>
          <Banner tone="danger" title={errorMessage} />
        </View>
      )}
      {unavailableReason ? (
        <CameraUnavailable
          reason={unavailableReason}
          isImporting={isImporting}
          onResolve={remedies[unavailableReason]}
          onOpenGallery={openGallery}
        />
      ) : (
        <>
          <View style={styles.preview}>
            {permission === 'granted' && (
              <camera.Preview
                ref={cameraRef}
                isTorchOn={isTorchOn}
                onReady={() => setPreviewState('ready')}
                onError={() => setPreviewState('failed')}
              />
            )}
            {guide && <FramingGuide {...guide} />}
          </View>
          <CameraControls
            isReady={previewState === 'ready'}
            isImporting={isImporting}
            onShutter={takePhoto}
            onOpenGallery={openGallery}
            onDone={addedCount > 0 ? onClose : undefined}
          />
        </>
      )}
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  error: { ...readableColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  preview: { flex: 1, overflow: 'hidden' },
});
