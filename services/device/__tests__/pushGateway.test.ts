import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createPushGateway } from '../pushGateway';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const FUTURE_TIME = new Date('2099-01-14T13:30:00Z');
const TARGET = { table: 'appointments', id: 'a1' };
const TEXT = {
  id: 'reminder-a1',
  channel: 'reminders',
  title: 'Viewing at 14:00',
  body: 'Flat <b>',
  target: TARGET,
};
const TAPPED_NOTIFICATION = { data: { target: JSON.stringify(TARGET) } };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: TAPPED_NOTIFICATION } };

function mockSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus, android: { alarm } });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockSettings();
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('createPushGateway', () => {
  it.each([
    [AuthorizationStatus.AUTHORIZED, 'device-1'],
    [AuthorizationStatus.DENIED, null],
  ])(
    'registers the token for authorizationStatus=%d as %j',
    async (authorizationStatus, expectedToken) => {
      mockSettings({ authorizationStatus });

      expect(await createPushGateway().registerToken('device-1')).toBe(expectedToken);
    },
  );

  it('does not request a permission that is already granted', async () => {
    await createPushGateway().registerToken('device-1');

    expect(notifee.requestPermission).not.toHaveBeenCalled();
  });

  it('creates the channels before it requests permission', async () => {
    mockSettings({ authorizationStatus: AuthorizationStatus.NOT_DETERMINED });

    await createPushGateway().registerToken('device-1');

    expect(notifee.createChannels.mock.invocationCallOrder[0]).toBeLessThan(
      notifee.requestPermission.mock.invocationCallOrder[0],
    );
  });

  it.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('schedules with alarm setting %d as alarm type %d', async (alarm, expectedType) => {
    mockSettings({ alarm });

    await createPushGateway().schedule('member-1', FUTURE_TIME, TEXT);

    expect(notifee.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      timestamp: FUTURE_TIME.getTime(),
      alarmManager: { type: expectedType },
    });
  });

  it('displays a notification whose time has passed', async () => {
    await createPushGateway().schedule('member-1', new Date(), TEXT);

    expect(notifee.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminder-a1' }),
    );
  });

  it('escapes HTML only on the platform that renders it', async () => {
    await createPushGateway().schedule('member-1', new Date(), TEXT);

    expect(notifee.displayNotification.mock.calls[0][0].body).toBe(
      Platform.select({ android: 'Flat &lt;b&gt;', ios: 'Flat <b>' }),
    );
  });

  it('lists a scheduled notification with its time', async () => {
    const gateway = createPushGateway();
    await gateway.schedule('member-1', FUTURE_TIME, TEXT);
    notifee.getTriggerNotifications.mockResolvedValue([
      { notification: notifee.createTriggerNotification.mock.calls[0][0] },
    ]);

    expect(await gateway.listScheduled()).toEqual([{ id: 'reminder-a1', at: FUTURE_TIME }]);
  });

  it('reports a tap that arrives in the background', async () => {
    const listener = jest.fn();
    createPushGateway().subscribeToTaps(listener);

    await notifee.onBackgroundEvent.mock.calls[0][0](PRESS_EVENT);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('reports the tap of a cold start once to a later subscriber', async () => {
    const listener = jest.fn();
    notifee.getInitialNotification.mockResolvedValue({ notification: TAPPED_NOTIFICATION });
    const gateway = createPushGateway();
    await notifee.onForegroundEvent.mock.calls[0][0](PRESS_EVENT);

    gateway.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });
});
