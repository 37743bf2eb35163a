import { captureScreen } from './captureScreen';
import { getDemoNow } from './demoTime';
import { ApiAccount } from '../support/ApiAccount';
import { DEMO_ADMIN, expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function captureSheet(phone: Phone, buttonName: string | RegExp, name: string) {
  await phone.pressButton(buttonName);
  await captureScreen(phone, name);
  await phone.pressButton('Close');
}

test('settings and team of the demo agency', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.pressButton('Settings');
  await expect(phone.getText('Up to date')).toBeVisible();
  await captureScreen(phone, 'settings');

  await captureSheet(phone, /^Profile/, 'profile-form');
  await captureSheet(phone, /^Appearance/, 'appearance');
  await captureSheet(phone, 'Change password', 'change-password');
  await phone.getText(/^Fanlight \d/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-account');

  await phone.pressButton(/^Team/);
  await expect(phone.getText('Members')).toBeVisible();
  await captureScreen(phone, 'team');
  await captureSheet(phone, 'Invite by e-mail', 'invitation-form');

  await phone.pressButton(/^Megan Cole/);
  await captureScreen(phone, 'member-menu');
  await captureSheet(phone, 'Change role', 'member-role');
  await phone.pressButton(/^Megan Cole/);
  await phone.pressButton('Remove from team');
  await expect(phone.getControl('button', /^\d+ open deals/)).toBeVisible();
  await captureScreen(phone, 'remove-member');
  await captureSheet(phone, /^\d+ appointments/, 'open-work-list');
});

test('settings of an only member', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.pressButton('Settings');
  await phone.pressButton(/^Recently deleted/);
  await expect(phone.getText('Nothing deleted recently')).toBeVisible();
  await captureScreen(phone, 'recently-deleted-empty');
  await phone.pressButton('Back');

  await phone.pressButton('Leave agency');
  await captureScreen(phone, 'leave-agency-only-member');
  await captureSheet(phone, 'Delete account instead', 'delete-account');

  const { email, password } = admin;
  await admin.api.post('/auth/login', { email, password, device_name: 'Samsung Galaxy S24' });
  await phone.setOffline(true);
  await phone.pressButton('Signed-in devices');
  await captureScreen(phone, 'devices-offline');
  await phone.setOffline(false);
  await expect(phone.getText('Browser preview')).toBeVisible();
  await captureScreen(phone, 'devices');
  await phone.pressButton('Sign out Samsung Galaxy S24');
  await captureScreen(phone, 'device-sign-out');
  await phone.pressButton('Cancel');
  await phone.pressButton('Back');

  await phone.pressControl('switch', 'App lock');
  await phone.page.getByTestId('system-banner').click();
  await expect(phone.getControl('switch', 'App lock')).toBeChecked();
  // This read queues behind the write of the preference, which must precede the reload.
  await phone.pressButton(/^Recently deleted/);
  await expect(phone.getText('Nothing deleted recently')).toBeVisible();
  await phone.page.reload();
  await expect(phone.getText('Fanlight is locked')).toBeVisible();
  await expect(phone.page.getByTestId('system-banner')).toBeHidden();
  await captureScreen(phone, 'lock-screen');
});

test('a negotiator with a long name, who is then removed', async ({ apiUrl, admin, openPhone }) => {
  const negotiator = await new ApiAccount(apiUrl).register(
    'Alexandria-Wilhelmina Featherstonehaugh-Cholmondeley',
  );
  await negotiator.joinAgency(admin.inviteCode);
  const person = await admin.insertRecord('people', { first_name: 'Owen', last_name: 'Pryce' });
  await admin.updateRecord('people', person, { deleted: true });
  const phone = await openPhone(negotiator);
  await phone.pressButton('Settings');
  await captureScreen(phone, 'settings-long');
  await captureSheet(phone, 'Leave agency', 'leave-agency');

  await phone.pressButton(/^Recently deleted/);
  await expect(phone.getControl('button', 'Restore Owen Pryce')).toBeVisible();
  await captureScreen(phone, 'recently-deleted');

  await phone.page.goto('/settings/team');
  await expect(phone.getText('Only admins can manage the team')).toBeVisible();
  await captureScreen(phone, 'team-no-permission');

  const adminPhone = await openPhone(admin);
  await adminPhone.pressButton('Settings');
  await adminPhone.pressButton(/^Team/);
  await expect(adminPhone.getText(/^Admin · synced/)).toBeVisible();
  await adminPhone.setOffline(true);
  await captureScreen(adminPhone, 'team-offline');

  await adminPhone.setOffline(false);
  await adminPhone.pressButton(/^Alexandria/);
  await adminPhone.pressButton('Remove from team');
  await adminPhone.pressButton('Hand over and remove');
  await expect(phone.getText(/no longer a member/)).toBeVisible();
  await captureScreen(phone, 'sign-in-removed');
});

test('notification permission', async ({ admin, colleague, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.page.evaluate(() =>
    localStorage.setItem('fanlight.notificationPermission', 'denied'),
  );
  await colleague.insertRecord('tasks', { title: 'Order the board', assignee_id: admin.memberId });
  await expect(phone.getText('Never miss an appointment')).toBeVisible();
  await captureScreen(phone, 'notification-prompt');

  await phone.pressButton('Not now');
  await phone.pressButton('Settings');
  await captureScreen(phone, 'notifications-not-requested');

  await phone.pressButton('Allow');
  await expect(phone.getText('Notifications off in system settings')).toHaveCount(2);
  await captureScreen(phone, 'notifications-denied');
});
