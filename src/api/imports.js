import { z } from 'zod';
import { createMultipartRequest } from './client';
import {
  zImportPreview,
  zImportRecord,
  zParsedAssortmentRow,
  zParsedProductRow,
  zParsedSalesRow,
  zParsedStoreRow,
  zParsedVisitRow,
} from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

// Both allow for a file at the size limit. The user can cancel either request.
const UPLOAD_TIMEOUT_MS = 60 * 60_000;
const PREVIEW_TIMEOUT_MS = 10 * 60_000;
const POLLING_INTERVAL_MS = 1000;
const HISTORY_PAGE_SIZE = 30;

const ROW_SCHEMAS = {
  stores: zParsedStoreRow,
  products: zParsedProductRow,
  assortments: zParsedAssortmentRow,
  visits: zParsedVisitRow,
  sales: zParsedSalesRow,
};

const zImportRecords = z.array(zImportRecord);

const createPreviewSchema = kind =>
  zImportPreview.extend({ parsedRows: z.array(ROW_SCHEMAS[kind]) });

const importsApi = serverApi.injectEndpoints({
  endpoints: build => ({
    uploadImport: build.mutation({
      query: ({ kind, file, signal, onUploadProgress }) => ({
        ...createMultipartRequest('/imports', { kind, file }),
        signal,
        onUploadProgress,
        schema: createPreviewSchema(kind),
        timeoutMs: UPLOAD_TIMEOUT_MS,
      }),
    }),
    previewImport: build.mutation({
      query: ({ kind, importId, options, signal }) => ({
        method: 'post',
        url: `/imports/${importId}/preview`,
        data: options,
        signal,
        schema: createPreviewSchema(kind),
        timeoutMs: PREVIEW_TIMEOUT_MS,
      }),
    }),
    runImport: build.mutation({
      query: ({ importId, options }) => ({
        method: 'post',
        url: `/imports/${importId}/run`,
        data: options,
        schema: zImportRecord,
      }),
      invalidatesTags: [LIVE_TAG],
    }),
    getImport: build.query({
      query: id => ({ url: `/imports/${id}`, schema: zImportRecord }),
      providesTags: [LIVE_TAG],
    }),
    getLatestImport: build.query({
      query: kind => ({
        url: '/imports',
        params: { kind, limit: 1 },
        schema: zImportRecords,
      }),
      transformResponse: records => records[0] ?? null,
      providesTags: [LIVE_TAG],
    }),
    listImports: build.infiniteQuery({
      query: ({ pageParam }) => ({
        url: '/imports',
        params: { offset: pageParam, limit: HISTORY_PAGE_SIZE },
        schema: zImportRecords,
      }),
      transformResponse: items => ({ items }),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: ({ items }, _pages, offset) =>
          items.length === HISTORY_PAGE_SIZE ? offset + items.length : null,
      },
      providesTags: [LIVE_TAG],
    }),
  }),
});

export const {
  usePreviewImportMutation,
  useRunImportMutation,
  useUploadImportMutation,
} = importsApi;

const { getImport, getLatestImport, listImports } = importsApi.endpoints;

const isRunning = record => record?.status === 'running';

/** Live updates announce neither an import's progress nor its failure, so a running one is polled. */
const getPollingOptions = isPolling => ({
  pollingInterval: isPolling ? POLLING_INTERVAL_MS : 0,
  refetchOnMountOrArgChange: true,
});

export function useImportQuery(importId) {
  const { currentData } = getImport.useQueryState(importId);
  // A start request whose reply was lost can still arrive while the status is 'uploaded'.
  const isPolling =
    isRunning(currentData) || currentData?.status === 'uploaded';
  return getImport.useQuery(importId, getPollingOptions(isPolling));
}

/** Its data is the newest started import of `kind`, or null. */
export function useLatestImportQuery(kind) {
  const { currentData } = getLatestImport.useQueryState(kind);
  const options = getPollingOptions(isRunning(currentData));
  return getLatestImport.useQuery(kind, options);
}

export function useImportHistoryQuery() {
  const { currentData } = listImports.useInfiniteQueryState();
  const isPolling = currentData?.pages[0].items.some(isRunning);
  return listImports.useInfiniteQuery(undefined, getPollingOptions(isPolling));
}

export function getTemplateDownload(kind) {
  return {
    url: `/imports/templates/${kind}.csv`,
    fileName: `aislemark-${kind}-template.csv`,
  };
}

export function getSkippedRowsDownload({ id, kind }) {
  return {
    url: `/imports/${id}/skipped-rows.csv`,
    fileName: `aislemark-${kind}-skipped-rows.csv`,
  };
}
