import { setCurrentTime } from '@/testing/clock';
import { createTestDevice } from '@/testing/device';
import {
  buildActivity,
  buildAppointment,
  buildDeal,
  buildOffer,
  buildPerson,
  buildProperty,
  buildStageChange,
  buildViewingFeedback,
  COLLEAGUE_ID,
} from '@/testing/factories';
import type { RecordLink, RemoteTables } from '@/types/records';
import { describeEntry, formatEntrySubject } from '@/utils/timelineLabels';

import { listTimeline } from '../timeline.service';

const FIRST_PAGE = { offset: 0, limit: 30 };
const TODAY = new Date('2027-01-20T00:00:00Z');

const applicant = buildPerson();
const rival = buildPerson({ first_name: 'Tom', last_name: 'Ashby' });
const vendor = buildPerson({ first_name: 'Iris', last_name: 'Calloway' });
const property = buildProperty({ owner_person_id: vendor.id });
const deal = buildDeal({
  property_id: property.id,
  applicant_id: applicant.id,
  created_at: '2027-01-06T09:00:00.000Z',
});
const viewing = buildAppointment({
  status: 'attended',
  property_id: property.id,
  person_ids: [applicant.id],
});

const APPLICANT_LINK: RecordLink = { type: 'person', id: applicant.id };
const PROPERTY_LINK: RecordLink = { type: 'property', id: property.id };
const DEAL_LINK: RecordLink = { type: 'deal', id: deal.id };

const SALE: RemoteTables = {
  people: [applicant, rival, vendor],
  properties: [property],
  deals: [deal],
  activities: [
    buildActivity({ person_id: applicant.id, created_at: '2027-01-05T09:00:00.000Z' }),
    buildActivity({
      type: 'price_change',
      property_id: property.id,
      from_price: 65_000_000,
      to_price: 62_500_000,
      created_at: '2027-01-07T09:00:00.000Z',
    }),
    buildActivity({
      type: 'call',
      call_outcome: 'spoke',
      person_id: applicant.id,
      property_id: property.id,
      deal_id: deal.id,
      created_at: '2027-01-08T09:00:00.000Z',
    }),
    buildActivity({ person_id: applicant.id, property_id: property.id, deleted: true }),
  ],
  appointments: [
    viewing,
    buildAppointment({
      property_id: property.id,
      person_ids: [rival.id],
      created_at: '2027-01-09T09:00:00.000Z',
    }),
  ],
  viewing_feedback: [
    buildViewingFeedback({
      appointment_id: viewing.id,
      property_id: property.id,
      person_id: applicant.id,
      created_at: '2027-01-14T11:00:00.000Z',
    }),
  ],
  offers: [
    buildOffer({
      deal_id: deal.id,
      status: 'accepted',
      created_at: '2027-01-15T09:00:00.000Z',
      decided_at: '2027-01-16T09:00:00.000Z',
      decided_by_id: COLLEAGUE_ID,
    }),
  ],
  stage_changes: [
    buildStageChange({
      deal_id: deal.id,
      from_stage: 'offer',
      to_stage: 'accepted',
      at: '2027-01-16T09:00:00.000Z',
    }),
  ],
};

async function readTimeline(tables: RemoteTables, link: RecordLink, range = FIRST_PAGE) {
  const { reader } = await createTestDevice({ tables });
  return listTimeline(reader, link, range);
}

async function readTitles(tables: RemoteTables, link: RecordLink, range = FIRST_PAGE) {
  return (await readTimeline(tables, link, range)).map(
    (entry) => describeEntry(entry, TODAY).title,
  );
}

