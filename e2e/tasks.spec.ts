import type { ApiAccount } from './support/ApiAccount';
import { expect, NOW, test } from './support/fixtures';
import { swipeHorizontally } from './support/swipe';

function insertTask(account: ApiAccount, dueAt: string) {
  return account.insertRecord('tasks', {
    title: 'Collect keys',
    due_at: dueAt,
    assignee_id: account.memberId,
  });
}

test('an overdue task moves to Done when completed, and Undo restores it', async ({
  admin,
  openPhone,
}) => {
  await insertTask(admin, '2027-01-06T17:00:00Z');
  const phone = await openPhone(admin, { now: NOW });
  const checkbox = phone.getControl('checkbox', 'Complete Collect keys');
  await phone.openTab('Tasks');
  await phone.pressControl('tab', 'Overdue, 1');

  await checkbox.click();
  await phone.pressControl('tab', 'Done, 1');
  await expect(checkbox).toBeChecked();

  await phone.pressButton('Undo');
  await phone.pressControl('tab', 'Overdue, 1');
  await expect(checkbox).not.toBeChecked();
  await expect
    .poll(() => admin.listRecords('tasks'))
    .toMatchObject([{ done: false, done_at: null }]);
});

test('a swipe to the right completes a task', async ({ admin, openPhone }) => {
  await insertTask(admin, '2027-01-07T17:00:00Z');
  const phone = await openPhone(admin, { now: NOW });
  await phone.openTab('Tasks');

  await swipeHorizontally(phone.getControl('button', /^Collect keys/), 150);

  await expect(phone.getControl('tab', 'Done, 1')).toBeVisible();
  await expect.poll(() => admin.listRecords('tasks')).toMatchObject([{ done: true }]);
});

test('a swipe to the left deletes a task, and Undo restores it', async ({ admin, openPhone }) => {
  await insertTask(admin, '2027-01-07T17:00:00Z');
  const phone = await openPhone(admin, { now: NOW });
  await phone.openTab('Tasks');

  await swipeHorizontally(phone.getControl('button', /^Collect keys/), -150);
  await expect(phone.getText('Nothing left for today')).toBeVisible();
  await phone.pressButton('Undo');

  await expect(phone.getText('Collect keys')).toBeVisible();
});
