import { createTestPhone } from '../../dev/testing/createTestPhone';
import {
  buildProduct,
  buildUser,
  buildVisit,
  buildVisitDocument,
} from '../../dev/testing/records';
import { startTestStore } from '../../dev/testing/startTestStore';
import { saveDraft } from '../database/visitDrafts';
import { buildDraftEdit, SUBMISSION_TABLE } from '../domain/queue';
import { createProgress } from '../domain/visitStatus';
import { selectPendingUploadCount } from '../store/syncSlice';
import { selectVisitDocument } from '../store/visitSelectors';
import { enqueueEdit } from './enqueue';

const UNSENT_BYTES = 20_000_000;

test('fault 9: 20 MB of unsent visits are all there after a restart', async () => {
  const user = buildUser();
  const app = await startTestStore(await createTestPhone({ user }));
  await app.setOnline(false);
  const products = Array.from({ length: 500 }, () =>
    buildProduct({ brand: 'b'.repeat(300), category: 'c'.repeat(300) }),
  );
  const visitDocument = buildVisitDocument({ products });
  const documentText = JSON.stringify(visitDocument);
  const visits = Array.from(
    { length: Math.ceil(UNSENT_BYTES / documentText.length) },
    () => buildVisit({ repId: user.id, status: 'submitted' }),
  );
  const database = await app.services.openDatabase(
    `aislemark-${user.id}.sqlite`,
  );
  await database.transaction(async tx => {
    for (const visit of visits) {
      const draft = {
        progress: createProgress(visit),
        document: visitDocument,
      };
      await saveDraft(tx, visit.id, draft);
      await enqueueEdit(tx, buildDraftEdit(SUBMISSION_TABLE, draft));
    }
  });

  const restartedApp = await app.restart();

  expect(restartedApp.select(selectPendingUploadCount)).toBe(visits.length);
  expect(
    visits.map(
      ({ id }) =>
        restartedApp.select(selectVisitDocument, id).configSnapshot.products
          .length,
    ),
  ).toEqual(visits.map(() => products.length));
});
