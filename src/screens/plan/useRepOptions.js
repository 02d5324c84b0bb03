import { useMemo } from 'react';
import { sumValues } from '../../domain/collections';
import {
  formatCount,
  formatNumber,
  formatShortDate,
} from '../../domain/formatting';
import { useWeek } from './useWeek';

/** Returns `reps` as select options that show each one's load on `date` and in its week. */
export function useRepOptions(reps, date) {
  const { weekDates, loads } = useWeek(date);
  return useMemo(() => {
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
  }, [reps, date, weekDates, loads]);
}
