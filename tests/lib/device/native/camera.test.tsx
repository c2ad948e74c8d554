import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionStatus } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '@/lib/device/native/camera';
import type { CameraHandle } from '@/lib/device/photo-adapters';

function renderPreview() {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Preview {...props} isTorchOn={false} />);
  return props;
}

afterEach(() => jest.restoreAllMocks());

it('reports blocked when the system will not ask again', async () => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({
    status: 'denied' as PermissionStatus,
    granted: false,
    canAskAgain: false,
    expires: 'never',
  });

  expect(await camera.requestPermission()).toBe('blocked');
});

it('resolves takePhoto to the URI of the picture', async () => {
  const picture = { uri: 'file:///cache/a.jpg', width: 4000, height: 3000, format: 'jpg' };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture as never);
  const { ref } = renderPreview();

  expect(await ref.current?.takePhoto()).toBe(picture.uri);
});

it('calls onError when the preview cannot start', () => {
  const { onError } = renderPreview();

  screen.UNSAFE_getByType(CameraView).props.onMountError({ message: 'camera is in use' });

  expect(onError).toHaveBeenCalled();
});
