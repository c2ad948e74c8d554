import { createStore } from 'zustand/vanilla';

import { DiskFullError } from '@/lib/photos/errors';
import {
  createStoredValue,
  type KeyValueStorage,
  listKeysWithPrefix,
} from '@/lib/storage/stored-value';

interface RecordStoreOptions<Value> {
  storage: KeyValueStorage;
  keyPrefix: string;
  formatVersion: number;
  /** Its defaults fill the fields that an older record lacks. */
  schema: { safeParse(value: unknown): { data?: Value } };
}

/** Records with a storage key each, so that an unreadable one does not affect the others. */
export class RecordStore<Value> {
  readonly state = createStore<Readonly<Record<string, Value>>>(() => ({}));

  constructor(private readonly options: RecordStoreOptions<Value>) {}

  /** An unreadable record is skipped but not deleted: a later app version may read it. */
  async loadRecords(): Promise<void> {
    const { storage, keyPrefix, schema } = this.options;
    for (const key of await listKeysWithPrefix(keyPrefix, storage)) {
      const id = key.slice(keyPrefix.length);
      const value = schema.safeParse(await this.getStoredValue(id).read()).data;
      if (value) this.state.setState({ [id]: value });
    }
  }

  getRecord(id: string): Value | undefined {
    return this.state.getState()[id];
  }

  listRecords(): Value[] {
    return Object.values(this.state.getState());
  }

  /** Publishes the record only once it is on disk. Rejects with `DiskFullError`. */
  async commitRecord(id: string, value: Value): Promise<void> {
    await this.writeRecord(id, value);
    this.state.setState({ [id]: value });
  }

  /** Publishes the record at once, and keeps it in memory if the write rejects. */
  async updateRecord(id: string, value: Value): Promise<void> {
    this.state.setState({ [id]: value });
    await this.writeRecord(id, value);
  }

  async removeRecord(id: string): Promise<void> {
    const { [id]: _removed, ...otherRecords } = this.state.getState();
    this.state.setState(otherRecords, true);
    await this.getStoredValue(id).remove();
  }

  private async writeRecord(id: string, value: Value): Promise<void> {
    try {
      await this.getStoredValue(id).write(value);
    } catch (error) {
      // AsyncStorage has no error codes, and lack of space is the one cause that a user can remedy.
      throw new DiskFullError({ cause: error });
    }
  }

  private getStoredValue(id: string) {
    const { storage, keyPrefix, formatVersion } = this.options;
    return createStoredValue<Value>(keyPrefix + id, formatVersion, storage);
  }
}
