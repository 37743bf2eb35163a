import { createTestDevice } from '@/testing/device';
import {
  ADMIN_ID,
  buildAppointment,
  buildDeal,
  buildPerson,
  buildProperty,
  buildViewingFeedback,
  COLLEAGUE_ID,
} from '@/testing/factories';
import type { RemoteTables } from '@/types/records';

import { getRecord } from '../database/queries';
import { deals } from '../database/schema';
import { applyDealSuggestion, findDealSuggestion, saveFeedback } from '../feedback.service';

const person = buildPerson();
const property = buildProperty();
const pair = { property_id: property.id, applicant_id: person.id };
const viewing = buildAppointment({ property_id: property.id });
const feedback = buildViewingFeedback({
  appointment_id: viewing.id,
  property_id: property.id,
  person_id: person.id,
  interest: 'keen',
  created_at: '2027-01-10T10:00:00.000Z',
  vendor_told_at: '2027-01-11T10:00:00.000Z',
});

function createDevice(tables: RemoteTables = {}) {
  return createTestDevice({
    tables: { people: [person], properties: [property], viewing_feedback: [feedback], ...tables },
  });
}

describe('saveFeedback', () => {
  it.each([
    [{ interest: 'will_offer' }, null],
    [{ vendor_comment: 'Loved the garden' }, null],
    [{ private_note: 'Can pay more' }, '2027-01-11T10:00:00.000Z'],
  ] as const)('after the edit %j leaves vendor_told_at=%s', async (changes, expectedToldAt) => {
    const { reader, runWrite } = await createDevice();

    await runWrite((writer) =>
      saveFeedback(writer, viewing, feedback, { ...feedback, ...changes }),
    );

    expect(await getRecord(reader, 'viewing_feedback', feedback.id)).toMatchObject({
      ...changes,
      vendor_told_at: expectedToldAt,
    });
  });
});

describe('findDealSuggestion', () => {
  it.each<[string, RemoteTables]>([
    ['the deal is at a later stage', { deals: [buildDeal({ ...pair, stage: 'offer' })] }],
    [
      'the deal fell through after the feedback',
      {
        deals: [
          buildDeal({ ...pair, stage: 'fallen_through', stage_entered_at: '2027-01-12T10:00:00Z' }),
        ],
      },
    ],
    ['the property is sold', { properties: [{ ...property, status: 'sold_let' }] }],
    ['the property is deleted', { properties: [{ ...property, deleted: true }] }],
    ['the person is erased', { people: [{ ...person, erased_at: '2027-01-12T10:00:00Z' }] }],
  ])('suggests no stage when %s', async (_name, tables) => {
    const { reader } = await createDevice(tables);

    expect(await findDealSuggestion(reader, feedback)).toMatchObject({ stage: null });
  });

  it('suggests a new deal when one fell through before the feedback', async () => {
    const { reader } = await createDevice({
      deals: [buildDeal({ ...pair, stage: 'fallen_through' })],
    });

    expect(await findDealSuggestion(reader, feedback)).toMatchObject({
      deal: null,
      stage: 'viewing',
    });
  });
});

describe('applyDealSuggestion', () => {
  it('creates one deal at the asking price when applied twice', async () => {
    const { reader, runWrite } = await createDevice();

    await runWrite((writer) => applyDealSuggestion(writer, feedback));
    await runWrite((writer) => applyDealSuggestion(writer, feedback));

    expect(await reader.select().from(deals)).toMatchObject([
      { ...pair, stage: 'viewing', value: 62_500_000, assignee_id: ADMIN_ID },
    ]);
  });

  it('changes only the stage of an existing deal', async () => {
    const deal = buildDeal({ ...pair, value: 60_000_000, assignee_id: COLLEAGUE_ID });
    const { reader, runWrite } = await createDevice({ deals: [deal] });

    await runWrite((writer) => applyDealSuggestion(writer, feedback));

    expect(await reader.select().from(deals)).toMatchObject([
      { id: deal.id, stage: 'viewing', value: 60_000_000, assignee_id: COLLEAGUE_ID },
    ]);
  });
});
