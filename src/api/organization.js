import { zOrganizationOptions, zOrganizationRecord } from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

export const { useListOrganizationOptionsQuery, useSaveOrganizationMutation } =
  serverApi.injectEndpoints({
    endpoints: build => ({
      listOrganizationOptions: build.query({
        query: () => ({
          url: '/organization/options',
          schema: zOrganizationOptions,
        }),
        // The lists never change, so only a failed load repeats after a reconnection.
        providesTags: options => (options ? [] : [LIVE_TAG]),
      }),
      saveOrganization: build.mutation({
        query: data => ({
          method: 'put',
          url: '/organization',
          data,
          schema: zOrganizationRecord,
        }),
      }),
    }),
  });
