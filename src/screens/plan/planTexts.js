import { formatCount, formatNumber } from '../../domain/formatting';
import { countMissions, describePlannedCount } from '../../domain/planning';

/** Words a result of `summarizeVisits`: "14 visits · 3 done · 2 missed". */
export function describeSummary(summary) {
  const { visitCount, doneCount, missedCount, skippedCount, unplannedCount } =
    summary;
  return [
    visitCount + unplannedCount === 0 && 'No visits',
    describePlannedCount(summary),
    doneCount > 0 && `${formatNumber(doneCount)} done`,
    missedCount > 0 && `${formatNumber(missedCount)} missed`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
    unplannedCount > 0 && `${formatNumber(unplannedCount)} unplanned`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns "visit" for one of `visits`, and "5 visits" for more. */
export function nameVisits(visits) {
  return visits.length === 1 ? 'visit' : formatCount(visits.length, 'visit');
}

/** Says what deleting or reassigning `visits` does to their missions, or returns null. */
export function describeMissionReturn(visits) {
  const missionCount = countMissions(visits);
  const owner = visits.length === 1 ? 'Its' : 'Their';
  return missionCount === 0
    ? null
    : `${owner} ${formatCount(missionCount, 'mission returns', 'missions return')} to Accepted.`;
}
