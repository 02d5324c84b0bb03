import {
  isProblemRow,
  listFormRows,
  listMissionRows,
  listPlacementRows,
  listPlanogramRows,
  listPopRows,
  listPriceRows,
  listShelfRows,
  listStockRows,
} from './answerRows';
import { countWhere } from './collections';
import { describeChangeCount } from './markerOverlay';
import { describeTask } from './taskResults';
import { listTasks } from './tasks';

const ROW_LISTERS = {
  shelf: listShelfRows,
  stock: listStockRows,
  planogram: listPlanogramRows,
  price: listPriceRows,
  pop: listPopRows,
  placement: listPlacementRows,
};

function createMissionSection(visitDocument) {
  const rows = listMissionRows(visitDocument);
  const doneCount = countWhere(
    visitDocument.missionAnswers,
    ({ done }) => done,
  );
  return {
    id: 'missions',
    type: 'mission',
    title: 'Missions',
    summary: `${doneCount} of ${rows.length} done`,
    rows,
  };
}

function createTaskSection(visitDocument, task, currency) {
  const { id, type, title, isRequired, isStarted } = task;
  const form = visitDocument.configSnapshot.forms.find(item => item.id === id);
  const rows = form
    ? listFormRows(visitDocument, form)
    : ROW_LISTERS[type](visitDocument, currency);
  const result =
    isRequired || isStarted
      ? describeTask(visitDocument, task)
      : 'Not filled in';
  const overrideCount = countWhere(rows, row => row.overrideChip);
  const summary =
    overrideCount === 0
      ? result
      : `${result} · ${describeChangeCount(overrideCount)}`;
  return { id, type, title, summary, rows };
}

/** Returns a visit's answers as `{ id, type, title, summary, rows }`, in the order of its tasks. */
export function listAnswerSections(visitDocument, currency) {
  return [
    createMissionSection(visitDocument),
    ...listTasks(visitDocument)
      .filter(task => task.type !== 'mission')
      .map(task => createTaskSection(visitDocument, task, currency)),
  ].filter(section => section.rows.length > 0);
}

/** Returns the `sections` that have a failed answer, each with those answers only. */
export function listProblemSections(sections) {
  return sections
    .map(section => ({ ...section, rows: section.rows.filter(isProblemRow) }))
    .filter(section => section.rows.length > 0);
}
