import { resolvePeriod } from '../../domain/periods';
import { useOrganizationToday } from './useOrganizationToday';

/** Returns the `{ from, to }` of `period` in the organization's time zone. */
export function usePeriodRange(period) {
  return resolvePeriod(period, useOrganizationToday());
}
