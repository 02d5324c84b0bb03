import { useEffect } from 'react';
import { useStore } from 'react-redux';
import {
  numberEntryClosed,
  selectRefusals,
} from '../../store/numberEntrySlice';
import { showToast } from '../overlays/ToastHost';

/** On unmount, names the fields whose value was refused, since their errors may be pending or out of view. */
export function useRefusalNotice() {
  const store = useStore();
  useEffect(
    () => () => {
      const labels = selectRefusals(store.getState()).map(({ label }) => label);
      if (labels.length > 0) {
        showToast({
          tone: 'warning',
          title: 'Not saved',
          message: labels.join(', '),
        });
      }
      store.dispatch(numberEntryClosed());
    },
    [store],
  );
}
