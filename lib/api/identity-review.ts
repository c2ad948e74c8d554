import { type QueryClient, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/lib/format/dates';
import { preloadImages } from '@/lib/photos/image-cache';

import { getIdentityDocument, type IdentityDocumentDetail, listIdentityQueue } from './generated';
import { CURSOR_PAGINATION } from './pagination';
import { queryRoots } from './query-keys';

/** The URLs last five minutes, and may be this old already when a screen starts its timer. */
const PHOTO_URL_REFRESH_MS = 2 * MINUTE_MS;

export function useIdentityQueueQuery() {
  return useInfiniteQuery({
    queryKey: [...queryRoots.reviews, 'identity-queue'],
    queryFn: async ({ pageParam }) =>
      (await listIdentityQueue({ query: { cursor: pageParam } })).data,
    ...CURSOR_PAGINATION,
  });
}

/** Outside `queryRoots.reviews`, which every decision refreshes: each fetch is an audited read. */
function buildDocumentQuery(documentId: string) {
  return queryOptions({
    queryKey: [...queryRoots.identityDocuments, documentId],
    queryFn: async () => (await getIdentityDocument({ path: { document_id: documentId } })).data,
    staleTime: PHOTO_URL_REFRESH_MS,
    gcTime: PHOTO_URL_REFRESH_MS,
  });
}

export function useIdentityDocumentQuery(documentId: string) {
  return useQuery({
    ...buildDocumentQuery(documentId),
    refetchInterval: PHOTO_URL_REFRESH_MS,
  });
}

export function getPhotoUrls(document: IdentityDocumentDetail): string[] {
  return [document.front_url, document.back_url].filter((url) => url !== null);
}

/** Loads a document and its photos into memory. A failure shows when the document is opened. */
export async function preloadIdentityDocument(queryClient: QueryClient, documentId: string) {
  const options = buildDocumentQuery(documentId);
  await queryClient.prefetchQuery(options);
  const document = queryClient.getQueryData(options.queryKey);
  if (document) await preloadImages(getPhotoUrls(document), 'memory');
}
