/* eslint-env jest */
import { createSimulation } from './simulation';

/** Returns the comma-separated seeds in the environment variable SEEDS, or `defaultSeeds`. */
export function getSeeds(defaultSeeds) {
  return process.env.SEEDS?.split(',') ?? defaultSeeds;
}

/** Calls `run(simulation)`, checks convergence, and prints the counts, also after a failure. */
export async function runSimulation(seed, run) {
  // The app logs each failure that is not the network's.
  const consoleSpies = ['error', 'warn'].map(name => jest.spyOn(console, name));
  const simulation = await createSimulation(global.backend, seed);
  try {
    await run(simulation);
    await simulation.checkConvergence();
    expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
  } finally {
    process.stdout.write(simulation.formatSummary());
    await simulation.stop();
    consoleSpies.forEach(spy => spy.mockRestore());
  }
}
