import { useMemo } from 'react';
import { listWeekDates } from '../../domain/dates';
import { countRepLoads } from '../../domain/planning';
import { selectVisitsByDate } from '../../store/planSelectors';
import { useFocusedSelector } from '../../store/useFocusedSelector';

/** Returns the `weekDates` around `date`, the reps' `loads` on them, and `visitsByDate`. It is stable within a week. */
export function useWeek(date) {
  const visitsByDate = useFocusedSelector(selectVisitsByDate);
  const [firstDate] = listWeekDates(date);
  return useMemo(() => {
    const weekDates = listWeekDates(firstDate);
    return {
      visitsByDate,
      weekDates,
      loads: countRepLoads(visitsByDate, weekDates),
    };
  }, [visitsByDate, firstDate]);
}
