import { countWhere, getIndex, sumValues } from './collections';
import { comparePrice } from './prices';

/** The six module scores, in display order. */
export const SCORE_KEYS = [
  'shareOfShelfPct',
  'availabilityPct',
  'stockCompliancePct',
  'planogramCompliancePct',
  'priceCompliancePct',
  'popCompliancePct',
];

export function calculatePercentage(numerator, denominator) {
  return denominator === 0 ? null : (100 * numerator) / denominator;
}

export function sumOwnFacings(products, shelfEntries, category) {
  const entries = getIndex(shelfEntries, 'productId');
  return sumValues(
    products
      .filter(product => product.isOwnBrand && product.category === category)
      .map(product => entries.get(product.id)?.facings ?? 0),
  );
}

function scoreShareOfShelf({ products, shelfEntries, shelfTotals }) {
  return calculatePercentage(
    sumValues(
      shelfTotals.map(({ category }) =>
        sumOwnFacings(products, shelfEntries, category),
      ),
    ),
    sumValues(shelfTotals.map(total => total.totalFacings)),
  );
}

function scoreAvailability({ products, shelfEntries }) {
  const availableCount = countWhere(shelfEntries, entry => entry.available);
  return calculatePercentage(availableCount, products.length);
}

export function scoreStock({ products, stockEntries }) {
  const entries = getIndex(stockEntries, 'productId');
  const mustStockProducts = products.filter(product => product.minStock > 0);
  const compliantCount = countWhere(
    mustStockProducts,
    product => (entries.get(product.id)?.units ?? 0) >= product.minStock,
  );
  return calculatePercentage(compliantCount, mustStockProducts.length);
}

function scorePlanogram({ planogramAnswers }) {
  const compliantCount = countWhere(planogramAnswers, item => item.compliant);
  return calculatePercentage(compliantCount, planogramAnswers.length);
}

// A keystroke replaces one entry, so the others are not compared again.
const verdictsByEntry = new WeakMap();

function isEntryInRange(entry, product) {
  if (verdictsByEntry.get(entry)?.product !== product) {
    const { isInRange } = comparePrice(entry.price, product);
    verdictsByEntry.set(entry, { product, isInRange });
  }
  return verdictsByEntry.get(entry).isInRange;
}

export function scorePrices({ products, priceEntries }) {
  const productsById = getIndex(products, 'id');
  const inRangeCount = countWhere(priceEntries, entry =>
    isEntryInRange(entry, productsById.get(entry.productId)),
  );
  return calculatePercentage(inRangeCount, priceEntries.length);
}

function scorePop({ popMaterialIds, popAnswers }) {
  const correctCount = countWhere(
    popAnswers,
    answer => answer.present && answer.correct,
  );
  return calculatePercentage(correctCount, popMaterialIds.length);
}

/** Scores an input of contracts/scoring-cases.json. A score that does not apply is null. */
export function calculateScores(input) {
  const scores = {
    shareOfShelfPct: scoreShareOfShelf(input),
    availabilityPct: scoreAvailability(input),
    stockCompliancePct: scoreStock(input),
    planogramCompliancePct: scorePlanogram(input),
    priceCompliancePct: scorePrices(input),
    popCompliancePct: scorePop(input),
  };
  const applicableScores = Object.values(scores).filter(
    score => score !== null,
  );
  const overallScorePct =
    applicableScores.length === 0
      ? null
      : sumValues(applicableScores) / applicableScores.length;
  return { ...scores, overallScorePct };
}

/** Counts the targets that apply to `scores`, and how many of them are met. */
export function countTargets(scores, scoreTargets) {
  const applicableKeys = SCORE_KEYS.filter(
    key => scores[key] !== null && scoreTargets[key] !== null,
  );
  return {
    applicableCount: applicableKeys.length,
    metCount: countWhere(
      applicableKeys,
      key => scores[key] >= scoreTargets[key],
    ),
  };
}

/** Scores a visit document, in the shape of the server's VisitScores. */
export function calculateVisitScores(visitDocument) {
  const { products, popMaterials, scoreTargets } = visitDocument.configSnapshot;
  const scores = calculateScores({
    ...visitDocument,
    products,
    popMaterialIds: popMaterials.map(material => material.id),
  });
  const { metCount, applicableCount } = countTargets(scores, scoreTargets);
  return {
    ...scores,
    scorecardCompliancePct: calculatePercentage(metCount, applicableCount),
  };
}
