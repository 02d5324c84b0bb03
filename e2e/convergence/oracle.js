/* eslint-env jest */
/** Compares the ledger with the server's tables and media, and each phone with the server. */
import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { groupBy, indexBy } from '../../src/domain/collections';
import { loadVisitDocument } from '../../src/store/captureThunks';
import { selectRecordsById } from '../../src/store/recordSelectors';
import {
  selectVisit,
  selectVisitDocument,
} from '../../src/store/visitSelectors';
import { hashContent } from './ledger';

/** By a visit document's list: its table, the field that is an entry's key, and its values. */
const ENTRY_KINDS = {
  shelfEntries: ['shelf_entry', 'productId', 'facings', 'available'],
  shelfTotals: ['shelf_total', 'category', 'totalFacings'],
  stockEntries: ['stock_entry', 'productId', 'units'],
  priceEntries: ['price_entry', 'productId', 'price'],
  planogramAnswers: ['planogram_answer', 'itemId', 'compliant'],
  popAnswers: ['pop_answer', 'materialId', 'present', 'correct'],
  placements: ['placement', 'id', 'type', 'productIds', 'facings'],
  formResponses: ['form_response', 'formId', 'formVersion', 'answers'],
  missionAnswers: ['mission_answer', 'missionId', 'done', 'note'],
  photos: ['visit_photo', 'id', 'ownerType', 'ownerId', 'ownerKey'],
};
const TABLE_NAMES = [
  'visit',
  'visit_event',
  'photo_file',
  'mission',
  ...Object.values(ENTRY_KINDS).map(([tableName]) => tableName),
];
const SYNCED_TABLES = ['stores', 'products', 'forms', 'visits'];

const convertRow = row =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name.replace(/_(.)/g, (_, letter) => letter.toUpperCase()),
      name === 'price' ? value?.toFixed(2) : value,
    ]),
  );

/** Returns `{ [tableName]: row[] }`, read with SQL and not through the API. */
async function readTables(backend, organizationId) {
  const columns = TABLE_NAMES.map(
    name =>
      `'${name}', (SELECT coalesce(json_agg(t), '[]') FROM ${name} t WHERE org_id = '${organizationId}')`,
  );
  const tables = JSON.parse(
    await backend.runQuery(`SELECT json_build_object(${columns.join()})`),
  );
  return Object.fromEntries(
    TABLE_NAMES.map(name => [name, tables[name].map(convertRow)]),
  );
}

/** Returns `{ id, hash }` of each stored original. */
async function readMedia(backend, organizationId) {
  const { MEDIA_DIRECTORY } = backend.environment;
  const directory = join(MEDIA_DIRECTORY, organizationId, 'original');
  const paths = await readdir(directory, { recursive: true });
  const files = [];
  for (const path of paths.filter(name => name.endsWith('.jpg'))) {
    const hash = hashContent(await readFile(join(directory, path)));
    files.push({ id: basename(path, '.jpg'), hash });
  }
  return files;
}

/** Returns sorted `[listName, key, ...values]` rows, in which a duplicate stays visible. */
function flattenEntries(listEntries) {
  return Object.entries(ENTRY_KINDS).flatMap(([listName, [table, ...names]]) =>
    (listEntries(listName, table, names[0]) ?? [])
      .map(entry => [listName, ...names.map(name => entry[name])])
      .sort((a, b) => a[1].localeCompare(b[1])),
  );
}

function describeSavedVisit(visit) {
  const { id, repId, submissionCount, skipNote, entries, photoHashes } = visit;
  const savedEntries = flattenEntries((listName, _table, keyName) =>
    Object.entries(entries[listName] ?? {}).map(([key, values]) => ({
      [keyName]: key,
      ...values,
    })),
  );
  const isSkipped = skipNote !== null;
  return {
    id,
    repId,
    isUnplanned: visit.isUnplanned,
    skipNote,
    status: isSkipped ? 'skipped' : 'synced',
    deletedAt: null,
    submissionRevision: Math.max(submissionCount - 1, 0),
    documentEntries: savedEntries,
    tableEntries: isSkipped ? [] : savedEntries,
    photoFiles: Object.keys(entries.photos ?? {}).map(photoId => ({
      visitId: id,
      isLost: false,
      hash: photoHashes[photoId],
    })),
  };
}

