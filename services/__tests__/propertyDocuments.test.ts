import times from 'lodash/times';

import { createTestDevice } from '@/testing/device';
import {
  buildActivity,
  buildAppointment,
  buildDeal,
  buildMember,
  buildOffer,
  buildPerson,
  buildProperty,
  buildViewingFeedback,
} from '@/testing/factories';
import type { DocumentContent } from '@/types/documents';
import type { RemoteTables } from '@/types/records';
import { buildParticulars } from '@/utils/documents/particulars';
import { buildVendorReport } from '@/utils/documents/vendorReport';

import { readVendorReport } from '../vendorReport.service';

const MARKUP = '<i title="x">Tom & Jo</i>';
const ESCAPED_MARKUP = '&lt;i title=&quot;x&quot;&gt;Tom &amp; Jo&lt;/i&gt;';

const vendor = buildPerson({ first_name: 'Iris', last_name: 'Calloway', notes: 'SECRET' });
const applicant = buildPerson({
  first_name: 'SECRET',
  last_name: 'SECRET',
  phones: ['07700 900123'],
  emails: ['SECRET@example.com'],
  address: 'SECRET',
  postcode: 'SECRET',
  notes: 'SECRET',
});
const property = buildProperty({
  owner_person_id: vendor.id,
  description: 'A Georgian house with a walled garden.',
  notes: 'SECRET',
  access_notes: 'SECRET',
});
const deal = buildDeal({
  property_id: property.id,
  applicant_id: applicant.id,
  fall_through_reason: 'SECRET',
});
const viewing = buildAppointment({
  status: 'attended',
  property_id: property.id,
  person_ids: [applicant.id],
  notes: 'SECRET',
});
const feedback = buildViewingFeedback({
  appointment_id: viewing.id,
  property_id: property.id,
  person_id: applicant.id,
  price_opinion: 'about_right',
  vendor_comment: 'Loved the garden',
  private_note: 'SECRET',
});
const offer = buildOffer({
  deal_id: deal.id,
  buyer_position: 'cash_buyer',
  conditions: 'Subject to survey',
});

const TABLES: RemoteTables = {
  people: [vendor, applicant],
  properties: [property],
  deals: [deal],
  appointments: [viewing],
  viewing_feedback: [feedback],
  offers: [offer],
  activities: [buildActivity({ property_id: property.id, body: 'SECRET' })],
};
const CONTENT: DocumentContent = {
  agencyName: 'Test Lettings',
  agent: buildMember({ phone: '07700 900001' }),
  property,
  photoUris: [],
  now: new Date('2027-01-20T12:00:00Z'),
};

async function buildReport(tables: RemoteTables = {}, content = CONTENT) {
  const { reader } = await createTestDevice({ tables: { ...TABLES, ...tables } });
  return buildVendorReport(content, await readVendorReport(reader, property));
}

