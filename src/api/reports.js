import { createExportFileName } from '../domain/reports';
import {
  zDashboard,
  zFilterOptions,
  zStoreReport,
  zStoreSummaryPage,
  zVisitDetail,
  zVisitPage,
  zVisitRecord,
} from './generated/schemas';
import {
  definePagedQuery,
  defineReport,
  LIVE_TAG,
  serverApi,
} from './serverApi';

function defineLiveQuery(build, query) {
  return build.query({ query, providesTags: [LIVE_TAG] });
}

/** A report's `params` are `{ from, to, storeId, groupId, repId }`; null ones are not sent. */
export const {
  useGetDashboardQuery,
  useGetFilterOptionsQuery,
  useGetStoreReportQuery,
  useGetVisitReportQuery,
  useListReportStoresInfiniteQuery,
  useListReportVisitsInfiniteQuery,
  useRejectVisitMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    getDashboard: defineReport(build, 'dashboard', zDashboard),
    getFilterOptions: defineReport(build, 'filter-options', zFilterOptions),
    getStoreReport: defineLiveQuery(build, ({ storeId, ...params }) => ({
      url: `/reports/stores/${storeId}`,
      params,
      schema: zStoreReport,
    })),
    getVisitReport: defineLiveQuery(build, visitId => ({
      url: `/visits/${visitId}`,
      schema: zVisitDetail,
    })),
    listReportStores: definePagedQuery(
      build,
      '/reports/stores',
      zStoreSummaryPage,
    ),
    listReportVisits: definePagedQuery(build, '/reports/visits', zVisitPage),
    rejectVisit: build.mutation({
      query: ({ visitId, ...data }) => ({
        method: 'post',
        url: `/visits/${visitId}/reject`,
        data,
        schema: zVisitRecord,
      }),
      invalidatesTags: [LIVE_TAG],
    }),
  }),
});

/** `subjectName` names the file. */
export function getExportDownload(params, subjectName) {
  const fileName = createExportFileName(params, subjectName);
  return { url: '/reports/export.csv', params, fileName };
}
