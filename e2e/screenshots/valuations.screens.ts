import { captureScreen } from './captureScreen';
import { insertAppointment, insertLinks, insertLongLinks, SATURDAY_NOW } from './diaryRecords';
import { expect, test } from '../support/fixtures';

test('a valuation from the visit to its outcome', async ({ admin, openPhone }) => {
  const links = await insertLinks(admin, 'Marcus Bell', {
    address_line: '3 Orchard Cottages',
    status: 'draft',
    price: 0,
  });
  await insertAppointment(admin, '10:00-11:00', { ...links, type: 'valuation' });
  const longValuation = await insertAppointment(admin, '08:00-09:00', {
    ...(await insertLongLinks(admin)),
    type: 'valuation',
  });
  await admin.updateRecord('appointments', longValuation, {
    status: 'attended',
    suggested_price: 10_000_000_000,
  });
  const phone = await openPhone(admin, { now: SATURDAY_NOW });
  await phone.pressButton(/^Valuation · 10:00/);
  await phone.pressButton('Mark attended');
  await phone.fillField('Suggested price', '450k');
  await phone.fillField('Notes', 'New kitchen and roof. Seeing two other agents this week.');
  await phone.pressControl('radio', 'In 2 days');
  await captureScreen(phone, 'valuation-result');

  await phone.pressButton('Save valuation');
  await expect(phone.getText('£450,000')).toBeVisible();
  await captureScreen(phone, 'valuation-undecided');

  await phone.pressButton('Back');
  await phone.openTab('Pipeline');
  await captureScreen(phone, 'open-valuations-link');

  await phone.pressButton(/open valuation/i);
  await captureScreen(phone, 'open-valuations');

  await phone.pressButton(/^3 Orchard Cottages/);
  await phone.pressButton('Instructed');
  await captureScreen(phone, 'valuation-instruction');

  await phone.pressButton('Save instruction');
  await phone.pressButton('Back');
  await phone.pressButton(/^The Old Coach House/);
  await phone.pressButton('Lost');
  await phone.pressControl('radio', 'Something else');
  await phone.fillField('What happened?', 'Selling privately to a neighbour after all');
  await captureScreen(phone, 'valuation-loss');

  await phone.pressButton('Mark as lost');
  await captureScreen(phone, 'valuation-lost');

  await phone.pressButton('Back');
  await expect(phone.getText('No open valuations')).toBeVisible();
  await captureScreen(phone, 'open-valuations-empty');
});
