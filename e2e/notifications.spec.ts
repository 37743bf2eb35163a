import { expect, test } from './support/fixtures';

const NOW = new Date('2027-06-15T13:20:00+01:00');
const VIEWING = {
  type: 'viewing',
  starts_at: '2027-06-15T14:00:00+01:00',
  ends_at: '2027-06-15T14:30:00+01:00',
} as const;

test('a reminder arrives 30 minutes before a booked appointment', async ({ admin, openPhone }) => {
  await admin.insertRecord('appointments', VIEWING);
  const phone = await openPhone(undefined, { now: NOW });
  const { page } = phone;
  const scheduled = page.waitForEvent('console', (message) =>
    message.text().startsWith('PushGateway.schedule'),
  );
  await phone.signIn(admin);
  await scheduled;

  await page.clock.pauseAt(new Date('2027-06-15T13:29:50+01:00'));
  await expect(page.getByTestId('system-banner')).toBeHidden();
  await page.clock.runFor(11_000);

  await expect(page.getByTestId('system-banner')).toContainText('Viewing at 14:00');
});

test('tapping an assignment notice opens the task', async ({ admin, colleague, openPhone }) => {
  const phone = await openPhone(admin);

  await colleague.insertRecord('tasks', { title: 'Order the board', assignee_id: admin.memberId });
  await phone.getText('Megan assigned you a task').click();

  await expect(phone.getControl('textbox', 'Title')).toHaveValue('Order the board');
});
