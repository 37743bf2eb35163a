import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';

import noop from 'lodash/noop';

import { PYTHON_PATH, type RealServer, SERVER_DIRECTORY, startRealServer } from '../realServer';

/** The real server with two workers, on a temporary database that outlasts its restarts. */
export class SimulatedHost {
  apiUrl = '';
  private databaseUrl = '';
  private server: RealServer | null = null;
  /** Keeps `apiUrl` constant, as a restarted server listens on a new port. */
  private readonly proxy = createServer({ noDelay: true }, (socket) => this.forwardSocket(socket));
  private readonly database = spawn(PYTHON_PATH, ['-m', 'dev.simulation_database'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  private readonly databaseExited = once(this.database, 'exit');
  private readonly databaseOutput = createInterface(this.database.stdout)[Symbol.asyncIterator]();

  constructor(private readonly photoDirectory: string) {}

  async startHost(): Promise<void> {
    this.databaseUrl = await this.readDatabaseOutput();
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    this.apiUrl = `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
    await this.startServer();
  }

  async stopHost(): Promise<void> {
    await this.server?.stop();
    this.proxy.close();
    this.database.stdin.end();
    await this.databaseExited;
  }

  async startServer(): Promise<void> {
    this.server = await startRealServer(['--workers', '2'], {
      DATABASE_URL: this.databaseUrl,
      PHOTO_DIRECTORY: this.photoDirectory,
    });
  }

  killServer(): void {
    const processId = this.server!.processId!;
    const childIds = execFileSync('pgrep', ['-P', String(processId)], { encoding: 'utf8' });
    this.server = null;
    for (const id of [processId, ...childIds.trim().split('\n').map(Number)]) {
      process.kill(id, 'SIGKILL');
    }
  }

  /** Dumps the database, and returns a function that restores it as `docs/deployment.md` describes. */
  createBackup(): () => Promise<void> {
    const dump = this.runProgram('pg_dump', ['--format=custom', this.databaseUrl]);
    return async () => {
      await this.server!.stop();
      this.server = null;
      const restoreArguments = ['--clean', '--no-owner', '--single-transaction'];
      this.runProgram('pg_restore', [...restoreArguments, `--dbname=${this.databaseUrl}`], dump);
      this.runProgram(PYTHON_PATH, ['-m', 'fanlight.commands.finish_restore']);
      await this.startServer();
    };
  }

  /** Returns the number of connections to the temporary database that were ended. */
  async dropDatabaseConnections(): Promise<number> {
    const rows = await this.runStatement(`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND backend_type = 'client backend'
        AND pid <> pg_backend_pid()`);
    return rows.length;
  }

  async expireTokens(accountId: string): Promise<void> {
    await this.runStatement(
      `UPDATE auth_sessions SET last_seen_at = now() - interval '31 days'
       WHERE account_id = %s RETURNING id`,
      [accountId],
    );
  }

  runStatement(statement: string, parameters: string[] = []): Promise<string[][]> {
    this.database.stdin.write(`${JSON.stringify([statement, parameters])}\n`);
    return this.readDatabaseOutput();
  }

  private runProgram(program: string, programArguments: string[], input?: Buffer): Buffer {
    return execFileSync(program, programArguments, {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: this.databaseUrl },
      input,
    });
  }

  private async readDatabaseOutput() {
    const { value, done } = await this.databaseOutput.next();
    if (done) {
      throw new Error('dev.simulation_database exited before it answered');
    }
    return JSON.parse(value);
  }

  private forwardSocket(socket: Socket): void {
    if (!this.server) {
      socket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.server.apiUrl);
    pipeline(socket, connect({ host: hostname, port: Number(port), noDelay: true }), socket, noop);
  }
}
