import { startRepStore } from '../../dev/testing/startTestStore';
import { syncNow } from '../store/sessionThunks';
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

async function syncAfterDays(app, dayCount) {
  app.services.clock.advance(dayCount * DAY_MS);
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
