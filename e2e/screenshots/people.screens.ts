import { captureScreen } from './captureScreen';
import { getDemoNow } from './demoTime';
import { DEMO_ADMIN, expect, test } from '../support/fixtures';

const SEARCH_LABEL = 'Name, phone, e-mail or postcode';
const LONG_ADDRESS = 'The Old Coach House, Upper Swainswick Manor Farm, Gloucester Road';

test('the list and a person', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.openTab('People');
  await expect(phone.getControl('slider', 'Jump to letter')).toBeVisible();
  await captureScreen(phone, 'people');

  await phone.pressButton('Quick add');
  await captureScreen(phone, 'quick-add');
  await phone.pressButton('Close');

  await phone.fillField(SEARCH_LABEL, 'zebedee');
  await expect(phone.getText('Nothing found')).toBeVisible();
  await captureScreen(phone, 'people-no-results');

  await phone.fillField(SEARCH_LABEL, 'ann reed');
  await phone.pressButton(/^Ann Reed/);
  await expect(phone.getText('Looking for')).toBeVisible();
  await captureScreen(phone, 'person-detail');

  await phone.pressButton('Edit requirements');
  await captureScreen(phone, 'requirements-form');
  await phone.pressButton('Close');

  await phone.pressControl('tab', /^Matches/);
  await expect(phone.getText('Within budget').first()).toBeVisible();
  await captureScreen(phone, 'person-matches');

  await phone.pressControl('tab', 'Activity');
  await expect(phone.page.getByTestId('timeline-entry').first()).toBeVisible();
  await captureScreen(phone, 'person-activity');

  await phone.pressButton('Log call');
  await phone.pressControl('radio', 'Left message');
  await captureScreen(phone, 'call-form');
  await phone.pressButton('Close');
  await captureScreen(phone, 'discard-dialog');
  await phone.pressButton('Discard');

  await phone.pressButton('Add note');
  await captureScreen(phone, 'note-form');
  await phone.pressButton('Person: Ann Reed');
  await captureScreen(phone, 'person-picker');
});

test('global search', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_ADMIN, { now: getDemoNow() });
  await phone.pressButton('Search');
  await expect(phone.getText('Find anything, even offline')).toBeVisible();
  await captureScreen(phone, 'search-empty');

  await phone.fillField('Search everything', 'tom');
  await expect(phone.getControl('heading', 'Deals')).toBeVisible();
  await captureScreen(phone, 'search');

  await phone.pressButton(/^Tom Ashby/);
  await phone.pressButton(/^27 Bloom Road.*Offer/);
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton('Clear search');
  await expect(phone.getText('Recently opened')).toBeVisible();
  await captureScreen(phone, 'search-recent');
});

test('the first person of an agency', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.openTab('People');
  await expect(phone.getText('No people yet')).toBeVisible();
  await captureScreen(phone, 'people-empty');

  await phone.pressButton('Add a person');
  await captureScreen(phone, 'person-form');

  await phone.fillField('E-mail', 'ann@mail');
  await phone.pressButton('Save person');
  await expect(phone.getText('Enter a first or last name')).toBeVisible();
  await captureScreen(phone, 'person-form-errors');

  await phone.fillField('First name', 'Ann');
  await phone.fillField('E-mail', '');
  await phone.pressControl('checkbox', 'Applicant');
  await phone.pressButton('Save person');
  await phone.pressButton(/^Ann/);
  await expect(phone.getText('Person saved')).toBeHidden();
  await captureScreen(phone, 'person-detail-empty');

  await phone.pressControl('tab', 'Activity');
  await captureScreen(phone, 'person-activity-empty');

  await phone.pressControl('tab', 'Matches');
  await captureScreen(phone, 'person-matches-empty');
});

test('long names and the largest prices', async ({ admin, openPhone }) => {
  await admin.insertRecord('people', {
    first_name: 'Alexandria-Wilhelmina',
    last_name: 'Featherstonehaugh-Cholmondeley',
    roles: ['applicant', 'vendor', 'landlord', 'solicitor'],
    phones: ['+44 7700 900987', '01632 960987'],
    emails: ['alexandria.featherstonehaugh.cholmondeley@correspondence.example.com'],
    address: LONG_ADDRESS,
    postcode: 'BA1 8BU',
    requirement_kind: 'sale',
    min_price: 9_000_000_000,
    max_price: 9_500_000_000,
    min_bedrooms: 50,
  });
  await admin.insertRecord('properties', {
    address_line: LONG_ADDRESS,
    town: 'Bradford-on-Avon',
    postcode: 'BA15 1AA',
    kind: 'sale',
    status: 'available',
    price: 10_000_000_000,
    bedrooms: 50,
  });
  const phone = await openPhone(admin);
  await phone.openTab('People');
  await phone.setOffline(true);
  await captureScreen(phone, 'people-long');

  await phone.pressButton(/^Alexandria/);
  await expect(phone.getText('Looking for')).toBeVisible();
  await captureScreen(phone, 'person-detail-long');

  await phone.pressButton('Call');
  await captureScreen(phone, 'person-call-menu');
  await phone.pressButton('Close');

  await phone.pressButton('Edit');
  await captureScreen(phone, 'person-form-long');
  await phone.pressButton('Close');

  await phone.pressControl('tab', /^Matches/);
  await expect(phone.getText('Near misses')).toBeVisible();
  await captureScreen(phone, 'person-matches-long');

  await phone.pressButton(/^The Old Coach House/);
  await phone.openQuickAdd('Person');
  await phone.fillField('Phone', '01632 960987');
  await expect(phone.getText(/already has this number/)).toBeVisible();
  await captureScreen(phone, 'person-form-linked');
});

test('denied access to contacts', async ({ admin, openPhone }) => {
  const phone = await openPhone(admin);
  await phone.page.evaluate(() => localStorage.setItem('fanlight.contactsPermission', 'denied'));
  await phone.openQuickAdd('Person');
  await phone.pressButton('Fill from phone contacts');
  await expect(phone.getText(/needs access to your phone’s contacts/)).toBeVisible();
  await captureScreen(phone, 'person-form-contacts-denied');
});
