import { requestJson } from '../apiRequests.mjs';

/** Returns the caught messages, newest first. */
export function listMessages(mailUrl) {
  return requestJson(`${mailUrl}/messages`);
}

/**
 * Returns the newest sign-in mail to `email` that no earlier call has returned, so that concurrent
 * sign-ins of one user never share a single-use token.
 */
export function claimSignInMail(mailUrl, email) {
  const query = new URLSearchParams({ to: email });
  return requestJson(`${mailUrl}/claims?${query}`, { method: 'POST' });
}

/** Asks the server for a sign-in link and returns the mail, which it sends before it replies. */
export async function requestSignInMail({ apiUrl, mailUrl }, email) {
  await requestJson(`${apiUrl}/auth/link`, { method: 'POST', body: { email } });
  return claimSignInMail(mailUrl, email);
}
