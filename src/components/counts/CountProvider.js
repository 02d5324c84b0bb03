import { useEffect, useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import {
  numberEntryClosed,
  selectRefusals,
} from '../../store/numberEntrySlice';
import { useVisitDocument } from '../../store/useVisitDocument';
import { selectPreviousVisit } from '../../store/visitSelectors';
import { showToast } from '../overlays/ToastHost';
import { useLeaveWhenLocked } from '../visits/useLeaveWhenLocked';
import { VisitContext } from './CountContext';

// The rep can leave while an error is pending, or out of view.
function closeNumberEntry(store) {
  const labels = selectRefusals(store.getState()).map(({ label }) => label);
  if (labels.length > 0) {
    showToast({
      tone: 'warning',
      title: 'Not saved',
      message: labels.join(', '),
    });
  }
  store.dispatch(numberEntryClosed());
}

/** Gives a count screen its visit and the last visit's answers, and leaves once the visit is locked. */
export function CountProvider({ visitId, children }) {
  const store = useStore();
  const isLocked = useLeaveWhenLocked(visitId);
  const previousVisitId = useSelector(
    state => selectPreviousVisit(state, visitId)?.id,
  );
  const { visitDocument: previousDocument } = useVisitDocument(previousVisitId);
  const context = useMemo(
    () => ({ visitId, previousDocument }),
    [visitId, previousDocument],
  );

  useEffect(() => () => closeNumberEntry(store), [store]);

  return !isLocked && <VisitContext value={context}>{children}</VisitContext>;
}
