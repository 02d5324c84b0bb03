import { useSelector } from 'react-redux';
import { VISIT_STATUS_LABELS } from '../../domain/labels';
import { getDisplayStatus } from '../../domain/visitStatus';
import { selectToday } from '../../store/deviceSlice';
import { Chip } from '../display/Chip';

/** The status of `visit`, which needs `status`, `date` and `rejectionNote`. */
export function VisitStatusChip({ visit }) {
  const today = useSelector(selectToday);
  return <Chip {...VISIT_STATUS_LABELS[getDisplayStatus(visit, today)]} />;
}
