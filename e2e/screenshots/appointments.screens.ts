import { captureScreen } from './captureScreen';
import { getDemoNow } from './demoTime';
import { insertAppointment, insertLinks, insertLongLinks, SATURDAY_NOW } from './diaryRecords';
import { DEMO_ADMIN, expect, test } from '../support/fixtures';

const DEMO_VIEWING = /^Viewing · 10:00–10:30 · 14 Alder Crescent/;

test('a demo viewing', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.pressButton(DEMO_VIEWING);
  await expect(phone.getText('Iris Calloway')).toBeVisible();
  await captureScreen(phone, 'appointment-detail');
});

// A colleague opens the sheet without "Mark attended", which would change the demo agency.
test('the feedback sheet', async ({ openPhone }) => {
  const phone = await openPhone(
    { ...DEMO_ADMIN, email: 'megan@example.com' },
    { now: getDemoNow() },
  );
  await phone.pressControl('radio', 'Branch');
  await phone.pressButton(DEMO_VIEWING);
  await phone.pressButton('Add feedback');
  await phone.fillField('Comment for the vendor', 'Loved the garden. Unsure about parking.');
  await phone.pressControl('radio', 'Keen');
  await phone.pressControl('radio', 'About right');
  await phone.pressControl('radio', 'Tomorrow');
  await captureScreen(phone, 'viewing-feedback');
});

test('the appointment form', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.openQuickAdd('Appointment');
  await phone.pressButton('Property: Choose');
  await phone.page.getByRole('searchbox').fill('Bloom');
  await phone.pressButton(/^27 Bloom Road/);
  await phone.pressButton('People: Choose');
  await phone.page.getByRole('searchbox').fill('Tom Ashby');
  await phone.pressButton(/^Tom Ashby/);
  await phone.pickTime('Start', '16:45');
  await captureScreen(phone, 'appointment-form');

  await phone.pickTime('End', '10:00');
  await phone.pressButton('Save appointment');
  await captureScreen(phone, 'appointment-form-error');
});

test('a viewing with long names', async ({ admin, openPhone }) => {
  const links = await insertLongLinks(admin);
  await insertAppointment(admin, '11:00-11:30', links);
  await insertAppointment(admin, '11:15-11:45', { ...links, type: 'meeting' });
  const phone = await openPhone(admin, { now: SATURDAY_NOW });
  await phone.pressButton(/^Viewing/);
  await expect(phone.getText('£100,000,000')).toBeVisible();
  await captureScreen(phone, 'appointment-long-names');

  await phone.pressButton('Edit');
  await captureScreen(phone, 'appointment-form-long-names');

  await phone.pressButton('Close');
  await phone.pressButton('Call');
  await captureScreen(phone, 'appointment-phone-menu');

  await phone.pressButton('Close');
  await phone.pressButton('Cancel');
  await expect(phone.getText(/^Overlaps your/)).toBeVisible();
  await captureScreen(phone, 'appointment-cancelled');

  await phone.pressButton('Rebook');
  await phone.pressButton('Mark attended');
  await phone.pressControl('radio', 'Will offer');
  await phone.pressButton('+ Private note');
  await phone.fillField('Private note', 'Can go higher if pushed.');
  await phone.pressButton('Save feedback');
  await expect(phone.getControl('button', 'Create deal')).toBeVisible();
  await captureScreen(phone, 'appointment-deal-suggestion');

  await phone.pressButton('More actions');
  await captureScreen(phone, 'appointment-menu');
});

test('an appointment without links', async ({ admin, openPhone }) => {
  const { id } = await insertAppointment(admin, '11:00-11:30', { type: 'other', notes: 'Dentist' });
  const phone = await openPhone(admin, { now: SATURDAY_NOW });
  await phone.pressButton(/^Other/);
  await phone.pressButton('Edit');
  await expect(phone.getControl('radio', 'Other')).toBeInViewport({ ratio: 0.9 });
  await captureScreen(phone, 'appointment-form-other');

  await phone.pressButton('Close');
  await phone.pressButton('More actions');
  await phone.pressButton('Delete');
  await expect(phone.getText('Appointment deleted')).toBeVisible();
  await phone.page.goto(`/appointment/${id}`);
  await expect(phone.getControl('button', 'Restore')).toBeVisible();
  await captureScreen(phone, 'appointment-deleted');
});

test('a colleague’s viewing', async ({ admin, colleague, openPhone }) => {
  const links = await insertLinks(admin, 'Ann Reed', { address_line: '14 Alder Crescent' });
  const viewing = await insertAppointment(admin, '10:00-10:30', links);
  const phone = await openPhone(colleague, { now: SATURDAY_NOW });
  await phone.pressControl('radio', 'Branch');
  await phone.pressButton(/^Viewing/);
  await expect(phone.getText(/^Only Priya Shah/)).toBeVisible();
  await captureScreen(phone, 'appointment-no-permission');

  await phone.pressButton('Edit');
  await admin.updateRecord('appointments', viewing, { notes: 'Bring the loft key' });
  await expect(phone.getControl('button', 'Reload')).toBeVisible();
  await captureScreen(phone, 'appointment-form-conflict');
});
