import { findRecord } from '@/services/database/queries';
import { createTestDevice } from '@/testing/device';
import { buildPerson } from '@/testing/factories';
import { buildUpdate, editAsColleague, listFailedChanges, listQueuedChanges } from '@/testing/sync';
import { getErrorMessage } from '@/utils/errorMessages';

const STORAGE_MESSAGE =
  'This phone is out of storage, so that wasn’t saved. Free some space and try again.';
const LONG_NOTES = 'x'.repeat(20_000);
const person = buildPerson();

async function createDevice() {
  const device = await createTestDevice({ tables: { people: [person] } });
  const { executeScript } = device.dependencies.connection;
  return {
    ...device,
    // SQLite raises a limit below the current size to that size.
    fillDisk: () => executeScript('PRAGMA max_page_count = 1'),
    freeDisk: () => executeScript('PRAGMA max_page_count = 100000'),
  };
}

describe('a full disk', () => {
  it('fails a save with the storage message, and stores no part of it', async () => {
    const { reader, fillDisk, runWrite } = await createDevice();
    await fillDisk();

    const message = await runWrite(buildUpdate('people', person.id, { notes: LONG_NOTES })).catch(
      getErrorMessage,
    );

    expect(message).toBe(STORAGE_MESSAGE);
    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ notes: null });
    expect(await listQueuedChanges(reader)).toEqual([]);
  });

  it('fails a pull with the storage message, and skips no record', async () => {
    const { server, session, reader, fillDisk, freeDisk, runSync } = await createDevice();
    editAsColleague(server, 'people', person.id, { notes: LONG_NOTES });

    await fillDisk();
    await runSync();
    expect(getErrorMessage(session.syncEngine.status.getState().error)).toBe(STORAGE_MESSAGE);

    await freeDisk();
    await runSync();
    expect(await findRecord(reader, 'people', person.id)).toMatchObject({ notes: LONG_NOTES });
  });

  it('keeps a change queued until its result can be stored', async () => {
    const { server, reader, fillDisk, freeDisk, runWrite, runSync } = await createDevice();
    await runWrite(buildUpdate('people', person.id, { first_name: 'Anne' }));
    editAsColleague(server, 'people', person.id, { notes: LONG_NOTES });

    await fillDisk();
    await runSync();
    expect(await listQueuedChanges(reader)).toHaveLength(1);

    await freeDisk();
    await runSync();
    expect(await listFailedChanges(reader)).toMatchObject([{ payload: { first_name: 'Anne' } }]);
  });
});
