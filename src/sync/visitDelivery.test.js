import { waitFor } from '@testing-library/react-native';
import { buildProduct } from '../../dev/testing/records';
import { startRepStore } from '../../dev/testing/startTestStore';
import { setFacings } from '../domain/shelf';
import { editVisit, saveAnswers } from '../store/captureThunks';
import { syncNow } from '../store/sessionThunks';
import { selectQueueItems } from '../store/syncSlice';
import {
  selectHasSaveFailure,
  selectSubmissionError,
  selectVisit,
  selectVisitDocument,
} from '../store/visitSelectors';
import {
  checkIn,
  checkOut,
  skipVisit,
  submitVisit,
} from '../store/visitThunks';

const product = buildProduct();
const countFacings = (visitId, facings) =>
  editVisit(visitId, visitDocument =>
    setFacings(visitDocument, product.id, facings),
  );
const getFacings = (app, visitId) =>
  app.select(selectVisitDocument, visitId).shelfEntries[0]?.facings;
const getStatus = app => app.select(selectVisit, app.visitId).status;

async function completeVisit(app) {
  await app.run(checkIn(app.visitId, null));
  await app.run(checkOut(app.visitId));
  await app.run(submitVisit(app.visitId));
}

async function startCountedVisit() {
  const app = await startRepStore({ products: [product] });
  await app.run(checkIn(app.visitId, null));
  await app.run(countFacings(app.visitId, 6));
  return app;
}

const rejectVisit = ({ api, visitId }) =>
  api.saveRecord('visits', {
    id: visitId,
    status: 'in_progress',
    submissionRevision: 1,
    rejectionNote: 'Retake the photo',
  });

afterEach(() => jest.restoreAllMocks());

test('an online visit takes two pushes and one submit', async () => {
  const app = await startRepStore();

  await completeVisit(app);

  expect(app.api.listRequests(/^POST/).map(request => request.line)).toEqual([
    'POST /sync/push',
    'POST /sync/push',
    `POST /visits/${app.visitId}/submit`,
  ]);
});

test('an offline visit merges into one queue item', async () => {
  const app = await startRepStore();
  await app.setOnline(false);

  await completeVisit(app);

  expect(app.select(selectQueueItems)).toMatchObject([
    { table: 'visitSubmissions' },
  ]);
});

test('an offline visit syncs on reconnect', async () => {
  const app = await startRepStore();
  await app.setOnline(false);
  await completeVisit(app);

  await app.setOnline(true);

  expect(getStatus(app)).toBe('synced');
});

test('a submitted visit refuses edits', async () => {
  const app = await startRepStore();
  await completeVisit(app);

  await expect(app.dispatch(countFacings(app.visitId, 1))).rejects.toThrow(
    'not editable',
  );
});

test('check-out refuses a visit with a missing task', async () => {
  const app = await startCountedVisit();

  await expect(app.dispatch(checkOut(app.visitId))).rejects.toThrow('shelf');
});

test('check-in on another day moves the visit to that day', async () => {
  const app = await startRepStore();
  app.services.clock.set(new Date(2027, 0, 13, 23, 45));

  await app.run(checkIn(app.visitId, null));

  expect(app.api.getRecord('visits', app.visitId).date).toBe('2027-01-13');
});

test('checking in again after a skip keeps the answers', async () => {
  const app = await startCountedVisit();
  await app.run(
    skipVisit(app.visitId, { skipReason: 'closed', skipNote: null }),
  );
  const restartedApp = await app.restart();

  await restartedApp.run(checkIn(app.visitId, null));

  expect(getFacings(restartedApp, app.visitId)).toBe(6);
});

test('checking in again after a skip records the new time', async () => {
  const app = await startCountedVisit();
  await app.run(
    skipVisit(app.visitId, { skipReason: 'closed', skipNote: null }),
  );
  app.services.clock.set('2027-01-13T10:00:00.000Z');

  await app.run(checkIn(app.visitId, null));

  expect(app.select(selectVisitDocument, app.visitId).checkIn.at).toBe(
    '2027-01-13T10:00:00.000Z',
  );
});

