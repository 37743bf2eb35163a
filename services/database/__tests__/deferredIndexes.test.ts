import { createTestDevice } from '@/testing/device';
import { openNodeConnection } from '@/testing/sqlite';
import { runBeforeNextResponse } from '@/testing/sync';

import { migrateDatabase } from '../migrate';
import MIGRATION_SCRIPTS from '../migrations/scripts.generated.json';

/** Quotes and spaces are removed, because drizzle-kit and drizzle write them differently. */
async function readIndexDefinitions(connection) {
  const rows = await connection.executeStatement(
    "SELECT name, sql FROM sqlite_master WHERE type = 'index' AND sql IS NOT NULL",
    [],
  );
  return Object.fromEntries(rows.map(([name, source]) => [name, source.replace(/["`\s]/g, '')]));
}

async function interruptFirstSync() {
  const device = await createTestDevice({ isSynced: false });
  const { server } = device;
  server.store.pageSize = 1;
  runBeforeNextResponse(server, 'GET /sync', () =>
    server.interceptOnce('GET /sync', () => ({ status: 429 })),
  );
  await device.runSync();
  return device;
}

describe('deferred indexes', () => {
  it('are absent during a first sync of several pages', async () => {
    const { dependencies } = await interruptFirstSync();

    expect(await readIndexDefinitions(dependencies.connection)).not.toHaveProperty('people_list');
  });

  it('equal those of the migrations once the first sync completes', async () => {
    const migratedConnection = openNodeConnection();
    await migrateDatabase(migratedConnection);
    const { dependencies, runSync } = await interruptFirstSync();

    await runSync();

    expect(await readIndexDefinitions(dependencies.connection)).toEqual(
      await readIndexDefinitions(migratedConnection),
    );
  });

  it('are dropped by a migration only with IF EXISTS, as it can run during a first sync', () => {
    expect(MIGRATION_SCRIPTS.join()).not.toMatch(/DROP INDEX (?!IF EXISTS)/);
  });
});
