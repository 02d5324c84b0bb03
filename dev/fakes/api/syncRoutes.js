import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { calculateVisitScores } from '../../../src/domain/scoring';
import { buildVisit } from '../../testing/records';

const NOT_FOUND = {
  status: 404,
  data: { code: 'not_found', message: 'That photo doesn’t exist.' },
};
const NEW_RECORD_FIELDS = { visits: buildVisit(), forms: { formVersion: 1 } };

/** The routes for records and photos. They store what they receive and check no rule. */
export function createSyncRoutes(tables) {
  let resultsByMutationId = new Map();
  let photoPaths = new Map();
  const scriptedResults = new Map();
  let photoDirectory = null;

  function markSyncedIfComplete(visitId) {
    const visit = tables.getRecord('visits', visitId);
    const isComplete =
      visit?.status === 'submitted' &&
      visit.document.photos.every(photo => photoPaths.has(photo.id));
    return isComplete
      ? tables.saveRecord('visits', { id: visitId, status: 'synced' })
      : visit;
  }

  function createUnplannedVisit(id, { unplannedStoreId: storeId }, user) {
    if (storeId && !tables.getRecord('visits', id)) {
      const visit = { id, storeId, repId: user.id, isUnplanned: true };
      tables.saveRecord('visits', buildVisit(visit));
    }
  }

  function applyItem({ table, recordId: id, op, data }, user) {
    if (table === 'lostPhotos') {
      photoPaths.set(id, null);
      return markSyncedIfComplete(data.visitId);
    }
    if (table === 'visitProgress') {
      createUnplannedVisit(id, data, user);
      return tables.saveRecord('visits', { ...data, id, deletedAt: null });
    }
    const defaults = tables.getRecord(table, id)
      ? {}
      : NEW_RECORD_FIELDS[table];
    const deletedAt = op === 'delete' ? new Date().toISOString() : null;
    return tables.saveRecord(table, { ...defaults, ...data, id, deletedAt });
  }

  function answerItem(item, user) {
    const { mutationId, recordId } = item;
    const scriptedResult = scriptedResults.get(recordId);
    if (scriptedResults.delete(recordId)) {
      return { mutationId, ...scriptedResult };
    }
    if (!resultsByMutationId.has(mutationId)) {
      const { version } = applyItem(item, user);
      resultsByMutationId.set(mutationId, { outcome: 'applied', version });
    }
    return { mutationId, ...resultsByMutationId.get(mutationId) };
  }

  function pushItems({ body: { items }, user }) {
    const results = items.map(item => answerItem(item, user));
    const records = {};
    for (const { table, recordId, data } of items) {
      const name = ['visitProgress', 'lostPhotos'].includes(table)
        ? 'visits'
        : table;
      const record = tables.getRecord(name, data?.visitId ?? recordId);
      records[name] = [...(records[name] ?? []), record].filter(Boolean);
    }
    return { data: { results, records } };
  }

  function submitVisit({ body, user, pathParameters: [id] }) {
    createUnplannedVisit(id, body, user);
    const { submissionRevision } = tables.getRecord('visits', id);
    if (body.submissionRevision === submissionRevision) {
      tables.saveRecord('visits', {
        id,
        status: 'submitted',
        date: body.date,
        document: body.document,
        scores: calculateVisitScores(body.document),
        rejectionNote: null,
        deletedAt: null,
      });
    }
    return { data: markSyncedIfComplete(id) };
  }

  async function savePhoto(id, bytes) {
    photoDirectory ??= await mkdtemp(join(tmpdir(), 'aislemark-photos-'));
    const path = join(photoDirectory, `${id}.jpg`);
    await writeFile(path, bytes);
    photoPaths.set(id, path);
  }

  async function uploadPhoto({ body }) {
    const id = body.get('id');
    await savePhoto(id, Buffer.from(await body.get('file').arrayBuffer()));
    markSyncedIfComplete(body.get('visitId'));
    return { data: { remoteKey: id } };
  }

  function recoverVisit({ body, user, pathParameters: [id] }) {
    const { storeId, date, isUnplanned = false, submissionRevision } = body;
    const visit =
      tables.getRecord('visits', id) ??
      tables.saveRecord(
        'visits',
        buildVisit({ id, storeId, date, isUnplanned, repId: user.id }),
      );
    if (submissionRevision > visit.submissionRevision) {
      const { rejectionNote, document } = body;
      const status = 'in_progress';
      tables.saveRecord('visits', {
        id,
        status,
        submissionRevision,
        rejectionNote,
        document,
        scores: null,
      });
    }
    return { status: 204 };
  }

  function backUp() {
    const copies = [new Map(resultsByMutationId), new Map(photoPaths)];
    return () => {
      [resultsByMutationId, photoPaths] = copies.map(copy => new Map(copy));
    };
  }

  const routes = [
    [/^POST \/visits\/(.+)\/recover$/, recoverVisit],
    [
      /^POST \/sync\/missing-photos$/,
      ({ body }) => ({
        data: { photoIds: body.photoIds.filter(id => !photoPaths.has(id)) },
      }),
    ],
    [/^POST \/sync\/push$/, pushItems],
    [/^POST \/visits\/(.+)\/submit$/, submitVisit],
    [/^POST \/photos$/, uploadPhoto],
    [
      /^GET \/photos\/(.+)$/,
      ({ pathParameters: [id] }) =>
        photoPaths.get(id)
          ? { data: { url: `/media/${id}`, thumbnailUrl: `/media/${id}` } }
          : NOT_FOUND,
    ],
    [
      /^GET \/media\/(.+)$/,
      async ({ pathParameters: [id] }) => ({
        data: await readFile(photoPaths.get(id)),
      }),
    ],
  ];

  const controls = {
    savePhoto,
    deletePhoto: id => photoPaths.delete(id),
    listPhotoIds: () => [...photoPaths.keys()].filter(id => photoPaths.get(id)),

    /** Answers the next push of the record with `outcome`: 'refused' or 'conflict'. */
    refuseRecord(recordId, message, outcome = 'refused') {
      scriptedResults.set(recordId, { outcome, code: outcome, message });
    },
    async removePhotoDirectory() {
      if (photoDirectory) {
        await rm(photoDirectory, { recursive: true });
      }
    },
  };

  return { routes, controls, backUp };
}
