import { useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';
import { showToast } from '../../components';
import { formatCount } from '../../domain/formatting';
import { isPhotoItem, isVisitItem } from '../../domain/queue';
import { selectFailedItems } from '../../store/syncSlice';
import { describeQueueItem } from './describeQueueItem';

/** Shows a toast when the server refuses an edit while the caller is mounted. */
export function useRefusedEditToast() {
  const store = useStore();
  const failedItems = useSelector(selectFailedItems);
  const previousItemsRef = useRef(failedItems);

  useEffect(() => {
    const previousIds = new Set(previousItemsRef.current.map(item => item.id));
    previousItemsRef.current = failedItems;
    const refusedEdits = failedItems.filter(
      item =>
        !previousIds.has(item.id) && !isPhotoItem(item) && !isVisitItem(item),
    );
    const [firstEdit] = refusedEdits;
    if (firstEdit) {
      showToast({
        tone: 'danger',
        title:
          refusedEdits.length === 1
            ? `Not saved · ${describeQueueItem(store.getState(), firstEdit)}`
            : `${formatCount(refusedEdits.length, 'change')} weren’t saved`,
        message: `${firstEdit.lastError} What you entered is kept in Settings.`,
      });
    }
  }, [failedItems, store]);
}
