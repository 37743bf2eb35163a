import type { ApiAccount } from './support/ApiAccount';
import { expect, NOW, test } from './support/fixtures';
import type { Phone } from './support/Phone';

/** Unordered, because the appointments start at the next quarter hour. */
const EXPECTED_ENTRIES = [
  /Valuation.*Instructed.*Suggested £615,000/,
  /Asking price set.*£625,000/,
  /Viewing.*Attended.*Ann Reed/,
  /Feedback.*Keen.*Ann Reed/,
  /Deal created.*Ann Reed/,
  /Offer of £612,000\W*Ann Reed/,
  /Moved from Viewing to Offer.*Ann Reed/,
  /Deal created.*Tom Ashby/,
  /Offer of £605,000\W*Tom Ashby/,
  /Offer of £612,000 accepted/,
  /Moved from Offer to Accepted.*Ann Reed/,
  /Offer of £605,000 rejected/,
  /Moved from Offer to Fallen through.*Tom Ashby/,
  /Moved from Accepted to Completed.*Ann Reed/,
].map((pattern) => expect.stringMatching(pattern));

function insertApplicant(account: ApiAccount, firstName: string, lastName: string) {
  return account.insertRecord('people', {
    first_name: firstName,
    last_name: lastName,
    roles: ['applicant'],
    requirement_kind: 'sale',
    max_price: 65_000_000,
    postcode_districts: ['BA1'],
  });
}

async function openProperty(phone: Phone) {
  await phone.openTab('Properties');
  await phone.pressButton(/14 Alder Crescent/);
}

async function addProperty(phone: Phone) {
  await phone.openQuickAdd('Property');
  await phone.fillField('Address', '14 Alder Crescent');
  await phone.fillField('Postcode', 'ba1 5lp');
  await phone.pressButton('Save property');
  await openProperty(phone);
}

async function valueProperty(phone: Phone) {
  await phone.pressButton('Book');
  await phone.pressControl('radio', 'Valuation');
  await phone.pressButton('Save appointment');
  await phone.pressButton(/\d\d:\d\d Valuation/);
  await phone.pressButton('Mark attended');
  await phone.fillField('Suggested price', '615k');
  await phone.pressButton('Save valuation');
}

async function recordInstruction(phone: Phone) {
  await phone.pressButton('Instructed');
  await phone.fillField('Asking price', '625k');
  await phone.pressButton('Save instruction');
  await phone.pressButton('Back');
}

async function bookViewingFromMatch(phone: Phone) {
  await phone.pressControl('tab', 'Matches 2');
  await phone.pressButton('Book viewing: Ann Reed');
  await phone.pressButton('Save appointment');
  await phone.pressControl('tab', 'Overview');
}

async function recordFeedback(phone: Phone) {
  await phone.pressButton(/Viewing · Ann Reed/);
  await phone.pressButton('Mark attended');
  await phone.pressControl('radio', 'Keen');
  await phone.pressButton('Save feedback');
  await phone.pressButton('Create deal');
  await phone.pressButton('Back');
}

async function recordOffer(phone: Phone, applicantName: RegExp, amount: string) {
  await phone.pressButton('Record offer');
  await phone.pressButton('Applicant: Choose');
  await phone.pressButton(applicantName);
  await phone.fillField('Amount', amount);
  await phone.pressButton('Save offer');
}

async function acceptOffer(phone: Phone) {
  await phone.pressButton(/^£612,000.*Pending/);
  await phone.pressButton('Accept');
  await phone.pressControl('radio', 'Reject and close deal');
  await phone.pressButton('Accept offer');
}

async function completeDeal(phone: Phone) {
  await phone.pressButton(/^Ann Reed £612,000/);
  await phone.pressButton('Change stage');
  await phone.pressControl('radio', 'Completed');
  await phone.pressControl('radio', 'Mark as sold');
  await phone.pressButton('Mark completed');
  await phone.pressButton('Back');
}

function readTimeline(phone: Phone) {
  return phone.page.getByTestId('timeline-entry').allTextContents();
}

test('a whole sale, partly offline, ends with the same timeline on a second device', async ({
  admin,
  colleague,
  openPhone,
}) => {
  test.slow();
  await insertApplicant(admin, 'Ann', 'Reed');
  await insertApplicant(admin, 'Tom', 'Ashby');
  const phone = await openPhone(admin, { now: NOW });
  const colleaguePhone = await openPhone(colleague, { now: NOW });

  await addProperty(phone);
  await valueProperty(phone);
  await recordInstruction(phone);
  await openProperty(colleaguePhone);
  await colleaguePhone.pressControl('tab', 'Activity');

  await phone.setOffline(true);
  await bookViewingFromMatch(phone);
  await recordFeedback(phone);
  await recordOffer(phone, /^Ann Reed/, '612k');
  await recordOffer(phone, /^Tom Ashby/, '605k');
  await acceptOffer(phone);
  await expect(phone.getControl('button', 'Status: Under offer')).toBeVisible();
  await expect(colleaguePhone.getControl('button', 'Status: Available')).toBeVisible();

  await phone.setOffline(false);
  await completeDeal(phone);
  await phone.pressControl('tab', 'Activity');

  await expect(colleaguePhone.getControl('button', 'Status: Sold')).toBeVisible();
  await expect(async () => {
    const timeline = await readTimeline(phone);
    expect(timeline).toHaveLength(14);
    expect(timeline).toEqual(expect.arrayContaining(EXPECTED_ENTRIES));
    expect(await readTimeline(colleaguePhone)).toEqual(timeline);
  }).toPass({ timeout: 20_000 });
});
