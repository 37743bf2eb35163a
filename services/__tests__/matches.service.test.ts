import { createTestDevice } from '@/testing/device';
import { buildAppointment, buildPerson, buildProperty } from '@/testing/factories';
import type { RemoteRecord } from '@/types/records';
import { buildRequirementsValues } from '@/utils/validation/requirements';

import { getRecord } from '../database/queries';
import {
  countMatchingApplicants,
  countMatchingProperties,
  listMatchingApplicants,
  listMatchingProperties,
  saveRequirements,
} from '../matches.service';

type PersonOverrides = Partial<RemoteRecord<'people'>>;
type PropertyOverrides = Partial<RemoteRecord<'properties'>>;
type MatchCase = [name: string, person: PersonOverrides, property: PropertyOverrides];

const FIRST_PAGE = { offset: 0, limit: 20 };
const buyer = buildPerson({ requirement_kind: 'sale' });
const house = buildProperty({ price: 55_000_000, bedrooms: 3, postcode: 'BA1 5LP' });

async function readBothDirections(
  personOverrides: PersonOverrides,
  propertyOverrides: PropertyOverrides,
  appointments: RemoteRecord<'appointments'>[] = [],
) {
  const person = { ...buyer, ...personOverrides };
  const property = { ...house, ...propertyOverrides };
  const { reader } = await createTestDevice({
    tables: { people: [person], properties: [property], appointments },
  });
  return {
    matches: [
      ...(await listMatchingProperties(reader, person, FIRST_PAGE)),
      ...(await listMatchingApplicants(reader, property, FIRST_PAGE)),
    ],
    counts: [
      await countMatchingProperties(reader, person),
      await countMatchingApplicants(reader, property),
    ],
  };
}

