import { createTestPhone } from '../../dev/testing/createTestPhone';
import {
  buildGroup,
  buildStore,
  buildUser,
  TODAY,
} from '../../dev/testing/records';
import { startTestStore } from '../../dev/testing/startTestStore';
import { selectRecord, selectRecords } from '../store/recordSelectors';
import {
  discardFailedItems,
  retryFailedItem,
  saveRecordEdits,
} from '../store/recordThunks';
import { syncNow } from '../store/sessionThunks';
import { selectFailedItems, selectQueueItems } from '../store/syncSlice';

const store = buildStore();
const newStore = buildStore({ code: 'S2' });
const { id: visitId } = buildStore();

const startSupervisor = async () =>
  startTestStore(
    await createTestPhone({
      user: buildUser({ role: 'supervisor' }),
      records: { stores: [store] },
    }),
  );
const editStore = (id, changes) =>
  saveRecordEdits([{ table: 'stores', id, changes }]);
const planVisit = ({ user }, storeId) =>
  saveRecordEdits([
    {
      table: 'visits',
      id: visitId,
      changes: { storeId, repId: user.id, date: TODAY },
    },
  ]);
const listPushedItems = ({ api }) =>
  api.listRequests(/sync\/push/).flatMap(request => request.body.items);
const getStoreName = app => app.select(selectRecord, 'stores', store.id).name;

async function createConflict() {
  const app = await startSupervisor();
  app.api.saveRecord('stores', { id: store.id, name: 'Theirs' });
  app.api.refuseRecord(store.id, 'Someone else changed it.', 'conflict');
  await app.run(editStore(store.id, { name: 'Mine' }));
  return app;
}

test('a queued edit shows at once, also after a restart', async () => {
  const app = await startSupervisor();
  await app.setOnline(false);

  await app.run(editStore(store.id, { name: 'Renamed' }));

  expect(getStoreName(await app.restart())).toBe('Renamed');
});

test('a queued deletion hides the record', async () => {
  const app = await startSupervisor();
  await app.setOnline(false);

  await app.run(
    saveRecordEdits([{ table: 'stores', id: store.id, op: 'delete' }]),
  );

  expect(app.select(selectRecords, 'stores')).toEqual([]);
});

test('unsent edits of one record merge', async () => {
  const app = await startSupervisor();
  await app.setOnline(false);
  await app.run(editStore(store.id, { name: 'Renamed' }));
  await app.run(editStore(store.id, { geofenceM: 200 }));

  await app.setOnline(true);

  expect(listPushedItems(app)).toMatchObject([
    { baseVersion: 1, data: { name: 'Renamed', geofenceM: 200 } },
  ]);
});

test('a parent that was created later is sent first', async () => {
  const app = await startSupervisor();
  const group = buildGroup();
  await app.setOnline(false);
  await app.run(editStore(store.id, { name: 'Renamed' }));
  await app.run(
    saveRecordEdits([{ table: 'storeGroups', id: group.id, changes: group }]),
  );
  await app.run(editStore(store.id, { groupId: group.id }));

  await app.setOnline(true);

  expect(listPushedItems(app).map(item => item.table)).toEqual([
    'storeGroups',
    'stores',
  ]);
});

test('a group’s deletion is sent after the edits of its stores', async () => {
  const app = await startSupervisor();
  const [oldGroup, newGroup] = [buildGroup(), buildGroup()];
  await app.setOnline(false);
  await app.run(
    saveRecordEdits([
      { table: 'storeGroups', id: oldGroup.id, op: 'delete' },
      { table: 'storeGroups', id: newGroup.id, changes: newGroup },
      { table: 'stores', id: store.id, changes: { groupId: newGroup.id } },
    ]),
  );

  await app.setOnline(true);

  expect(listPushedItems(app).map(item => item.recordId)).toEqual([
    newGroup.id,
    store.id,
    oldGroup.id,
  ]);
});

