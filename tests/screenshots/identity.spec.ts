import type { Page } from '@playwright/test';

import { expect, test } from '@/tests/e2e/support/fixtures';
import { addPhoto } from '@/tests/e2e/support/photos';

import { captureScreen } from './capture';

const QUEUE_URL_PATTERN = /\/operator\/identity-documents(\?|$)/;

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Runs in the page: the webcam shows a sample card on a desk. */
function installFakeWebcam() {
  navigator.mediaDevices.getUserMedia = async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
    const context = canvas.getContext('2d')!;
    setInterval(() => {
      context.fillStyle = 'tan';
      context.fillRect(0, 0, 900, 1200);
      context.fillStyle = 'aliceblue';
      context.fillRect(185, 410, 530, 335);
      context.fillStyle = 'slategray';
      context.fillRect(550, 500, 135, 180);
      context.font = '64px sans-serif';
      context.fillText('SAMPLE', 220, 610);
    }, 100);
    return canvas.captureStream();
  };
}

test('profile setup', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.createWorker('signed_up'));
  await page.getByText(t('onboarding.profile.title')).waitFor();
  await captureScreen(page, 'identity-profile', { isDense: true });

  await getButton(page, t('common.next')).click();
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, 'identity-profile-errors');
});

test('ID upload', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker('profile');
  const page = await openApp(worker, { prepare: (page) => page.addInitScript(installFakeWebcam) });
  await page.context().grantPermissions(['camera']);
  const front = { side: t('onboarding.side.front') };
  const submitButton = getButton(page, t('onboarding.identity.submit'));
  await submitButton.waitFor();
  await captureScreen(page, 'identity-form', { isDense: true });

  await page.getByRole('radio', { name: t('onboarding.documentType.residence_card') }).click();
  await getButton(page, t('onboarding.identity.addPhoto', front)).click();
  await expect(getButton(page, t('photos.camera.shutter'))).toBeEnabled();
  await captureScreen(page, 'identity-camera', { isDense: true });

  await getButton(page, t('photos.camera.shutter')).click();
  await getButton(page, t('photos.camera.shutter')).waitFor({ state: 'hidden' });
  await page.getByText(t('onboarding.identity.privacy')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'identity-form-photos', { isDense: true });

  await getButton(page, t('onboarding.identity.notice.residence_card.action')).click();
  await page.context().setOffline(true);
  await page.getByText(t('onboarding.identity.hint.offline')).waitFor();
  await captureScreen(page, 'identity-form-offline');
  await page.context().setOffline(false);

  const uploadRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/dev/storage/**', (route) => resolve(() => route.abort()), { times: 1 });
  });
  await submitButton.click();
  const abortUpload = await uploadRoute;
  await captureScreen(page, 'identity-form-sending');
  await abortUpload();
  await page.getByText(t('photos.errors.uploadFailed')).waitFor();
  await captureScreen(page, 'identity-form-error');

  await submitButton.click();
  await page.getByText(t('onboarding.identity.pending.message')).waitFor();
  await captureScreen(page, 'identity-pending', { isDense: true });
});

test('ID decisions', async ({ backend, openApp, t }) => {
  const worker = await backend.createWorker('profile');
  const operator = await backend.signInOperator();
  const page = await openApp(worker);
  await page.getByRole('radio', { name: t('onboarding.documentType.passport') }).click();
  const addButton = getButton(
    page,
    t('onboarding.identity.addPhoto', { side: t('onboarding.identity.photoPage') }),
  );
  await addButton.click();
  await page.getByText(t('photos.camera.denied.title')).waitFor();
  await captureScreen(page, 'identity-camera-denied');
  await getButton(page, t('common.close')).click();
  await addPhoto(page, addButton);
  await getButton(page, t('onboarding.identity.submit')).click();
  const refreshButton = getButton(page, t('onboarding.identity.pending.refresh'));
  await refreshButton.waitFor();

  const { items } = await backend.callApi(operator, 'GET /operator/identity-documents');
  await backend.callApi(operator, `POST /operator/identity-documents/${items[0].id}/reject`, {
    reason: t('identityReview.presets.unreadable.text'),
  });
  await page.getByText(t('onboarding.identity.rejected.message')).waitFor();
  await captureScreen(page, 'identity-rejected');

  const document = await backend.submitIdentityDocument(worker);
  await backend.callApi(operator, `POST /operator/identity-documents/${document.id}/approve`);
  await page.getByText(t('onboarding.identity.approved.message')).waitFor();
  await captureScreen(page, 'identity-approved');
});

test('ID queue without data', async ({ backend, openApp, t }) => {
  const page = await openApp(await backend.signInOperator());
  await page.route(QUEUE_URL_PATTERN, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('tab', { name: t('common.tabs.Reviews') }).click();
  await page.getByRole('tab', { name: t('reviews.queues.identity') }).click();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'identity-queue-error');

  await page.unroute(QUEUE_URL_PATTERN);
  await getButton(page, t('common.retry')).click();
  await page.getByText(t('identityReview.empty.title')).waitFor();
  await captureScreen(page, 'identity-queue-empty');
});

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('ID review', async ({ backend, openApp, t }) => {
    const operator = await backend.signInOperator();
    const { items } = await backend.callApi(operator, 'GET /operator/identity-documents');
    const page = await openApp(operator);
    await page.getByRole('tab', { name: t('common.tabs.Reviews') }).click();
    await page.getByRole('tab', { name: t('reviews.queues.identity') }).click();
    const firstCard = page.getByRole('button', { name: items[0].full_name });
    await firstCard.waitFor();
    await captureScreen(page, 'identity-queue');

    await firstCard.click();
    await page.getByText(t('identityReview.checksHeading')).waitFor();
    await captureScreen(page, 'identity-review', { isDense: true });

    await getButton(
      page,
      t('onboarding.identity.viewPhoto', { side: t('onboarding.side.front') }),
    ).click();
    await getButton(page, t('common.close')).waitFor();
    await captureScreen(page, 'identity-viewer');
    const photo = page.getByRole('img', { name: t('photos.position', { number: 1, total: 2 }) });
    const getPhotoWidth = async () => (await photo.boundingBox())?.width;
    // A resize resets the zoom, so the viewer must first return to the phone's width.
    await expect.poll(getPhotoWidth).toBe(390);
    await page.mouse.dblclick(120, 400);
    await expect.poll(getPhotoWidth).toBeGreaterThan(390);
    await captureScreen(page, 'identity-viewer-zoomed');
    await getButton(page, t('common.close')).click();

    await getButton(page, t('reviews.reject')).click();
    await getButton(page, t('identityReview.presets.individualNumber.label')).click();
    await captureScreen(page, 'identity-reject');
  });
});
