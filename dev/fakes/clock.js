/** Returns a clock that runs at an adjustable offset from `getSystemTimeMs()`. */
export function createClock(state, getSystemTimeMs) {
  return {
    now: () => new Date(getSystemTimeMs() + state.getValues().clockOffsetMs),

    /** `time` is a Date or any value that `new Date` accepts. */
    set(time) {
      state.update({ clockOffsetMs: new Date(time) - getSystemTimeMs() });
    },
    advance(durationMs) {
      const { clockOffsetMs } = state.getValues();
      state.update({ clockOffsetMs: clockOffsetMs + durationMs });
    },
  };
}
