import { useMemo } from 'react';
import { listWeekDates } from '../../domain/dates';
import { selectWeek } from '../../store/planSelectors';
import { useFocusedSelector } from '../../store/useFocusedSelector';

/** Returns `selectWeek` of the week around `date`. It is stable within a week. */
export function useWeek(date) {
  const [firstDate] = useMemo(() => listWeekDates(date), [date]);
  return useFocusedSelector(state => selectWeek(state, firstDate));
}
