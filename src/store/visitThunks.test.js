import { startRepStore } from '../../dev/testing/startTestStore';
import { setEntry } from '../domain/visitDocument';
import { editVisit, removeVisitPhoto } from './captureThunks';
import { selectHasSaveFailure, selectVisitDocument } from './visitSelectors';
import { checkIn, checkOut } from './visitThunks';

const addTotal = visitId =>
  editVisit(visitId, visitDocument =>
    setEntry(visitDocument, 'shelfTotals', '', { totalFacings: 7 }),
  );
const CHECKED_OUT_DOCUMENT = {
  checkOutAt: expect.any(String),
  shelfTotals: [{ totalFacings: 7 }],
};

async function editDuringCheckOut() {
  const app = await startRepStore();
  await app.setOnline(false);
  await app.run(checkIn(app.visitId, null));
  await Promise.all([
    app.run(checkOut(app.visitId)),
    app.run(addTotal(app.visitId)),
  ]);
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('an answer given while check-out is being stored stays on screen', async () => {
  const app = await editDuringCheckOut();

  expect(app.select(selectVisitDocument, app.visitId)).toMatchObject(
    CHECKED_OUT_DOCUMENT,
  );
});

test('an answer given while check-out is being stored keeps the check-out time', async () => {
  const app = await editDuringCheckOut();

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectVisitDocument, app.visitId)).toMatchObject(
    CHECKED_OUT_DOCUMENT,
  );
});

test('a check-out that cannot be stored leaves no check-out time', async () => {
  const app = await startRepStore();
  await app.run(checkIn(app.visitId, null));
  app.services.databases.failStatements(/visit_draft/);

  await expect(app.dispatch(checkOut(app.visitId))).rejects.toThrow();

  expect(app.select(selectVisitDocument, app.visitId).checkOutAt).toBeNull();
});

test('a check-out stores the answers whose write had failed', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await startRepStore();
  await app.run(checkIn(app.visitId, null));
  app.services.databases.failStatements(/visit_draft/);
  await app.run(addTotal(app.visitId));
  app.services.databases.stopFailing();

  await app.run(checkOut(app.visitId));

  expect(app.select(selectHasSaveFailure, app.visitId)).toBe(false);
});

test('removing a photo a second time changes nothing', async () => {
  const app = await startRepStore();
  await app.run(checkIn(app.visitId, null));
  const photo = await app.takePhoto();
  await app.run(removeVisitPhoto(app.visitId, photo.id));

  await app.run(removeVisitPhoto(app.visitId, photo.id));

  expect(app.select(selectVisitDocument, app.visitId).photos).toEqual([]);
});
