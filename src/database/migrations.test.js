import { readFileSync } from 'node:fs';
import { createTestPhone } from '../../dev/testing/createTestPhone';
import {
  buildProduct,
  buildStore,
  buildUser,
  buildVisit,
} from '../../dev/testing/records';
import { startTestStore } from '../../dev/testing/startTestStore';
import { getPhotoPath } from '../domain/filePaths';
import { loadVisitDocument } from '../store/captureThunks';
import { selectPendingUploadCount } from '../store/syncSlice';
import { selectVisit, selectVisitDocument } from '../store/visitSelectors';
import { migrateDatabase } from './migrations';

const DUMP_PATH = 'dev/testing/phoneDatabaseVersion1.sql';
const getId = suffix => `00000000-0000-4000-8000-000000000${suffix}`;
const VISIT_IDS = [401, 402, 403, 404].map(getId);
const PHOTO_IDS = [501, 502, 503].map(getId);

/**
 * Starts today's app, offline, on the database and files of the first release. The server has
 * only the plans of its visits.
 */
async function startUpgradedApp() {
  const user = buildUser({ id: getId(101) });
  const store = buildStore({ id: getId(201) });
  const records = {
    stores: [store],
    products: [buildProduct({ id: getId(301) })],
    visits: VISIT_IDS.map(id =>
      buildVisit({ id, storeId: store.id, repId: user.id }),
    ),
  };
  const phone = await createTestPhone({ user, records });
  const { openDatabase, files, network } = phone.services;
  const database = await openDatabase(`aislemark-${user.id}.sqlite`);
  for (const line of readFileSync(DUMP_PATH, 'utf8').match(/^[A-Z].*/gm)) {
    await database.execute(line);
  }
  for (const photoId of PHOTO_IDS) {
    await files.writeText(getPhotoPath(user.id, photoId), 'JPEG');
  }
  network.setOnline(false);
  return startTestStore(phone);
}

const listServerVisits = ({ api }) =>
  VISIT_IDS.map(id => api.getRecord('visits', id));

test('the first release’s visits and queue open whole', async () => {
  const app = await startUpgradedApp();

  expect(VISIT_IDS.map(id => app.select(selectVisit, id).status)).toEqual([
    'synced',
    'submitted',
    'in_progress',
    'skipped',
  ]);
  expect(app.select(selectPendingUploadCount)).toBe(3);
});

test.each([0, 1, 2])(
  'the first release’s visit %i keeps its answer and photo',
  async index => {
    const app = await startUpgradedApp();

    await app.run(loadVisitDocument(VISIT_IDS[index]));

    expect(app.select(selectVisitDocument, VISIT_IDS[index])).toMatchObject({
      shelfEntries: [{ facings: index + 1 }],
      photos: [{ id: PHOTO_IDS[index] }],
    });
  },
);

test('the first release’s queue uploads', async () => {
  const app = await startUpgradedApp();

  await app.setOnline(true);

  expect(listServerVisits(app).slice(1)).toMatchObject([
    { status: 'synced', document: { shelfEntries: [{ facings: 2 }] } },
    { status: 'in_progress' },
    { status: 'skipped', skipNote: 'Inventory day' },
  ]);
  expect(app.select(selectPendingUploadCount)).toBe(0);
});

test('fault 27: a phone that has stored no epoch resends what the server lacks', async () => {
  const app = await startUpgradedApp();

  await app.setOnline(true);

  expect(listServerVisits(app)[0].status).toBe('synced');
  expect(app.api.listPhotoIds().sort()).toEqual(PHOTO_IDS);
});

test('a database of a newer app is left as it is', async () => {
  const { services } = await createTestPhone();
  const database = await services.openDatabase('newer.sqlite');
  await database.execute('PRAGMA user_version = 1000');

  await expect(migrateDatabase(database)).rejects.toThrow('1000 is newer');
});
