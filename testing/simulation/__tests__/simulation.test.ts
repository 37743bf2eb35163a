import { runSimulation } from '../runSimulation';

const SIMULATION_TIMEOUT_MS = 400_000;

it(
  'loses and repeats no edit of five devices under network, clock, token and app faults',
  async () => {
    const report = await runSimulation({
      seed: '1',
      operationCount: 2_000,
      serverFaultInterval: null,
    });

    expect(report.violations).toEqual([]);
    expect(report.outcomeCounts).toMatchObject({
      applied: expect.any(Number),
      conflict: expect.any(Number),
    });
  },
  SIMULATION_TIMEOUT_MS,
);
