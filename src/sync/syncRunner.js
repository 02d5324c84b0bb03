import { RequestError } from '../api/RequestError';
import { getRetryDelayMs, QUEUE_BACKOFF } from '../api/backoff';
import { uploadNextPhoto } from './photoUpload';
import { pullChanges } from './pull';
import { pushNextBatch } from './push';
import { storeNextReferenceImage } from './referenceImages';
import { removeNextExpiredData } from './visitExpiry';

const LOCAL_FAILURE_MESSAGE =
  'Couldn’t sync. Check that this phone has free storage.';

/**
 * Runs one user's sync steps, one request at a time, until `context.signal` aborts.
 *
 * A step that throws is paused, and an item that fails on its own is deferred, until the next
 * retry. `onStatus` receives `{ isSyncing, errorMessage }`.
 */
export function createSyncRunner(context, onStatus) {
  const { signal } = context;
  const retryState = {
    deferredIds: new Set(),
    isolatedIds: new Set(),
    storedImageKeys: new Set(),
    missingImageKeys: new Set(),
    lastExpiryRunDate: null,
  };
  const errorsByStep = new Map();
  const pullListeners = [];
  let isPullRequested = true;
  let isUploading = false;
  let isRunRequested = false;
  let isRunning = false;
  let failureCount = 0;
  let retryTimer = null;

  function notifyPullListeners() {
    pullListeners.splice(0).forEach(listener => listener());
  }

  async function pullIfRequested() {
    if (!isPullRequested) {
      return false;
    }
    isPullRequested = false;
    try {
      await pullChanges(context);
    } catch (error) {
      isPullRequested = true;
      throw error;
    }
    notifyPullListeners();
    return true;
  }

  async function uploadPhotosThenPull() {
    const wasUploading = isUploading;
    isUploading = await uploadNextPhoto(context, retryState);
    // The last photo of a visit changes its status to synced.
    isPullRequested ||= wasUploading && !isUploading;
    return wasUploading || isUploading;
  }

  // In order of priority. Each returns whether it did any work.
  const steps = [
    () => pushNextBatch(context, retryState),
    pullIfRequested,
    uploadPhotosThenPull,
    () => storeNextReferenceImage(context, retryState),
    () => removeNextExpiredData(context, retryState),
  ];

  function pauseStep(step, error) {
    if (error instanceof RequestError) {
      errorsByStep.set(step, error.message);
    } else if (!signal.aborted) {
      console.error('A sync step failed.', error);
      errorsByStep.set(step, LOCAL_FAILURE_MESSAGE);
    }
  }

  async function runNextStep() {
    for (const step of steps) {
      try {
        if (!signal.aborted && !errorsByStep.has(step) && (await step())) {
          return true;
        }
      } catch (error) {
        pauseStep(step, error);
      }
    }
    return false;
  }

  function updateRetryTimer() {
    if (errorsByStep.size + retryState.deferredIds.size === 0) {
      clearTimeout(retryTimer);
      retryTimer = null;
      failureCount = 0;
    } else if (retryTimer === null) {
      failureCount += 1;
      const delayMs = getRetryDelayMs(failureCount, QUEUE_BACKOFF);
      retryTimer = setTimeout(() => {
        retryTimer = null;
        retryAll();
      }, delayMs);
    }
  }

  async function run() {
    isRunRequested = true;
    if (isRunning || signal.aborted) {
      return;
    }
    isRunning = true;
    onStatus({ isSyncing: true });
    while (isRunRequested) {
      isRunRequested = false;
      if (await runNextStep()) {
        isRunRequested = true;
      }
    }
    isRunning = false;
    notifyPullListeners();
    if (!signal.aborted) {
      updateRetryTimer();
      const [errorMessage = null] = errorsByStep.values();
      onStatus({ isSyncing: false, errorMessage });
    }
  }

  /** Resumes the paused steps. While offline it sends nothing, so edits keep merging. */
  function resumeSteps() {
    if (context.isOnline()) {
      errorsByStep.clear();
      run();
    }
  }

  function retryAll() {
    retryState.deferredIds.clear();
    isPullRequested = true;
    resumeSteps();
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));

  return {
    resumeSteps,
    retryAll,

    requestPull() {
      // The change may be the upload of a reference image that was missing.
      retryState.missingImageKeys.forEach(key =>
        retryState.deferredIds.delete(key),
      );
      isPullRequested = true;
      errorsByStep.delete(pullIfRequested);
      run();
    },

    /** Retries everything, even if the phone seems offline. Resolves after the pull's attempt. */
    syncNow() {
      retryState.deferredIds.clear();
      errorsByStep.clear();
      isPullRequested = true;
      return new Promise(resolve => {
        pullListeners.push(resolve);
        run();
      });
    },
  };
}
