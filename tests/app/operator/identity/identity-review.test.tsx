import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { IdentityDocumentDetail } from '@/lib/api/generated';
import { createErrorResponse, fakeApi, neverRespond } from '@/tests/support/fake-api';
import { pressButton } from '@/tests/support/forms';
import { renderScreen, setOnline } from '@/tests/support/render';
import { buildOperator } from '@/tests/support/users';

const QUEUE_PATH = '/operator/identity-documents';

function buildDocument(
  id: string,
  overrides: Partial<IdentityDocumentDetail> = {},
): IdentityDocumentDetail {
  return {
    id,
    doc_type: 'driver_license',
    status: 'pending',
    reason: null,
    submitted_at: new Date().toISOString(),
    reviewed_at: null,
    worker: { full_name: `Worker ${id}`, kana_name: 'ヤマダ ハナコ', birth_date: '1990-04-01' },
    front_url: `https://storage.test/${id}-front`,
    back_url: null,
    previous_rejection_reason: null,
    ...overrides,
  };
}

function arrangeQueue(...documents: IdentityDocumentDetail[]) {
  const items = documents.map((document) => ({ ...document, ...document.worker }));
  fakeApi.setRoute(`GET ${QUEUE_PATH}`, { items, next_cursor: null });
  for (const document of documents) {
    fakeApi.setRoute(`GET ${QUEUE_PATH}/${document.id}`, document);
    fakeApi.setRoute(`POST ${QUEUE_PATH}/${document.id}/approve`, document);
    fakeApi.setRoute(`POST ${QUEUE_PATH}/${document.id}/reject`, document);
  }
}

function renderQueue() {
  return renderScreen('Reviews', { user: buildOperator(), params: { queue: 'identity' } });
}

async function renderReview(...documents: IdentityDocumentDetail[]) {
  arrangeQueue(...documents);
  const result = await renderScreen('IdentityReview', {
    user: buildOperator(),
    params: { documentId: 'a' },
  });
  await screen.findByText('Worker a');
  return result;
}

beforeEach(() => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
});

describe('ID queue', () => {
  it('shows a skeleton while loading', async () => {
    fakeApi.setRoute(`GET ${QUEUE_PATH}`, neverRespond);

    await renderQueue();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says when nothing is waiting', async () => {
    arrangeQueue();

    await renderQueue();

    expect(await screen.findByText('No IDs are waiting')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    await renderQueue();
    await screen.findByText('Couldn’t load this');
    arrangeQueue(buildDocument('a'));

    await pressButton('Retry');

    expect(await screen.findByText('Worker a')).toBeOnTheScreen();
  });

  it('opens a document', async () => {
    arrangeQueue(buildDocument('a'));
    await renderQueue();

    await pressButton('Worker a, Driver licence');

    expect(await screen.findByText('What to check')).toBeOnTheScreen();
  });
});

describe('ID review', () => {
  it('shows the birth date as a driver licence prints it', async () => {
    await renderReview(buildDocument('a'));

    expect(screen.getByText('平成2年4月1日')).toBeOnTheScreen();
  });

  it('reminds the reviewer of the work permission on a residence card', async () => {
    await renderReview(buildDocument('a', { doc_type: 'residence_card' }));

    expect(screen.getByText(/Work is permitted/)).toBeOnTheScreen();
  });

  it('shows the previous rejection reason', async () => {
    await renderReview(buildDocument('a', { previous_rejection_reason: 'Blurred.' }));

    expect(screen.getByText('Blurred.')).toBeOnTheScreen();
  });

  it('keeps the photos out of the disk cache, in the viewer too', async () => {
    await renderReview(buildDocument('a'));

    await pressButton('View photo: Front');

    const cachePolicies = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy);
    expect(cachePolicies).toEqual(['memory', 'memory']);
  });

  it('preloads the next photos into memory', async () => {
    await renderReview(buildDocument('a'), buildDocument('b'));

    await waitFor(() =>
      expect(Image.prefetch).toHaveBeenCalledWith(['https://storage.test/b-front'], 'memory'),
    );
  });

  it('fetches new URLs on Retry when a photo fails to load', async () => {
    await renderReview(buildDocument('a'));
    act(() => screen.UNSAFE_getByType(Image).props.onError());

    await pressButton('Retry');

    expect(fakeApi.getRequests(`GET ${QUEUE_PATH}/a`)).toHaveLength(2);
  });

  it('opens the next document after an approval without reading it again', async () => {
    await renderReview(buildDocument('a'), buildDocument('b'));

    await pressButton('Approve');

    expect(await screen.findByText('Worker b')).toBeOnTheScreen();
    expect(fakeApi.getRequests(`GET ${QUEUE_PATH}/b`)).toHaveLength(1);
  });

  it('says so and moves on when another operator has decided', async () => {
    await renderReview(buildDocument('a'), buildDocument('b'));
    fakeApi.setRoute(`POST ${QUEUE_PATH}/a/approve`, createErrorResponse(409, 'already_decided'));

    await pressButton('Approve');

    expect(await screen.findByText('Worker b')).toBeOnTheScreen();
    expect(screen.getByText('This has already been decided.')).toBeOnTheScreen();
  });

  it.each([
    ['Unreadable', false],
    ['Individual number', true],
  ])('the reason "%s" sends shows_individual_number=%s', async (preset, expected) => {
    await renderReview(buildDocument('a'));
    await pressButton('Reject');
    await pressButton(preset);

    await pressButton('Reject with this reason');

    const [request] = fakeApi.getRequests(`POST ${QUEUE_PATH}/a/reject`);
    expect(request?.body.shows_individual_number).toBe(expected);
  });

  it('offers no decision on a superseded document', async () => {
    await renderReview(buildDocument('a', { status: 'superseded' }));

    expect(screen.getByText(/no longer needs a decision/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });

  it('says when the photos are deleted', async () => {
    await renderReview(buildDocument('a', { status: 'rejected', front_url: null }));

    expect(screen.getByText('The photos have been deleted.')).toBeOnTheScreen();
  });

  it('disables Approve while offline', async () => {
    const { device } = await renderReview(buildDocument('a'));

    setOnline(device, false);

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });
});
