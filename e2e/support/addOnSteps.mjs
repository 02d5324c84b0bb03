import { once } from 'node:events';
import { createServer } from 'node:http';
import { test as base } from './fixtures.mjs';

export const test = base.extend({
  /** A loopback server that answers with `receiver.status`. No webhook outlives it. */
  receiver: async ({ supervisor }, provide) => {
    const receiver = { status: 204, requestHeaders: [] };
    const server = createServer((request, response) => {
      receiver.requestHeaders.push(request.headers);
      response.writeHead(receiver.status).end();
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    receiver.url = `http://127.0.0.1:${server.address().port}/events`;
    await provide(receiver);
    for (const { id } of await supervisor.request('GET', '/webhooks')) {
      await supervisor.request('DELETE', `/webhooks/${id}`);
    }
    server.close();
  },
});

export const clickButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

export const getRows = (page, name) =>
  page.getByRole('table', { name }).locator('tbody tr');
