import AsyncStorage from '@react-native-async-storage/async-storage';

export type KeyValueStorage = Pick<
  typeof AsyncStorage,
  'getAllKeys' | 'getItem' | 'setItem' | 'removeItem'
>;

/** Sign-out removes a user's `cache` keys and keeps the others. */
type UserScope = 'cache' | 'preferences' | 'queue';

export function buildUserPrefix(userId: string): string {
  return `user/${userId}/`;
}

export function buildUserKey(userId: string, scope: UserScope, name: string): string {
  return `${buildUserPrefix(userId)}${scope}/${name}`;
}

/** A JSON value on the device. One that is unreadable or of another format version reads as null. */
export function createStoredValue<Value>(
  key: string,
  formatVersion: number,
  storage: KeyValueStorage = AsyncStorage,
) {
  return {
    async read(): Promise<Value | null> {
      try {
        const record = JSON.parse((await storage.getItem(key)) ?? 'null');
        return record?.formatVersion === formatVersion ? record.value : null;
      } catch {
        return null;
      }
    },
    write: (value: Value) => storage.setItem(key, JSON.stringify({ formatVersion, value })),
    remove: () => storage.removeItem(key),
  };
}

export async function listKeysWithPrefix(
  prefix: string,
  storage: KeyValueStorage = AsyncStorage,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function clearUserCache(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeysWithPrefix(buildUserKey(userId, 'cache', '')));
}
