import { recordStatements } from '../../dev/testing/recordStatements';
import { buildProduct } from '../../dev/testing/records';
import { startRepStore } from '../../dev/testing/startTestStore';
import { listQueueItems } from '../database/queueItems';
import { sumValues } from '../domain/collections';
import { setShelfTotal } from '../domain/shelf';
import { editVisit } from './captureThunks';
import { selectOwnVisits, selectVisit } from './visitSelectors';
import { checkIn, selectCurrentSnapshot } from './visitThunks';

const enterTotal = (visitId, totalFacings) =>
  editVisit(visitId, visitDocument =>
    setShelfTotal(visitDocument, '', totalFacings),
  );

/** Restarts a rep's app offline, after a check-in and `photoCount` photos, and records its statements. */
async function restartWithQueue(photoCount = 0) {
  const app = await startRepStore();
  await app.setOnline(false);
  await app.run(checkIn(app.visitId, null));
  for (let index = 0; index < photoCount; index += 1) {
    await app.takePhoto();
  }
  const statements = recordStatements(app.services);
  return { ...(await app.restart()), visitId: app.visitId, statements };
}

test('an offline start runs six statements, and writes nothing', async () => {
  const { statements } = await restartWithQueue();

  expect(statements.map(({ sql }) => sql.split(' ')[0])).toEqual(
    Array(6).fill('SELECT'),
  );
});

test('an answer is saved with one statement', async () => {
  const { statements, ...app } = await restartWithQueue();
  statements.length = 0;

  await app.run(enterTotal(app.visitId, 7));

  expect(statements).toHaveLength(1);
});

test('an answer does not rebuild the list of visits', async () => {
  const app = await restartWithQueue();
  const visits = app.select(selectOwnVisits);

  await app.run(enterTotal(app.visitId, 7));

  expect(app.select(selectOwnVisits)).toBe(visits);
});

test('the lists of a planned visit are not rebuilt for an unrelated change', async () => {
  const app = await startRepStore({ products: [buildProduct()] });
  const snapshot = app.select(
    selectCurrentSnapshot,
    app.select(selectVisit, app.visitId),
  );

  await app.setOnline(false);

  expect(
    app.select(selectCurrentSnapshot, app.select(selectVisit, app.visitId)),
  ).toBe(snapshot);
});

test('the queue is listed from its index, without the visit documents', async () => {
  const { services, user, statements } = await restartWithQueue();
  const database = await services.openDatabase(`aislemark-${user.id}.sqlite`);
  await listQueueItems(database);

  const [step] = await database.execute(
    `EXPLAIN QUERY PLAN ${statements.at(-1).sql}`,
  );

  expect(step.detail).toContain('COVERING INDEX');
});

test('a photo upload reads the queue once', async () => {
  const photoCount = 20;
  const { statements, ...app } = await restartWithQueue(photoCount);
  statements.length = 0;

  await app.setOnline(true);

  const rowCount = sumValues(statements.map(statement => statement.rowCount));
  expect(app.api.listRequests(/POST \/photos/)).toHaveLength(photoCount);
  // The queue holds half of the photos on average, so a second read would double the count.
  expect(rowCount).toBeLessThan(photoCount ** 2);
});
