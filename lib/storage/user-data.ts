import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PhotoFiles } from '@/lib/device/photo-adapters';

import { buildUserPrefix, listKeysWithPrefix } from './stored-value';

/** Searches the raw text, so that a record which this app version cannot parse keeps its photos. */
async function deleteUnreferencedPhotos(photoFiles: PhotoFiles): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const name of photoFiles.listPersistentPhotos()) {
    const isReferenced = entries.some(([, text]) => text?.includes(name));
    if (!isReferenced) await photoFiles.deletePhoto(name);
  }
}

/** Deletes every record of `userId`, readable or not, and every photo that no other user holds. */
export async function deleteUserData(userId: string, photoFiles: PhotoFiles): Promise<void> {
  await AsyncStorage.multiRemove(await listKeysWithPrefix(buildUserPrefix(userId)));
  await deleteUnreferencedPhotos(photoFiles);
}
