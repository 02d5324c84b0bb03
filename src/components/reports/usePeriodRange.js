import { useSelector } from 'react-redux';
import { resolvePeriod } from '../../domain/periods';
import { selectToday } from '../../store/deviceSlice';

/** Returns the `{ from, to }` of `period` in the organization's time zone. */
export function usePeriodRange(period) {
  return resolvePeriod(period, useSelector(selectToday));
}
