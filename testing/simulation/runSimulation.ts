import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import countBy from 'lodash/countBy';

import { findDeviceViolations, findServerViolations } from './invariants';
import { seedAgency } from './seedAgency';
import { SimulatedDevice } from './SimulatedDevice';
import { SimulatedHost } from './SimulatedHost';
import { SimulationLog } from './SimulationLog';
import { readDeviceSnapshot, readServerSnapshot } from './snapshots';

export interface SimulationOptions {
  seed: string;
  /** The number of edits that the devices save. An edit is a group of one or two changes. */
  operationCount: number;
  /** The number of changes between two server faults, or null for no server faults. */
  serverFaultInterval: number | null;
}

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_OFFSETS_MS = { A: 0, B: HOUR_MS, C: -HOUR_MS, D: YEAR_MS, E: -20 * YEAR_MS };
/** Every fourth server fault kills the server. The others drop its database connections. */
const SERVER_FAULTS_PER_KILL = 4;
const PROGRESS_POLL_INTERVAL_MS = 100;

export async function runSimulation({
  seed,
  operationCount,
  serverFaultInterval,
}: SimulationOptions) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fanlight-simulation-'));
  const host = new SimulatedHost(directory);
  const log = new SimulationLog();
  let devices: SimulatedDevice[] = [];
  try {
    await host.startHost();
    const clocks = Object.entries(CLOCK_OFFSETS_MS);
    const accounts = await seedAgency(host.apiUrl, clocks.length);
    devices = clocks.map(
      ([name, clockOffsetMs], index) =>
        new SimulatedDevice({
          name,
          seed,
          directory,
          account: accounts[index],
          clockOffsetMs,
          host,
          log,
        }),
    );

    const editCount = Math.ceil(operationCount / devices.length);
    const editing = Promise.allSettled(devices.map((device) => device.runEdits(editCount)));
    if (serverFaultInterval !== null) {
      await injectServerFaults(host, log, serverFaultInterval, editing);
    }
    for (const result of await editing) {
      if (result.status === 'rejected') {
        throw result.reason;
      }
    }
    return await verifyFinalState(host, log, devices);
  } finally {
    devices.forEach((device) => device.stopDevice());
    await host.stopHost();
    await rm(directory, { recursive: true });
  }
}

async function injectServerFaults(
  host: SimulatedHost,
  log: SimulationLog,
  interval: number,
  editing: Promise<unknown>,
) {
  let isEditing = true;
  void editing.then(() => (isEditing = false));

  for (let faultNumber = 1; isEditing; await sleep(PROGRESS_POLL_INTERVAL_MS)) {
    if (log.changes.length < faultNumber * interval) {
      continue;
    }
    if (faultNumber++ % SERVER_FAULTS_PER_KILL === 0) {
      log.countFault('server kills');
      host.killServer();
      await host.startServer();
    } else {
      log.countFault('dropped database connections', await host.dropDatabaseConnections());
    }
  }
}

async function verifyFinalState(
  host: SimulatedHost,
  log: SimulationLog,
  devices: SimulatedDevice[],
) {
  await Promise.all(devices.map((device) => device.completeSync()));

  const outcomes = await host.runStatement('SELECT id, status, error_code FROM processed_changes');
  const loggedIds = new Set(log.changes.map(({ id }) => id));
  const loggedOutcomes = outcomes.filter(([id]) => loggedIds.has(id));
  const appliedIds = new Set(
    loggedOutcomes.filter(([, status]) => status === 'applied').map(([id]) => id),
  );
  const state = { changes: log.changes, appliedIds, server: await readServerSnapshot(host) };

  const violations = [[...findServerViolations(state)], log.errors];
  for (const device of devices) {
    // The second sync pulls what the other devices pushed during the first.
    const { database } = await device.completeSync();
    violations.push([
      ...findDeviceViolations(await readDeviceSnapshot(device.name, database.reader), state),
    ]);
  }
  return {
    changeCount: log.changes.length,
    recordCount: Object.values(state.server).reduce((sum, rows) => sum + rows.size, 0),
    stageChangeCount: state.server.stage_changes.size,
    outcomeCounts: countBy(loggedOutcomes, ([, status, errorCode]) => errorCode ?? status),
    faultCounts: log.faultCounts,
    violations: violations.flat(),
  };
}
