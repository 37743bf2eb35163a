import { createTestDevice } from '@/testing/device';
import { buildPerson } from '@/testing/factories';
import {
  buildGroup,
  buildTaskInsert,
  buildUpdate,
  editAsColleague,
  listFailedChanges,
  listQueuedChanges,
  listServerTitles,
} from '@/testing/sync';

import { reapplyFailedGroup } from '../failedChanges';

const person = buildPerson({ phones: ['07700 900123'] });
const editNotes = buildUpdate('people', person.id, { notes: 'After 4 pm only' });

async function createConflict(operation, colleagueChanges = { phones: ['07700 900456'] }) {
  const device = await createTestDevice({ tables: { people: [person] } });
  await device.runWrite(operation);
  editAsColleague(device.server, 'people', person.id, colleagueChanges);
  await device.runSync();
  const [{ group_id: groupId }] = await listFailedChanges(device.reader);
  return {
    ...device,
    reapplyGroup: () => device.runWrite((writer) => reapplyFailedGroup(writer, groupId)),
  };
}

describe('reapplyFailedGroup', () => {
  it("saves the lost notes and keeps the colleague's phone number", async () => {
    const { server, reader, reapplyGroup, runSync } = await createConflict(editNotes);

    await reapplyGroup();
    await runSync();

    expect(server.store.listRecords('people')).toMatchObject([
      { notes: 'After 4 pm only', phones: ['07700 900456'] },
    ]);
    expect(await listFailedChanges(reader)).toEqual([]);
  });

  it('inserts again the record that failed with its group', async () => {
    const { server, reapplyGroup, runSync } = await createConflict(
      buildGroup(buildTaskInsert('Call Ann'), editNotes),
    );

    await reapplyGroup();
    await runSync();

    expect(listServerTitles(server)).toEqual(['Call Ann']);
  });

  it('repeats a delete', async () => {
    const { server, reapplyGroup, runSync } = await createConflict((writer) =>
      writer.deleteRecord('people', { id: person.id, updated_at: null }),
    );

    await reapplyGroup();
    await runSync();

    expect(server.store.listRecords('people')).toMatchObject([{ deleted: true }]);
  });

  it('queues the group once on a double tap', async () => {
    const { reader, reapplyGroup } = await createConflict(editNotes);

    await Promise.all([reapplyGroup(), reapplyGroup()]);

    expect(await listQueuedChanges(reader)).toHaveLength(1);
  });

  it('queues nothing if the record already has the lost values', async () => {
    const { reader, reapplyGroup } = await createConflict(editNotes, { notes: 'After 4 pm only' });

    await reapplyGroup();

    expect(await listQueuedChanges(reader)).toEqual([]);
  });
});
