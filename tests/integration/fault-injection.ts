import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { type AxiosAdapter, AxiosError, type AxiosStatic } from 'axios';

import type { PhotoFiles } from '@/lib/device/photo-adapters';
import type { KeyValueStorage } from '@/lib/storage/stored-value';

// Under jest-expo the default import is the browser build, which cannot open a socket.
export const nodeAxios: AxiosStatic = require('axios/dist/node/axios.cjs');

const NETWORK_FAULTS = [
  'droppedRequest',
  'droppedResponse',
  'serverError',
  'serverErrorAfterCommit',
  'captivePortal',
] as const;
const NETWORK_FAULT_PROBABILITY = 0.2;
const CRASH_PROBABILITY = 0.015;

/** The Park–Miller generator: the same seed gives the same faults. */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** A phone whose network fails and whose app is killed at random, while `isFaulty` is set. */
export class FaultyDevice {
  isFaulty = false;
  /** A killed app can no longer reach the network or the disk. Clear it for the next launch. */
  isKilled = false;
  readonly faultCounts = {
    droppedRequest: 0,
    droppedResponse: 0,
    serverError: 0,
    serverErrorAfterCommit: 0,
    captivePortal: 0,
    crash: 0,
  };
  readonly files = new Map<string, Buffer>();
  private readonly getRandom: () => number;

  constructor(
    seed: number,
    private readonly sampleJpeg: Buffer,
  ) {
    this.getRandom = createRandom(seed);
  }

  readonly storage: KeyValueStorage = {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => this.runStep(() => AsyncStorage.setItem(key, value)),
    removeItem: (key) => this.runStep(() => AsyncStorage.removeItem(key)),
  };

  readonly photoFiles: PhotoFiles = {
    importPhoto: async () => {
      const name = `photos/${randomUUID()}.jpg`;
      // Bytes after the end marker leave the JPEG valid and make each file unique.
      this.files.set(name, Buffer.concat([this.sampleJpeg, Buffer.from(name)]));
      return name;
    },
    downloadPhoto: () => Promise.reject(new Error('the test manuals have no images')),
    getPhotoUri: (name) => `file:///documents/${name}`,
    getPhotoSize: (name) => this.files.get(name)?.length ?? null,
    listPersistentPhotos: () => [...this.files.keys()],
    deletePhoto: (name) => this.runStep(async () => void this.files.delete(name)),
    deleteTemporaryPhotos: () => Promise.reject(new Error('the queue stores no temporary photos')),
    putPhoto: async (name, url, { headers }) => {
      // A portal cannot answer for storage, which is reached over TLS at another address.
      const adapter = this.createHttpAdapter({ hasCaptivePortal: false });
      return (await nodeAxios.put(url, this.files.get(name), { headers, adapter })).status;
    },
  };

  createHttpAdapter({ hasCaptivePortal = true } = {}): AxiosAdapter {
    const sendRequest = nodeAxios.getAdapter('http');
    return (config) =>
      this.runStep(async () => {
        const fault = this.drawNetworkFault();
        const createResponse = (status: number) => ({
          status,
          statusText: '',
          data: '<html>',
          headers: {},
          config,
        });
        if (!fault) return sendRequest({ ...config, proxy: false });
        if (fault === 'captivePortal' && hasCaptivePortal) return createResponse(200);
        if (fault === 'droppedResponse' || fault === 'serverErrorAfterCommit')
          await sendRequest({ ...config, proxy: false });
        const isServerError = fault === 'serverError' || fault === 'serverErrorAfterCommit';
        throw new AxiosError(
          fault,
          undefined,
          config,
          null,
          isServerError ? createResponse(502) : undefined,
        );
      });
  }

  private drawNetworkFault() {
    if (!this.isFaulty || this.getRandom() >= NETWORK_FAULT_PROBABILITY) return undefined;
    const fault = NETWORK_FAULTS[Math.floor(this.getRandom() * NETWORK_FAULTS.length)]!;
    this.faultCounts[fault] += 1;
    return fault;
  }

  /** The app may be killed before the operation, or after it and before it learns the result. */
  private async runStep<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.throwIfKilled();
    const result = await operation();
    this.throwIfKilled();
    return result;
  }

  private throwIfKilled(): void {
    if (this.isFaulty && !this.isKilled && this.getRandom() < CRASH_PROBABILITY) {
      this.isKilled = true;
      this.faultCounts.crash += 1;
    }
    if (this.isKilled) throw new Error('the app was killed');
  }
}
