import { INVARIANTS } from '../support/faultSimulation/invariants';
import {
  runSimulation,
  STEPS_PER_RUN,
} from '../support/faultSimulation/runSimulation';
import {
  listSimulationSeeds,
  runSeedsBeforeAll,
} from '../support/simulationSeeds';

const seeds = listSimulationSeeds(60);

describe(`after ${seeds.length} runs of ${STEPS_PER_RUN} random actions with kills and full disks`, () => {
  const violations = [];
  let faultCount = 0;

  runSeedsBeforeAll(seeds, async seed => {
    const result = await runSimulation(seed);
    violations.push(...result.violations);
    faultCount += result.faultCount;
  });

  test('faults interrupted at least one action per run on average', () => {
    expect(faultCount).toBeGreaterThanOrEqual(seeds.length);
  });

  test.each(Object.keys(INVARIANTS))('%s', name => {
    expect(violations.filter(violation => violation.name === name)).toEqual([]);
  });
});
