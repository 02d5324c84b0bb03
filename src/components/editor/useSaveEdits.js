import { useDispatch } from 'react-redux';
import { saveRecordEdits } from '../../store/recordThunks';
import { showToast } from '../overlays/ToastHost';
import { showSaveFailure } from '../sync/showSaveFailure';

/** Returns `saveEdits(edits, toastTitle?)`, which reports its result and resolves to true on success. */
export function useSaveEdits() {
  const dispatch = useDispatch();
  return async (edits, toastTitle) => {
    try {
      await dispatch(saveRecordEdits(edits));
    } catch (error) {
      showSaveFailure(error);
      return false;
    }
    if (toastTitle) {
      showToast({ title: toastTitle });
    }
    return true;
  };
}
