import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TAB_ROLE } from '@/constants/accessibility';
import { buildAppointment, buildTask } from '@/testing/factories';
import { pressButton, pressControl } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const viewing = buildAppointment({
  starts_at: '2027-01-14T14:00:00Z',
  ends_at: '2027-01-14T14:30:00Z',
});

function renderWithPermission(path, permission, preferences = {}) {
  return renderApp(path, {
    tables: { appointments: [viewing] },
    preferences,
    prepare: ({ dependencies }) => Object.assign(dependencies.pushGateway.permission, permission),
  });
}

function findLastPushToken(server) {
  return server.requests.findLast(({ route }) => route === 'PUT /me/push-token')?.body;
}

describe('notification permission', () => {
  it('schedules reminders after the user accepts the explanation', async () => {
    const { dependencies } = await renderWithPermission('/', { isGranted: false });

    await pressButton('Turn on notifications');

    await waitFor(() => expect(dependencies.pushGateway.scheduled.size).toBe(1));
  });

  it('does not show the system prompt after "Not now"', async () => {
    const { dependencies } = await renderWithPermission('/', { isGranted: false });

    await pressButton('Not now');

    expect(dependencies.pushGateway.permission.isGranted).toBe(false);
  });

  it('shows the system-settings text on both toggles after a denial', async () => {
    await renderWithPermission(
      '/settings',
      { isGranted: false, isGrantedOnRequest: false },
      { notificationPrompt: 'explained' },
    );

    await pressButton('Allow');

    expect(await screen.findAllByText('Notifications off in system settings')).toHaveLength(2);
  });

  it('links to the system settings after a denial', async () => {
    const { dependencies } = await renderWithPermission(
      '/settings',
      { isGranted: false },
      { notificationPrompt: 'requested' },
    );

    await pressButton('Open settings');

    expect(dependencies.systemLinks.openedUrls).toEqual(['app-settings:']);
  });

  it('links to the alarm settings when exact alarms are denied', async () => {
    const { dependencies } = await renderWithPermission('/settings', { allowsExactTimes: false });

    await pressButton('Allow exact times');

    expect(dependencies.pushGateway.openedSettings).toEqual(['alarms']);
  });

  it('sends the device id as the push token', async () => {
    const { server, session } = await renderWithPermission('/', { isGranted: true });

    await waitFor(() =>
      expect(findLastPushToken(server)).toEqual({ push_token: session.deviceId }),
    );
  });

  it('clears the push token when permission is withdrawn', async () => {
    const { dependencies, server } = await renderWithPermission('/', { isGranted: true });
    await screen.findByRole(TAB_ROLE, { name: 'Diary' });

    dependencies.pushGateway.permission.isGranted = false;
    dependencies.pushGateway.permission.isGrantedOnRequest = false;
    dependencies.systemEvents.emitForeground();

    await waitFor(() => expect(findLastPushToken(server)).toEqual({ push_token: null }));
  });
});

describe('notification toggles', () => {
  it('saves a toggle to the member', async () => {
    const { server } = await renderApp('/settings');

    await pressControl('switch', 'Appointment reminders');

    await waitFor(() =>
      expect(server.store.listRecords('members')[0].notify_appointments).toBe(false),
    );
  });
});

describe('notification taps', () => {
  it('opens the appointment', async () => {
    const { dependencies } = await renderApp('/', { tables: { appointments: [viewing] } });
    await screen.findByRole(TAB_ROLE, { name: 'Diary' });

    await act(async () =>
      dependencies.pushGateway.emitTap({ table: 'appointments', id: viewing.id }),
    );

    expect(await screen.findByText('Today, 14:00–14:30')).toBeOnTheScreen();
  });

  it('returns from a pushed screen to the tab of a summary', async () => {
    const { dependencies } = await renderApp('/');
    await pressButton('Settings');
    await screen.findByText('Profile');

    await act(async () => dependencies.pushGateway.emitTap({ table: 'deals', id: null }));

    await screen.findByRole(TAB_ROLE, { name: 'Pipeline', selected: true });
    expect(router.canDismiss()).toBe(false);
  });

  it('opens the form of a task', async () => {
    const task = buildTask();
    const { dependencies } = await renderApp('/', { tables: { tasks: [task] } });
    await screen.findByRole(TAB_ROLE, { name: 'Diary' });

    await act(async () => dependencies.pushGateway.emitTap({ table: 'tasks', id: task.id }));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Collect keys');
  });
});
