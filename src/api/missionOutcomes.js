import { zMissionOutcomes } from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

export const { useGetMissionOutcomesQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    getMissionOutcomes: build.query({
      query: params => ({
        url: '/reports/mission-outcomes',
        params,
        schema: zMissionOutcomes,
      }),
      providesTags: [LIVE_TAG],
    }),
  }),
});
