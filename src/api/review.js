// The endpoints of the portal's tables and of its visit review.
import {
  zBreakdownPage,
  zProductSummaryPage,
  zStoreSummaryPage,
  zVisitPage,
  zVisitQueue,
} from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

function definePageQuery(build, url, schema) {
  return build.query({
    query: params => ({ url, params, schema }),
    providesTags: [LIVE_TAG],
  });
}

export const {
  useGetBreakdownPageQuery,
  useGetProductPageQuery,
  useGetStorePageQuery,
  useGetVisitPageQuery,
  useGetVisitQueueQuery,
  useReviewVisitMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    getBreakdownPage: definePageQuery(
      build,
      '/reports/breakdown',
      zBreakdownPage,
    ),
    getProductPage: definePageQuery(
      build,
      '/reports/products',
      zProductSummaryPage,
    ),
    getStorePage: definePageQuery(build, '/reports/stores', zStoreSummaryPage),
    getVisitPage: definePageQuery(build, '/reports/visits', zVisitPage),
    // Not live, so that reviews and rejections do not reorder the visits during a review.
    getVisitQueue: build.query({
      query: params => ({
        url: '/reports/visit-queue',
        params,
        schema: zVisitQueue,
      }),
      keepUnusedDataFor: 0,
    }),
    reviewVisit: build.mutation({
      query: ({ visitId, ...data }) => ({
        method: 'post',
        url: `/visits/${visitId}/review`,
        data,
      }),
      invalidatesTags: [LIVE_TAG],
    }),
  }),
});
