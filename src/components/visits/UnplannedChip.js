import { VISIT_STATUS_LABELS } from '../../domain/labels';
import { Chip } from '../display/Chip';

/** Marks `visit` if its rep started it without a plan. */
export function UnplannedChip({ visit }) {
  return visit.isUnplanned ? <Chip {...VISIT_STATUS_LABELS.unplanned} /> : null;
}
