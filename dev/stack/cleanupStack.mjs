/** Collects clean-up functions and runs them in reverse order, also after one of them fails. */
export function createCleanupStack() {
  const cleanups = [];

  async function runAll() {
    if (cleanups.length > 0) {
      try {
        await cleanups.pop()();
      } finally {
        await runAll();
      }
    }
  }

  return { add: cleanup => cleanups.push(cleanup), runAll };
}
