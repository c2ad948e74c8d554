import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { Me } from '@/lib/api/generated';
import { createErrorResponse, failWithTimeout, fakeApi } from '@/tests/support/fake-api';
import { createFakeDevice, type FakeDevice } from '@/tests/support/fake-device';
import { pressButton } from '@/tests/support/forms';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildWorker } from '@/tests/support/users';

const SUBMIT_ROUTE = 'POST /me/identity-documents';

let device: FakeDevice;

async function selectDocumentType(name: string) {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

async function takePhoto(sideName: string) {
  await pressButton(`Add photo: ${sideName}`);
  await pressButton('Take photo');
}

function renderIdUpload(overrides: Partial<Me> = {}) {
  return renderScreen('IdUpload', {
    device,
    user: buildWorker({ identity_status: null, ...overrides }),
  });
}

async function fillInLicense() {
  await renderIdUpload();
  await selectDocumentType('Driver licence');
  await takePhoto('Front');
  await takePhoto('Back');
}

beforeEach(() => {
  device = createFakeDevice();
  AppState.currentState = 'active';
  fakeApi.setRoute('POST /uploads', () => ({
    path: `identity_document/${fakeApi.getRequests('POST /uploads').length}.jpg`,
    url: 'https://storage.test/upload',
    headers: {},
  }));
  fakeApi.setRoute(SUBMIT_ROUTE, { id: 'document-1', status: 'pending' });
});

describe('Profile setup', () => {
  const newWorker = buildWorker({
    full_name: null,
    kana_name: null,
    birth_date: null,
    phone: null,
    identity_status: null,
  });

  async function submitProfile() {
    await renderScreen(undefined, { device, user: newWorker });
    fireEvent.changeText(screen.getByLabelText('Full name'), '山田 花子');
    fireEvent.changeText(screen.getByLabelText(/kana/i), 'やまだ はなこ');
    fireEvent.press(screen.getByRole('button', { name: /birth/i }));
    fireEvent.changeText(screen.getByTestId('date-picker'), '1990-04-01');
    fireEvent.changeText(screen.getByLabelText(/phone/i), '090-1234-5678');
    await pressButton('Next');
  }

  it('leads to ID upload', async () => {
    fakeApi.setRoute('PUT /me/profile', buildWorker({ identity_status: null }));

    await submitProfile();

    expect(await screen.findByText('Verify your identity')).toBeOnTheScreen();
  });

  it('keeps the input when saving times out', async () => {
    fakeApi.setRoute('PUT /me/profile', failWithTimeout);

    await submitProfile();

    expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('山田 花子')).toBeOnTheScreen();
  });
});

describe('ID upload form', () => {
  it('is where a worker with a profile and no ID resumes', async () => {
    await renderScreen(undefined, { device, user: buildWorker({ identity_status: null }) });

    expect(await screen.findByText('Choose the ID that you will use.')).toBeOnTheScreen();
  });

  it('can be postponed', async () => {
    await renderScreen(undefined, { device, user: buildWorker({ identity_status: null }) });

    await pressButton('Later');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  it.each(['Driver licence', 'Residence card'])('requires the back of a %s', async (name) => {
    await renderIdUpload();
    await selectDocumentType(name);

    await takePhoto('Front');

    expect(screen.getByText('Add a photo of the back.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  });

  it('accepts a passport with its photo page alone', async () => {
    await renderIdUpload();
    await selectDocumentType('Passport');

    await takePhoto('Photo page');

    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeEnabled();
  });

  it('deletes the back photo on switching to a My Number card', async () => {
    await fillInLicense();

    await selectDocumentType('My Number card');

    expect([...device.photoFiles.names]).toEqual(['photos/1.jpg']);
    expect(screen.queryByRole('button', { name: /photo: Back/ })).toBeNull();
  });

  it('deletes the old photo after a retake', async () => {
    await fillInLicense();

    await pressButton('Retake photo: Front');
    await pressButton('Take photo');

    expect([...device.photoFiles.names]).toEqual(['photos/2.jpg', 'photos/3.jpg']);
  });

  it('deletes the photos when the worker discards the form', async () => {
    await fillInLicense();

    await pressButton('Later');
    await pressButton('Discard');

    await waitFor(() => expect(device.photoFiles.names.size).toBe(0));
  });

  it('restores the draft after the system destroyed the app in the background', async () => {
    await fillInLicense();
    AppState.currentState = 'background';
    screen.unmount();

    await renderIdUpload();

    expect(await screen.findByRole('button', { name: 'View photo: Back' })).toBeOnTheScreen();
  });

  it('disables Submit while offline', async () => {
    await fillInLicense();

    setOnline(device, false);

    expect(screen.getByText('You’re offline. Connect to send your ID.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeDisabled();
  });
});

describe('ID submission', () => {
  it('sends the document type and both paths', async () => {
    await fillInLicense();

    await pressButton('Submit for review');

    await screen.findByText('Identity check in progress.');
    expect(fakeApi.getRequests(SUBMIT_ROUTE)[0]?.body).toEqual({
      doc_type: 'driver_license',
      front_path: 'identity_document/1.jpg',
      back_path: 'identity_document/2.jpg',
    });
  });

  it('deletes the local photos afterwards', async () => {
    await fillInLicense();

    await pressButton('Submit for review');

    await waitFor(() => expect(device.photoFiles.names.size).toBe(0));
  });

  it('shows the progress over both photos', async () => {
    device.photoFiles.putPhoto.mockImplementation((_name, _url, { onProgress }) => {
      onProgress(0.5);
      return new Promise(() => {});
    });
    await fillInLicense();

    await pressButton('Submit for review');

    expect(await screen.findByText('Sending photos… 25%')).toBeOnTheScreen();
  });

  it('uploads only the failed photo on a retry', async () => {
    device.photoFiles.putPhoto.mockResolvedValueOnce(200).mockResolvedValueOnce(500);
    await fillInLicense();
    await pressButton('Submit for review');
    await screen.findByText(/A photo couldn’t be sent/);

    await pressButton('Submit for review');

    await screen.findByText('Identity check in progress.');
    const uploadedNames = device.photoFiles.putPhoto.mock.calls.map(([name]) => name);
    expect(uploadedNames).toEqual(['photos/1.jpg', 'photos/2.jpg', 'photos/2.jpg']);
  });

  it('shows the pending state when a document is already submitted', async () => {
    await fillInLicense();
    fakeApi.setRoute(SUBMIT_ROUTE, createErrorResponse(409, 'identity_already_submitted'));
    fakeApi.setRoute('GET /me', buildWorker({ identity_status: 'pending' }));

    await pressButton('Submit for review');

    expect(await screen.findByText('Identity check in progress.')).toBeOnTheScreen();
  });
});

describe('ID status', () => {
  it('shows the approval after Check status', async () => {
    await renderIdUpload({ identity_status: 'pending' });
    fakeApi.setRoute('GET /me', buildWorker({ identity_status: 'approved' }));

    await pressButton('Check status');

    expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
  });

  it('shows the rejection reason above the form', async () => {
    await renderIdUpload({ identity_status: 'rejected', identity_rejection_reason: 'Blurred.' });

    expect(await screen.findByText('Blurred.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Passport' })).toBeOnTheScreen();
  });

  it('lets a rejected worker postpone the resubmission', async () => {
    await renderIdUpload({ identity_status: 'rejected' });

    await pressButton('Later');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  it('explains why a superseded ID is needed again', async () => {
    await renderIdUpload({ identity_status: 'superseded' });

    expect(await screen.findByText(/Your name or birth date changed/)).toBeOnTheScreen();
  });
});
