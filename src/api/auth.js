import { zProfile, zSessionReply } from './generated/schemas';
import { LIVE_TAG, serverApi } from './serverApi';

export function requestSignInLink(client, email) {
  return client.request({ method: 'post', url: '/auth/link', data: { email } });
}

/** `credentials` is `{ token }` from the link, or `{ email, code }`. */
export function verifySignIn(client, credentials) {
  return client.request({
    method: 'post',
    url: '/auth/verify',
    data: credentials,
    schema: zSessionReply,
  });
}

export function revokeSession(client) {
  return client.request({ method: 'post', url: '/auth/sign-out' });
}

export const { useGetProfileQuery } = serverApi.injectEndpoints({
  endpoints: build => ({
    getProfile: build.query({
      query: () => ({ url: '/auth/profile', schema: zProfile }),
      providesTags: [LIVE_TAG],
    }),
  }),
});
