import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext';
import { selectIsOffline } from '../../store/deviceSlice';
import { downloadFile } from '../../store/downloadThunks';
import { useExclusiveAction } from '../base/useExclusiveAction';
import { showToast } from '../overlays/ToastHost';

const DOWNLOAD_TITLES = {
  share: 'Save or share the file',
  offline: 'Downloading needs a connection',
  failure: 'The download didn’t finish',
};

/** Returns `[downloadCsv, isDownloading]`, which saves `{ url, params, fileName }` and shares it. */
export function useCsvDownload(download, titles = DOWNLOAD_TITLES) {
  const dispatch = useDispatch();
  const { share } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const [isDownloading, setIsDownloading] = useState(false);

  const downloadCsv = useExclusiveAction(async () => {
    if (isOffline) {
      showToast({
        tone: 'warning',
        title: titles.offline,
        message: 'Try again when you’re back online.',
      });
      return;
    }
    setIsDownloading(true);
    try {
      const path = await dispatch(downloadFile(download));
      await share.shareFile(path, { type: 'text/csv', title: titles.share });
    } catch (error) {
      console.warn('The CSV download failed.', error);
      showToast({
        tone: 'danger',
        title: titles.failure,
        message: 'Check your connection and free storage, then try again.',
      });
    } finally {
      setIsDownloading(false);
    }
  });

  return [downloadCsv, isDownloading];
}
