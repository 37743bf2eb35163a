import { captureScreen } from './captureScreen';
import { getDemoNow } from './demoTime';
import { insertLinks } from './diaryRecords';
import type { ApiAccount } from '../support/ApiAccount';
import { DEMO_ADMIN, expect, test } from '../support/fixtures';

const MAX_PRICE = 10_000_000_000;

async function insertLargestDeal(account: ApiAccount) {
  const person = await account.insertRecord('people', {
    first_name: 'Alexandrina Wilhelmina',
    last_name: 'Featherstonehaugh-Cholmondeley',
    phones: ['07700 900123'],
  });
  const property = await account.insertRecord('properties', {
    address_line: 'The Penthouse, Great Pulteney Mansions, 128–134 Upper Lansdown Crescent',
    town: 'Hinton Charterhouse, Bath and North East Somerset',
    postcode: 'BA15 2QT',
    kind: 'let',
    status: 'under_offer',
    price: MAX_PRICE,
    bedrooms: 50,
    owner_person_id: person.id,
  });
  const deal = await account.insertRecord('deals', {
    property_id: property.id,
    applicant_id: person.id,
    assignee_id: account.memberId,
    stage: 'offer',
    value: MAX_PRICE,
  });
  await account.insertRecord('offers', { deal_id: deal.id, amount: MAX_PRICE });
}

test('a sale in the demo agency', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.openTab('Pipeline');
  await expect(phone.page.getByTestId('photo-thumbnail').nth(3)).toBeVisible();
  await captureScreen(phone, 'pipeline');

  await phone.pressButton(/^Offer:/);
  await phone.pressButton(/Ann Reed/);
  await expect(phone.getText('Stage history')).toBeVisible();
  await captureScreen(phone, 'deal-detail');

  await phone.getText('Deal created').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'deal-history');

  await phone.pressControl('tab', 'Activity');
  await phone.getControl('button', /^Current stage/).scrollIntoViewIfNeeded();
  await expect(phone.page.getByTestId('timeline-entry').first()).toBeVisible();
  await captureScreen(phone, 'deal-activity');

  await phone.pressControl('tab', 'Overview');
  await phone.pressButton(/^£612,000.*Pending/);
  await expect(phone.getText('Confirm in writing')).toBeInViewport();
  await captureScreen(phone, 'offer');

  await phone.pressButton('Accept');
  await expect(phone.getText('Rival offer')).toBeInViewport();
  await captureScreen(phone, 'offer-accept');
  await phone.pressButton('Close');

  await phone.pressButton('Record offer');
  await expect(phone.getText('Conditions')).toBeInViewport();
  await captureScreen(phone, 'offer-form');

  await phone.pressButton('Close');
  await phone.pressButton('Edit price');
  await expect(phone.getText('Save price')).toBeInViewport();
  await captureScreen(phone, 'deal-price');

  await phone.pressButton('Close');
  await phone.openQuickAdd('Deal');
  await expect(phone.getText(/already has an open deal/)).toBeInViewport();
  await captureScreen(phone, 'deal-form-duplicate');

  await phone.pressButton(/^Property:/);
  await expect(phone.getText('Avon Lodge')).toBeInViewport();
  await captureScreen(phone, 'property-picker');
});

