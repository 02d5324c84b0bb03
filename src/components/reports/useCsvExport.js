import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline } from '../../store/deviceSlice';
import { downloadExport } from '../../store/reportThunks';
import { useExclusiveAction } from '../base/useExclusiveAction';
import { showToast } from '../overlays/ToastHost';

/** Returns `{ exportCsv, isExporting }` for the visits of `params`; `subjectName` names the file. */
export function useCsvExport(params, subjectName) {
  const dispatch = useDispatch();
  const { share } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const [isExporting, setIsExporting] = useState(false);

  const exportCsv = useExclusiveAction(async () => {
    if (isOffline) {
      showToast({
        tone: 'warning',
        title: 'Exporting needs a connection',
        message: 'Try again when you’re back online.',
      });
      return;
    }
    setIsExporting(true);
    try {
      const path = await dispatch(downloadExport(params, subjectName));
      await share.shareFile(path, { type: 'text/csv', title: 'Export visits' });
    } catch (error) {
      console.warn('The CSV export failed.', error);
      showToast({
        tone: 'danger',
        title: 'The export didn’t finish',
        message: 'Check your connection and free storage, then try again.',
      });
    } finally {
      setIsExporting(false);
    }
  });

  return { exportCsv, isExporting };
}
