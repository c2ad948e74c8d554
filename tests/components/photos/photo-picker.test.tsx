import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { PhotoPicker } from '@/components/photos/photo-picker';
import type { CameraPreviewProps } from '@/lib/device/photo-adapters';
import { DiskFullError } from '@/lib/photos/errors';
import { createFakeDevice, type FakeDevice } from '@/tests/support/fake-device';
import { pressButton } from '@/tests/support/forms';
import { renderComponent } from '@/tests/support/render';

let device: FakeDevice;

function Picker({ pickerId = 'report:1', maxCount = 3, initialNames = [] as string[] }) {
  const [names, setNames] = useState(initialNames);
  return (
    <PhotoPicker
      pickerId={pickerId}
      photoNames={names}
      maxCount={maxCount}
      onAdd={(name) => setNames((current) => [...current, name])}
      onRemove={(name) => setNames(names.filter((other) => other !== name))}
    />
  );
}

async function openCamera(element = <Picker />) {
  await renderComponent(element, device);
  await pressButton('Add photo');
}

async function renderWithPhotos(names: string[]) {
  names.forEach((name) => device.photoFiles.names.add(name));
  await renderComponent(<Picker initialNames={names} />, device);
}

function countThumbnails() {
  return screen.queryAllByLabelText(/^View photo/, { includeHiddenElements: true }).length;
}

beforeEach(() => {
  device = createFakeDevice();
});

describe('camera', () => {
  it('stays open for several photos', async () => {
    await openCamera();

    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(screen.getByText('2 photos added')).toBeOnTheScreen();
  });

  it('closes at maxCount and offers no further photo', async () => {
    await openCamera(<Picker maxCount={1} />);

    await pressButton('Take photo');

    expect(screen.queryByRole('button', { name: /Take photo|Add photo/ })).toBeNull();
  });

  it('takes one photo for a double tap', async () => {
    await openCamera();
    const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

    await act(async () => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    expect(countThumbnails()).toBe(1);
  });

  it('asks for the permission on first use', async () => {
    device.camera.getPermission.mockResolvedValue('undetermined');

    await openCamera();

    expect(device.camera.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('adds from the gallery when the permission is denied', async () => {
    device.camera.getPermission.mockResolvedValue('denied');
    await openCamera();

    await pressButton('Choose from gallery');

    await waitFor(() => expect(countThumbnails()).toBe(1));
  });

  it('opens the system settings when the permission is blocked', async () => {
    device.camera.getPermission.mockResolvedValue('blocked');
    await openCamera();

    await pressButton('Open Settings');

    expect(device.browser.openSystemSettings).toHaveBeenCalled();
  });

  it('explains a preview that cannot start', async () => {
    const Preview = jest.fn((_props: CameraPreviewProps) => null);
    device.camera.Preview = Preview;
    await openCamera();

    act(() => Preview.mock.lastCall?.[0].onError());

    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  });

  it('explains a full disk', async () => {
    device.photoFiles.importPhoto.mockRejectedValue(new DiskFullError());
    await openCamera();

    await pressButton('Take photo');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('gallery', () => {
  async function destroyActivityBehindGallery() {
    device.gallery.pickPhotos.mockReturnValue(new Promise(() => {}));
    device.gallery.takePendingPhotos.mockResolvedValue(['file:///cache/pending.jpg']);
    await openCamera();
    await pressButton('Choose from gallery');
    screen.unmount();
  }

  it('ignores a selection beyond maxCount', async () => {
    device.gallery.pickPhotos.mockResolvedValue(['a', 'b', 'c']);
    await openCamera(<Picker maxCount={2} />);

    await pressButton('Choose from gallery');

    expect(countThumbnails()).toBe(2);
  });

  it('recovers the pending selection after Android destroyed the activity', async () => {
    await destroyActivityBehindGallery();

    await renderComponent(<Picker />, device);

    await waitFor(() => expect(countThumbnails()).toBe(1));
  });

  it('does not give the pending selection to another picker', async () => {
    await destroyActivityBehindGallery();

    await renderComponent(<Picker pickerId="report:2" />, device);

    expect(device.gallery.takePendingPhotos).not.toHaveBeenCalled();
  });
});

describe('thumbnails', () => {
  it('removes a photo', async () => {
    await renderWithPhotos(['a.jpg', 'b.jpg']);

    await pressButton('Remove photo 1');

    expect(countThumbnails()).toBe(1);
  });

  it('says which file is missing', async () => {
    await renderComponent(<Picker initialNames={['purged.jpg']} />, device);

    expect(screen.getByText(/Photo 1 is no longer on this phone/)).toBeOnTheScreen();
  });

  it('opens the viewer at the tapped photo', async () => {
    await renderWithPhotos(['a.jpg', 'b.jpg']);

    await pressButton('View photo 2');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('moves to the next photo in the viewer', async () => {
    await renderWithPhotos(['a.jpg', 'b.jpg']);
    await pressButton('View photo 1');

    await pressButton('Next photo');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });
});