function extractText({ html }: { html: string }) {
  return html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('particulars', () => {
  it.each([
    '14 Alder Crescent Bath BA1 5LP For sale 4 bedrooms Asking price £625,000',
    'A Georgian house with a walled garden.',
    'Priya Shah · Test Lettings 07700 900001 priya@example.com',
  ])('show "%s"', (expectedText) => {
    expect(extractText(buildParticulars(CONTENT))).toContain(expectedText);
  });

  it('omit private notes and access notes', () => {
    expect(buildParticulars(CONTENT).html).not.toContain('SECRET');
  });

  it('escape every text that users enter', () => {
    const { html } = buildParticulars({
      ...CONTENT,
      agencyName: MARKUP,
      agent: { display_name: MARKUP, email: MARKUP, phone: MARKUP },
      property: {
        ...property,
        address_line: MARKUP,
        town: MARKUP,
        postcode: MARKUP,
        description: MARKUP,
      },
    });

    expect(html).not.toContain('<i ');
    expect(html).toContain(ESCAPED_MARKUP);
  });

  it.each([0, 1, 2, 3, 5, 10])('include each of %d photos once, in order', (photoCount) => {
    const photoUris = times(photoCount, (index) => `data:image/jpeg;base64,${index}`);

    const { html } = buildParticulars({ ...CONTENT, photoUris });

    expect(Array.from(html.matchAll(/src="([^"]+)"/g), ([, uri]) => uri)).toEqual(photoUris);
  });

  it('show a draft without a price in the words of an advertisement', () => {
    const particulars = buildParticulars({
      ...CONTENT,
      property: { ...property, status: 'draft', price: 0 },
    });

    expect(extractText(particulars)).toContain('For sale 4 bedrooms Price on application');
  });

  it('have a file name without path separators', () => {
    const { fileName } = buildParticulars({
      ...CONTENT,
      property: { ...property, address_line: 'Flat 2/1, St John’s Café' },
    });

    expect(fileName).toBe('Particulars - Flat 2 1 St Johns Cafe.pdf');
  });
});

describe('vendor report', () => {
  it.each([
    'Prepared for Iris Calloway · 20 January 2027',
    '16 days on the market 1 viewing so far 0 viewings coming up 1 offer',
    '£612,000 98% of asking Applicant 1 · Cash buyer · Subject to survey Pending',
    'Thu 14 Jan 2027 Keen Price: About right “Loved the garden”',
  ])('shows "%s"', async (expectedText) => {
    expect(extractText(await buildReport())).toContain(expectedText);
  });

  it('omits private notes, access notes and the details of applicants', async () => {
    expect((await buildReport()).html).not.toMatch(/SECRET|900123/);
  });

  it('escapes every text that users enter', async () => {
    const { html } = await buildReport({
      people: [{ ...vendor, first_name: MARKUP }],
      viewing_feedback: [{ ...feedback, vendor_comment: MARKUP }],
      offers: [{ ...offer, conditions: MARKUP }],
    });

    expect(html).not.toContain('<i ');
    expect(html.match(new RegExp(ESCAPED_MARKUP, 'g'))).toHaveLength(3);
  });

  it.each<[string, RemoteTables, string]>([
    [
      'a cancelled viewing',
      { appointments: [{ ...viewing, status: 'cancelled' }] },
      'No viewings so far.',
    ],
    ['a deleted viewing', { appointments: [{ ...viewing, deleted: true }] }, 'No viewings so far.'],
    ['a valuation', { appointments: [{ ...viewing, type: 'valuation' }] }, 'No viewings so far.'],
    ['deleted feedback', { viewing_feedback: [{ ...feedback, deleted: true }] }, 'No feedback yet'],
    ['a deleted offer', { offers: [{ ...offer, deleted: true }] }, 'No offers so far.'],
    ['the offer of a deleted deal', { deals: [{ ...deal, deleted: true }] }, 'No offers so far.'],
  ])('omits %s', async (_name, tables, expectedText) => {
    expect(extractText(await buildReport(tables))).toContain(expectedText);
  });

  it('numbers applicants in the order of their first offer', async () => {
    const rivalDeal = buildDeal({ property_id: property.id });
    const report = await buildReport({
      deals: [deal, rivalDeal],
      offers: [
        offer,
        buildOffer({ deal_id: deal.id, created_at: '2027-01-05T09:00:00.000Z' }),
        buildOffer({ deal_id: rivalDeal.id, created_at: '2027-01-06T09:00:00.000Z' }),
      ],
    });

    expect(report.html.match(/Applicant \d/g)).toEqual([
      'Applicant 2',
      'Applicant 1',
      'Applicant 1',
    ]);
  });

  it('does not show an offer as accepted after its deal fell through', async () => {
    const report = await buildReport({
      deals: [{ ...deal, stage: 'fallen_through' }],
      offers: [{ ...offer, status: 'accepted' }],
    });

    expect(extractText(report)).toContain('Subject to survey Fallen through');
  });

  it('labels an opinion of a let as one of its rent', async () => {
    const report = await buildReport({}, { ...CONTENT, property: { ...property, kind: 'let' } });

    expect(extractText(report)).toContain('Keen Rent: About right');
  });

  it('is a landlord report for a let', async () => {
    const { fileName } = await buildReport(
      {},
      { ...CONTENT, property: { ...property, kind: 'let' } },
    );

    expect(fileName).toBe('Landlord report - 14 Alder Crescent.pdf');
  });
});
