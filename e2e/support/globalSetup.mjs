import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts one stack for the whole run. Playwright calls the returned function at the end. */
export default async function setUpStack({ metadata }) {
  const child = fork(
    new URL('stackProcess.mjs', import.meta.url),
    [JSON.stringify({ isSeeded: metadata.isSeeded, hasPortal: true })],
    // In its own process group, Ctrl-C cannot interrupt the child's clean-up.
    { detached: true, execArgv: [] },
  );
  const exited = once(child, 'exit');
  const [stack] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The stack did not start.'))),
  ]);
  // Playwright's worker processes inherit the environment.
  process.env.AISLEMARK_STACK = JSON.stringify(stack);

  return async () => {
    child.disconnect();
    const [exitCode] = await exited;
    if (exitCode !== 0) {
      throw new Error(`Stopping the stack failed with exit code ${exitCode}.`);
    }
  };
}
