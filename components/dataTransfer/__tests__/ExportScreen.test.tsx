import { screen, waitFor } from '@testing-library/react-native';

import { ADMIN_ID, COLLEAGUE_ID } from '@/testing/factories';
import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const PATH = '/settings/export';

describe('ExportScreen', () => {
  it.each([
    ['People', 'people.csv', 'fanlight-people-2027-01-14.csv', 'text/csv'],
    ['Everything', 'archive.zip', 'fanlight-archive-2027-01-14.zip', 'application/zip'],
  ])('shares %s', async (name, path, fileName, mimeType) => {
    const { dependencies } = await renderApp(PATH);

    await pressButton(`Export ${name}`);

    await waitFor(() =>
      expect(dependencies.fileTransfer.sharedDownloads).toMatchObject([
        {
          url: `https://api.example.com/exports/${path}`,
          headers: { Authorization: `Bearer ${ADMIN_ID}` },
          fileName,
          mimeType,
        },
      ]),
    );
  });

  it('retries a failed download', async () => {
    const { fileTransfer } = (await renderApp(PATH)).dependencies;
    jest.spyOn(fileTransfer, 'shareDownload').mockRejectedValueOnce(new Error('Connection reset'));
    await pressButton('Export People');
    await screen.findByText('The export didn’t finish');

    await pressButton('Retry');

    await waitFor(() => expect(fileTransfer.sharedDownloads).toHaveLength(1));
  });

  it('cancels a download without an error', async () => {
    const { fileTransfer } = (await renderApp(PATH)).dependencies;
    fileTransfer.shareDownload = ({ signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        onProgress(3_145_728);
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      });
    await pressButton('Export Everything');
    await screen.findByText('3 MB downloaded');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Export Everything' })).toBeEnabled();
    expect(screen.queryByText('The export didn’t finish')).not.toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { server, dependencies } = await renderApp(PATH);
    await screen.findByText('Everything');

    server.isReachable = false;
    dependencies.systemEvents.emitConnectivity(false);

    expect(await screen.findByText('You need a signal for this')).toBeOnTheScreen();
  });

  it('refuses a member who is not an admin', async () => {
    await renderApp(PATH, { memberId: COLLEAGUE_ID });

    expect(await screen.findByText('Only admins can export')).toBeOnTheScreen();
  });
});
