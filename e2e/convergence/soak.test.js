import { getSeeds, runSimulation } from './runSimulation';

const ROUND_COUNT = 10;
const ROUND_VISIT_COUNT = 100;
const TIMEOUT_MS = 60 * 60_000;

test.each(getSeeds([String(Date.now())]))(
  'delivers 1,000 visits exactly once under faults, with seed %s',
  seed =>
    runSimulation(seed, async simulation => {
      for (let index = 0; index < ROUND_COUNT; index += 1) {
        await simulation.runRound(ROUND_VISIT_COUNT);
      }
    }),
  TIMEOUT_MS,
);
