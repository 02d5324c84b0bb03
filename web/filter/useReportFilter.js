import { z } from 'zod';
import { isCalendarDate } from '../../src/domain/dates';
import {
  DEFAULT_PERIOD,
  getDateRangeError,
  PERIOD_PRESETS,
  resolvePeriod,
} from '../../src/domain/periods';
import { useUrlParams } from '../components/useUrlParams';
import { useSession } from '../session/SessionContext';

const FILTER_PARAM_NAMES = [
  'period',
  'from',
  'to',
  'storeId',
  'groupId',
  'repId',
];

const zId = z.uuid();
const parseId = text => zId.safeParse(text).data;

function parsePeriod({ period, from, to }) {
  if ([from, to].every(isCalendarDate) && !getDateRangeError({ from, to })) {
    return { from, to };
  }
  return Object.hasOwn(PERIOD_PRESETS, period)
    ? { preset: period }
    : DEFAULT_PERIOD;
}

/**
 * Reads the report filter from the URL, ignoring invalid values. `filter` is a report's
 * `{ from, to, storeId, groupId, repId }`, and `getFilteredPath(path, params)` links with it.
 */
export function useReportFilter() {
  const [params, updateFilter] = useUrlParams();
  const { today } = useSession();
  const period = parsePeriod(params);

  return {
    period,
    filter: {
      ...resolvePeriod(period, today),
      storeId: parseId(params.storeId),
      groupId: parseId(params.groupId),
      repId: parseId(params.repId),
    },
    updateFilter,
    getFilteredPath(path, extraParams) {
      const filterParams = Object.fromEntries(
        FILTER_PARAM_NAMES.map(name => [name, params[name]]),
      );
      const entries = Object.entries({ ...filterParams, ...extraParams });
      const search = new URLSearchParams(entries.filter(([, value]) => value));
      return search.size > 0 ? `${path}?${search}` : path;
    },
  };
}
