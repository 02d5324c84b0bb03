import { countWhere, getIndex } from './collections';
import {
  listCategories,
  listMustStockProducts,
  listPricedProducts,
} from './configSnapshot';
import {
  getAnswersWithPhotos,
  isBlankAnswer,
  listVisibleFields,
  validateAnswers,
} from './formAnswers';
import { listMissingParts } from './placements';
import { findEntry, hasPhoto } from './visitDocument';

const TAKE_PHOTO = 'Take a photo to finish this task';

export function describeRemainder(count, noun, verb) {
  return count === 0
    ? null
    : `${count} ${noun}${count === 1 ? '' : 's'} left to ${verb}`;
}

function describeMissingPhoto(visitDocument, owner) {
  return hasPhoto(visitDocument, owner) ? null : TAKE_PHOTO;
}

export function getShelfProblem(visitDocument) {
  const { configSnapshot, shelfEntries, shelfTotals } = visitDocument;
  const uncountedCount =
    configSnapshot.products.length -
    countWhere(shelfEntries, entry => entry.facings !== null);
  const missingTotalCount =
    listCategories(configSnapshot).length - shelfTotals.length;
  return (
    describeRemainder(uncountedCount, 'product', 'count') ??
    describeRemainder(missingTotalCount, 'category total', 'enter') ??
    describeMissingPhoto(visitDocument, { ownerType: 'shelf' })
  );
}

export function getStockProblem({ configSnapshot, stockEntries }) {
  const uncountedCount =
    listMustStockProducts(configSnapshot).length - stockEntries.length;
  return describeRemainder(uncountedCount, 'product', 'count');
}

export function getPlanogramProblem(visitDocument) {
  const { configSnapshot, planogramAnswers } = visitDocument;
  const unansweredCount =
    configSnapshot.planogramItems.length - planogramAnswers.length;
  return (
    describeRemainder(unansweredCount, 'item', 'check') ??
    describeMissingPhoto(visitDocument, { ownerType: 'planogram' })
  );
}

/** Returns the priced products that still need a price. An unavailable product needs none. */
export function listProductsWithoutPrice(visitDocument) {
  const shelfEntries = getIndex(visitDocument.shelfEntries, 'productId');
  const priceEntries = getIndex(visitDocument.priceEntries, 'productId');
  return listPricedProducts(visitDocument.configSnapshot).filter(
    ({ id }) =>
      !priceEntries.has(id) && shelfEntries.get(id)?.available !== false,
  );
}

export function getPriceProblem(visitDocument) {
  const missingCount = listProductsWithoutPrice(visitDocument).length;
  return describeRemainder(missingCount, 'price', 'enter');
}

export function getPopProblem(visitDocument) {
  const { configSnapshot, popAnswers } = visitDocument;
  const unansweredCount =
    configSnapshot.popMaterials.length -
    countWhere(popAnswers, answer => answer.correct !== null);
  const missingPhotoCount = countWhere(
    configSnapshot.popMaterials,
    material => !hasPhoto(visitDocument, { ownerId: material.id }),
  );
  return (
    describeRemainder(unansweredCount, 'material', 'check') ??
    describeRemainder(missingPhotoCount, 'photo', 'take')
  );
}

export function isPlacementComplete(visitDocument, placement) {
  return listMissingParts(visitDocument, placement).length === 0;
}

export function getPlacementsProblem(visitDocument) {
  const incompleteCount = countWhere(
    visitDocument.placements,
    placement => !isPlacementComplete(visitDocument, placement),
  );
  return describeRemainder(incompleteCount, 'placement', 'finish');
}

const MODULES = [
  {
    type: 'shelf',
    title: 'Shelf Share & Availability',
    listItems: snapshot => snapshot.products,
    entryListNames: ['shelfEntries', 'shelfTotals'],
    getProblem: getShelfProblem,
  },
  {
    type: 'stock',
    title: 'Stock',
    listItems: listMustStockProducts,
    entryListNames: ['stockEntries'],
    getProblem: getStockProblem,
  },
  {
    type: 'planogram',
    title: 'Planogram',
    listItems: snapshot => snapshot.planogramItems,
    entryListNames: ['planogramAnswers'],
    getProblem: getPlanogramProblem,
  },
  {
    type: 'price',
    title: 'Price Check',
    listItems: listPricedProducts,
    entryListNames: ['priceEntries'],
    getProblem: getPriceProblem,
  },
  {
    type: 'pop',
    title: 'POP',
    listItems: snapshot => snapshot.popMaterials,
    entryListNames: ['popAnswers'],
    getProblem: getPopProblem,
  },
];

function createModuleTask(visitDocument, module) {
  const { type, title, entryListNames, getProblem } = module;
  return {
    id: type,
    type,
    title,
    isRequired: true,
    isStarted:
      entryListNames.some(name => visitDocument[name].length > 0) ||
      hasPhoto(visitDocument, { ownerType: type }),
    problem: getProblem(visitDocument),
  };
}

function createPlacementTask(visitDocument) {
  return {
    id: 'placement',
    type: 'placement',
    title: 'Activation/Secondary Placement',
    isRequired: false,
    isStarted: visitDocument.placements.length > 0,
    problem: getPlacementsProblem(visitDocument),
  };
}

export function getMissionProblem(visitDocument, mission, answer) {
  if (!answer?.done) {
    return answer?.note.trim() ? null : 'Mark it done, or note why not';
  }
  return mission.requiresPhoto
    ? describeMissingPhoto(visitDocument, { ownerId: mission.id })
    : null;
}

function createMissionTask(visitDocument, mission) {
  const answer = findEntry(visitDocument, 'missionAnswers', mission.id);
  return {
    id: mission.id,
    type: 'mission',
    title: mission.title,
    isRequired: true,
    isStarted: answer !== undefined,
    problem: getMissionProblem(visitDocument, mission, answer),
  };
}

function createFormTask(visitDocument, form) {
  const answers = getAnswersWithPhotos(visitDocument, form);
  const visibleFields = listVisibleFields(form.fields, answers);
  const errorCount = Object.keys(validateAnswers(form.fields, answers)).length;
  return {
    id: form.id,
    type: 'form',
    title: form.title,
    isRequired: visibleFields.some(field => field.required),
    isStarted: visibleFields.some(field => !isBlankAnswer(answers[field.id])),
    problem: describeRemainder(errorCount, 'question', 'answer'),
  };
}

/**
 * Returns a visit's tasks in display order. `problem` says what is left, and is null when the
 * task does not block check-out. An optional task blocks it only while half filled in.
 */
export function listTasks(visitDocument) {
  const { configSnapshot } = visitDocument;
  return [
    ...configSnapshot.missions.map(mission =>
      createMissionTask(visitDocument, mission),
    ),
    ...MODULES.filter(
      module => module.listItems(configSnapshot).length > 0,
    ).map(module => createModuleTask(visitDocument, module)),
    createPlacementTask(visitDocument),
    ...configSnapshot.forms.map(form => createFormTask(visitDocument, form)),
  ];
}

/** Returns the first task that blocks check-out and submit, or undefined. */
export function findBlockingTask(visitDocument) {
  return listTasks(visitDocument).find(task => task.problem !== null);
}

/** Returns the first blocking task after `taskId`, wrapping around to the earlier ones, or undefined. */
export function findNextTask(visitDocument, taskId) {
  const tasks = listTasks(visitDocument);
  const index = tasks.findIndex(task => task.id === taskId);
  return [...tasks.slice(index + 1), ...tasks.slice(0, index)].find(
    task => task.problem !== null,
  );
}
