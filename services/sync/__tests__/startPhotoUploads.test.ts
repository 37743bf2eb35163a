import { createPhotoTestDevice } from '@/testing/photos';
import { buildErrorResponse } from '@/testing/server/InMemoryServer';

import { startPhotoUploads } from '../startPhotoUploads';

async function startFailingUploads() {
  const device = await createPhotoTestDevice();
  const handleUpload = jest.fn(() => buildErrorResponse(503, 'storage_unavailable'));
  device.server.routes[device.uploadRoute] = handleUpload;
  await device.queuePhoto();
  jest.useFakeTimers();
  startPhotoUploads(device.session, jest.fn());
  await jest.advanceTimersByTimeAsync(0);
  return { ...device, handleUpload };
}

afterEach(() => jest.useRealTimers());

describe('startPhotoUploads', () => {
  it.each([
    [1_999, 1],
    [2_000, 2],
    [5_999, 2],
    [6_000, 3],
  ])('after %i ms has made %i attempts', async (elapsedMs, expectedCount) => {
    const { handleUpload } = await startFailingUploads();

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(handleUpload).toHaveBeenCalledTimes(expectedCount);
  });

  it('retries at once after a successful sync', async () => {
    const { handleUpload, session } = await startFailingUploads();

    session.events.syncCompleted.emit();
    await jest.advanceTimersByTimeAsync(0);

    expect(handleUpload).toHaveBeenCalledTimes(2);
  });

  it('stops retrying when the session ends', async () => {
    const { handleUpload, runtime } = await startFailingUploads();

    runtime.sessionManager.abortSession();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(handleUpload).toHaveBeenCalledTimes(1);
  });
});
