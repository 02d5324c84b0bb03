import { createApi } from '@reduxjs/toolkit/query/react';
import { RequestError } from './RequestError';

/** The tag of every query that a live update refetches. */
export const LIVE_TAG = 'Live';

async function sendQuery(request, { extra }) {
  try {
    return { data: await extra.getApiClient().request(request) };
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    const { kind, status, code, message } = error;
    return { error: { kind, status, code, message } };
  }
}

/**
 * The RTK Query API of data that is not stored on the phone. Resource modules inject endpoints
 * whose `query` returns the argument of the client's `request`.
 */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: sendQuery,
  tagTypes: [LIVE_TAG],
  endpoints: () => ({}),
});

/** Defines a live query of /reports/`name`, whose argument is the query string. */
export function defineReport(build, name, schema) {
  return build.query({
    query: params => ({ url: `/reports/${name}`, params, schema }),
    providesTags: [LIVE_TAG],
  });
}

/** Defines a live infinite query of the paged list at `url`. */
export function definePagedQuery(build, url, schema) {
  return build.infiniteQuery({
    query: ({ queryArg, pageParam }) => ({
      url,
      params: { ...queryArg, offset: pageParam },
      schema,
    }),
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: lastPage => lastPage.nextOffset,
    },
    providesTags: [LIVE_TAG],
  });
}
