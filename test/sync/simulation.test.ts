import fc from 'fast-check';
import { createMemoryRemote } from '../support/memoryRemote';
import { createOperationsArbitrary, runSimulation } from './simulation';

const OPERATIONS_PER_RUN = 200;
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 60);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);

test(
  `three devices lose, duplicate and revive nothing in ${RUN_COUNT * OPERATIONS_PER_RUN} operations`,
  async () => {
    const property = fc.asyncProperty(
      createOperationsArbitrary(OPERATIONS_PER_RUN),
      async operations => {
        expect(await runSimulation(operations, createMemoryRemote(), 1)).toEqual([]);
      },
    );
    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED, endOnFailure: true });
  },
  RUN_COUNT * 10_000,
);
