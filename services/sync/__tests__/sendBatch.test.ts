import { findRecord } from '@/services/database/queries';
import { createTestDevice } from '@/testing/device';
import { buildTask } from '@/testing/factories';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import {
  buildTaskInsert,
  buildUpdate,
  listBatchSizes,
  listFailedChanges,
  listQueuedChanges,
  listServerTitles,
} from '@/testing/sync';

const task = buildTask();

function refuseRequestsWithTitle(server, title, status) {
  const handleNormally = server.routes['POST /changes'];
  server.routes['POST /changes'] = (request) =>
    request.body.changes.some(({ payload }) => payload.title === title)
      ? buildErrorResponse(status, 'refusal_code')
      : handleNormally(request);
}

async function runSyncs(device, syncCount) {
  for (let index = 0; index < syncCount; index++) {
    await device.runSync();
  }
}

describe('failed requests', () => {
  it.each([
    ['a network error', { status: null }],
    ['429', buildErrorResponse(429, 'too_many_attempts')],
    ['502', { status: 502, data: 'Bad gateway' }],
    ['503', buildErrorResponse(503, 'service_unavailable')],
    ['app_update_required', buildErrorResponse(426, 'app_update_required')],
    ['a captive portal page', { status: 200, data: '<html>Sign in to Wi-Fi</html>' }],
  ])('keeps the change queued after %s', async (_name, response) => {
    const device = await createTestDevice();
    await device.runWrite(buildTaskInsert('Collect keys'));
    device.server.routes['POST /changes'] = () => response;

    await runSyncs(device, 6);

    expect(await listQueuedChanges(device.reader)).toHaveLength(1);
    expect(await listFailedChanges(device.reader)).toEqual([]);
  });

  it.each([400, 413, 422])(
    'fails only the change that is refused alone with %i',
    async (status) => {
      const { server, reader, runWrite, runSync } = await createTestDevice();
      refuseRequestsWithTitle(server, 'Second', status);
      await runWrite(buildTaskInsert('First'));
      const { value: refusedId } = await runWrite(buildTaskInsert('Second'));
      await runWrite(buildTaskInsert('Third'));

      await runSync();

      expect(listServerTitles(server)).toEqual(['First', 'Third']);
      expect(await findRecord(reader, 'tasks', refusedId)).toBeNull();
      expect(await listFailedChanges(reader)).toMatchObject([{ payload: { title: 'Second' } }]);
    },
  );

  it('sends one group at a time after a batch times out', async () => {
    const { server, runWrite, runSync } = await createTestDevice();
    await runWrite(buildTaskInsert('First'));
    await runWrite(buildTaskInsert('Second'));
    server.interceptOnce('POST /changes', () => ({ status: null, isTimeout: true }));

    await runSync();

    expect(listBatchSizes(server)).toEqual([2, 1, 1]);
  });

  it('restores the server values after an update is refused without a server copy', async () => {
    const { server, reader, runWrite, runSync } = await createTestDevice({
      tables: { tasks: [task] },
    });
    refuseRequestsWithTitle(server, 'Refused', 422);
    await runWrite(buildUpdate('tasks', task.id, { title: 'Refused' }));

    await runSync();

    expect(await findRecord(reader, 'tasks', task.id)).toMatchObject({ title: 'Collect keys' });
  });

  it.each([
    [4, [], 0],
    [5, ['Second'], 1],
  ])(
    'after %i answers of 500 has sent %j and failed %i',
    async (syncCount, expectedTitles, expectedFailureCount) => {
      const device = await createTestDevice();
      refuseRequestsWithTitle(device.server, 'First', 500);
      await device.runWrite(buildTaskInsert('First'));
      await device.runWrite(buildTaskInsert('Second'));

      await runSyncs(device, syncCount);

      expect(listServerTitles(device.server)).toEqual(expectedTitles);
      expect(await listFailedChanges(device.reader)).toHaveLength(expectedFailureCount);
    },
  );

  it('does not count a 500 against a change while pulls also fail', async () => {
    const device = await createTestDevice();
    refuseRequestsWithTitle(device.server, 'First', 500);
    device.server.routes['GET /sync'] = () => buildErrorResponse(429, 'too_many_attempts');
    await device.runWrite(buildTaskInsert('First'));

    await runSyncs(device, 6);

    expect(await listQueuedChanges(device.reader)).toMatchObject([{ server_error_count: 0 }]);
  });
});
