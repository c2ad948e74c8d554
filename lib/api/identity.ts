import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useDevice } from '@/lib/device/context';
import { uploadPhoto } from '@/lib/photos/upload-photo';

import { hasErrorCode } from './errors';
import { type DocumentType, type Me, submitIdentityDocument } from './generated';
import { queryRoots } from './query-keys';
import { useApiMutation } from './use-api-mutation';

interface IdentitySubmission {
  docType: DocumentType;
  frontPhotoName: string;
  backPhotoName?: string;
}

/** Uploads the photos and submits the document. `progress` runs from 0 to 1 over all photos. */
export function useSubmitIdentityMutation() {
  const queryClient = useQueryClient();
  const { photoFiles } = useDevice();
  const [progress, setProgress] = useState(0);
  // A retry sends the same paths: it skips finished uploads, and the server recognizes a repeat.
  const pathsByPhotoName = useRef(new Map<string, string>());

  async function uploadOnce(photoName: string, index: number, photoCount: number) {
    const path =
      pathsByPhotoName.current.get(photoName) ??
      (await uploadPhoto(photoFiles, photoName, 'identity_document', {
        onProgress: (fraction) => setProgress((index + fraction) / photoCount),
      }));
    pathsByPhotoName.current.set(photoName, path);
    setProgress((index + 1) / photoCount);
    return path;
  }

  const mutation = useApiMutation({
    meta: { showsOwnProgress: true },
    async mutationFn({ docType, frontPhotoName, backPhotoName }: IdentitySubmission) {
      const photoCount = backPhotoName ? 2 : 1;
      setProgress(0);
      const body = {
        doc_type: docType,
        front_path: await uploadOnce(frontPhotoName, 0, photoCount),
        back_path: backPhotoName ? await uploadOnce(backPhotoName, 1, photoCount) : null,
      };
      return (await submitIdentityDocument({ body })).data;
    },
    onSuccess({ status }) {
      queryClient.setQueryData<Me>(
        queryRoots.me,
        (me) => me && { ...me, identity_status: status, identity_rejection_reason: null },
      );
    },
    onError(error) {
      if (
        hasErrorCode(error, 'upload_not_found', 'upload_not_an_image', 'upload_already_attached')
      ) {
        pathsByPhotoName.current.clear();
      }
      // The document may have arrived although its response did not.
      if (hasErrorCode(error, 'identity_already_submitted', 'timeout')) {
        void queryClient.invalidateQueries({ queryKey: queryRoots.me });
      }
    },
  });

  return { ...mutation, progress };
}
