import { countWhere, sumValues } from './collections';
import { isVisitDone, isVisitEditable } from './visitStatus';

const SECTION_KEYS = [
  'current',
  'unfinished',
  'upcoming',
  'done',
  'skipped',
  'missed',
];

/** Returns the key of the route section that lists `visit`, or null when none does. */
function getSectionKey(visit, today) {
  if (isVisitEditable(visit)) {
    return visit.date === today ? 'current' : 'unfinished';
  }
  if (visit.date !== today) {
    return visit.status === 'planned' && visit.date < today ? 'missed' : null;
  }
  if (visit.status === 'planned') {
    return 'upcoming';
  }
  return isVisitDone(visit) ? 'done' : 'skipped';
}

/** Returns the route's non-empty sections, `{ key, visits }`, which keep the order of `visits`. */
export function listRouteSections(visits, today) {
  return SECTION_KEYS.map(key => ({
    key,
    visits: visits.filter(visit => getSectionKey(visit, today) === key),
  })).filter(section => section.visits.length > 0);
}

/** Counts the visits dated `today`, unplanned ones apart. A skipped visit is planned and not done. */
export function countRouteProgress(visits, today) {
  const todayVisits = visits.filter(visit => visit.date === today);
  const plannedVisits = todayVisits.filter(visit => !visit.isUnplanned);
  return {
    visitCount: plannedVisits.length,
    doneCount: countWhere(plannedVisits, isVisitDone),
    unplannedCount: todayVisits.length - plannedVisits.length,
    missionCount: sumValues(todayVisits.map(visit => visit.missions.length)),
  };
}
