import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useVisitDocument } from '../../store/useVisitDocument';
import { selectPreviousVisit } from '../../store/visitSelectors';
import { useLeaveWhenLocked } from '../visits/useLeaveWhenLocked';
import { VisitContext } from './VisitContext';

/** Gives a task's screen its visit and the last visit's answers, and leaves once the visit is locked. */
export function TaskProvider({ visitId, children }) {
  const isLocked = useLeaveWhenLocked(visitId);
  const previousVisitId = useSelector(
    state => selectPreviousVisit(state, visitId)?.id,
  );
  const { visitDocument: previousDocument } = useVisitDocument(previousVisitId);
  const context = useMemo(
    () => ({ visitId, previousDocument }),
    [visitId, previousDocument],
  );

  return !isLocked && <VisitContext value={context}>{children}</VisitContext>;
}
