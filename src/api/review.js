// The endpoints of the portal's tables and of the visit review.
import {
  zBreakdownPage,
  zStoreSummaryPage,
  zVisitPage,
  zVisitQueue,
} from './generated/schemas';
import { defineReport, LIVE_TAG, serverApi } from './serverApi';

export const {
  useGetBreakdownPageQuery,
  useGetStorePageQuery,
  useGetVisitPageQuery,
  useGetVisitQueueQuery,
  useReviewVisitMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    getBreakdownPage: defineReport(build, 'breakdown', zBreakdownPage),
    getStorePage: defineReport(build, 'stores', zStoreSummaryPage),
    getVisitPage: defineReport(build, 'visits', zVisitPage),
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
