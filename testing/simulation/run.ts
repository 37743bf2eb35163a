import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import countBy from 'lodash/countBy';

import { runSimulation } from './runSimulation';

const SERVER_FAULT_INTERVAL = 2_500;
const MAX_PRINTED_VIOLATIONS = 10;

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      operations: { type: 'string', default: '100000' },
      seed: { type: 'string', default: randomUUID() },
    },
  });
  const operationCount = Number(values.operations);
  if (!Number.isInteger(operationCount) || operationCount < 1) {
    throw new Error(`--operations=${values.operations} is not a positive integer`);
  }
  console.log(`Running --operations ${operationCount} --seed ${values.seed}`);

  const { violations, ...counts } = await runSimulation({
    seed: values.seed,
    operationCount,
    serverFaultInterval: SERVER_FAULT_INTERVAL,
  });
  console.log({
    ...counts,
    violationCounts: countBy(violations, (violation) => violation.split(':')[0]),
    firstViolations: violations.slice(0, MAX_PRINTED_VIOLATIONS),
  });
  process.exitCode = violations.length > 0 ? 1 : 0;
}

void main();
