import { startStack } from './stack.mjs';

/** Starts one stack for the whole run. Playwright calls the returned function at the end. */
export default async function setUpStack({ metadata }) {
  const { stop, ...stack } = await startStack({
    isSeeded: metadata.isSeeded,
    hasPortal: true,
  });
  // Playwright's worker processes inherit the environment.
  process.env.AISLEMARK_STACK = JSON.stringify(stack);
  // Playwright runs the teardown on SIGINT, but not on SIGTERM.
  process.once('SIGTERM', () => stop().finally(() => process.exit(1)));
  return stop;
}