test('a let in the demo agency, offline so that no change is sent', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.openTab('Pipeline');
  await phone.pressControl('radio', 'Lettings');
  await phone.pressButton('Everyone');
  await expect(phone.getControl('radio', /James/)).toBeInViewport();
  await captureScreen(phone, 'pipeline-assignee');

  await phone.pressControl('radio', /James/);
  await phone.pressControl('switch', 'Show closed');
  await expect(phone.page.getByTestId('photo-thumbnail').nth(3)).toBeVisible();
  await phone.setOffline(true);
  await captureScreen(phone, 'pipeline-lettings-offline');

  await phone.pressButton(/^Offer:/);
  await phone.pressButton(/Oscar Lindqvist/);
  await phone.pressButton('Record offer');
  await phone.fillField('Monthly rent', '1600');
  await captureScreen(phone, 'offer-form-rent-bidding');
  await phone.pressButton('Save offer');
  await expect(phone.getControl('button', /^£1,600 pcm/)).toBeVisible();

  await phone.pressButton('Change stage');
  await expect(phone.getControl('radio', 'Fallen through')).toBeInViewport();
  await captureScreen(phone, 'deal-stage-picker');

  await phone.pressControl('radio', 'Accepted');
  await expect(phone.getText('Accept anyway')).toBeVisible();
  await captureScreen(phone, 'offer-accept-rent-bidding');
  await phone.pressButton('Accept anyway');
  await phone.pressButton('Accept offer');
  await expect(phone.getControl('button', 'Current stage: Accepted')).toBeVisible();

  await phone.pressButton('Move to Completed');
  await expect(phone.getText('Mark as let')).toBeInViewport();
  await captureScreen(phone, 'deal-complete');
  await phone.pressButton('Close');

  await phone.pressButton('Change stage');
  await phone.pressControl('radio', 'Fallen through');
  await phone.pressControl('radio', 'Failed references');
  await phone.pressControl('radio', 'Mark as available');
  await captureScreen(phone, 'deal-fall-through');

  await phone.pressButton('Mark fallen through');
  await expect(phone.getText('Fell through: Failed references')).toBeVisible();
  await captureScreen(phone, 'deal-detail-fallen-through');
});

test('an empty pipeline', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.openTab('Pipeline');
  await expect(phone.getText('No deals yet')).toBeVisible();
  await captureScreen(phone, 'pipeline-empty');

  await phone.pressButton('Add a deal');
  await phone.pressButton('Save deal');
  await expect(phone.getText('Choose an applicant')).toBeVisible();
  await captureScreen(phone, 'deal-form-errors');
});

test('a colleague accepts a second deal on one property', async ({
  admin,
  colleague,
  openPhone,
}) => {
  const {
    property_id: propertyId,
    person_ids: [applicantId],
  } = await insertLinks(admin, 'Ann Reed', { address_line: '14 Alder Crescent' });
  const rival = await admin.insertRecord('people', { first_name: 'Tom', last_name: 'Ashby' });
  const fields = { property_id: propertyId, stage: 'accepted', value: 61_200_000 } as const;
  await admin.insertRecord('deals', { ...fields, applicant_id: applicantId });
  const phone = await openPhone(admin);
  await phone.openTab('Pipeline');
  await expect(phone.getControl('button', /Ann Reed/)).toBeVisible();

  const deal = await colleague.insertRecord('deals', { ...fields, applicant_id: rival.id });
  // A capture takes longer than one highlight lasts.
  const editTimer = setInterval(() => colleague.updateRecord('deals', deal, fields), 1_000);
  await expect(phone.getText(/^Updated by Megan/)).toBeVisible();
  await captureScreen(phone, 'pipeline-highlight').finally(() => clearInterval(editTimer));

  await phone.pressButton(/Ann Reed/);
  await expect(phone.getText(/has another accepted deal/)).toBeVisible();
  await captureScreen(phone, 'deal-detail-rival-accepted');
});

test('long names and the largest price', async ({ admin, openPhone }) => {
  await insertLargestDeal(admin);
  const phone = await openPhone(admin);
  await phone.openTab('Properties');
  await expect(phone.getText(/^The Penthouse/)).toBeVisible();
  await captureScreen(phone, 'properties-long');

  await phone.openTab('Pipeline');
  await expect(phone.getControl('button', /Alexandrina/)).toBeVisible();
  await captureScreen(phone, 'pipeline-long');

  await phone.pressButton(/Alexandrina/);
  await expect(phone.getText('Stage history')).toBeVisible();
  await captureScreen(phone, 'deal-detail-long');

  await phone.pressButton(/Advertised at/);
  await expect(phone.getControl('button', 'Status: Under offer')).toBeVisible();
  await captureScreen(phone, 'property-detail-long');
});
