import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';
import { InMemoryServer } from '@/testing/server/InMemoryServer';

function createServer() {
  const server = new InMemoryServer();
  const times = { created_at: '2027-01-04T09:00:00Z', last_seen_at: '2027-01-13T17:05:00Z' };
  const devices = [
    { id: 'current', device_name: 'iPhone', is_current: true, ...times },
    { id: 'other', device_name: 'Pixel 9', is_current: false, ...times },
  ];
  server.routes['GET /me/devices'] = () => ({ status: 200, data: devices });
  server.routes['DELETE /me/devices/other'] = () => {
    devices.pop();
    return { status: 204 };
  };
  return server;
}

describe('DevicesScreen', () => {
  it('offers remote sign-out only for the other device', async () => {
    await renderApp('/settings/devices', { server: createServer() });

    expect(await screen.findByRole('button', { name: /^Sign out/ })).toHaveAccessibleName(
      'Sign out Pixel 9',
    );
  });

  it('removes a device from the list after signing it out', async () => {
    await renderApp('/settings/devices', { server: createServer() });
    await pressButton('Sign out Pixel 9');

    await pressButton('Sign out and wipe');

    await screen.findByText('Pixel 9 signed out');
    await waitFor(() => expect(screen.queryByText('Pixel 9')).not.toBeOnTheScreen());
  });

  it('loads the list when the connection returns', async () => {
    const { server, dependencies } = await renderApp('/settings', { server: createServer() });
    await screen.findByText('Up to date');
    server.isReachable = false;
    dependencies.systemEvents.emitConnectivity(false);
    await pressButton('Signed-in devices');
    await screen.findByText('You need a signal for this');

    server.isReachable = true;
    dependencies.systemEvents.emitConnectivity(true);

    expect(await screen.findByText('Pixel 9')).toBeOnTheScreen();
  });
});
