import { groupBy, sortByText } from '../../domain/collections';
import { isActiveRep } from '../../domain/planning';

/**
 * Returns the list rows of a day's `visits`: each of `reps` with visits, followed by those visits
 * by store name, and then the active reps without any.
 */
export function buildDayRows({ visits, reps, storesById }) {
  if (visits.length === 0) {
    return [];
  }
  const visitsByRepId = groupBy(visits, 'repId');

  function buildRepRows(rep) {
    const repVisits = visitsByRepId.get(rep.id) ?? [];
    const visitRows = repVisits.map(visit => ({
      type: 'visit',
      key: visit.id,
      visit,
      storeName: storesById.get(visit.storeId)?.name ?? 'Unknown store',
      store: storesById.get(visit.storeId),
    }));
    return [
      { type: 'rep', key: rep.id, rep, visits: repVisits },
      ...sortByText(visitRows, 'storeName'),
    ];
  }

  const hasVisits = rep => visitsByRepId.has(rep.id);
  return [
    ...reps.filter(hasVisits),
    ...reps.filter(rep => isActiveRep(rep) && !hasVisits(rep)),
  ].flatMap(buildRepRows);
}
