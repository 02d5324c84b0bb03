import { setImmediate } from 'node:timers/promises';

/** Tracks the work that takes real time, so that simulated time never outruns it. */
export function createActivity() {
  const pendingWork = new Set();

  return {
    /** Returns `promise`, and counts it as pending until it settles. */
    trackWork(promise) {
      const work = Promise.allSettled([promise]).then(() =>
        pendingWork.delete(work),
      );
      pendingWork.add(work);
      return promise;
    },

    /** Resolves once at most `maximumCount` promises are pending. */
    async waitForWork(maximumCount = 0) {
      await setImmediate();
      while (pendingWork.size > maximumCount) {
        await Promise.race(pendingWork);
        await setImmediate();
      }
    },
  };
}
