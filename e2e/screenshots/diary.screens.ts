import { captureScreen } from './captureScreen';
import { getDemoNow } from './demoTime';
import { insertAppointment, insertLinks, insertLongLinks, SATURDAY_NOW } from './diaryRecords';
import { ApiAccount } from '../support/ApiAccount';
import { DEMO_ADMIN, expect, test } from '../support/fixtures';

const COLLEAGUE_NAMES = [
  'Megan Cole',
  'James Okoro',
  'Bartholomew Ng',
  'Siân Pugh',
  'Dev Anand',
  'Hana Bose',
  'James Pryce',
  'Leah Okafor',
  'Zoë Brandt',
];

test('the demo diary', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await expect(phone.getText('14 Alder Crescent')).toBeVisible();
  await captureScreen(phone, 'diary-day');

  await phone.pressControl('radio', '3-day');
  await captureScreen(phone, 'diary-three-day');

  await phone.pressControl('radio', 'Week');
  await captureScreen(phone, 'diary-week');

  await phone.pressControl('radio', 'Branch');
  await captureScreen(phone, 'diary-branch-week');

  await phone.pressControl('radio', '3-day');
  await captureScreen(phone, 'diary-branch-three-day');

  await phone.pressControl('radio', 'Day');
  await captureScreen(phone, 'diary-branch-day');

  await phone.pressButton('Filter by colleague');
  await captureScreen(phone, 'diary-colleague-filter');

  await phone.pressControl('radio', /Megan Cole/);
  await captureScreen(phone, 'diary-colleague');

  await phone.pressButton(/^Go to a date/);
  await captureScreen(phone, 'diary-date-picker');
});

test('an empty diary', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin, { now: SATURDAY_NOW });
  await expect(phone.getText('No appointments – tap + to add')).toBeVisible();
  await captureScreen(phone, 'diary-empty');

  await phone.pressControl('radio', /^Friday/);
  await phone.pressControl('radio', 'Week');
  await captureScreen(phone, 'diary-week-empty');
});

test('an offline diary with every status and long names', async ({ admin, openPhone }) => {
  const links = await insertLinks(admin, 'Ann Reed', { address_line: '14 Alder Crescent' });
  const longLinks = await insertLongLinks(admin);
  const noShow = await insertAppointment(admin, '09:30-10:00', links);
  const cancelled = await insertAppointment(admin, '10:30-11:00', links);
  await admin.updateRecord('appointments', noShow, { status: 'no_show' });
  await admin.updateRecord('appointments', cancelled, { status: 'cancelled' });
  await insertAppointment(admin, '07:00-07:30', links);
  await insertAppointment(admin, '10:00-10:30', longLinks);
  await insertAppointment(admin, '11:00-11:15', links);
  await insertAppointment(admin, '11:15-11:30', longLinks);
  await insertAppointment(admin, '11:30-11:45', links);
  await insertAppointment(admin, '12:15-12:45', { type: 'other', notes: 'Dentist' });
  await insertAppointment(admin, '19:00-19:30', links);
  const phone = await openPhone(admin, { now: SATURDAY_NOW });
  await phone.setOffline(true);
  await expect(phone.getText(/^Offline/)).toBeVisible();
  await captureScreen(phone, 'diary-offline');

  await phone.pressControl('radio', '3-day');
  await captureScreen(phone, 'diary-three-day-long-names');

  await phone.pressControl('radio', 'Week');
  await captureScreen(phone, 'diary-week-long-names');
});

test('double bookings', async ({ admin, openPhone }) => {
  const links = await insertLinks(admin, 'Ann Reed', { address_line: '14 Alder Crescent' });
  const otherLinks = await insertLinks(admin, 'Hana Bose', { address_line: '2 Canal Walk' });
  await insertAppointment(admin, '10:00-10:30', links);
  await insertAppointment(admin, '10:15-10:45', otherLinks);
  await insertAppointment(admin, '11:00-12:00', { ...otherLinks, type: 'valuation' });
  await insertAppointment(admin, '11:00-11:30', links);
  await insertAppointment(admin, '11:15-11:45', { ...otherLinks, type: 'inspection' });
  const phone = await openPhone(admin, { now: SATURDAY_NOW });
  await expect(phone.getText('Today · 5 appointments')).toBeVisible();
  await captureScreen(phone, 'diary-overlaps');

  await phone.pressControl('radio', '3-day');
  await captureScreen(phone, 'diary-three-day-overlaps');
});

test('ten colleagues booked at once', async ({ apiUrl, admin, openPhone }) => {
  const links = await insertLinks(admin, 'Ann Reed', { address_line: '14 Alder Crescent' });
  await insertAppointment(admin, '11:00-11:30', links);
  await Promise.all(
    COLLEAGUE_NAMES.map(async (name) => {
      const colleague = await new ApiAccount(apiUrl).register(name);
      await colleague.joinAgency(admin.inviteCode);
      await insertAppointment(colleague, '11:00-11:45', links);
    }),
  );
  const phone = await openPhone(admin, { now: SATURDAY_NOW });
  await phone.pressControl('radio', 'Branch');
  await expect(phone.getText('Bartholomew')).toBeVisible();
  await captureScreen(phone, 'diary-ten-colleagues');

  await phone.pressControl('radio', '3-day');
  await phone.pressButton('10 appointments from 11:00');
  await captureScreen(phone, 'diary-group');
});
