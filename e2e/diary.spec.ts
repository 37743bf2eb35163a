import { ApiAccount } from './support/ApiAccount';
import { expect, NOW, test } from './support/fixtures';
import { swipeHorizontally } from './support/swipe';

function insertMeeting(account: ApiAccount, startsAt: string, endsAt: string) {
  return account.insertRecord('appointments', {
    type: 'meeting',
    starts_at: startsAt,
    ends_at: endsAt,
    assignee_id: account.memberId,
  });
}

test('creating an agency makes the user its admin and opens an empty Diary', async ({
  apiUrl,
  openPhone,
}) => {
  const account = await new ApiAccount(apiUrl).register('Priya Shah');
  const phone = await openPhone();
  await phone.fillField('E-mail', account.email);
  await phone.fillField('Password', account.password);
  await phone.pressButton('Sign in');

  await phone.fillField('Agency name', 'Test Lettings');
  await phone.pressButton('Create agency');

  await expect(phone.getText('No appointments – tap + to add')).toBeVisible();
  expect((await account.api.get('/me')).data).toMatchObject({
    agency: { name: 'Test Lettings' },
    member: { role: 'admin' },
  });
});

test('a swipe shows the next day at its first appointment', async ({ admin, openPhone }) => {
  await insertMeeting(admin, '2027-01-08T06:00:00Z', '2027-01-08T06:30:00Z');
  const phone = await openPhone(admin, { now: NOW });

  await swipeHorizontally(phone.getControl('button', 'Book 11:00, Thu 7 Jan'), -150);

  await expect(phone.getControl('button', 'Meeting · 06:00–06:30')).toBeInViewport();
});

test('the grid opens at the current time and points to a late appointment', async ({
  admin,
  openPhone,
}) => {
  await insertMeeting(admin, '2027-01-07T23:30:00Z', '2027-01-08T00:00:00Z');
  const phone = await openPhone(admin, { now: NOW });
  await expect(phone.getControl('button', 'Book 11:00, Thu 7 Jan')).toBeInViewport();

  await phone.pressButton('1 later');

  await expect(phone.getControl('button', 'Meeting · 23:30–00:00')).toBeInViewport();
});

test('the grid returns to the current time when the app resumes hours later', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone(admin, { now: NOW });
  await expect(phone.getControl('button', 'Book 11:00, Thu 7 Jan')).toBeInViewport();

  await phone.page.clock.setSystemTime(new Date('2027-01-07T15:45:00Z'));
  await phone.returnToForeground();

  await expect(phone.getControl('button', 'Book 16:00, Thu 7 Jan')).toBeInViewport();
});

test("a colleague's booking appears in Branch without a reload", async ({
  admin,
  colleague,
  openPhone,
}) => {
  const phone = await openPhone(admin, { now: NOW });
  await phone.pressControl('radio', 'Branch');

  await insertMeeting(colleague, '2027-01-07T10:00:00Z', '2027-01-07T10:30:00Z');

  await expect(phone.getControl('button', 'Meeting · 10:00–10:30 · Megan Cole')).toBeVisible();
});

test('the same times stay in view when a short appointment stretches an earlier hour', async ({
  admin,
  openPhone,
}) => {
  const phone = await openPhone(admin, { now: NOW });
  const slot = phone.getControl('button', 'Book 11:00, Thu 7 Jan');
  // The banner loads after the grid, and moves it down.
  await expect(phone.getText('Set up your agency')).toBeVisible();
  await expect(slot).toBeInViewport();
  const initialBox = await slot.boundingBox();

  await insertMeeting(admin, '2027-01-07T07:00:00Z', '2027-01-07T07:15:00Z');

  await expect(phone.getControl('button', '1 earlier')).toBeVisible();
  await expect.poll(() => slot.boundingBox()).toEqual(initialBox);
});
