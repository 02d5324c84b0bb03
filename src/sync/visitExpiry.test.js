import { createTestPhone } from '../../dev/testing/createTestPhone';
import {
  buildStore,
  buildUser,
  buildVisit,
  buildVisitDocument,
} from '../../dev/testing/records';
import {
  startRepStore,
  startTestStore,
} from '../../dev/testing/startTestStore';
import { loadVisitDocument } from '../store/captureThunks';
import { selectRecords } from '../store/recordSelectors';
import { syncNow } from '../store/sessionThunks';
import { selectVisitDocument } from '../store/visitSelectors';
import { checkIn, checkOut, submitVisit } from '../store/visitThunks';

const DAY_MS = 24 * 60 * 60_000;

async function startVisitWithPhoto() {
  const app = await startRepStore();
  await app.run(checkIn(app.visitId, null));
  return { app, photo: await app.takePhoto() };
}

async function deliverVisit(app) {
  await app.run(checkOut(app.visitId));
  await app.run(submitVisit(app.visitId));
}

/** Advances both clocks, and pulls a change of that day: the deletion of another visit. */
async function syncAfterDays(app, dayCount) {
  app.services.clock.advance(dayCount * DAY_MS);
  app.api.advanceClock(dayCount * DAY_MS);
  app.api.saveRecord(
    'visits',
    buildVisit({
      storeId: buildStore().id,
      repId: app.user.id,
      deletedAt: app.services.clock.now().toISOString(),
    }),
  );
  await app.run(syncNow());
}

test.each([
  [30, true],
  [31, false],
])(
  '%i days after a synced visit, its photo is on the phone: %s',
  async (dayCount, expected) => {
    const { app, photo } = await startVisitWithPhoto();
    await deliverVisit(app);

    await syncAfterDays(app, dayCount);

    expect(await app.services.files.exists(photo.path)).toBe(expected);
  },
);

test('an old visit that is not submitted keeps its photo', async () => {
  const { app, photo } = await startVisitWithPhoto();
  await app.run(checkOut(app.visitId));

  await syncAfterDays(app, 31);

  expect(await app.services.files.exists(photo.path)).toBe(true);
});

test('an old submitted visit keeps a photo that is not uploaded', async () => {
  const app = await startRepStore();
  app.api.fail(/POST \/photos/, Infinity);
  await app.run(checkIn(app.visitId, null));
  const photo = await app.takePhoto();
  await deliverVisit(app);

  await syncAfterDays(app, 31);

  expect(await app.services.files.exists(photo.path)).toBe(true);
});

/** Starts the app of a user with `role`, with one store and `visits`, which are a rep's. */
async function startWithVisits(role, visits) {
  const user = buildUser({ role });
  const store = buildStore();
  const repId = role === 'rep' ? user.id : buildUser().id;
  const records = {
    stores: [store],
    visits: visits.map(visit => ({ ...visit, storeId: store.id, repId })),
  };
  return startTestStore(await createTestPhone({ user, records }));
}

const buildSyncedVisit = date =>
  buildVisit({ status: 'synced', date, document: buildVisitDocument() });
const listVisitIds = app =>
  app.select(selectRecords, 'visits').map(visit => visit.id);

test('a rep’s phone removes expired visits, except each store’s last, which holds the hints', async () => {
  const visits = ['2027-01-05', '2027-01-12'].map(buildSyncedVisit);
  const app = await startWithVisits('rep', visits);

  await syncAfterDays(app, 31);

  expect(listVisitIds(app)).toEqual([visits[1].id]);
});

test('a removed visit and its document are gone after a restart', async () => {
  const visits = ['2027-01-05', '2027-01-12'].map(buildSyncedVisit);
  const app = await startWithVisits('rep', visits);
  await syncAfterDays(app, 31);

  const restartedApp = await app.restart();
  await restartedApp.run(loadVisitDocument(visits[0].id));

  expect(listVisitIds(restartedApp)).toEqual([visits[1].id]);
  expect(restartedApp.select(selectVisitDocument, visits[0].id)).toBeNull();
});

test('an old visit that was synced only now stays', async () => {
  const visits = ['2026-10-05', '2026-10-12'].map(buildSyncedVisit);

  const app = await startWithVisits('rep', visits);

  expect(listVisitIds(app)).toHaveLength(2);
});

test.each([
  ['rep', 0],
  ['supervisor', 1],
])(
  '31 days after a missed visit, a %s’s phone holds %i visits',
  async (role, expectedCount) => {
    const app = await startWithVisits(role, [buildVisit()]);

    await syncAfterDays(app, 31);

    expect(listVisitIds(app)).toHaveLength(expectedCount);
  },
);

test('fault 12: a phone whose clock is two months ahead keeps its planned visit', async () => {
  const app = await startRepStore();
  app.services.clock.advance(60 * DAY_MS);

  await app.run(syncNow());

  expect(listVisitIds(app)).toEqual([app.visitId]);
});

test('a supervisor’s phone keeps only the old visits that are unfinished', async () => {
  const visits = ['in_progress', 'synced', 'skipped'].map(status =>
    buildVisit({ status }),
  );
  const app = await startWithVisits('supervisor', visits);

  await syncAfterDays(app, 31);

  expect(listVisitIds(app)).toEqual([visits[0].id]);
});

test('a synced visit keeps a photo that waits to be resent', async () => {
  const { app, photo } = await startVisitWithPhoto();
  await deliverVisit(app);
  app.api.deletePhoto(photo.id);
  app.api.createBackup()();
  app.api.fail(/POST \/photos/, Infinity);

  await syncAfterDays(app, 31);

  expect(await app.services.files.exists(photo.path)).toBe(true);
});
