import AsyncStorage from '@react-native-async-storage/async-storage';

import { serveAssignments } from '@/tests/support/assignment-server';
import { buildAssignment } from '@/tests/support/assignments';
import { fakeApi } from '@/tests/support/fake-api';
import { createFakePhotoFiles } from '@/tests/support/fake-photo-adapters';
import { loadTestStore } from '@/tests/support/offline-store';

// Devices hold these exact strings, written before corrections existed. Never update them.
const ASSIGNMENT =
  '{"id":"assignment-1","task_id":"task-1","status":"active","title":"Check bulbs","category":"light_check","address":"東京都千代田区丸の内1-9-1","lat":35.6812,"lng":139.7671,"est_minutes":15,"reward_yen":500,"min_photos":2,"manual_steps":[{"order":1,"text":"Check the entrance","image_path":"manual/1","image_url":"https://storage.test/1"}],"access_notes":"1234","applied_at":"2027-01-10T00:00:00Z","deadline_at":"2027-01-11T00:00:00Z","arrival_deadline_at":"2027-01-12T00:00:00Z","started_at":null,"start_distance_meters":null,"cancelled_at":null,"reported_at":null,"reviewed_at":null,"review_reason":null,"report":null}';
const DRAFT =
  '{"formatVersion":1,"value":{"checkedSteps":[1],"photoNames":["photos/a.jpg","photos/b.jpg"],"comment":"異常なし"}}';
const SAVED_ASSIGNMENT = `{"formatVersion":1,"value":{"assignment":${ASSIGNMENT},"imageNames":{"manual/1":"photos/manual.jpg"}}}`;
const START = `{"formatVersion":1,"value":{"assignment":${ASSIGNMENT},"createdAt":"2027-01-10T01:00:00.000Z","type":"start","position":{"lat":35.68,"lng":139.76}}}`;
const CANCELLATION = `{"formatVersion":1,"value":{"assignment":${ASSIGNMENT},"createdAt":"2027-01-10T02:00:00.000Z","type":"cancel"}}`;
const REPORT = `{"formatVersion":1,"value":{"assignment":${ASSIGNMENT},"createdAt":"2027-01-10T03:00:00.000Z","type":"report","reportId":"report-1","checkedSteps":[1],"photos":[{"name":"photos/a.jpg","path":"report/a"},{"name":"photos/b.jpg","path":null}],"comment":"異常なし","refusal":null}}`;

async function loadStoreWithRecord(key: string, record: string) {
  await AsyncStorage.setItem(`user/worker-1/queue/${key}`, record);
  const photoFiles = createFakePhotoFiles();
  for (const name of ['a', 'b', 'manual']) photoFiles.names.add(`photos/${name}.jpg`);
  return loadTestStore(photoFiles);
}

it('opens a stored draft whole', async () => {
  const { drafts } = await loadStoreWithRecord('draft/assignment-1', DRAFT);
  expect(drafts.getDraft('assignment-1')).toEqual({
    ...JSON.parse(DRAFT).value,
    defectNotes: {},
    reusedPhotoPaths: [],
    correctionRequestedAt: null,
  });
});

it('opens a stored assignment whole', async () => {
  const { savedAssignments } = await loadStoreWithRecord(
    'assignment/assignment-1',
    SAVED_ASSIGNMENT,
  );
  expect(savedAssignments.records.getRecord('assignment-1')).toMatchObject({
    assignment: { ...JSON.parse(ASSIGNMENT), correction_request: null, revisions: [] },
    imageNames: { 'manual/1': 'photos/manual.jpg' },
  });
});

it.each([
  ['start', START, { client_started_at: '2027-01-10T01:00:00.000Z', lat: 35.68, lng: 139.76 }],
  ['cancel', CANCELLATION, { client_cancelled_at: '2027-01-10T02:00:00.000Z' }],
  [
    'report',
    REPORT,
    {
      id: 'report-1',
      checklist: [{ step: 1, done: true }],
      photo_paths: ['report/a', 'upload-1'],
      comment: '異常なし',
      client_submitted_at: '2027-01-10T03:00:00.000Z',
    },
  ],
])('sends a stored %s unchanged', async (type, record, expectedBody) => {
  serveAssignments(buildAssignment());
  const { queue } = await loadStoreWithRecord(`action/assignment-1/${type}`, record);

  queue.start({ onConfirmed: jest.fn(), onRefused: jest.fn() });
  await queue.flush();
  queue.stop();

  const requests = fakeApi.getRequests(`POST /assignments/assignment-1/${type}`);
  expect(requests.map(({ body }) => body)).toEqual([expectedBody]);
  expect(queue.records.listRecords()).toEqual([]);
});
