import { buildOrganization, buildProduct } from '../../dev/testing/records';
import { startRepStore } from '../../dev/testing/startTestStore';
import { selectRecords } from '../store/recordSelectors';
import { selectOrganization } from '../store/sessionSlice';
import { syncNow } from '../store/sessionThunks';

/** Makes the next pull start with a page that holds one product and promises more. */
function addFirstPage({ api, user }) {
  const product = {
    ...buildProduct(),
    version: 1,
    updatedAt: user.updatedAt,
    deletedAt: null,
  };
  const data = {
    records: { products: [product] },
    since: '3',
    hasMore: true,
    syncEpoch: api.getSyncEpoch(),
    user,
    organization: buildOrganization(),
  };
  api.replyWith(/GET \/sync/, { data });
}

test('a pull applies the records of every page', async () => {
  const app = await startRepStore();
  addFirstPage(app);
  app.api.saveRecord('products', buildProduct());

  await app.run(syncNow());

  expect(app.select(selectRecords, 'products')).toHaveLength(2);
});

test('a pull whose last page fails applies nothing', async () => {
  const app = await startRepStore();
  addFirstPage(app);
  app.api.fail(/GET \/sync/);

  await app.run(syncNow());

  expect(app.select(selectRecords, 'products')).toEqual([]);
});

test('a pull after a restart continues from the stored cursor', async () => {
  const app = await startRepStore();

  await app.restart();

  expect(app.api.listRequests(/GET \/sync/).at(-1).params.since).toBe(
    app.api.listChanges().since,
  );
});

test('changed organization settings are there after an offline restart', async () => {
  const app = await startRepStore();
  const organization = buildOrganization({ currency: 'EUR' });
  const data = {
    records: {},
    since: '3',
    hasMore: false,
    syncEpoch: app.api.getSyncEpoch(),
    user: app.user,
    organization,
  };
  app.api.replyWith(/GET \/sync/, { data });
  await app.run(syncNow());
  await app.setOnline(false);

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectOrganization).currency).toBe('EUR');
});
