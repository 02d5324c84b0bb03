import { randomUUID } from 'node:crypto';
import { pullRecords, requestJson } from '../../dev/apiRequests.mjs';
import { requestSignInMail } from '../../dev/mail/mailClient.mjs';

/** Signs `email` in through the mailed link, and returns a client for that user's session. */
export async function createApiClient(stack, email) {
  const { token } = await requestSignInMail(stack, email);
  const { sessionToken, user } = await requestJson(
    `${stack.apiUrl}/auth/verify`,
    { method: 'POST', body: { token } },
  );
  const authorization = `Bearer ${sessionToken}`;

  /** Returns the reply's JSON. Throws an error with `status` unless the reply is 2xx. */
  const request = (method, path, body) =>
    requestJson(`${stack.apiUrl}${path}`, { method, authorization, body });

  /**
   * Pushes `items`, each `{ table, data, recordId?, op?, baseVersion? }`, and returns the server's
   * records by table. Throws unless the server applies every item.
   */
  async function push(items) {
    const { results, records } = await request('POST', '/sync/push', {
      sentAt: new Date().toISOString(),
      items: items.map(item => ({
        mutationId: randomUUID(),
        recordId: randomUUID(),
        op: 'upsert',
        ...item,
      })),
    });
    const failures = results.filter(({ outcome }) => outcome !== 'applied');
    if (failures.length > 0) {
      throw new Error(`Items were not applied: ${JSON.stringify(failures)}`);
    }
    return records;
  }

  return {
    ...user,
    authorization,
    request,
    push,
    pull: () => pullRecords(stack.apiUrl, authorization),
    /** Creates one record in `table` and returns it. */
    async createRecord(table, data) {
      const records = await push([{ table, data }]);
      return records[table][0];
    },
  };
}
