import { useState } from 'react';
import { z } from 'zod';
import { RequestError } from '../../src/api/RequestError';
import { useSession } from '../session/SessionContext';
import { showToast } from './Toasts';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;
const OBJECT_URL_LIFETIME_MS = 60_000;

/** Leaves a file as bytes, and parses an error reply. */
function decodeReply(bytes, headers) {
  return headers['content-type'] === 'application/json'
    ? JSON.parse(new TextDecoder().decode(bytes))
    : bytes;
}

function saveFile(bytes, fileName, type) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

/** Returns `[download, isDownloading]`. `download({ url, params, fileName, type })` saves a file. */
export function useDownload() {
  const { apiClient } = useSession();
  const [isDownloading, setIsDownloading] = useState(false);

  async function download({ url, params, fileName, type = 'text/csv' }) {
    setIsDownloading(true);
    try {
      const bytes = await apiClient.request({
        url,
        params,
        responseType: 'arraybuffer',
        transformResponse: decodeReply,
        schema: z.instanceof(ArrayBuffer),
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
      });
      saveFile(bytes, fileName, type);
    } catch (error) {
      if (!(error instanceof RequestError)) {
        throw error;
      }
      showToast({
        tone: 'danger',
        title: 'Couldn’t download the file',
        message: error.message,
      });
    } finally {
      setIsDownloading(false);
    }
  }

  return [download, isDownloading];
}
