import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadVisitDocument } from './captureThunks';
import { selectVisitDocument } from './visitSelectors';

/**
 * Returns `{ visitDocument, hasFailed, retry }` for a visit that may be finished, whose document
 * is then read from the database. `visitId` may be undefined.
 */
export function useVisitDocument(visitId) {
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  const visitDocument = useSelector(state =>
    selectVisitDocument(state, visitId),
  );

  useEffect(() => {
    if (visitId !== undefined && !hasFailed) {
      dispatch(loadVisitDocument(visitId)).catch(error => {
        console.warn(`Reading the document of visit ${visitId} failed.`, error);
        setHasFailed(true);
      });
    }
  }, [dispatch, visitId, hasFailed]);

  return { visitDocument, hasFailed, retry: () => setHasFailed(false) };
}