function checkVisits(ledger, tables, media) {
  const rowsByVisitId = Object.fromEntries(
    TABLE_NAMES.map(name => [name, groupBy(tables[name], 'visitId')]),
  );
  const photoRows = indexBy(tables.photo_file, 'id');
  const mediaFiles = indexBy(media, 'id');
  const workedVisits = tables.visit.filter(row => row.status !== 'planned');
  expect(workedVisits.map(row => row.id).sort()).toEqual(
    [...ledger.visits.keys()].sort(),
  );

  for (const row of workedVisits) {
    const { id, repId, skipNote, status, deletedAt } = row;
    const savedVisit = ledger.visits.get(id);
    expect({
      id,
      repId,
      isUnplanned: row.isUnplanned,
      skipNote,
      status,
      deletedAt,
      submissionRevision: row.submissionRevision,
      documentEntries: flattenEntries(listName => row.document?.[listName]),
      tableEntries: flattenEntries((_, table) => rowsByVisitId[table].get(id)),
      photoFiles: Object.keys(savedVisit.entries.photos ?? {}).map(photoId => ({
        visitId: photoRows.get(photoId)?.visitId,
        isLost: photoRows.get(photoId)?.isLost,
        hash: mediaFiles.get(photoId)?.hash,
      })),
    }).toEqual(describeSavedVisit(savedVisit));
  }
}

function checkHistory(ledger, tables) {
  const submissions = groupBy(
    tables.visit_event.filter(event => event.status === 'submitted'),
    'visitId',
  );
  for (const { id, submissionCount } of ledger.visits.values()) {
    expect([id, submissions.get(id)?.length ?? 0]).toEqual([
      id,
      submissionCount,
    ]);
  }
}

/** Each photo's content is unique, so a copy under another id fails too. */
function checkMedia(ledger, media) {
  const hashes = Object.assign(
    {},
    ...[...ledger.visits.values()].map(visit => visit.photoHashes),
  );
  expect(media.filter(({ id, hash }) => hashes[id] !== hash)).toEqual([]);
}

function checkMissions(tables) {
  const doneAnswers = tables.mission_answer.filter(answer => answer.done);
  const doneMissions = tables.mission.filter(row => row.status === 'done');
  expect(new Set(doneMissions.map(row => row.id))).toEqual(
    new Set(doneAnswers.map(answer => answer.missionId)),
  );
}

async function checkSupervisorEdits(ledger, supervisor) {
  const records = indexBy(Object.values(await supervisor.pull()).flat(), 'id');
  for (const [id, { table, values, isDeleted }] of ledger.records) {
    // A rep's work restores a deleted visit, and moves it to the day of the check-in.
    if (!ledger.visits.has(id)) {
      const isStoreDeleted = ledger.records.get(values.storeId)?.isDeleted;
      expect({ table, ...records.get(id) }).toMatchObject({
        table,
        id,
        // A deletion replaces an unsent edit.
        ...(isDeleted ? {} : values),
        deletedAt: isDeleted || isStoreDeleted ? expect.any(String) : null,
      });
    }
  }
}

export async function checkServer(
  { backend, ledger },
  organization,
  { isRestored },
) {
  const tables = await readTables(backend, organization.id);
  const media = await readMedia(backend, organization.id);
  checkVisits(ledger, tables, media);
  checkMedia(ledger, media);
  checkMissions(tables);
  // Phones resend a visit's newest submission, and neither its history nor a supervisor's edits.
  if (!isRestored) {
    checkHistory(ledger, tables);
    await checkSupervisorEdits(ledger, organization.supervisor);
  }
}

/** A mission's `productName` follows a renamed product only with its visit's next change. */
const omitProductNames = visit => ({
  ...visit,
  missions: visit.missions.map(mission => ({ ...mission, productName: null })),
});

/** Checks that `phone` shows what a first pull on a new phone would. */
export async function checkPhone(phone) {
  const records = await phone.user.pull();
  for (const table of SYNCED_TABLES) {
    const shownRecords = phone.select(selectRecordsById, table);
    expect([...shownRecords.keys()].sort()).toEqual(
      records[table].map(record => record.id).sort(),
    );
    for (const { document: visitDocument, ...record } of records[table]) {
      if (table === 'visits') {
        await phone.runThunk(loadVisitDocument(record.id));
        expect(omitProductNames(phone.select(selectVisit, record.id))).toEqual(
          omitProductNames(record),
        );
        expect(phone.select(selectVisitDocument, record.id)).toEqual(
          visitDocument,
        );
      } else {
        expect(shownRecords.get(record.id)).toEqual(record);
      }
    }
  }
}