test('a pull does not replace the answers of a started visit', async () => {
  const app = await startCountedVisit();
  app.api.saveRecord('visits', { id: app.visitId });

  await app.run(syncNow());

  expect(getFacings(app, app.visitId)).toBe(6);
});

test('a catalog edit does not change a started visit', async () => {
  const app = await startCountedVisit();
  app.api.saveRecord('products', { id: product.id, minStock: 9 });

  await app.run(syncNow());

  const { configSnapshot } = app.select(selectVisitDocument, app.visitId);
  expect(configSnapshot.products).toEqual([product]);
});

test('a refused submit unlocks the visit and keeps the reason', async () => {
  const app = await startRepStore();
  app.api.refuse(/submit/, { message: 'Check the prices.' });

  await completeVisit(app);

  expect(getStatus(app)).toBe('completed');
  expect(app.select(selectSubmissionError, app.visitId)).toBe(
    'Check the prices.',
  );
});

test('a corrected submit replaces the refused one', async () => {
  const app = await startRepStore();
  app.api.refuse(/submit/, { message: 'Check the prices.' });
  await completeVisit(app);

  await app.run(submitVisit(app.visitId));

  expect(app.select(selectQueueItems)).toEqual([]);
});

test('a rejected visit is submitted again with the new revision', async () => {
  const app = await startRepStore();
  await completeVisit(app);
  rejectVisit(app);
  await app.run(syncNow());

  await app.run(checkOut(app.visitId));
  await app.run(submitVisit(app.visitId));

  expect(app.select(selectVisit, app.visitId)).toMatchObject({
    status: 'synced',
    submissionRevision: 1,
  });
});

test('fault 2: a restart during capture keeps every value', async () => {
  const app = await startCountedVisit();

  expect(getFacings(await app.restart(), app.visitId)).toBe(6);
});

test('fault 2: a restart during submit finishes the submit', async () => {
  const app = await startRepStore();
  await app.run(checkIn(app.visitId, null));
  await app.run(checkOut(app.visitId));
  app.api.delay(/submit/);
  await app.dispatch(submitVisit(app.visitId));
  await waitFor(() => expect(app.api.listRequests(/submit/)).toHaveLength(1));

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectVisit, app.visitId).status).toBe('synced');
});

test('fault 9: a value that cannot be stored is reported', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await startCountedVisit();
  app.services.databases.failStatements(/visit_draft/);

  await app.run(countFacings(app.visitId, 7));

  expect(app.select(selectHasSaveFailure, app.visitId)).toBe(true);
});

test('fault 9: a retry stores the value once there is space', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await startCountedVisit();
  app.services.databases.failStatements(/visit_draft/);
  await app.run(countFacings(app.visitId, 7));
  app.services.databases.stopFailing();

  await app.run(saveAnswers(app.visitId));

  expect(getFacings(await app.restart(), app.visitId)).toBe(7);
});

test('fault 11: a started visit stays on the phone when the server deletes it', async () => {
  const app = await startCountedVisit();
  app.api.saveRecord('visits', {
    id: app.visitId,
    deletedAt: new Date().toISOString(),
  });

  await app.run(syncNow());

  expect(app.select(selectVisit, app.visitId)).toMatchObject({
    status: 'in_progress',
    deletedAt: null,
  });
});

test('fault 23: a rejection before the retry of a submit reopens the visit', async () => {
  const app = await startRepStore();
  app.api.dropReply(/submit/);
  await completeVisit(app);
  rejectVisit(app);

  await app.run(syncNow());

  expect(app.select(selectVisit, app.visitId)).toMatchObject({
    status: 'in_progress',
    submissionRevision: 1,
    rejectionNote: 'Retake the photo',
  });
});
