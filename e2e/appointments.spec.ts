import type { RemoteRecord } from '@/types/records';

import type { ApiAccount } from './support/ApiAccount';
import { expect, test } from './support/fixtures';

const now = new Date('2027-01-14T09:00:00Z');

async function insertAppointment(
  account: ApiAccount,
  fields: Partial<RemoteRecord<'appointments'>> = {},
) {
  const person = await account.insertRecord('people', {
    first_name: 'Ann',
    last_name: 'Reed',
    owner_id: account.memberId,
  });
  const property = await account.insertRecord('properties', {
    address_line: '14 Alder Crescent',
    postcode: 'BA1 5LP',
    kind: 'sale',
    price: 62_500_000,
  });
  return account.insertRecord('appointments', {
    type: 'viewing',
    starts_at: '2027-01-14T10:00:00Z',
    ends_at: '2027-01-14T10:30:00Z',
    property_id: property.id,
    person_ids: [person.id],
    assignee_id: account.memberId,
    ...fields,
  });
}

test('an overlapping viewing shows a warning and still saves', async ({ admin, openPhone }) => {
  await insertAppointment(admin);
  const phone = await openPhone(admin, { now });

  await phone.openQuickAdd('Appointment');
  await phone.pickTime('Start', '10:15');
  await expect(
    phone.getText('Overlaps your 10:00 viewing at 14 Alder Crescent. You can still save.'),
  ).toBeVisible();
  await phone.pressButton('Save appointment');

  await expect(phone.getText('Appointment saved')).toBeVisible();
  await expect.poll(() => admin.listRecords('appointments')).toHaveLength(2);
});

test('a viewing with a property and a person takes six taps from a free slot', async ({
  admin,
  openPhone,
}) => {
  const { property_id, person_ids } = await insertAppointment(admin);
  const phone = await openPhone(admin, { now });

  await phone.pressButton('Book 11:00, Thu 14 Jan');
  await phone.pressButton('Property: Choose');
  await phone.pressButton(/^14 Alder Crescent/);
  await phone.pressButton('People: Choose');
  await phone.pressButton(/^Ann Reed/);
  await phone.pressButton('Save appointment');

  await expect(phone.getControl('button', /^Viewing · 11:00–11:30/)).toBeVisible();
  await expect
    .poll(() => admin.listRecords('appointments'))
    .toMatchObject([
      { property_id, person_ids },
      { property_id, person_ids },
    ]);
});

test('an end before the start blocks the save', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin, { now });

  await phone.openQuickAdd('Appointment');
  await phone.pickTime('Start', '10:00');
  await phone.pickTime('End', '09:30');
  await phone.pressButton('Save appointment');

  await expect(phone.getText('The end time must be after the start time')).toBeVisible();
  await expect(phone.getText(/^Not saved/)).toBeVisible();
  expect(await admin.listRecords('appointments')).toEqual([]);
});

test('feedback takes three taps, then offers a deal', async ({ admin, openPhone }) => {
  const viewing = await insertAppointment(admin);
  const phone = await openPhone(admin, { now });
  await phone.page.goto(`/appointment/${viewing.id}`);

  await phone.pressButton('Mark attended');
  await phone.pressControl('radio', 'Keen');
  await phone.pressButton('Save feedback');
  await expect
    .poll(() => admin.listRecords('viewing_feedback'))
    .toMatchObject([{ appointment_id: viewing.id, interest: 'keen' }]);

  await phone.pressButton('Create deal');
  await expect
    .poll(() => admin.listRecords('deals'))
    .toMatchObject([{ stage: 'viewing', value: 62_500_000 }]);
});

test('the server accepts the Undo of a no-show', async ({ admin, openPhone }) => {
  const viewing = await insertAppointment(admin);
  const phone = await openPhone(admin, { now });
  await phone.page.goto(`/appointment/${viewing.id}`);
  await phone.pressButton('No-show');
  await expect.poll(() => admin.listRecords('appointments')).toMatchObject([{ status: 'no_show' }]);

  await phone.pressButton('Undo');

  await expect.poll(() => admin.listRecords('appointments')).toMatchObject([{ status: 'booked' }]);
});

test('an instructed valuation puts its property on the market', async ({ admin, openPhone }) => {
  const valuation = await insertAppointment(admin, { type: 'valuation' });
  const phone = await openPhone(admin, { now });
  await phone.page.goto(`/appointment/${valuation.id}`);

  await phone.pressButton('Mark attended');
  await phone.fillField('Suggested price', '450k');
  await phone.pressButton('Save valuation');
  await phone.pressButton('Instructed');
  await phone.fillField('Asking price', '465k');
  await phone.pressButton('Save instruction');

  await expect
    .poll(() => admin.listRecords('properties'))
    .toMatchObject([{ status: 'available', price: 46_500_000 }]);
  expect(await admin.listRecords('appointments')).toMatchObject([
    { valuation_outcome: 'instructed', suggested_price: 45_000_000 },
  ]);
});
