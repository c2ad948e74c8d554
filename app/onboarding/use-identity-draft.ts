import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import type { DocumentType } from '@/lib/api/generated';
import { useDevice } from '@/lib/device/context';
import { BACK_SIDE_RULES, type DocumentSide } from '@/lib/identity/document-rules';
import { buildUserKey, createStoredValue } from '@/lib/storage/stored-value';

/** `front` and `back` are photo names. */
export interface IdentityDraft {
  docType?: DocumentType;
  front?: string;
  back?: string;
}

/**
 * The unsent document. It survives the app being killed; leaving the form deletes it with its
 * photos. `draft` is null until the stored one has been read.
 */
export function useIdentityDraft(userId: string) {
  const { photoFiles } = useDevice();
  const [draft, setDraft] = useState<IdentityDraft | null>(null);
  const storedDraft = useMemo(
    () => createStoredValue<IdentityDraft>(buildUserKey(userId, 'cache', 'identity-draft'), 1),
    [userId],
  );

  useEffect(() => {
    const keepIfExists = (name?: string) =>
      name && photoFiles.getPhotoSize(name) ? name : undefined;
    void storedDraft.read().then((stored) =>
      setDraft({
        docType: stored?.docType,
        front: keepIfExists(stored?.front),
        back: keepIfExists(stored?.back),
      }),
    );
  }, [photoFiles, storedDraft]);

  function deletePhotosExcept(nextDraft: IdentityDraft) {
    for (const side of ['front', 'back'] as const) {
      const name = draft?.[side];
      if (name && name !== nextDraft[side]) void photoFiles.deletePhoto(name);
    }
  }

  function updateDraft(changes: IdentityDraft) {
    const nextDraft = { ...draft, ...changes };
    deletePhotosExcept(nextDraft);
    setDraft(nextDraft);
    // If the write fails, the form still works; only a restart would lose the draft.
    storedDraft.write(nextDraft).catch(() => undefined);
  }

  const discardDraft = useEffectEvent(() => {
    // Android also unmounts the app when it destroys the activity behind the gallery.
    if (AppState.currentState === 'background') return;
    deletePhotosExcept({});
    void storedDraft.remove();
  });
  useEffect(() => () => discardDraft(), []);

  return {
    draft,
    setPhoto: (side: DocumentSide, photoName?: string) => updateDraft({ [side]: photoName }),
    setDocType: (docType: DocumentType) =>
      updateDraft(
        BACK_SIDE_RULES[docType] === 'refused' ? { docType, back: undefined } : { docType },
      ),
  };
}
