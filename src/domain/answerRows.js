/**
 * A visit's answers as rows: `{ id, title, details?, text?, value?, verdict?, overrideChip?, photoOwner? }`.
 * `details` is a caption, `text` is what the rep wrote, `verdict` and `overrideChip` are chips, and
 * `isHeading` marks a shelf category.
 */
import { indexBy } from './collections';
import {
  listCategories,
  listMustStockProducts,
  listPricedProducts,
} from './configSnapshot';
import { countMarkers, findOverriddenCount } from './facingMarkers';
import {
  formatAnswer,
  getAnswersWithPhotos,
  isBlankAnswer,
  listVisibleFields,
} from './formAnswers';
import {
  formatCount,
  formatMoney,
  formatNumber,
  formatPercent,
} from './formatting';
import { formatCategory, PLACEMENT_TYPE_LABELS } from './labels';
import { createOverrideChip, describeShare } from './markerOverlay';
import { listPlacementProducts } from './placements';
import { comparePrice } from './prices';
import { getCategoryShare } from './shelf';
import { findEntry, hasPhoto } from './visitDocument';

const createPass = label => ({ label, tone: 'success', icon: 'check' });
const createFailure = label => ({ label, tone: 'danger', icon: 'close' });

const UNANSWERED = { verdict: { label: 'No answer', tone: 'neutral' } };
const UNAVAILABLE = { verdict: { label: 'Not available', tone: 'neutral' } };

export const isProblemRow = row => row.verdict?.tone === 'danger';

/** Returns a row for each of `products`, with what `describeEntry(entry, product)` adds. */
function listProductRows(products, entries, describeEntry) {
  const entriesById = indexBy(entries, 'productId');
  return products.map(product => {
    const entry = entriesById.get(product.id);
    return {
      id: product.id,
      title: product.name,
      ...(entry ? describeEntry(entry, product) : UNANSWERED),
    };
  });
}

function getOverrideChip(visitDocument, category, productId) {
  const markedCount = findOverriddenCount(visitDocument, category, productId);
  return markedCount === null ? undefined : createOverrideChip(markedCount);
}

function createCategoryRow(visitDocument, category) {
  const share = getCategoryShare(visitDocument, category);
  const isMarked = countMarkers(visitDocument, category).totalCount > 0;
  return {
    id: `category ${category}`,
    isHeading: true,
    title: formatCategory(category),
    details: `${describeShare(share)}${isMarked ? ' · Counted on the photo' : ''}`,
    value: formatPercent(share.sharePct),
    overrideChip: getOverrideChip(visitDocument, category),
    photoOwner: { ownerType: 'shelf', ownerKey: category },
  };
}

function describeShelfEntry({ facings, available }, { isOwnBrand }) {
  return {
    details: isOwnBrand ? undefined : 'Competitor',
    value: facings === null ? undefined : formatCount(facings, 'facing'),
    verdict: available ? undefined : createFailure('Not available'),
  };
}

export function listShelfRows(visitDocument) {
  const { configSnapshot, shelfEntries } = visitDocument;
  return listCategories(configSnapshot).flatMap(category => [
    createCategoryRow(visitDocument, category),
    ...listProductRows(
      configSnapshot.products.filter(product => product.category === category),
      shelfEntries,
      describeShelfEntry,
    ).map(row => ({
      ...row,
      overrideChip: getOverrideChip(visitDocument, category, row.id),
    })),
  ]);
}

export function listStockRows({ configSnapshot, stockEntries }) {
  return listProductRows(
    listMustStockProducts(configSnapshot),
    stockEntries,
    ({ units }, { minStock }) => ({
      details: `Minimum ${formatNumber(minStock)}`,
      value: formatCount(units, 'unit'),
      verdict: units < minStock ? createFailure('Below minimum') : undefined,
    }),
  );
}

export function listPriceRows(visitDocument, currency) {
  const { configSnapshot, priceEntries, shelfEntries } = visitDocument;
  const shelfEntriesById = indexBy(shelfEntries, 'productId');
  const needsNoPrice = row =>
    row.value === undefined &&
    shelfEntriesById.get(row.id)?.available === false;
  return listProductRows(
    listPricedProducts(configSnapshot),
    priceEntries,
    ({ price }, product) => {
      const { differencePct, isInRange } = comparePrice(price, product);
      const suggestion = `Suggested ${formatMoney(product.suggestedPrice, currency)}`;
      return {
        details:
          differencePct === 0
            ? suggestion
            : `${suggestion} · ${formatPercent(differencePct, { isSigned: true })}`,
        value: formatMoney(price, currency),
        verdict: isInRange ? undefined : createFailure('Out of range'),
      };
    },
  ).map(row => (needsNoPrice(row) ? { ...row, ...UNAVAILABLE } : row));
}

export function listPlanogramRows(visitDocument) {
  const rows = visitDocument.configSnapshot.planogramItems.map(
    ({ id, text }) => {
      const answer = findEntry(visitDocument, 'planogramAnswers', id);
      const verdict = answer?.compliant
        ? createPass('Yes')
        : createFailure('No');
      return { id, title: text, ...(answer ? { verdict } : UNANSWERED) };
    },
  );
  const photoOwner = { ownerType: 'planogram' };
  return hasPhoto(visitDocument, photoOwner)
    ? [...rows, { id: 'photos', title: 'Photos', photoOwner }]
    : rows;
}

function getPopVerdict(answer) {
  if (answer?.present === false) {
    return createFailure('Missing');
  }
  if (answer === undefined || answer.correct === null) {
    return UNANSWERED.verdict;
  }
  return answer.correct ? createPass('In place') : createFailure('Misplaced');
}

export function listPopRows(visitDocument) {
  return visitDocument.configSnapshot.popMaterials.map(({ id, name }) => ({
    id,
    title: name,
    verdict: getPopVerdict(findEntry(visitDocument, 'popAnswers', id)),
    photoOwner: { ownerId: id },
  }));
}

export function listPlacementRows(visitDocument) {
  return visitDocument.placements.map(placement => ({
    id: placement.id,
    title: PLACEMENT_TYPE_LABELS[placement.type] ?? 'Placement',
    details: listPlacementProducts(visitDocument, placement)
      .map(product => product.name)
      .join(', '),
    value:
      placement.facings === null
        ? undefined
        : formatCount(placement.facings, 'facing'),
    photoOwner: { ownerId: placement.id },
  }));
}

export function listMissionRows(visitDocument) {
  return visitDocument.configSnapshot.missions.map(({ id, title, reason }) => {
    const answer = findEntry(visitDocument, 'missionAnswers', id);
    return {
      id,
      title,
      details: reason,
      text: answer?.note.trim(),
      verdict: answer?.done ? createPass('Done') : createFailure('Not done'),
      photoOwner: { ownerId: id },
    };
  });
}

function describeAnswer(type, answer) {
  if (type === 'photo') {
    return {};
  }
  const isText = type === 'text' || type === 'single_choice';
  return { [isText ? 'text' : 'value']: formatAnswer({ type }, answer) };
}

/** Returns the visible fields of `form`, under the labels of the version that the rep saw. */
export function listFormRows(visitDocument, form) {
  const answers = getAnswersWithPhotos(visitDocument, form);
  return listVisibleFields(form.fields, answers).map(({ id, label, type }) => ({
    id,
    title: label,
    photoOwner: { ownerId: form.id, ownerKey: id },
    ...(isBlankAnswer(answers[id])
      ? UNANSWERED
      : describeAnswer(type, answers[id])),
  }));
}
