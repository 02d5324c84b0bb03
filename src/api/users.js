import { z } from 'zod';
import { zTeamMember } from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

const TEAM_TAG = { type: LIVE_TAG, id: 'team' };

export const {
  useChangeUserMutation,
  useInviteUserMutation,
  useListUsersQuery,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    listUsers: build.query({
      query: () => ({ url: '/users', schema: z.array(zTeamMember) }),
      providesTags: [TEAM_TAG],
    }),
    inviteUser: build.mutation({
      query: data => ({
        method: 'post',
        url: '/users',
        data,
        schema: zTeamMember,
      }),
      invalidatesTags: [TEAM_TAG],
    }),
    changeUser: build.mutation({
      query: ({ userId, ...data }) => ({
        method: 'patch',
        url: `/users/${userId}`,
        data,
        schema: zTeamMember,
      }),
      invalidatesTags: [TEAM_TAG],
    }),
  }),
});
