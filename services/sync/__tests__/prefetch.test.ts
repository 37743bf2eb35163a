import times from 'lodash/times';

import { countRows } from '@/services/database/queries';
import { people } from '@/services/database/schema';
import { readDeviceState } from '@/services/deviceState.service';
import { createTestDevice } from '@/testing/device';
import { buildPerson } from '@/testing/factories';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import { runBeforeNextResponse } from '@/testing/sync';

/** With the two members, the server has 20 pages. */
async function createUnsyncedDevice() {
  const tables = { people: times(198, () => buildPerson()) };
  const device = await createTestDevice({ tables, isSynced: false });
  device.server.store.pageSize = 10;
  return device;
}

describe('a pull that downloads ahead', () => {
  it('requests and counts each page once', async () => {
    const { server, reader, runSync } = await createUnsyncedDevice();

    await runSync();

    expect(server.requests).toHaveLength(20);
    expect(await countRows(reader, people)).toBe(198);
    expect(await readDeviceState(reader)).toMatchObject({ first_sync_stored_count: 200 });
  });

  it('commits the page that it is storing when the next request fails', async () => {
    const { server, reader, runSync } = await createUnsyncedDevice();
    runBeforeNextResponse(server, 'GET /sync', () =>
      server.interceptOnce('GET /sync', () => buildErrorResponse(429, 'too_many_attempts')),
    );

    await runSync();

    expect(await readDeviceState(reader)).toMatchObject({
      first_sync_stored_count: 10,
      last_synced_at: null,
    });
  });
});
