import { readFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import * as api from '@/lib/api/generated';
import { configureApiClient, httpClient } from '@/lib/api/http-client';
import { restoreSession, startSession } from '@/lib/auth/session-store';
import { DAY_MS } from '@/lib/format/dates';
import { findAction, isRefused } from '@/lib/offline-queue/records';
import { uploadPhoto } from '@/lib/photos/upload-photo';
import { startDevServer } from '@/tests/support/dev-server';
import { createFakeDevice, DEVICE_POSITION } from '@/tests/support/fake-device';
import { fillDraft, loadTestStore } from '@/tests/support/offline-store';

import { FaultyDevice, nodeAxios } from './fault-injection';

const SEED = Number(process.env.FAULT_SEED ?? 20_270_110);
const REPORT_COUNT = 200;
const MAX_ACTIVE_ASSIGNMENTS = 3;
const TEST_TIMEOUT_MS = 400_000;

const device = new FaultyDevice(
  SEED,
  readFileSync(path.join(__dirname, '../e2e/support/sample-photo.jpg')),
);
const directClient = nodeAxios.create({ adapter: 'http', proxy: false });
let server: Awaited<ReturnType<typeof startDevServer>>;

beforeAll(async () => {
  server = await startDevServer();
}, TEST_TIMEOUT_MS);

afterAll(() => server.stop());

async function signInOperator(): Promise<string> {
  const { data: logins } = await directClient.get(`${server.url}/dev/test-credentials`);
  const { email, password } = logins.find(({ role }: { role: string }) => role === 'operator');
  return (await api.signIn({ body: { email, password } })).data.access_token;
}

async function signInVerifiedWorker(operatorToken: string): Promise<void> {
  const { data: tokens } = await api.signUp({
    body: { email: 'faults@example.com', password: 'correct horse battery' },
  });
  await restoreSession(createFakeDevice().secureStore);
  await startSession(tokens);
  await api.updateProfile({
    body: {
      full_name: '山田 花子',
      kana_name: 'ヤマダ ハナコ',
      birth_date: '1990-04-01',
      phone: '09012345678',
    },
  });
  const photoName = await device.photoFiles.importPhoto('', 'temporary');
  const frontPath = await uploadPhoto(device.photoFiles, photoName, 'identity_document');
  await device.photoFiles.deletePhoto(photoName);
  const { data: document } = await api.submitIdentityDocument({
    body: { doc_type: 'passport', front_path: frontPath },
  });
  await api.approveIdentityDocument({ path: { document_id: document.id }, auth: operatorToken });
}

async function applyForNewTask(operatorToken: string): Promise<api.AssignmentDetail> {
  const { data: task } = await api.createOperatorTask({
    auth: operatorToken,
    body: {
      title: 'Check bulbs',
      category: 'light_check',
      address: '東京都千代田区丸の内1-9-1',
      ...DEVICE_POSITION,
      est_minutes: 15,
      reward_yen: 500,
      min_photos: 1,
      manual_steps: [{ order: 1, text: 'Check the entrance' }],
      available_from: new Date(Date.now() - DAY_MS).toISOString(),
      available_until: new Date(Date.now() + DAY_MS).toISOString(),
    },
  });
  await api.publishOperatorTask({ path: { task_id: task.id }, auth: operatorToken });
  return (await api.applyForTask({ path: { task_id: task.id } })).data;
}

const loadStore = () => loadTestStore(device.photoFiles, { storage: device.storage });

/** Queues a start and a report, and returns what the server must hold in the end. */
async function queueWork(assignment: api.AssignmentDetail, photoCount: number) {
  const store = await loadStore();
  await store.queue.enqueueStart(assignment, DEVICE_POSITION);
  const photoNames = await fillDraft(store, device.photoFiles, assignment, photoCount);
  await store.queue.enqueueReport(assignment);
  const { reportId } = findAction(store.queue.records.listRecords(), assignment.id, 'report')!;
  return {
    assignmentId: assignment.id,
    reportId,
    photos: photoNames.map((name) => device.files.get(name)!),
  };
}

/** Launches the app again after every crash, until a launch finds the stored queue empty. */
async function drainQueueWithFaults(): Promise<void> {
  device.isFaulty = true;
  let { queue } = await loadStore();
  while (queue.records.listRecords().length > 0) {
    queue.start({ onConfirmed: jest.fn(), onRefused: jest.fn() });
    while (!device.isKilled && !queue.records.listRecords().every(isRefused)) await queue.flush();
    queue.stop();
    expect(queue.records.listRecords().filter(isRefused)).toEqual([]);
    device.isKilled = false;
    ({ queue } = await loadStore());
  }
  device.isFaulty = false;
}

async function expectReportToBeStored(expected: Awaited<ReturnType<typeof queueWork>>) {
  const {
    data: { report },
  } = await api.getAssignment({ path: { assignment_id: expected.assignmentId } });
  expect(report?.id).toBe(expected.reportId);
  expect(report!.photos).toHaveLength(expected.photos.length);
  for (const [index, { url }] of report!.photos.entries()) {
    const { data: bytes } = await directClient.get(url, { responseType: 'arraybuffer' });
    expect(expected.photos[index]!.equals(bytes)).toBe(true);
  }
}

it(
  `delivers ${REPORT_COUNT} reports exactly once through faults and restarts (seed ${SEED})`,
  async () => {
    configureApiClient(server.url);
    httpClient.defaults.adapter = device.createHttpAdapter();
    const operatorToken = await signInOperator();
    await signInVerifiedWorker(operatorToken);

    const expectedReports = [];
    for (let count = 1; count <= REPORT_COUNT; count += 1) {
      expectedReports.push(await queueWork(await applyForNewTask(operatorToken), 1 + (count % 3)));
      if (count % MAX_ACTIVE_ASSIGNMENTS === 0 || count === REPORT_COUNT)
        await drainQueueWithFaults();
    }

    for (const expected of expectedReports) await expectReportToBeStored(expected);
    expect((await api.getReviewCounts({ auth: operatorToken })).data.report_count).toBe(
      REPORT_COUNT,
    );
    expect(device.files.size).toBe(0);
    expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/queue/'))).toEqual([]);
    for (const faultCount of Object.values(device.faultCounts))
      expect(faultCount).toBeGreaterThan(20);
  },
  TEST_TIMEOUT_MS,
);
