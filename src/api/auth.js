import { zSessionReply } from './generated/schemas';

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
