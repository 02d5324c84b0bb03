import { countWhere, indexBy } from './collections';
import { listMustStockProducts } from './configSnapshot';
import { formatCount, formatPercent } from './formatting';
import { comparePrice } from './prices';
import { calculateVisitScores } from './scoring';
import { findEntry } from './visitDocument';

function describeShelf(visitDocument) {
  const { shareOfShelfPct, availabilityPct } =
    calculateVisitScores(visitDocument);
  return `${formatPercent(shareOfShelfPct)} share · ${formatPercent(availabilityPct)} available`;
}

function describeStock({ configSnapshot, stockEntries }) {
  const products = listMustStockProducts(configSnapshot);
  const entries = indexBy(stockEntries, 'productId');
  const lowCount = countWhere(
    products,
    product => entries.get(product.id).units < product.minStock,
  );
  return lowCount === 0
    ? 'Nothing below minimum'
    : `${lowCount} of ${products.length} below minimum`;
}

function describePlanogram({ planogramAnswers }) {
  const compliantCount = countWhere(planogramAnswers, item => item.compliant);
  return `${compliantCount} of ${planogramAnswers.length} compliant`;
}

function describePrices({ configSnapshot, priceEntries }) {
  if (priceEntries.length === 0) {
    return 'No available product needs a price';
  }
  const products = indexBy(configSnapshot.products, 'id');
  const outOfRangeCount = countWhere(
    priceEntries,
    entry =>
      !comparePrice(entry.price, products.get(entry.productId)).isInRange,
  );
  return outOfRangeCount === 0
    ? 'All prices in range'
    : `${outOfRangeCount} of ${priceEntries.length} out of range`;
}

function describePop({ popAnswers }) {
  const correctCount = countWhere(popAnswers, answer => answer.correct);
  return `${correctCount} of ${popAnswers.length} placed correctly`;
}

function getMissionReason({ configSnapshot }, missionId) {
  return configSnapshot.missions.find(({ id }) => id === missionId).reason;
}

function describeMission(visitDocument, missionId) {
  return findEntry(visitDocument, 'missionAnswers', missionId).done
    ? getMissionReason(visitDocument, missionId)
    : 'Not done, with a note';
}

const RESULT_DESCRIBERS = {
  mission: describeMission,
  shelf: describeShelf,
  stock: describeStock,
  planogram: describePlanogram,
  price: describePrices,
  pop: describePop,
  placement: ({ placements }) => formatCount(placements.length, 'placement'),
  form: () => 'Answered',
};

/** An optional task that was never started is not done, although it blocks nothing. */
export function isTaskDone({ isRequired, isStarted, problem }) {
  return problem === null && (isRequired || isStarted);
}

/** Returns the line under the title of a `listTasks` task: its result, or what is left. */
export function describeTask(visitDocument, task) {
  if (isTaskDone(task)) {
    return RESULT_DESCRIBERS[task.type](visitDocument, task.id);
  }
  if (task.type === 'mission' && !task.isStarted) {
    return getMissionReason(visitDocument, task.id);
  }
  return task.problem ?? 'Optional';
}

export function countRequiredTasks(tasks) {
  const requiredTasks = tasks.filter(task => task.isRequired);
  return {
    requiredCount: requiredTasks.length,
    doneCount: countWhere(requiredTasks, isTaskDone),
  };
}