test('edits of one record in one save merge, except a deletion of a new one', async () => {
  const app = await startSupervisor();
  await app.setOnline(false);

  await app.run(
    saveRecordEdits([
      { table: 'stores', id: store.id, changes: { name: 'First' } },
      { table: 'stores', id: newStore.id, changes: newStore },
      { table: 'stores', id: store.id, changes: { name: 'Second' } },
      { table: 'stores', id: newStore.id, op: 'delete' },
    ]),
  );

  expect(app.select(selectQueueItems)).toMatchObject([
    { recordId: store.id, baseVersion: 1, data: { name: 'Second' } },
    { recordId: newStore.id, baseVersion: null, op: 'upsert' },
    { recordId: newStore.id, op: 'delete', data: null },
  ]);
});

test('a refused creation blocks only its dependents', async () => {
  const app = await startSupervisor();
  app.api.refuseRecord(newStore.id, 'That code is taken.');
  await app.run(editStore(newStore.id, newStore));

  await app.run(planVisit(app, newStore.id));
  await app.run(editStore(store.id, { name: 'Renamed' }));

  expect(listPushedItems(app).map(item => item.recordId)).toEqual([
    newStore.id,
    store.id,
  ]);
});

test('correcting a refused creation releases its dependents', async () => {
  const app = await startSupervisor();
  app.api.refuseRecord(newStore.id, 'That code is taken.');
  await app.run(editStore(newStore.id, newStore));
  await app.run(planVisit(app, newStore.id));

  await app.run(editStore(newStore.id, { ...newStore, code: 'S3' }));

  expect(app.select(selectQueueItems)).toEqual([]);
});

test('the server wins a conflict', async () => {
  expect(getStoreName(await createConflict())).toBe('Theirs');
});

test('a conflict keeps what was typed, with the cause', async () => {
  const app = await createConflict();

  expect(app.select(selectFailedItems)).toMatchObject([
    { data: { name: 'Mine' }, lastError: 'Someone else changed it.' },
  ]);
});

test('retrying a conflict sends it on the current version', async () => {
  const app = await createConflict();

  await app.run(retryFailedItem(app.select(selectFailedItems)[0]));

  expect(listPushedItems(app).at(-1).baseVersion).toBe(2);
});

test('discarding a failed item empties the queue', async () => {
  const app = await createConflict();

  await app.run(discardFailedItems(app.select(selectFailedItems)));

  expect(app.select(selectQueueItems)).toEqual([]);
});

test('an item that makes the server fail blocks no other', async () => {
  const app = await startSupervisor();
  await app.setOnline(false);
  await app.run(editStore(store.id, { name: 'Renamed' }));
  await app.run(editStore(newStore.id, newStore));
  app.api.fail(/sync\/push/, 2);

  await app.setOnline(true);

  expect(app.select(selectQueueItems)).toMatchObject([{ recordId: store.id }]);
});

test('fault 1: a lost reply resends the same mutation', async () => {
  const app = await startSupervisor();
  app.api.dropReply(/sync\/push/);
  await app.run(editStore(store.id, { name: 'Renamed' }));

  await app.run(syncNow());

  const [firstItem, secondItem] = listPushedItems(app);
  expect(secondItem).toEqual(firstItem);
});

test('fault 22: an edit behind a lost reply builds on that edit’s version', async () => {
  const app = await startSupervisor();
  app.api.dropReply(/sync\/push/);
  await app.run(editStore(store.id, { name: 'First' }));

  await app.run(editStore(store.id, { name: 'Second' }));

  expect(listPushedItems(app).at(-1)).toMatchObject({
    baseVersion: 2,
    data: { name: 'Second' },
  });
});

test('fault 26: a store created, planned and renamed offline arrives whole', async () => {
  const app = await startSupervisor();
  await app.setOnline(false);
  await app.run(editStore(newStore.id, newStore));
  await app.run(planVisit(app, newStore.id));
  await app.run(editStore(newStore.id, { name: 'Renamed' }));

  await app.setOnline(true);

  expect(listPushedItems(app).map(item => item.data)).toMatchObject([
    { code: 'S2', name: 'Renamed' },
    { storeId: newStore.id },
  ]);
});
