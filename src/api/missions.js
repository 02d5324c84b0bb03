import { z } from 'zod';
import {
  zMissionBulkReply,
  zMissionEdit,
  zMissionPage,
  zMissionRecord,
  zMissionVisit,
} from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

// The API reads null as "unchanged". In the form, every field has a value.
export const MISSION_EDIT_SCHEMA = z.object(
  Object.fromEntries(
    Object.entries(zMissionEdit.shape).map(([name, field]) => [
      name,
      field.unwrap().unwrap(),
    ]),
  ),
);

/**
 * Each page of `listMissions` is its own cache entry, so a live update refetches only the pages
 * that are on screen, however far the list was scrolled.
 */
const missionsApi = serverApi.injectEndpoints({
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
    listUpcomingVisits: build.query({
      query: storeId => ({
        url: '/missions/upcoming-visits',
        params: { storeId },
        schema: z.array(zMissionVisit),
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

export const {
  useChangeMissionsMutation,
  useGetMissionQuery,
  useListMissionsQuery,
  useListUpcomingVisitsQuery,
  useUpdateMissionMutation,
} = missionsApi;

/** Matches the Redux action of a `changeMissions` request that succeeded. */
export const isMissionChange =
  missionsApi.endpoints.changeMissions.matchFulfilled;
