import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeDependencies } from './dependencies';
import { signInDevice, type TestDeviceOptions } from './device';
import { InMemoryServer } from './server/InMemoryServer';
import { openNodeConnection } from './sqlite';

const directories: string[] = [];

afterEach(() => {
  directories.splice(0).forEach((directory) => rmSync(directory, { recursive: true }));
});

/** Like `createTestDevice`, with an unencrypted database on disk whose bytes a test can search. */
export async function createFileDevice(options: TestDeviceOptions) {
  const directory = mkdtempSync(path.join(tmpdir(), 'fanlight-device-'));
  directories.push(directory);
  const server = new InMemoryServer(options.tables);
  const connection = openNodeConnection(path.join(directory, 'fanlight.db'));

  /** Ignores case, because search columns hold lower-case copies. */
  function hasTextInFiles(text: string): boolean {
    return readdirSync(directory).some((fileName) =>
      readFileSync(path.join(directory, fileName), 'latin1')
        .toLowerCase()
        .includes(text.toLowerCase()),
    );
  }

  const device = await signInDevice(server, createFakeDependencies(server, connection), options);
  return { ...device, hasTextInFiles };
}
