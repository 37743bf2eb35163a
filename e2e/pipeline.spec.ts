import type { ApiAccount } from './support/ApiAccount';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';

const LIVE_UPDATE_TIMEOUT_MS = 3_000;

function insertProperty(account: ApiAccount) {
  return account.insertRecord('properties', {
    address_line: '14 Alder Crescent',
    town: 'Bath',
    postcode: 'BA1 5LP',
    kind: 'sale',
    price: 62_500_000,
    bedrooms: 4,
    status: 'available',
  });
}

async function insertDeal(
  account: ApiAccount,
  propertyId: string,
  lastName: string,
  value: number,
) {
  const applicant = await account.insertRecord('people', { last_name: lastName });
  return account.insertRecord('deals', {
    property_id: propertyId,
    applicant_id: applicant.id,
    assignee_id: account.memberId,
    stage: 'offer',
    value,
  });
}

async function openDeal(phone: Phone, name: RegExp) {
  await phone.openTab('Pipeline');
  await phone.pressButton(name);
}

test('a stage move reaches a second device within 3 seconds, with one history entry', async ({
  admin,
  colleague,
  openPhone,
}) => {
  const property = await insertProperty(admin);
  await insertDeal(admin, property.id, 'Reed', 61_200_000);
  const phoneA = await openPhone(admin);
  const phoneB = await openPhone(colleague);
  await openDeal(phoneA, /Reed/);
  await openDeal(phoneB, /Reed/);
  await expect(phoneB.getControl('button', 'Current stage: Offer')).toBeVisible();

  await phoneA.pressButton('Change stage');
  await phoneA.pressControl('radio', 'Accepted');

  await expect(phoneB.getControl('button', 'Current stage: Accepted')).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
  await expect(phoneB.getText('Offer to Accepted')).toHaveCount(1);
  await expect(phoneA.getText('Offer to Accepted')).toHaveCount(1);
  expect(await admin.listRecords('stage_changes')).toHaveLength(1);
  await phoneB.pressButton('Back');
  await expect(phoneB.getControl('heading', 'Accepted: 1 deal, £612,000')).toBeVisible();
});

test('accepting one of two rival offers offline updates both and the property', async ({
  admin,
  colleague,
  openPhone,
}) => {
  const property = await insertProperty(admin);
  const deal = await insertDeal(admin, property.id, 'Reed', 61_200_000);
  const rivalDeal = await insertDeal(admin, property.id, 'Ashby', 60_500_000);
  await admin.insertRecord('offers', { deal_id: deal.id, amount: 61_200_000 });
  await admin.insertRecord('offers', { deal_id: rivalDeal.id, amount: 60_500_000 });
  const phoneA = await openPhone(admin);
  const phoneB = await openPhone(colleague);
  await openDeal(phoneA, /Reed/);
  await openDeal(phoneB, /Ashby/);
  await phoneB.pressButton(/Asking £625,000/);
  await phoneA.setOffline(true);

  await phoneA.pressButton(/£612,000.*Pending/);
  await phoneA.pressButton('Accept');
  await phoneA.pressControl('radio', 'Reject');
  await phoneA.pressButton('Accept offer');
  await expect(phoneA.getControl('button', 'Current stage: Accepted')).toBeVisible();
  await phoneA.setOffline(false);

  await expect(phoneB.getControl('button', /^£612,000.*Accepted.*Reed/)).toBeVisible();
  await expect(phoneB.getControl('button', /^£605,000.*Rejected.*Ashby/)).toBeVisible();
  expect(await admin.listRecords('properties')).toMatchObject([{ status: 'under_offer' }]);
});

test('a deal added below a long stage scrolls into view', async ({ admin, openPhone }) => {
  const property = await insertProperty(admin);
  await Promise.all(
    Array.from({ length: 40 }, (_, index) => insertDeal(admin, property.id, `Buyer ${index}`, 100)),
  );
  await admin.insertRecord('people', { last_name: 'Ashby' });
  const phone = await openPhone(admin);
  await phone.openTab('Pipeline');

  await phone.openQuickAdd('Deal');
  await phone.pressButton(/^Property:/);
  await phone.pressButton(/14 Alder Crescent/);
  await phone.pressButton(/^Applicant:/);
  await phone.pressButton(/Ashby/);
  await phone.pressControl('radio', 'Progressing');
  await phone.pressButton('Save deal');

  await expect(phone.getText('Ashby · with Priya')).toBeInViewport();
});
