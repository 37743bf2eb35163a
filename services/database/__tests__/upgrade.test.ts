import { readFileSync } from 'node:fs';

import { listDiaryAppointments } from '@/services/diary.service';
import { listPeople } from '@/services/people.service';
import { listPropertyPhotos } from '@/services/photos.service';
import { listProperties } from '@/services/properties.service';
import { writeRecords } from '@/services/records/writeRecords';
import { reapplyFailedGroup } from '@/services/sync/failedChanges';
import { uploadPhotos } from '@/services/sync/uploadPhotos';
import { searchTasks } from '@/services/tasks.service';
import { listTimeline } from '@/services/timeline.service';
import { createFakeDependencies } from '@/testing/dependencies';
import { startRuntime } from '@/testing/device';
import { buildDeal } from '@/testing/factories';
import { addUploadRoute } from '@/testing/photos';
import { InMemoryServer } from '@/testing/server/InMemoryServer';
import { listQueuedChanges, listServerTitles } from '@/testing/sync';

import MIGRATION_SCRIPTS from '../migrations/scripts.generated.json';
import { getRecord } from '../queries';

const FIRST_SCHEMA_ROWS = readFileSync(require.resolve('./firstSchema.sql'), 'utf8');
const FIRST_PAGE = { offset: 0, limit: 20 };

/** Launches the current app on a phone that last ran the first release. */
async function launchUpgradedApp() {
  const server = new InMemoryServer();
  server.store.databaseEpoch = 'epoch';
  server.store.putRecord('deals', buildDeal({ id: 'deal', stage: 'viewing' }), 'device');
  addUploadRoute(server, 'property');

  const dependencies = createFakeDependencies(server);
  await dependencies.connection.executeScript(MIGRATION_SCRIPTS[0]);
  await dependencies.connection.executeScript(`${FIRST_SCHEMA_ROWS} PRAGMA user_version = 1;`);
  await dependencies.secureStore.writeValue('session_token', 'priya');
  await dependencies.photoDevice.saveUploadFile('waiting-photo', 'garden.heic');

  const runtime = await startRuntime(dependencies);
  const session = runtime.sessionManager.state.getState().session.agencySession;
  return { server, dependencies, runtime, session, reader: session.database.reader };
}

describe('a database of the first schema', () => {
  it('receives every migration', async () => {
    const { dependencies } = await launchUpgradedApp();

    const rows = await dependencies.connection.executeStatement('PRAGMA user_version', []);

    expect(rows).toEqual([[MIGRATION_SCRIPTS.length]]);
  });

  it('resumes the sign-in as the same device', async () => {
    const { session } = await launchUpgradedApp();

    expect([session.memberId, session.deviceId]).toEqual(['priya', 'device']);
  });

  it.each([
    ['members', 'priya', { display_name: 'Priya Shah', role: 'admin', notify_assignments: false }],
    ['people', 'person', { first_name: 'Siân', phones: ['07700 900123'], notes: 'Relocating' }],
    ['properties', 'property', { postcode: 'BA2 8QG', price: 45_000_000, access_notes: 'Key 42' }],
    ['photos', 'photo', { path: 'agency/photo.jpg', position: 0 }],
    ['appointments', 'viewing', { starts_at: '2027-01-04T10:00:00.000Z', person_ids: ['person'] }],
    ['deals', 'deal', { stage: 'offer', value: 44_000_000 }],
    ['stage_changes', 'stage-move', { from_stage: 'viewing', to_stage: 'offer' }],
    ['tasks', 'task', { title: 'Collect keys', due_at: '2027-01-05T09:00:00.000Z', done: false }],
    ['activities', 'call', { call_outcome: 'spoke', body: 'Prefers mornings' }],
    ['viewing_feedback', 'feedback', { interest: 'keen', private_note: 'Can go higher' }],
    ['offers', 'offer', { amount: 44_000_000, conditions: 'Subject to survey' }],
  ])('keeps its record in %s', async (table, id, expected) => {
    const { reader } = await launchUpgradedApp();

    expect(await getRecord(reader, table, id)).toMatchObject(expected);
  });

  it.each([
    ['person', '+44 7700 900123', listPeople],
    ['property', 'ba28qg', listProperties],
  ])('finds the %s by "%s"', async (id, searchText, listRecords) => {
    const { reader } = await launchUpgradedApp();

    expect(await listRecords(reader, { searchText }, FIRST_PAGE)).toMatchObject([{ id }]);
  });

  it('finds the task by its title', async () => {
    const { reader } = await launchUpgradedApp();

    expect(await searchTasks(reader, 'keys', FIRST_PAGE)).toMatchObject([{ id: 'task' }]);
  });

  it('shows the viewing in the diary', async () => {
    const { reader } = await launchUpgradedApp();
    const filter = { days: [new Date('2027-01-04T00:00:00Z')], assigneeId: 'priya' };

    expect(await listDiaryAppointments(reader, filter)).toMatchObject([{ id: 'viewing' }]);
  });

  it("shows the person's whole timeline", async () => {
    const { reader } = await launchUpgradedApp();

    const entries = await listTimeline(reader, { type: 'person', id: 'person' }, FIRST_PAGE);

    expect(new Set(entries.map(({ record }) => record.id))).toEqual(
      new Set(['call', 'deal', 'feedback', 'offer', 'stage-move', 'viewing']),
    );
  });

  it('keeps the order and base versions of the queue', async () => {
    const { reader } = await launchUpgradedApp();

    expect(await listQueuedChanges(reader)).toMatchObject([
      { id: 'stage-move', base_updated_at: '2027-01-04T09:00:00.000Z' },
      { id: 'task-insert', base_updated_at: null },
    ]);
  });

  it('sends the queue', async () => {
    const { server, session } = await launchUpgradedApp();

    await session.syncEngine.requestSync();

    expect(server.store.listRecords('deals')).toMatchObject([{ stage: 'offer' }]);
    expect(listServerTitles(server)).toEqual(['Collect keys']);
  });

  it('can apply the failed change again', async () => {
    const { session, reader } = await launchUpgradedApp();

    await writeRecords(session, (writer) => reapplyFailedGroup(writer, 'group-0'));

    expect(await getRecord(reader, 'people', 'person')).toMatchObject({ notes: 'Chain free' });
  });

  it('shows the waiting photo in the gallery', async () => {
    const { reader } = await launchUpgradedApp();

    expect(await listPropertyPhotos(reader, 'property')).toMatchObject([
      { id: 'photo', isUploaded: true },
      { id: 'waiting-photo', isUploaded: false },
    ]);
  });

  it('uploads the waiting photo', async () => {
    const { server, session } = await launchUpgradedApp();

    await uploadPhotos(session);

    expect(server.store.listRecords('photos')).toMatchObject([
      { id: 'waiting-photo', position: 1 },
    ]);
  });
});
