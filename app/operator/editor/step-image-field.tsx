import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoCapture } from '@/components/photos/photo-capture';
import { AddPhotoTile, PhotoThumbnail } from '@/components/photos/photo-tiles';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { useDevice } from '@/lib/device/context';
import { getStepImageUri } from '@/lib/task-editor/values';

import type { TaskFormControl } from './steps';

export function StepImageField({ control, index }: { control: TaskFormControl; index: number }) {
  const { t } = useTranslation();
  const { photoFiles } = useDevice();
  const { field } = useController({ control, name: `manual_steps.${index}.image` });
  const [openModal, setOpenModal] = useState<'camera' | 'viewer' | null>(null);
  const closeModal = () => setOpenModal(null);
  const uri = field.value && getStepImageUri(field.value, photoFiles);
  const order = index + 1;

  return (
    <View>
      {uri ? (
        <PhotoThumbnail
          uri={uri}
          number={order}
          onPress={() => setOpenModal('viewer')}
          onRemove={() => field.onChange(null)}
        />
      ) : (
        <AddPhotoTile
          label={t('taskEditor.manual.addImage', { order })}
          onPress={() => setOpenModal('camera')}
        />
      )}
      <PhotoCapture
        pickerId={`manual-step:${order}`}
        lifetime="temporary"
        maxCount={1}
        isOpen={openModal === 'camera'}
        onPhoto={(photoName) => field.onChange({ source: 'device', photoName })}
        onClose={closeModal}
      />
      {uri && (
        <PhotoViewer uris={[uri]} index={openModal === 'viewer' ? 0 : null} onClose={closeModal} />
      )}
    </View>
  );
}
