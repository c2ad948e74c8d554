import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { APIRequestContext } from '@playwright/test';

export const PASSWORD = 'correct horse battery';
export const SAMPLE_PHOTO_PATH = path.join(__dirname, 'sample-photo.jpg');
export const TOKYO_STATION = { lat: 35.6812, lng: 139.7671 };

const DAY_MS = 86_400_000;

export interface Account {
  id: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

/** Arranges state through the server's HTTP API. */
export class Backend {
  constructor(
    readonly url: string,
    private readonly request: APIRequestContext,
  ) {}

  /** `route` is such as `GET /me`. Returns the JSON body, and throws on an error status. */
  async callApi(account: Account | null, route: string, data?: object): Promise<any> {
    const [method, routePath] = route.split(' ');
    const headers = account ? { Authorization: `Bearer ${account.accessToken}` } : undefined;
    const response = await this.request.fetch(this.url + routePath, { method, headers, data });
    const body = await response.text();
    if (!response.ok()) throw new Error(`${route} returned ${response.status()}: ${body}`);
    return body ? JSON.parse(body) : undefined;
  }

  private async authenticate(route: string, email: string, password: string): Promise<Account> {
    const tokens = await this.callApi(null, route, { email, password });
    const account = {
      id: '',
      email,
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
    };
    return { ...account, id: (await this.callApi(account, 'GET /me')).id };
  }

  /** Signs in as the seeded user whose address is `<name>@example.com`. */
  async signInSeededUser(name: string) {
    const credentials = await this.callApi(null, 'GET /dev/test-credentials');
    const { email, password } = credentials.find((item) => item.email === `${name}@example.com`);
    return this.authenticate('POST /auth/login', email, password);
  }

  /** Replaces a worker's access token, which expires when the clock advances. */
  signInAgain(worker: Account) {
    return this.authenticate('POST /auth/login', worker.email, PASSWORD);
  }

  signInOperator() {
    return this.signInSeededUser('operator');
  }

  /** Creates a worker who has finished onboarding up to `stage`. */
  async createWorker(stage: 'signed_up' | 'profile' | 'pending' | 'approved' = 'approved') {
    const worker = await this.authenticate(
      'POST /auth/signup',
      `worker-${randomUUID().slice(0, 8)}@example.com`,
      PASSWORD,
    );
    if (stage === 'signed_up') return worker;
    await this.callApi(worker, 'PUT /me/profile', {
      full_name: '山田 花子',
      kana_name: 'ヤマダ ハナコ',
      birth_date: '1990-04-01',
      phone: '09012345678',
    });
    if (stage === 'profile') return worker;
    const document = await this.submitIdentityDocument(worker);
    if (stage === 'pending') return worker;
    await this.callApi(
      await this.signInOperator(),
      `POST /operator/identity-documents/${document.id}/approve`,
    );
    return worker;
  }

  async submitIdentityDocument(worker: Account) {
    return this.callApi(worker, 'POST /me/identity-documents', {
      doc_type: 'passport',
      front_path: await this.uploadPhoto(worker, 'identity_document'),
    });
  }

  async uploadPhoto(owner: Account, purpose: string): Promise<string> {
    const data = readFileSync(SAMPLE_PHOTO_PATH);
    const target = await this.callApi(owner, 'POST /uploads', {
      purpose,
      content_type: 'image/jpeg',
      size_bytes: data.length,
    });
    await this.request.put(target.url, { headers: target.headers, data, failOnStatusCode: true });
    return target.path;
  }

  async publishTask(overrides: object = {}) {
    const operator = await this.signInOperator();
    const draft = await this.callApi(operator, 'POST /operator/tasks', {
      title: 'Check bulbs',
      category: 'light_check',
      address: '東京都千代田区丸の内1-9-1',
      lat: TOKYO_STATION.lat + 0.001,
      lng: TOKYO_STATION.lng,
      est_minutes: 15,
      reward_yen: 500,
      min_photos: 2,
      manual_steps: ['Check the entrance', 'Check the stairs'].map((text, index) => ({
        order: index + 1,
        text,
      })),
      available_from: new Date(Date.now() - DAY_MS).toISOString(),
      available_until: new Date(Date.now() + 30 * DAY_MS).toISOString(),
      ...overrides,
    });
    return this.callApi(operator, `POST /operator/tasks/${draft.id}/publish`);
  }

  applyForTask(worker: Account, task: { id: string }) {
    return this.callApi(worker, `POST /tasks/${task.id}/apply`);
  }

  async submitReport(worker: Account, assignment: any, overrides: object = {}) {
    const photoUploads = Array.from({ length: assignment.min_photos }, () =>
      this.uploadPhoto(worker, 'report_photo'),
    );
    return this.callApi(worker, `POST /assignments/${assignment.id}/report`, {
      id: randomUUID(),
      checklist: assignment.manual_steps.map(({ order }) => ({ step: order, done: true })),
      photo_paths: await Promise.all(photoUploads),
      client_submitted_at: new Date().toISOString(),
      ...overrides,
    });
  }

  /** Creates a worker whose report for a new ¥500 task awaits a decision. */
  async createReport(taskOverrides: object = {}, reportOverrides: object = {}) {
    const worker = await this.createWorker();
    const assignment = await this.applyForTask(worker, await this.publishTask(taskOverrides));
    const report = await this.submitReport(worker, assignment, reportOverrides);
    return { worker, assignment, report };
  }

  async approveReport(report: { id: string }) {
    return this.callApi(await this.signInOperator(), `POST /operator/reports/${report.id}/approve`);
  }

  advanceClock(seconds: number) {
    return this.callApi(null, 'POST /dev/clock/advance', { seconds });
  }

  runJob(name: string) {
    return this.callApi(null, `POST /dev/jobs/${name}/run`);
  }
}
