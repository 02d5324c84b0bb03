/** The wording of "Mission results": what sales did after each rule's missions. */

import {
  formatCount,
  formatNumber,
  formatPercent,
  formatPointChange,
  formatSignedNumber,
  roundToTenth,
} from './formatting';
import { formatDateRange } from './periods';

export const OUTCOMES_TITLE = 'Mission results';
export const OUTCOMES_QUESTION = 'Did sales do better after a visit?';
export const OUTCOMES_ICON = 'chart-line';

export const OUTCOMES_CAVEAT = {
  title: 'An observed difference, not proof',
  message:
    'Missions that get done may differ from the rest, and sales also change for other reasons.',
};

export const METHOD_TITLE = 'How this is measured';
export const METHOD_NOTES = [
  {
    icon: 'calendar-range',
    title: 'The same periods for both sides',
    text: 'Units sold in the period that raised a mission are compared with the first whole period after reps usually visit.',
  },
  {
    icon: 'scale-balance',
    title: 'Sales often recover by themselves',
    text: 'Missions that weren’t done, deleted ones included, show by how much. The difference is what is left over.',
  },
  {
    icon: 'compare-horizontal',
    title: 'Like is compared with like',
    text: 'The biggest problems tend to get done first, so both sides are weighted to the same mix of big and small ones.',
  },
  {
    icon: 'arrow-expand-horizontal',
    title: 'The likely range allows for chance',
    text: 'When it includes 0, ordinary ups and downs in sales could explain the difference.',
  },
];

const GROUP_LABELS = { done: 'Done', notDone: 'Not done' };

const VERDICTS = {
  higher: {
    title: 'Sales did better when done',
    icon: 'trending-up',
    color: 'success',
  },
  lower: {
    title: 'Sales did worse when done',
    icon: 'trending-down',
    color: 'danger',
  },
  unclear: {
    title: 'No clear difference',
    icon: 'approximately-equal',
    color: 'textSecondary',
  },
};
const NO_VERDICT = {
  title: 'Too few missions to compare',
  icon: 'timer-sand',
  color: 'textSecondary',
};

const formatUnitChange = change =>
  `${formatSignedNumber(change)} ${Math.abs(roundToTenth(change)) === 1 ? 'unit' : 'units'}`;

const UNIT_FORMATS = {
  percent: {
    formatChange: change => formatPercent(change, { isSigned: true }),
    formatDifference: formatPointChange,
  },
  weekly_units: {
    formatChange: formatUnitChange,
    formatDifference: change => `${formatUnitChange(change)} a week`,
  },
};

/** Returns the `icon`, `title` and `message` of a report without missions. */
export function describeNoOutcomes(isFiltered) {
  return {
    icon: OUTCOMES_ICON,
    title: isFiltered ? 'No missions in this selection' : 'No results yet',
    message: isFiltered
      ? 'Choose another store or group.'
      : 'Import sales files and assign their missions. Later files then show what happened to sales.',
  };
}

/** Words the periods that raised the report's missions, or returns null without any. */
export function describeRaisingPeriods({ firstPeriodEnd, lastPeriodEnd }) {
  return firstPeriodEnd === null
    ? null
    : `Missions raised ${formatDateRange({ from: firstPeriodEnd, to: lastPeriodEnd })}`;
}

/** Returns the positions of 0 and of the estimate, as percentages of an axis that holds them all. */
export function computeRangePositions({ difference, lowerBound, upperBound }) {
  const start = Math.min(lowerBound, 0);
  const length = Math.max(upperBound, 0) - start;
  const getPosition = value =>
    length === 0 ? 50 : 10 + (80 * (value - start)) / length;
  return {
    zero: getPosition(0),
    lower: getPosition(lowerBound),
    difference: getPosition(difference),
    upper: getPosition(upperBound),
  };
}

function describeDifference(estimate) {
  const { formatDifference } = UNIT_FORMATS[estimate.unit];
  return {
    text: formatDifference(estimate.difference),
    range: `Likely between ${formatSignedNumber(estimate.lowerBound)} and ${formatDifference(estimate.upperBound)}`,
    positions: computeRangePositions(estimate),
  };
}

function describeGroup(outcome, key, minimumCount) {
  const { comparedCount } = outcome[key];
  const label = GROUP_LABELS[key];
  const countText = formatCount(comparedCount, 'mission');
  if (outcome.estimate === null) {
    const missingCount = minimumCount - comparedCount;
    return {
      label,
      figure: countText,
      progressPct: Math.min(100, (100 * comparedCount) / minimumCount),
      detail: missingCount > 0 ? `${missingCount} more needed` : 'Enough',
    };
  }
  const { unit, [key]: sales } = outcome.estimate;
  const [before, after] = [sales.weeklyUnitsBefore, sales.weeklyUnitsAfter].map(
    units => formatNumber(roundToTenth(units)),
  );
  return {
    label,
    countText,
    figure: UNIT_FORMATS[unit].formatChange(sales.change),
    detail: `From ${before} to ${after} units a week, on average`,
  };
}

function listNotes({ done, notDone, lateCount, estimate }) {
  const describeCounts = (name, text) =>
    done[name] + notDone[name] > 0 &&
    `${text}: ${formatNumber(done[name])} done, ${formatNumber(notDone[name])} not done.`;
  return [
    estimate?.unit === 'weekly_units' &&
      'Shown in units, because these products had sold too little for a percentage.',
    lateCount > 0 &&
      `“Not done” includes ${formatCount(lateCount, 'mission')} done only after the compared period began.`,
    describeCounts('waitingCount', 'Waiting for later sales or a visit'),
    describeCounts('excludedCount', 'Left out for lack of comparable sales'),
    describeCounts('unmatchedCount', 'No similar mission to compare with'),
  ].filter(Boolean);
}

/** Returns the texts of one rule's card. `difference` is null when there is no estimate. */
export function describeOutcome(outcome, minimumCount) {
  const { estimate } = outcome;
  return {
    verdict: estimate ? VERDICTS[estimate.verdict] : NO_VERDICT,
    requirement: estimate
      ? null
      : `An estimate needs ${minimumCount} missions on each side.`,
    difference: estimate && describeDifference(estimate),
    groups: Object.keys(GROUP_LABELS).map(key =>
      describeGroup(outcome, key, minimumCount),
    ),
    notes: listNotes(outcome),
  };
}