describe('matching in both directions', () => {
  it.each<MatchCase>([
    ['no limits', {}, {}],
    ['a price equal to both limits', { min_price: 55_000_000, max_price: 55_000_000 }, {}],
    ['exactly the minimum bedrooms', { min_bedrooms: 3 }, {}],
    ['one of several districts', { postcode_districts: ['BS6', 'BA1'] }, {}],
    ['BA1 and BA14LP', { postcode_districts: ['BA1'] }, { postcode: 'BA14LP' }],
    ['BA14 and BA148JN', { postcode_districts: ['BA14'] }, { postcode: 'BA148JN' }],
    ['a postcode that is only a district', { postcode_districts: ['BA14'] }, { postcode: 'BA14' }],
    ['a postcode sector', { postcode_districts: ['BA1'] }, { postcode: 'BA1 4' }],
    ['SW1 and SW1A 1AA', { postcode_districts: ['SW1'] }, { postcode: 'SW1A 1AA' }],
    ['M1 and M11AE', { postcode_districts: ['M1'] }, { postcode: 'M11AE' }],
  ])('matches with %s', async (_name, person, property) => {
    const { matches, counts } = await readBothDirections(person, property);

    expect(matches).toMatchObject([
      { id: house.id, over_budget: 0 },
      { id: buyer.id, over_budget: 0 },
    ]);
    expect(counts).toEqual([1, 1]);
  });

  it.each<MatchCase>([
    ['no requirements', { requirement_kind: null }, {}],
    ['a buyer and a let', {}, { kind: 'let' }],
    ['a price below min_price', { min_price: 55_000_001 }, {}],
    ['a penny more than 10% over budget', { max_price: 50_000_000 }, { price: 55_000_001 }],
    ['an unknown price', {}, { price: 0 }],
    ['too few bedrooms', { min_bedrooms: 4 }, {}],
    ['BA1 and BA14 8JN', { postcode_districts: ['BA1'] }, { postcode: 'BA14 8JN' }],
    ['BA1 and BA148JN', { postcode_districts: ['BA1'] }, { postcode: 'BA148JN' }],
    ['BA1 and BA14', { postcode_districts: ['BA1'] }, { postcode: 'BA14' }],
    ['BA14 and BA14LP', { postcode_districts: ['BA14'] }, { postcode: 'BA14LP' }],
    ['SW1 and SW10 9AA', { postcode_districts: ['SW1'] }, { postcode: 'SW10 9AA' }],
    ['SW1 and W1 1AA', { postcode_districts: ['SW1'] }, { postcode: 'W1 1AA' }],
    ['the owner as the applicant', {}, { owner_person_id: buyer.id }],
    ['a sold property', {}, { status: 'sold_let' }],
    ['a withdrawn property', {}, { status: 'withdrawn' }],
    ['a deleted property', {}, { deleted: true }],
  ])('finds nothing with %s', async (_name, person, property) => {
    expect(await readBothDirections(person, property)).toEqual({ matches: [], counts: [0, 0] });
  });

  it('marks a price exactly 10% over budget as a near miss', async () => {
    const { matches } = await readBothDirections({ max_price: 50_000_000 }, {});

    expect(matches.map((match) => match.over_budget)).toEqual([5_000_000, 5_000_000]);
  });

  it('names the district that matched', async () => {
    const { matches } = await readBothDirections({ postcode_districts: ['BA14', 'BA1'] }, {});

    expect(matches.map((match) => match.district)).toEqual(['BA1', 'BA1']);
  });

  it.each<[Partial<RemoteRecord<'appointments'>>, string | null]>([
    [{ status: 'attended' }, 'attended'],
    [{ status: 'booked' }, 'booked'],
    [{ status: 'no_show' }, null],
    [{ status: 'cancelled' }, null],
    [{ status: 'attended', deleted: true }, null],
    [{ status: 'attended', type: 'meeting' }, null],
    [{ status: 'attended', property_id: null }, null],
    [{ status: 'attended', person_ids: [] }, null],
  ])('gives an appointment with %j the viewing_status %s', async (overrides, expectedStatus) => {
    const viewing = buildAppointment({
      property_id: house.id,
      person_ids: [buyer.id],
      ...overrides,
    });

    const { matches } = await readBothDirections({}, {}, [viewing]);

    expect(matches.map((match) => match.viewing_status)).toEqual([expectedStatus, expectedStatus]);
  });

  it.each(['draft', 'under_offer'] as const)(
    'lists applicants for a property with status=%s, but does not suggest it to them',
    async (status) => {
      expect((await readBothDirections({}, { status })).counts).toEqual([0, 1]);
    },
  );
});

describe('listMatchingApplicants', () => {
  it('orders by position, puts near misses last, and omits deleted and erased people', async () => {
    const overrides: PersonOverrides[] = [
      { last_name: 'Abbot', buyer_position: 'cash_buyer', max_price: 52_000_000 },
      { last_name: 'Baker' },
      { last_name: 'Clark', buyer_position: 'not_on_the_market' },
      { last_name: 'Davis', buyer_position: 'on_the_market' },
      { last_name: 'Evans', buyer_position: 'cash_buyer' },
      { last_name: 'Frost', deleted: true },
      { last_name: '', erased_at: '2027-01-05T09:00:00.000Z' },
    ];
    const people = overrides.map((person) => buildPerson({ requirement_kind: 'sale', ...person }));
    const { reader } = await createTestDevice({ tables: { people } });

    const matches = await listMatchingApplicants(reader, house, FIRST_PAGE);

    expect(matches.map((match) => match.last_name)).toEqual([
      'Evans',
      'Davis',
      'Clark',
      'Baker',
      'Abbot',
    ]);
  });
});

describe('saveRequirements', () => {
  it('makes a vendor an applicant as well', async () => {
    const vendor = buildPerson({ roles: ['vendor'] });
    const { reader, runWrite } = await createTestDevice({ tables: { people: [vendor] } });

    await runWrite((writer) =>
      saveRequirements(writer, vendor, {
        ...buildRequirementsValues(vendor),
        requirement_kind: 'sale',
      }),
    );

    expect((await getRecord(reader, 'people', vendor.id)).roles).toEqual(['vendor', 'applicant']);
  });
});
