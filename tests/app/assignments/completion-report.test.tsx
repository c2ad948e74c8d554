import { fireEvent, screen } from '@testing-library/react-native';

import { serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import { fakeApi, neverRespond } from '@/tests/support/fake-api';
import { createFakeDevice, type FakeDevice } from '@/tests/support/fake-device';
import { pressControl } from '@/tests/support/forms';
import { failNextActionWrite, fillDraft, loadTestStore } from '@/tests/support/offline-store';
import { renderScreen, setOnline } from '@/tests/support/render';

const REPORT_ROUTE = 'POST /assignments/assignment-1/report';
const assignment = buildAssignment({ min_photos: 2 });
const params = { assignmentId: assignment.id };
let device: FakeDevice;

async function openReport() {
  await renderScreen('CompletionReport', { params, device });
  await screen.findByText('Checklist');
}

async function storeDraft(photoCount = 2) {
  return fillDraft(
    await loadTestStore(device.photoFiles),
    device.photoFiles,
    assignment,
    photoCount,
  );
}

async function addPhotoFromGallery() {
  await pressControl('Add photo');
  await pressControl('Choose from gallery');
  await screen.findByLabelText('View photo 1');
}

const typeComment = (text: string) =>
  fireEvent.changeText(screen.getByPlaceholderText('Anything you noticed on site'), text);

beforeEach(() => {
  device = createFakeDevice();
  serveAssignments(assignment);
});

it('acceptance 6: incomplete report', async () => {
  await openReport();
  await pressControl('Check the entrance');
  await pressControl('Check the stairs');
  await addPhotoFromGallery();
  expect(screen.getByLabelText('Submit')).toBeDisabled();
  expect(screen.getByText('2 photos required.')).toBeOnTheScreen();
});

it('disables Submit while a step is unticked', async () => {
  await storeDraft();
  await openReport();
  await pressControl('Check the stairs');
  expect(screen.getByLabelText('Submit')).toBeDisabled();
  expect(screen.getByText('1 step left to tick.')).toBeOnTheScreen();
});

it('disables Submit while a photo file is missing', async () => {
  const [firstName] = await storeDraft();
  device.photoFiles.names.delete(firstName!);
  await openReport();
  expect(screen.getByLabelText('Submit')).toBeDisabled();
  expect(screen.getByText('Remove the missing photo.')).toBeOnTheScreen();
});

it.each([
  [500, false],
  [501, true],
])('counts a comment of %d code points against the limit', async (length, isDisabled) => {
  await storeDraft();
  await openReport();
  typeComment('𠮷'.repeat(length));
  expect(screen.getByLabelText('Submit').props.accessibilityState.disabled).toBe(isDisabled);
});

it('offers no eleventh photo', async () => {
  await storeDraft(10);
  await openReport();
  expect(screen.queryByLabelText('Add photo')).toBeNull();
});

it('takes a photo from the gallery when the camera is denied', async () => {
  device.camera.getPermission.mockResolvedValue('blocked');
  await openReport();
  await pressControl('Add photo');
  await screen.findByText('Camera access is off');
  await pressControl('Choose from gallery');
  await screen.findByLabelText('View photo 1');
  expect(device.photoFiles.importPhoto).toHaveBeenCalledWith(
    'file:///cache/gallery.jpg',
    'persistent',
  );
});

it('keeps the draft and recovers the selection when Android kills the app behind the picker', async () => {
  device.gallery.pickPhotos.mockReturnValue(new Promise(() => {}));
  await openReport();
  typeComment('Bulb out on 2F');
  await pressControl('Add photo');
  await pressControl('Choose from gallery');
  await screen.findByDisplayValue('Bulb out on 2F');
  screen.unmount();
  device.gallery.takePendingPhotos.mockResolvedValueOnce(['file:///cache/pending.jpg']);

  await openReport();

  expect(await screen.findByLabelText('View photo 1')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Bulb out on 2F')).toBeOnTheScreen();
});

it('leads to My tasks and says Sent once the server has confirmed', async () => {
  await storeDraft();
  await openReport();
  await pressControl('Submit');
  expect(await screen.findByText('Sent. Your report is now in review.')).toBeOnTheScreen();
  expect(await screen.findByText('In review')).toBeOnTheScreen();
});

it('says Not sent yet until the server has confirmed', async () => {
  fakeApi.setRoute(REPORT_ROUTE, neverRespond);
  await storeDraft();
  await openReport();
  await pressControl('Submit');
  await screen.findByText('2 of 2 photos uploaded');
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^Sent/)).toBeNull();
});

it('sends one report for a double tap', async () => {
  await storeDraft();
  await openReport();
  const submitButton = screen.getByLabelText('Submit');
  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await screen.findByText('In review');
  expect(fakeApi.getRequests(REPORT_ROUTE)).toHaveLength(1);
});

it('explains a full disk and keeps the form', async () => {
  await storeDraft();
  await openReport();
  setOnline(device, false);
  failNextActionWrite();
  await pressControl('Submit');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Submit')).toBeEnabled();
});

it('offers no Submit for an expired assignment', async () => {
  serveAssignments({ ...assignment, status: 'expired' });
  await renderScreen('CompletionReport', { params });
  await screen.findByText('This task has expired');
  expect(screen.queryByLabelText('Submit')).toBeNull();
});
