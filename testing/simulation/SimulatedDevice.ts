import path from 'node:path';
import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';

import noop from 'lodash/noop';

import { signIn } from '@/services/auth.service';
import { writeRecords } from '@/services/records/writeRecords';
import type { AgencySession } from '@/services/session/types';

import { FaultyNetwork } from './FaultyNetwork';
import { createRandom, type Random } from './random';
import { writeRandomEdit } from './randomEdits';
import { SimulatedApp } from './SimulatedApp';
import type { SimulatedHost } from './SimulatedHost';
import type { SimulationLog } from './SimulationLog';
import { runWithClockOffset } from './wrongClock';
import { createFakeDependencies, type FakeDependencies } from '../dependencies';

interface DeviceOptions {
  name: string;
  seed: string;
  directory: string;
  account: { email: string; password: string; memberId: string };
  clockOffsetMs: number;
  host: SimulatedHost;
  log: SimulationLog;
}

const APP_KILL_PROBABILITY = 0.004;
const OFFLINE_PROBABILITY = 0.02;
/** More than one request holds. A short run's periods are at most a quarter of its edits. */
const MAX_OFFLINE_EDITS = 600;
/** Without pauses, edits would outpace sync, and every push would be one large batch. */
const SYNC_PAUSE_PROBABILITY = 0.1;
/** A fixed number, because each expiry downloads the whole agency again. */
const TOKEN_EXPIRIES_PER_RUN = 3;
const RETRY_INTERVAL_MS = 100;
const SYNC_TIMEOUT_MS = 180_000;

/** A phone whose database file and secure store outlast each launch of the app. */
export class SimulatedDevice {
  readonly name: string;
  private app: SimulatedApp | null = null;
  private session: AgencySession | null = null;
  private offlineEditsLeft = 0;
  private readonly random: Random;
  private readonly network: FaultyNetwork;
  private readonly dependencies: FakeDependencies;

  constructor(private readonly options: DeviceOptions) {
    const { name, seed, host, log } = options;
    this.name = name;
    this.random = createRandom(`${seed}/${name}/edits`);
    this.network = new FaultyNetwork(host.apiUrl, createRandom(`${seed}/${name}/network`), log);
    this.dependencies = createFakeDependencies(this.network);
  }

  async runEdits(editCount: number): Promise<void> {
    const { host, log, account } = this.options;
    const expiryInterval = Math.ceil((editCount + 1) / (TOKEN_EXPIRIES_PER_RUN + 1));
    this.network.hasFaults = true;

    for (let index = 1; index <= editCount; index++) {
      await this.commitEdit(`${this.name}${index.toString(36)}`);
      if (index % expiryInterval === 0) {
        log.countFault('expired tokens');
        await host.expireTokens(account.memberId);
      }
      this.injectFaults(Math.min(MAX_OFFLINE_EDITS, editCount / 4));
      if (this.random.drawBoolean(SYNC_PAUSE_PROBABILITY)) {
        await (this.network.isOnline ? this.session?.syncEngine.requestSync() : yieldToEventLoop());
      }
    }
    this.network.hasFaults = false;
    this.app!.statementsUntilKill = Infinity;
  }

  /** Goes online, and launches the app and signs in as needed, until one sync succeeds. */
  async completeSync(): Promise<AgencySession> {
    const { email, password } = this.options.account;
    const deadline = performance.now() + SYNC_TIMEOUT_MS;
    this.setOnline(true);

    while (performance.now() < deadline) {
      const app = await this.ensureAppRunning();
      if (!app.session) {
        await signIn(app.runtime, { email, password }).catch(noop);
      }
      const { session } = app;
      await session?.syncEngine.requestSync();
      const status = session?.syncEngine.status.getState();
      if (session && !session.signal.aborted && !status?.isOffline && !status?.error) {
        this.session = session;
        return session;
      }
      await sleep(RETRY_INTERVAL_MS);
    }
    throw new Error(`device=${this.name} completed no sync in ${SYNC_TIMEOUT_MS} ms`);
  }

  stopDevice(): void {
    this.app?.killApp();
  }

  private async ensureAppRunning(): Promise<SimulatedApp> {
    const { directory, log } = this.options;
    if (!this.app || this.app.isKilled) {
      // Lets the promises of the killed launch settle first.
      await yieldToEventLoop();
      this.app = new SimulatedApp(path.join(directory, `${this.name}.db`));
      await this.app.launchApp(this.dependencies, (error) =>
        log.errors.push(`device=${this.name} reported ${error}`),
      );
    }
    return this.app;
  }

  /** As in the app, a restart needs no network, and a sign-in needs a complete first sync. */
  private async getUsableSession(): Promise<AgencySession> {
    const { session } = await this.ensureAppRunning();
    this.session =
      session && session.token === this.session?.token ? session : await this.completeSync();
    return this.session;
  }

  /** Tries again if the app is killed or signed out before the edit commits. */
  private async commitEdit(marker: string): Promise<void> {
    const { clockOffsetMs, log } = this.options;
    const session = await this.getUsableSession();
    try {
      const { value: changes } = await runWithClockOffset(clockOffsetMs, () =>
        writeRecords(session, (writer) =>
          writeRandomEdit({ writer, random: this.random, deviceName: this.name, marker }),
        ),
      );
      log.changes.push(...changes);
    } catch (error) {
      if (!session.signal.aborted) {
        throw error;
      }
      await this.commitEdit(marker);
    }
  }

  private injectFaults(maxOfflineEdits: number): void {
    const { random, app } = this;
    if (random.drawBoolean(APP_KILL_PROBABILITY) && app?.statementsUntilKill === Infinity) {
      this.options.log.countFault('app kills');
      app.statementsUntilKill = random.drawInteger(100);
    }
    if (this.network.isOnline && random.drawBoolean(OFFLINE_PROBABILITY)) {
      this.options.log.countFault('offline periods');
      this.offlineEditsLeft = random.drawInteger(maxOfflineEdits);
      this.setOnline(false);
    } else if (!this.network.isOnline && this.offlineEditsLeft-- === 0) {
      this.setOnline(true);
    }
  }

  private setOnline(isOnline: boolean): void {
    this.network.setOnline(isOnline);
    this.dependencies.systemEvents.emitConnectivity(isOnline);
  }
}
