import { calculatePercentage, SCORE_KEYS } from './scoring';
import { normalizeText } from './search';

const MAXIMUM_SLUG_LENGTH = 40;

/** Returns the change in points, or null unless both periods have the figure. */
export function calculatePointChange(currentPct, previousPct) {
  return currentPct === null || previousPct === null
    ? null
    : currentPct - previousPct;
}

export function calculateDonePct({ doneCount, plannedCount }) {
  return calculatePercentage(doneCount, plannedCount);
}

export function isBelowTarget(score, target = null) {
  return score !== null && target !== null && score < target;
}

/** Returns the keys of the scores that are below their target, the largest shortfall first. */
export function listMissedTargets(scores, targets) {
  const getShortfall = key => targets[key] - scores[key];
  return SCORE_KEYS.filter(key =>
    isBelowTarget(scores[key], targets[key]),
  ).sort((a, b) => getShortfall(b) - getShortfall(a));
}

/** A store needs attention when it misses a target or has a flagged visit. */
export function needsAttention({ scores, flaggedCount }, targets) {
  return flaggedCount > 0 || listMissedTargets(scores, targets).length > 0;
}

/** Returns a chart point for each day or week of `trend` that has the score `scoreKey`. */
export function listTrendPoints(trend, scoreKey) {
  return trend
    .map(({ startDate, scores }) => ({
      date: startDate,
      value: scores[scoreKey],
    }))
    .filter(point => point.value !== null);
}

/** Returns a file name of ASCII letters, digits and hyphens, whatever `subjectName` holds. */
export function createExportFileName({ from, to }, subjectName) {
  const slug = normalizeText(subjectName)
    .slice(0, MAXIMUM_SLUG_LENGTH)
    .match(/[a-z0-9]+/g)
    ?.join('-');
  return `aislemark-${slug ?? 'visits'}-${from}-to-${to}.csv`;
}
