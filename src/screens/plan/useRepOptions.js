import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { sumValues } from '../../domain/collections';
import { listWeekDates } from '../../domain/dates';
import {
  formatCount,
  formatNumber,
  formatShortDate,
} from '../../domain/formatting';
import { countRepLoads } from '../../domain/planning';
import { selectVisitsByDate } from '../../store/planSelectors';

/** Returns `reps` as select options that show each one's load on `date` and in its week. */
export function useRepOptions(reps, date) {
  const visitsByDate = useSelector(selectVisitsByDate);
  return useMemo(() => {
    const weekDates = listWeekDates(date);
    const loads = countRepLoads(visitsByDate, weekDates);
    const dateText = formatShortDate(date);
    return reps.map(rep => {
      const counts = loads.get(rep.id) ?? [];
      const dayCount = counts[weekDates.indexOf(date)] ?? 0;
      return {
        value: rep.id,
        label: rep.displayName,
        description: `${formatCount(dayCount, 'visit')} on ${dateText} · ${formatNumber(sumValues(counts))} that week`,
      };
    });
  }, [reps, date, visitsByDate]);
}
