import { z } from 'zod';
import { zFormVersionRecord } from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

export const { useListFormVersionsQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    listFormVersions: build.query({
      query: formId => ({
        url: `/forms/${formId}/versions`,
        schema: z.array(zFormVersionRecord),
      }),
      providesTags: [LIVE_TAG],
    }),
  }),
});
