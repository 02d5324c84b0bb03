import {
  zMissionBulkReply,
  zMissionPage,
  zMissionRecord,
} from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

/**
 * Each page of `listMissions` is its own cache entry, so a live update refetches only the pages
 * that are on screen, however far the list was scrolled.
 */
export const {
  useChangeMissionsMutation,
  useGetMissionQuery,
  useListMissionsQuery,
  useUpdateMissionMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listMissions: build.query({
      query: params => ({ url: '/missions', params, schema: zMissionPage }),
      providesTags: [LIVE_TAG],
    }),
    getMission: build.query({
      query: missionId => ({
        url: `/missions/${missionId}`,
        schema: zMissionRecord,
      }),
      providesTags: [LIVE_TAG],
    }),
    updateMission: build.mutation({
      query: ({ missionId, ...data }) => ({
        method: 'patch',
        url: `/missions/${missionId}`,
        data,
        schema: zMissionRecord,
      }),
      invalidatesTags: [LIVE_TAG],
    }),
    // `action` is 'accept', 'dismiss', 'assign' or 'unassign'.
    changeMissions: build.mutation({
      query: ({ action, ...data }) => ({
        method: 'post',
        url: `/missions/${action}`,
        data,
        schema: zMissionBulkReply,
      }),
      invalidatesTags: [LIVE_TAG],
    }),
  }),
});
