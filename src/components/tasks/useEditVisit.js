import { useDispatch } from 'react-redux';
import { editVisit } from '../../store/captureThunks';
import { showSaveFailure } from '../sync/showSaveFailure';
import { useVisitId } from './VisitContext';

/** Returns `applyEdit(edit, ...args)`, which saves `edit(visitDocument, ...args)` to the open visit. */
export function useEditVisit() {
  const dispatch = useDispatch();
  const visitId = useVisitId();
  return (edit, ...args) => {
    dispatch(
      editVisit(visitId, visitDocument => edit(visitDocument, ...args)),
    ).catch(showSaveFailure);
  };
}
