// A plan is `{ repId, storeIds, date, intervalWeeks, endDate }`. An `intervalWeeks` of 0 does not
// repeat. `visitsByDate` maps each calendar date to the visits on it that are not deleted.
import { countWhere, groupBy, sumValues } from './collections';
import { addCalendarDays, countDaysBetween } from './dates';
import { formatCount, formatNumber } from './formatting';
import { getDisplayStatus, isVisitDone } from './visitStatus';

export const MAXIMUM_PLAN_VISIT_COUNT = 6000;
const MAXIMUM_REPEAT_DAY_COUNT = 366;
/** A first pull omits the finished visits that are older than this. */
export const HISTORY_DAY_COUNT = 30;

export const isActiveRep = user => user.role === 'rep' && user.active;

/** Only a planned visit, which may be a missed one, can be moved, reassigned or deleted. */
export const isVisitPlanned = visit => visit.status === 'planned';

/** Returns the visits on `date`, of all reps or of the one with `repId`. */
export function listDayVisits(visitsByDate, date, repId) {
  const visits = visitsByDate.get(date) ?? [];
  return repId ? visits.filter(visit => visit.repId === repId) : visits;
}

const omitUnplanned = visits => visits.filter(visit => !visit.isUnplanned);

/** Only `unplannedCount` includes unplanned visits. */
export function summarizeVisits(allVisits, today) {
  const visits = omitUnplanned(allVisits);
  const countStatus = status =>
    countWhere(visits, visit => getDisplayStatus(visit, today) === status);
  return {
    visitCount: visits.length,
    doneCount: countWhere(visits, isVisitDone),
    missedCount: countStatus('missed'),
    skippedCount: countStatus('skipped'),
    unplannedCount: allVisits.length - visits.length,
  };
}

/** Returns a Map from the id of each rep with planned visits on `dates` to their count on each date. */
export function countRepLoads(visitsByDate, dates) {
  const loads = new Map();
  dates.forEach((date, dateIndex) => {
    const visitsByRepId = groupBy(
      omitUnplanned(listDayVisits(visitsByDate, date)),
      'repId',
    );
    for (const [repId, visits] of visitsByRepId) {
      const counts = loads.get(repId) ?? dates.map(() => 0);
      counts[dateIndex] = visits.length;
      loads.set(repId, counts);
    }
  });
  return loads;
}

/** Words the planned visits: "5 visits", or beside unplanned ones "5 planned". Null for none. */
export function describePlannedCount({ visitCount, unplannedCount }) {
  if (visitCount === 0) {
    return null;
  }
  return unplannedCount > 0
    ? `${formatNumber(visitCount)} planned`
    : formatCount(visitCount, 'visit');
}

export function countMissions(visits) {
  return sumValues(visits.map(visit => visit.missions.length));
}

/** Returns why a visit cannot be planned on `date`, or null. */
export function getDateError(date, today) {
  return date < today ? 'Choose today or a later date.' : null;
}

/** Returns why a visit cannot be planned for `repId`, or null. */
export function getRepError(repId, activeReps) {
  if (repId === null) {
    return 'Choose a rep.';
  }
  return activeReps.some(rep => rep.id === repId)
    ? null
    : 'The person you chose is no longer an active rep. Choose another.';
}

function getEndDateError({ date, intervalWeeks, endDate }) {
  if (intervalWeeks === 0) {
    return null;
  }
  if (endDate === null) {
    return 'Choose when the visits end.';
  }
  const dayCount = countDaysBetween(date, endDate);
  if (dayCount < 0) {
    return 'Choose an end date on or after the first visit.';
  }
  return dayCount > MAXIMUM_REPEAT_DAY_COUNT
    ? 'Choose an end date within a year of the first visit.'
    : null;
}

/** Returns the dates of `plan`, `endDate` included, or none while its end date is invalid. */
export function listPlanDates(plan) {
  const { date, intervalWeeks, endDate } = plan;
  if (getEndDateError(plan)) {
    return [];
  }
  if (intervalWeeks === 0) {
    return [date];
  }
  const intervalDays = intervalWeeks * 7;
  const repeatCount = Math.floor(
    countDaysBetween(date, endDate) / intervalDays,
  );
  return Array.from({ length: repeatCount + 1 }, (_, index) =>
    addCalendarDays(date, index * intervalDays),
  );
}

/** Returns why `plan` makes too many visits, or null. */
export function getLimitError(plan) {
  const visitCount = plan.storeIds.length * listPlanDates(plan).length;
  return visitCount > MAXIMUM_PLAN_VISIT_COUNT
    ? `That makes ${formatNumber(visitCount)} visits, and the limit is ${formatNumber(MAXIMUM_PLAN_VISIT_COUNT)} at a time. Choose fewer stores or an earlier end date.`
    : null;
}

/** Returns a message or null for each field of `plan`. */
export function findPlanErrors(plan, today, activeReps) {
  return {
    repId: getRepError(plan.repId, activeReps),
    storeIds: plan.storeIds.length === 0 ? 'Choose at least one store.' : null,
    date: getDateError(plan.date, today),
    endDate: getEndDateError(plan),
  };
}

/**
 * Returns the `{ storeId, repId, date }` of each visit of `plan`. One whose store already has a
 * visit on that date also has that visit as `existingVisit`.
 */
export function expandPlan(plan, visitsByDate) {
  const { repId, storeIds } = plan;
  return listPlanDates(plan).flatMap(date => {
    const visitsByStoreId = groupBy(
      listDayVisits(visitsByDate, date),
      'storeId',
    );
    return storeIds.map(storeId => ({
      storeId,
      repId,
      date,
      existingVisit: visitsByStoreId.get(storeId)?.[0],
    }));
  });
}

/** Returns the visits on `date` that `visits` would duplicate by moving there from another date. */
export function findMoveDuplicates(visits, date, visitsByDate) {
  const storeIds = new Set(
    visits.filter(visit => visit.date !== date).map(visit => visit.storeId),
  );
  return listDayVisits(visitsByDate, date).filter(visit =>
    storeIds.has(visit.storeId),
  );
}
