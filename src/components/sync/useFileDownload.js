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

/**
 * Returns `[shareDownload, isDownloading]`, which saves `{ url, params, fileName, type }` and
 * shares it. The MIME `type` is CSV by default.
 */
export function useFileDownload(download, titles = DOWNLOAD_TITLES) {
  const dispatch = useDispatch();
  const { share } = useServices();
  const isOffline = useSelector(selectIsOffline);
  const [isDownloading, setIsDownloading] = useState(false);

  const shareDownload = useExclusiveAction(async () => {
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
      const { type = 'text/csv' } = download;
      await share.shareFile(path, { type, title: titles.share });
    } catch (error) {
      console.warn('The download failed.', error);
      showToast({
        tone: 'danger',
        title: titles.failure,
        message: 'Check your connection and free storage, then try again.',
      });
    } finally {
      setIsDownloading(false);
    }
  });

  return [shareDownload, isDownloading];
}
