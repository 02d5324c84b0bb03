import { requestJson } from '../apiRequests.mjs';

const POLL_INTERVAL_MS = 50;
const MAIL_TIMEOUT_MS = 15_000;

/** Returns the caught messages, newest first. */
export function listMessages(mailUrl) {
  return requestJson(`${mailUrl}/messages`);
}

/** Returns the first sign-in mail to `email` that arrives after `sendRequest` starts. */
export async function catchSignInMail(mailUrl, email, sendRequest) {
  const [previousMessage] = await listMessages(mailUrl);
  const isExpected = ({ id, to, token }) =>
    id > (previousMessage?.id ?? 0) && to === email && token;
  await sendRequest();

  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const message = (await listMessages(mailUrl)).find(isExpected);
    if (message) {
      return message;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`No sign-in mail reached ${email} in ${MAIL_TIMEOUT_MS} ms.`);
}

/** Asks the server for a sign-in link and returns the mail that it sends. */
export function requestSignInMail({ apiUrl, mailUrl }, email) {
  return catchSignInMail(mailUrl, email, () =>
    requestJson(`${apiUrl}/auth/link`, { method: 'POST', body: { email } }),
  );
}
