import { signOut } from '@/services/auth.service';
import { countRows } from '@/services/database/queries';
import { people, photoUploads } from '@/services/database/schema';
import { readDeviceState } from '@/services/deviceState.service';
import { createRuntime } from '@/services/runtime';
import { createFakeDependencies } from '@/testing/dependencies';
import { signInDevice, startRuntime } from '@/testing/device';
import { ADMIN_ID, buildPerson, COLLEAGUE_ID } from '@/testing/factories';
import { createFileDevice } from '@/testing/fileDevice';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';
import {
  buildTaskInsert,
  editAsColleague,
  listFailedChanges,
  listQueuedChanges,
  runBeforeNextResponse,
} from '@/testing/sync';

const person = buildPerson({ last_name: 'Reed' });
const UNSENT_WORK = { queued: 3, failed: 1, photos: 1 };
const NO_WORK = { queued: 0, failed: 0, photos: 0 };

async function createDeviceWithUnsentWork() {
  const device = await createFileDevice({ tables: { people: [person] } });
  const { server, dependencies, runWrite } = device;
  server.interceptOnce('POST /changes', () => buildErrorResponse(422, 'invalid_input'));
  await runWrite(buildTaskInsert('Refused task'));
  await device.runSync();
  for (const body of ['First note', 'Second note', 'Third note']) {
    await runWrite((writer) =>
      writer.insertRecord('activities', { type: 'note', person_id: person.id, body }),
    );
  }
  await runWrite(({ transaction }) =>
    transaction
      .insert(photoUploads)
      .values({ id: 'photo', property_id: 'property', position: 0, created_at: person.created_at }),
  );

  const spies = {
    reminders: jest.spyOn(dependencies.pushGateway, 'cancelAll'),
    photoCache: jest.spyOn(dependencies.photoDevice, 'clearCache'),
    documents: jest.spyOn(dependencies.documentSharer, 'clearCache'),
    exports: jest.spyOn(dependencies.fileTransfer, 'clearCache'),
    unsentPhotos: jest.spyOn(dependencies.photoDevice, 'deleteUploadFiles'),
  };
  const listClearedStores = () =>
    Object.keys(spies).filter((name) => spies[name].mock.calls.length > 0);
  return { ...device, spies, listClearedStores, sessionManager: device.runtime.sessionManager };
}

async function refuseNextPush({ server, sessionManager, runSync }, status, code) {
  server.interceptOnce('POST /changes', () => buildErrorResponse(status, code));
  await runSync();
  await sessionManager.waitUntilIdle();
}

async function countWork(reader) {
  return {
    queued: (await listQueuedChanges(reader)).length,
    failed: (await listFailedChanges(reader)).length,
    photos: await countRows(reader, photoUploads),
  };
}

async function createExpiredDevice() {
  const device = await createDeviceWithUnsentWork();
  await refuseNextPush(device, 401, 'invalid_token');
  return device;
}

describe('an expired token', () => {
  it("signs out, and clears the agency's data, caches and reminders", async () => {
    const { dependencies, sessionManager, hasTextInFiles, listClearedStores } =
      await createExpiredDevice();

    expect(sessionManager.state.getState()).toEqual({
      session: null,
      signOutReason: 'token_expired',
    });
    expect(dependencies.secureStore.values.size).toBe(0);
    expect(hasTextInFiles('Reed')).toBe(false);
    expect(listClearedStores()).toEqual(['reminders', 'photoCache', 'documents', 'exports']);
  });

  it('keeps queued changes, failed changes and unsent photos', async () => {
    const { reader } = await createExpiredDevice();

    expect(await countWork(reader)).toEqual(UNSENT_WORK);
  });

  it('sends all three queued notes when the same member signs in', async () => {
    const { server, dependencies, reader } = await createExpiredDevice();

    await signInDevice(server, dependencies, { memberId: ADMIN_ID });

    expect(server.store.listRecords('activities').map(({ body }) => body)).toEqual([
      'First note',
      'Second note',
      'Third note',
    ]);
    expect(await countRows(reader, people)).toBe(1);
  });

  it('wipes the kept work, and sends none of it, when another member signs in', async () => {
    const { server, dependencies, reader } = await createExpiredDevice();

    await signInDevice(server, dependencies, { memberId: COLLEAGUE_ID });

    expect(server.store.listRecords('activities')).toEqual([]);
    expect(await countWork(reader)).toEqual(NO_WORK);
  });

  it.each([
    ['another agency', { id: 'another-agency' }],
    ['no agency', null],
  ])('wipes the kept work when the same account signs in to %s', async (_name, agency) => {
    const { server, sessionManager, reader } = await createExpiredDevice();

    await sessionManager.startSession(ADMIN_ID, { ...server.buildIdentity(ADMIN_ID), agency });

    expect(await countWork(reader)).toEqual(NO_WORK);
  });

  it('cancels the reminders at the next launch if the first attempt fails', async () => {
    const device = await createDeviceWithUnsentWork();
    device.spies.reminders.mockRejectedValueOnce(new Error('The process ended'));
    await refuseNextPush(device, 401, 'invalid_token');

    await startRuntime({ ...device.dependencies });

    expect(device.spies.reminders).toHaveBeenCalledTimes(2);
    expect(await countWork(device.reader)).toEqual(UNSENT_WORK);
  });
});

