/* eslint-env jest */
import { writeSession } from '../../src/store/sessionStorage';
import { createInMemoryApi } from '../fakes/api/createInMemoryApi';
import { createTestServices } from '../fakes/createTestServices';
import { buildOrganization, buildUser } from './records';

const openApis = [];

afterEach(() =>
  Promise.all(openApis.splice(0).map(api => api.removePhotoDirectory())),
);

/**
 * Returns `{ api, services, user }`: a phone with a stored session for `user`, and an in-memory
 * API that holds `records`, given as `{ [table]: record[] }`.
 */
export async function createTestPhone({
  user = buildUser(),
  organization = buildOrganization(),
  records = {},
  isSignedIn = true,
} = {}) {
  const api = createInMemoryApi(organization);
  openApis.push(api);
  const userRecord = api.saveRecord('users', user);
  for (const [table, tableRecords] of Object.entries(records)) {
    tableRecords.forEach(record => api.saveRecord(table, record));
  }

  const services = createTestServices({ transport: api.transport });
  if (isSignedIn) {
    const session = { sessionToken: user.id, user: userRecord, organization };
    await writeSession(services, session);
  }
  return { api, services, user: userRecord };
}
