import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createUnsavedVisit } from '../../domain/unplannedVisits';
import { selectToday } from '../../store/deviceSlice';
import { selectUser } from '../../store/sessionSlice';

/** Returns the unplanned visit that a check-in would create, or undefined without `storeId`. */
export function useUnsavedVisit(id, storeId) {
  const repId = useSelector(state => selectUser(state).id);
  const date = useSelector(selectToday);
  return useMemo(
    () => storeId && createUnsavedVisit({ id, storeId, repId, date }),
    [id, storeId, repId, date],
  );
}