describe('a wipe', () => {
  it.each([
    ['member_removed', (device) => refuseNextPush(device, 403, 'member_removed')],
    ['device_revoked', (device) => refuseNextPush(device, 401, 'device_revoked')],
    ['signed_out', ({ runtime, session }) => signOut(runtime, session)],
  ])('removes the data, work, files, reminders and token on %s', async (reason, endSession) => {
    const device = await createDeviceWithUnsentWork();

    await endSession(device);

    expect(device.sessionManager.state.getState()).toEqual({
      session: null,
      signOutReason: reason,
    });
    expect(await countWork(device.reader)).toEqual(NO_WORK);
    expect(['Reed', 'First note', 'Refused task', 'Priya'].filter(device.hasTextInFiles)).toEqual(
      [],
    );
    expect(device.listClearedStores()).toEqual([
      'reminders',
      'photoCache',
      'documents',
      'exports',
      'unsentPhotos',
    ]);
    expect(device.dependencies.secureStore.values.size).toBe(0);
  });

  it('gives the device a new device_id', async () => {
    const { sessionManager, session, reader } = await createDeviceWithUnsentWork();

    await sessionManager.endSession('signed_out');

    expect((await readDeviceState(reader)).device_id).not.toBe(session.deviceId);
  });

  it('is not followed by the writes of a sync in flight', async () => {
    const { server, sessionManager, reader, runSync } = await createDeviceWithUnsentWork();
    editAsColleague(server, 'people', person.id, { notes: 'In flight' });
    runBeforeNextResponse(server, 'GET /sync', () => sessionManager.endSession('signed_out'));

    await runSync();

    expect(await countRows(reader, people)).toBe(0);
    expect(await readDeviceState(reader)).toMatchObject({ cursor: null });
  });

  it('refuses a later write from a screen of the ended session', async () => {
    const { sessionManager, runWrite } = await createDeviceWithUnsentWork();

    await sessionManager.endSession('signed_out');

    await expect(runWrite(buildTaskInsert('Late'))).rejects.toThrow('aborted');
  });

  it('also ends a session that was still starting', async () => {
    const { server, sessionManager } = await createDeviceWithUnsentWork();

    await Promise.all([
      sessionManager.startSession(ADMIN_ID, server.buildIdentity(ADMIN_ID)),
      sessionManager.endSession('signed_out'),
    ]);

    expect(sessionManager.state.getState().session).toBeNull();
  });

  it.each([
    [403, 'admin_required'],
    [403, 'wrong_password'],
    [426, 'app_update_required'],
  ])('does not follow %i %s', async (status, code) => {
    const device = await createDeviceWithUnsentWork();

    await refuseNextPush(device, status, code);

    expect(device.session.signal.aborted).toBe(false);
    expect(await countRows(device.reader, people)).toBe(1);
    expect(await countWork(device.reader)).toEqual(UNSENT_WORK);
  });
});

describe('a launch', () => {
  it('resumes the saved sign-in without a request', async () => {
    const { server, dependencies } = await createDeviceWithUnsentWork();
    server.requests.length = 0;

    const { sessionManager } = await startRuntime({ ...dependencies });

    expect(sessionManager.state.getState().session.agencySession.memberId).toBe(ADMIN_ID);
    expect(server.requests).toEqual([]);
  });

  it('deletes a token that outlasted its database', async () => {
    const { server, dependencies } = await createDeviceWithUnsentWork();
    const { secureStore } = dependencies;

    const { sessionManager } = await startRuntime({
      ...createFakeDependencies(server),
      secureStore,
    });

    expect(sessionManager.state.getState().session).toBeNull();
    expect(secureStore.values.size).toBe(0);
  });

  it('clears nothing while the secure store is unavailable', async () => {
    const { dependencies, reader } = await createDeviceWithUnsentWork();
    jest
      .spyOn(dependencies.secureStore, 'readValue')
      .mockRejectedValue(new Error('Keychain locked'));
    jest.spyOn(dependencies.connection, 'close').mockResolvedValue();

    await expect(createRuntime(dependencies)).rejects.toThrow('Keychain locked');

    expect(await countRows(reader, people)).toBe(1);
  });
});
