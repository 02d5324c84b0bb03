/**
 * A user's behavior is a generator. It yields a thunk for each tap, or nothing to wait for a turn,
 * and is resumed with whether the thunk finished before the app crashed.
 */

/** Repeats `thunk` after each crash, unless `isSaved()` shows that it took effect. */
export function* save(thunk, isSaved = () => false) {
  let isFinished = false;
  while (!isFinished) {
    isFinished = (yield thunk) || isSaved();
  }
}

/** Runs the generators that `chooseTask()` returns on `phone`, one after the other. */
export function createActor(phone, chooseTask) {
  let task = null;
  let hasThunkFinished;

  return {
    phone,
    isBusy: () => task !== null,

    /** Performs one tap, if the app opens and the user has something to do. */
    async takeTurn() {
      await phone.openApp();
      if (!phone.isReady()) {
        return;
      }
      task ??= chooseTask();
      const { done, value: thunk } = task?.next(hasThunkFinished) ?? {};
      if (done) {
        task = null;
      } else if (thunk) {
        hasThunkFinished = await phone.runThunk(thunk);
      }
    },
  };
}
