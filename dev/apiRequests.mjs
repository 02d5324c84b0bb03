// Plain HTTP calls that the preview's controls and the end-to-end tests make outside the app.

/** Sends `body` as JSON and returns the parsed reply. Throws, with `status`, unless it is 2xx. */
export async function requestJson(
  url,
  { method = 'GET', authorization, body } = {},
) {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(authorization && { Authorization: authorization }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    const { status } = response;
    const error = new Error(`${method} ${url} returned ${status}: ${text}`);
    throw Object.assign(error, { status });
  }
  return text === '' ? null : JSON.parse(text);
}

/** Returns the records of every page of a first pull, by table. */
export async function pullRecords(apiUrl, authorization) {
  const records = {};
  let page;
  do {
    const query = new URLSearchParams(page && { since: page.since });
    page = await requestJson(`${apiUrl}/sync?${query}`, { authorization });
    for (const [table, rows] of Object.entries(page.records)) {
      records[table] = (records[table] ?? []).concat(rows);
    }
  } while (page.hasMore);
  return records;
}
