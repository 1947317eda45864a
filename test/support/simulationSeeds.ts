import { range } from 'es-toolkit/math/range';

/** SIMULATION_RUNS and SIMULATION_SEED override the count and the first seed. */
export function listSimulationSeeds(defaultRunCount) {
  const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
  return range(
    firstSeed,
    firstSeed + Number(process.env.SIMULATION_RUNS ?? defaultRunCount),
  );
}

/** Registers a `beforeAll` hook that calls `runSeed` for each of `seeds`. */
export function runSeedsBeforeAll(seeds, runSeed) {
  const timeoutMs = 10_000 + seeds.length * 5000;
  beforeAll(async () => {
    for (const seed of seeds) {
      await runSeed(seed).catch(cause => {
        throw new Error(`Simulation failed: seed=${seed}`, { cause });
      });
    }
  }, timeoutMs);
}
