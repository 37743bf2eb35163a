import { createRuntime, type Runtime } from '@/services/runtime';
import type { AgencySession } from '@/services/session/types';
import { startLiveSync } from '@/services/sync/startLiveSync';
import type { SqliteConnection } from '@/types/device/storage';

import { openCachingConnection } from './cachingConnection';
import type { FakeDependencies } from '../dependencies';

/** One launch of the app, which can be killed between any two SQLite statements. */
export class SimulatedApp {
  runtime!: Runtime;
  isKilled = false;
  statementsUntilKill = Infinity;
  private readonly connection: SqliteConnection;

  constructor(databasePath: string) {
    this.connection = openCachingConnection(databasePath);
  }

  get session(): AgencySession | null {
    return this.runtime.sessionManager.state.getState().session?.agencySession ?? null;
  }

  async launchApp(
    dependencies: FakeDependencies,
    onError: (error: unknown) => void,
  ): Promise<void> {
    const { connection } = this;
    this.runtime = await createRuntime({
      ...dependencies,
      reportError: (error) => this.isKilled || onError(error),
      openConnection: async () => ({
        ...connection,
        executeScript: (script) => this.runUnlessKilled(() => connection.executeScript(script)),
        executeStatement: (statement, parameters) =>
          this.runUnlessKilled(() => connection.executeStatement(statement, parameters)),
      }),
    });
    // The simulation never cuts the power, so waiting for the disk would prove nothing.
    await connection.executeScript('PRAGMA synchronous = OFF');

    const startSync = () => this.session && startLiveSync(this.session, this.session.syncEngine);
    this.runtime.sessionManager.state.subscribe(startSync);
    startSync();
  }

  /** An open transaction is lost, as it is when a process ends. */
  killApp(): void {
    if (!this.isKilled) {
      this.isKilled = true;
      this.runtime.sessionManager.abortSession();
      // The savepoint opens a transaction if there is none, so that ROLLBACK cannot fail.
      void this.connection.executeScript('SAVEPOINT kill; ROLLBACK');
      void this.connection.close();
    }
  }

  private async runUnlessKilled<Result>(runStatement: () => Promise<Result>): Promise<Result> {
    if (this.statementsUntilKill-- <= 0) {
      this.killApp();
    }
    if (this.isKilled) {
      throw new Error('The statement ran after the app was killed');
    }
    return runStatement();
  }
}
