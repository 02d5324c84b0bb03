import '../../src/api/missions';
import '../../src/api/reports';
import { serverApi } from '../../src/api/serverApi';
import { isVisitDone } from '../../src/domain/visitStatus';
import {
  buildCreation,
  buildDeletion,
  buildReassignment,
} from '../../src/screens/plan/visitEdits';
import { selectRecord, selectRecords } from '../../src/store/recordSelectors';
import {
  discardFailedItems,
  saveRecordEdits,
} from '../../src/store/recordThunks';
import { selectFailedItems } from '../../src/store/syncSlice';
import { createActor, save } from './actor';
import {
  buildNewProduct,
  buildNewStore,
  getDateFromToday,
  isDeletable,
} from './catalog';

const PLANNED_VISITS_PER_REP = 3;
const MAXIMUM_REJECTION_COUNT = 2;
const TASK_PROBABILITY = 0.3;

/** The only refusal that the product's rules allow here: the rep was faster than the deletion. */
export const isLateVisitDeletion = ({ table, op, lastError }) =>
  table === 'visits' &&
  op === 'delete' &&
  /has been started|was skipped/.test(lastError);

/** Returns a supervisor who plans for `repIds`, and changes whatever the reps depend on. */
export function createSupervisor(context, phone, repIds) {
  const { random, ledger, countEvent, isStartingWork } = context;
  const listRecords = table => phone.select(selectRecords, table);
  const listPlannedVisits = () =>
    listRecords('visits').filter(
      ({ id, status, storeId }) =>
        status === 'planned' &&
        !ledger.records.get(storeId)?.isDeleted &&
        !ledger.records.get(id).isDeleted,
    );
  const drawPlan = () => ({
    repId: random.drawItem(repIds),
    date: getDateFromToday(random.drawInteger(2, 9)),
  });

  function isEditShown({ table, id, op, changes }) {
    const record = phone.select(selectRecord, table, id);
    return op === 'delete'
      ? record.deletedAt !== null
      : Object.entries(changes).every(
          ([name, value]) => record?.[name] === value,
        );
  }

  function* saveEdits(edits) {
    // A rep can start a new visit before this generator resumes.
    for (const { table, id, op, changes } of edits) {
      const values = { ...ledger.records.get(id)?.values, ...changes };
      ledger.records.set(id, { table, values, isDeleted: op === 'delete' });
    }
    yield* save(saveRecordEdits(edits), () => edits.every(isEditShown));
  }

  /** Sends an RTK Query mutation. The supervisor moves on without waiting for its reply. */
  function* sendMutation(endpointName, argument) {
    yield dispatch => {
      dispatch(serverApi.endpoints[endpointName].initiate(argument));
    };
  }

  function* planVisits(repId) {
    yield* saveEdits(
      Array.from({ length: PLANNED_VISITS_PER_REP }, () => {
        const storeId = random.drawItem(listRecords('stores')).id;
        return buildCreation({ ...drawPlan(), storeId, repId });
      }),
    );
  }

  function* changePlannedVisit(eventKind, buildEdits) {
    const visit = random.drawItem(listPlannedVisits());
    yield* saveEdits(buildEdits(visit));
    countEvent(eventKind);
  }

  function* rejectVisit() {
    const visit = random.drawItem(
      listRecords('visits').filter(
        candidate =>
          isVisitDone(candidate) &&
          candidate.submissionRevision < MAXIMUM_REJECTION_COUNT &&
          // A recent visit may still have requests in flight.
          [...ledger.visits.keys()].slice(-10).includes(candidate.id),
      ),
    );
    if (visit) {
      const { id: visitId, submissionRevision } = visit;
      const note = 'Count again.';
      yield* sendMutation('rejectVisit', { visitId, submissionRevision, note });
    }
  }

  function* assignMissions() {
    yield* sendMutation('changeMissions', { action: 'assign', filter: {} });
  }

  /** Saves twice, so that the second edit often meets the first in flight. */
  function* renameRecord() {
    const [table, fieldName] = random.drawItem([
      ['stores', 'name'],
      ['products', 'name'],
      ['forms', 'title'],
    ]);
    const { id } = random.drawItem(listRecords(table));
    for (const prefix of ['Draft', 'Final']) {
      const changes = {
        [fieldName]: `${prefix} ${random.drawInteger(0, 1e6)}`,
      };
      yield* saveEdits([{ table, id, changes }]);
      countEvent('catalogEdit');
    }
  }

  function* replaceRecord(table, eventKind, buildReplacement) {
    const record = random.drawItem(listRecords(table).filter(isDeletable));
    const { id, ...changes } = buildReplacement(record);
    yield* saveEdits([{ table, id, changes }]);
    yield* saveEdits([{ table, id: record.id, op: 'delete' }]);
    countEvent(eventKind);
  }

  // A task's number of entries is its weight.
  const tasks = [
    ...Array(6).fill(rejectVisit),
    ...Array(3).fill(assignMissions),
    ...Array(2).fill(renameRecord),
    ...Array(2).fill(() =>
      changePlannedVisit('reassignment', visit =>
        buildReassignment(visit, drawPlan()),
      ),
    ),
    ...Array(2).fill(() =>
      changePlannedVisit('visitDeletion', visit => [buildDeletion(visit)]),
    ),
    () =>
      replaceRecord('stores', 'storeDeletion', ({ groupId }) =>
        buildNewStore(groupId),
      ),
    () =>
      replaceRecord('products', 'productDeletion', () =>
        buildNewProduct(random),
      ),
  ];

  return createActor(phone, () => {
    const lateDeletions = phone
      .select(selectFailedItems)
      .filter(isLateVisitDeletion);
    if (lateDeletions.length > 0) {
      return save(discardFailedItems(lateDeletions));
    }
    if (!isStartingWork()) {
      return null;
    }
    const openVisits = listPlannedVisits().filter(
      ({ id }) => !ledger.visits.has(id),
    );
    const idleRepId = repIds.find(
      repId => openVisits.filter(visit => visit.repId === repId).length < 2,
    );
    if (idleRepId) {
      return planVisits(idleRepId);
    }
    return random.drawBoolean(TASK_PROBABILITY)
      ? random.drawItem(tasks)()
      : null;
  });
}
