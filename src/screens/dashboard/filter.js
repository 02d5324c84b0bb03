import { useSelector } from 'react-redux';
import { usePeriodRange } from '../../components/reports';
import { DEFAULT_PERIOD, formatPeriod } from '../../domain/periods';
import { selectRecord } from '../../store/recordSelectors';

export const DEFAULT_FILTER = {
  period: DEFAULT_PERIOD,
  storeId: null,
  groupId: null,
  repId: null,
};

function selectSubjectName(state, { storeId, groupId, repId }) {
  return [
    selectRecord(state, 'stores', storeId)?.name,
    selectRecord(state, 'storeGroups', groupId)?.name,
    selectRecord(state, 'users', repId)?.displayName,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the request `params` of `filter`, the names of its records, and its `description`. */
export function useResolvedFilter(filter) {
  const { period, ...recordIds } = filter;
  const range = usePeriodRange(period);
  const subjectName = useSelector(state => selectSubjectName(state, recordIds));
  return {
    params: { ...range, ...recordIds },
    subjectName,
    description: [formatPeriod(period), subjectName]
      .filter(Boolean)
      .join(' · '),
  };
}
