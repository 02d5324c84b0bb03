import { formatPercent, formatPointChange } from './formatting';
import { SCORE_LABELS } from './labels';
import { formatDateRange } from './periods';
import { calculatePercentage, SCORE_KEYS } from './scoring';
import { normalizeText } from './search';

const MAXIMUM_SLUG_LENGTH = 40;
// Absorbs the floating-point error of a mean that equals its target.
const MEAN_TOLERANCE = 1e-9;

export const TREND_INTERVAL_LABELS = { day: 'By visit day', week: 'By week' };
const DEFINITIONS = {
  overallScorePct: 'Overall is the mean of a visit’s scores.',
  scorecardCompliancePct:
    'Scorecard compliance is the share of its targets that a visit meets.',
};

/** Returns the change in points, or null unless both periods have the figure. */
export function calculatePointChange(currentPct, previousPct) {
  return currentPct === null || previousPct === null
    ? null
    : currentPct - previousPct;
}

/** Counts the visits behind a summary's scores: the done ones, planned or not. */
export function countDoneVisits({ doneCount, unplannedCount }) {
  return doneCount + unplannedCount;
}

export function calculateDonePct({ doneCount, plannedCount }) {
  return calculatePercentage(doneCount, plannedCount);
}

export function isBelowTarget(score, target = null) {
  return score !== null && target !== null && score < target - MEAN_TOLERANCE;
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

/** Returns the mean of the score `scoreKey` in a KPI `report`, with its change and a description. */
export function summarizeKpi(report, scoreKey) {
  const { label } = SCORE_LABELS[scoreKey];
  const score = report.current.scores[scoreKey];
  const change = calculatePointChange(score, report.previous.scores[scoreKey]);
  const isMissed = isBelowTarget(score, report.targets[scoreKey]);
  const descriptions = [
    `${label}: ${formatPercent(score)}`,
    change !== null && formatPointChange(change),
    isMissed && 'below target',
  ];
  return {
    score,
    change,
    isMissed,
    description: descriptions.filter(Boolean).join(', '),
  };
}

/** Returns the note under the trend of the score `scoreKey` in a KPI report. */
export function describeTrend({ targets, current, previous }, scoreKey) {
  const previousScore = previous.scores[scoreKey];
  const previousRange = formatDateRange({
    from: previous.startDate,
    to: previous.endDate,
  });
  const notes = [
    DEFINITIONS[scoreKey],
    isBelowTarget(current.scores[scoreKey], targets[scoreKey]) &&
      `Below the ${formatPercent(targets[scoreKey])} target.`,
    previousScore === null
      ? `No score to compare with in ${previousRange}.`
      : `Compared with ${formatPercent(previousScore)} in ${previousRange}.`,
  ];
  return notes.filter(Boolean).join(' ');
}

/** Returns the round, ascending ticks of a chart axis that spans the percentages `values`. */
export function listPercentTicks(values) {
  const minimum = values.length > 0 ? Math.min(...values) - 2 : 0;
  const maximum = values.length > 0 ? Math.max(...values) + 2 : 100;
  const step =
    [5, 10, 20].find(candidate => maximum - minimum <= candidate * 3) ?? 25;
  const start = Math.max(0, Math.floor(minimum / step) * step);
  const end = Math.min(100, Math.ceil(maximum / step) * step);
  return Array.from(
    { length: (end - start) / step + 1 },
    (_, index) => start + index * step,
  );
}

/** Returns a file name of ASCII letters, digits and hyphens, whatever `subjectName` holds. */
export function createExportFileName(
  { from, to },
  subjectName,
  extension = 'csv',
) {
  const slug = normalizeText(subjectName)
    .slice(0, MAXIMUM_SLUG_LENGTH)
    .match(/[a-z0-9]+/g)
    ?.join('-');
  return `aislemark-${slug ?? 'visits'}-${from}-to-${to}.${extension}`;
}
