import { getSeeds, runSimulation } from './runSimulation';

const VISIT_COUNT = 20;

test.each(getSeeds(['1', '2']))(
  'delivers all work exactly once under faults, with seed %s',
  seed => runSimulation(seed, simulation => simulation.runRound(VISIT_COUNT)),
);

test.each(getSeeds(['3']))(
  'fault 27: resends the work that a restore removed, with seed %s',
  seed =>
    runSimulation(seed, async simulation => {
      const onServerDown = global.backend.backup.save;
      await simulation.runRound(VISIT_COUNT, { onServerDown });
      await simulation.restoreServer();
    }),
);
