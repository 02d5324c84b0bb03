import { createMultipartRequest } from './client';
import { zPhotoUploadReply, zPhotoUrls } from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

const UPLOAD_TIMEOUT_MS = 180_000;

/** `visitId` is null for a reference image. */
export function uploadPhoto(client, { id, visitId, file }) {
  return client.request({
    ...createMultipartRequest('/photos', { id, visitId, file }),
    schema: zPhotoUploadReply,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
}

function createUrlsRequest(photoId) {
  return { url: `/photos/${photoId}`, schema: zPhotoUrls };
}

export function fetchPhotoUrls(client, photoId) {
  return client.request(createUrlsRequest(photoId));
}

export const { useGetPhotoUrlsQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    getPhotoUrls: build.query({
      query: createUrlsRequest,
      // A photo that was missing can arrive with any change on the server.
      providesTags: (_urls, error) => (error ? [LIVE_TAG] : []),
    }),
  }),
});