describe('listTimeline', () => {
  beforeEach(() => setCurrentTime('2027-01-20T09:00:00Z'));

  const OFFER_TITLES = [
    'Moved from Offer to Accepted',
    'Offer of £612,000 accepted',
    'Offer of £612,000',
  ];

  it.each<[string, RecordLink, string[]]>([
    ['an applicant', APPLICANT_LINK, ['Feedback', 'Viewing', 'Call', 'Deal created', 'Note']],
    ['a vendor', { type: 'person', id: vendor.id }, ['Call', 'Price reduced', 'Deal created']],
    [
      'a property',
      PROPERTY_LINK,
      ['Feedback', 'Viewing', 'Viewing booked', 'Call', 'Price reduced', 'Deal created'],
    ],
    ['a deal', DEAL_LINK, ['Feedback', 'Viewing', 'Call', 'Price reduced', 'Deal created']],
  ])('lists each event of %s once, latest first', async (_name, link, expectedEarlierTitles) => {
    expect(await readTitles(SALE, link)).toEqual([...OFFER_TITLES, ...expectedEarlierTitles]);
  });

  it('pages across tables', async () => {
    expect(await readTitles(SALE, DEAL_LINK, { offset: 2, limit: 3 })).toEqual([
      'Offer of £612,000',
      'Feedback',
      'Viewing',
    ]);
  });

  it('attributes an offer decision to the member who decided, at that time', async () => {
    const [, decision] = await readTimeline(SALE, DEAL_LINK);

    expect(decision).toMatchObject({
      member_id: COLLEAGUE_ID,
      occurred_at: '2027-01-16T09:00:00.000Z',
    });
  });

  it('omits the offers and stage moves of a deleted deal', async () => {
    const tables = { ...SALE, deals: [{ ...deal, deleted: true }] };

    expect(await readTitles(tables, APPLICANT_LINK)).toEqual([
      'Feedback',
      'Viewing',
      'Call',
      'Note',
    ]);
  });

  it.each([
    ['applicant', APPLICANT_LINK, '14 Alder Crescent'],
    ['property', PROPERTY_LINK, 'Ann Reed'],
    ['deal', DEAL_LINK, ''],
  ])(
    'shows a deal note to the %s, with only the other names',
    async (_name, link, expectedSubject) => {
      const note = buildActivity({ deal_id: deal.id, created_at: '2027-01-19T09:00:00.000Z' });

      const [entry] = await readTimeline({ ...SALE, activities: [note] }, link);

      expect(entry.record.id).toBe(note.id);
      expect(formatEntrySubject(entry, link)).toBe(expectedSubject);
    },
  );

  it.each([
    ['2027-01-13T16:00:00Z', '2027-01-13T16:00'],
    ['2027-01-14T10:35:00Z', '2027-01-14T10:00'],
  ])('dates a viewing whose attendance was synced at %s as %s', async (syncedAt, expectedTime) => {
    setCurrentTime(syncedAt);

    const [entry] = await readTimeline({ appointments: [viewing] }, PROPERTY_LINK);

    expect(entry.occurred_at).toContain(expectedTime);
  });

  it.each([
    ['2027-01-13T16:00:00Z', '2027-01-13T16:00'],
    ['2027-01-14T10:35:00Z', '2027-01-14T10:00'],
  ])('dates a viewing marked attended offline at %s as %s', async (writtenAt, expectedTime) => {
    setCurrentTime('2027-01-04T09:00:00Z');
    const booked = buildAppointment({ property_id: property.id });
    const { reader, runWrite } = await createTestDevice({ tables: { appointments: [booked] } });
    setCurrentTime(writtenAt);

    await runWrite((writer) => writer.updateRecord('appointments', booked, { status: 'attended' }));

    const [entry] = await listTimeline(reader, PROPERTY_LINK, FIRST_PAGE);
    expect(entry.occurred_at).toContain(expectedTime);
  });

  it('lists a viewing below feedback that was given before its start', async () => {
    const feedback = buildViewingFeedback({
      appointment_id: viewing.id,
      property_id: property.id,
      created_at: '2027-01-14T09:50:00.000Z',
    });
    const tables = { appointments: [viewing], viewing_feedback: [feedback] };

    expect(await readTitles(tables, PROPERTY_LINK)).toEqual(['Feedback', 'Viewing']);
  });

  it('describes the opinion of a let as one of its rent', async () => {
    const tables: RemoteTables = {
      properties: [{ ...property, kind: 'let' }],
      viewing_feedback: [
        buildViewingFeedback({
          appointment_id: viewing.id,
          property_id: property.id,
          price_opinion: 'too_high',
        }),
      ],
    };

    const [entry] = await readTimeline(tables, PROPERTY_LINK);

    expect(describeEntry(entry, TODAY).footnote).toBe('Rent: Too high');
  });

  it('lists an event whose person is not on the device yet', async () => {
    const entries = await readTimeline({ appointments: [viewing] }, PROPERTY_LINK);

    expect(entries).toMatchObject([{ kind: 'appointment', person: null, property: null }]);
  });

  it.each([
    ['sale', 0, 62_500_000, 'Asking price set', '£625,000'],
    ['sale', 65_000_000, 62_500_000, 'Price reduced', '£650,000 to £625,000'],
    ['let', 120_000, 125_000, 'Price raised', '£1,200 pcm to £1,250 pcm'],
    ['sale', 62_500_000, 0, 'Asking price removed', 'Was £625,000'],
  ] as const)(
    'describes an unsynced %s price change from %d to %d as "%s"',
    async (kind, fromPrice, toPrice, title, body) => {
      const loaded = { ...property, kind, price: fromPrice };
      const { reader, runWrite } = await createTestDevice({ tables: { properties: [loaded] } });

      await runWrite((writer) => writer.updateRecord('properties', loaded, { price: toPrice }));

      const [entry] = await listTimeline(reader, PROPERTY_LINK, FIRST_PAGE);
      expect(describeEntry(entry, TODAY)).toMatchObject({ title, body });
    },
  );
});
