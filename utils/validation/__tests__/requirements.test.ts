import times from 'lodash/times';

import { buildPerson } from '@/testing/factories';
import { listValidationCases } from '@/testing/validationCases';

import { buildRequirementsValues, parseRequirements, requirementsSchema } from '../requirements';

const BLANK_VALUES = buildRequirementsValues(buildPerson({ requirement_kind: 'sale' }));

const SHARED_CASES = listValidationCases('people').filter(({ fields }) =>
  ['min_price', 'max_price', 'min_bedrooms'].some((field) => field in fields),
);

function parseValues(overrides: object) {
  return parseRequirements(requirementsSchema.validateSync({ ...BLANK_VALUES, ...overrides }));
}

function buildDistrictsText(districtCount: number) {
  return times(districtCount, (index) => `BA${index + 1}`).join(', ');
}

describe('requirementsSchema', () => {
  it.each(SHARED_CASES)('agrees with the server on $name', ({ fields, invalidField }) => {
    const values = {
      ...BLANK_VALUES,
      min_price: String(Number(fields.min_price ?? 0) / 100),
      max_price: String(Number(fields.max_price ?? 0) / 100),
      min_bedrooms: String(fields.min_bedrooms ?? 0),
    };

    expect(requirementsSchema.isValidSync(values)).toBe(invalidField === null);
  });

  it('reads amounts and districts as agents type them', () => {
    const values = { min_price: '500k', max_price: '£650,000', postcode_districts: 'ba1, BA2 bs6' };

    expect(parseValues(values)).toEqual({
      requirement_kind: 'sale',
      min_price: 50_000_000,
      max_price: 65_000_000,
      min_bedrooms: null,
      postcode_districts: ['BA1', 'BA2', 'BS6'],
      buyer_position: null,
    });
  });

  it('clears the buyer position of a person who wants to rent', () => {
    expect(
      parseValues({ requirement_kind: 'let', buyer_position: 'cash_buyer' }).buyer_position,
    ).toBeNull();
  });

  it('accepts 50 districts', () => {
    expect(
      parseValues({ postcode_districts: buildDistrictsText(50) }).postcode_districts,
    ).toHaveLength(50);
  });

  it.each([
    ['Enter up to 50 districts', { postcode_districts: buildDistrictsText(51) }],
    ['“BATH” isn’t a postcode district', { postcode_districts: 'ba1, Bath' }],
    ['“${PATH}” isn’t a postcode district', { postcode_districts: '${path}' }],
    ['Choose whether they want to buy or rent', { requirement_kind: null }],
  ])('reports: %s', (expectedMessage, values) => {
    expect(() => parseValues(values)).toThrow(expectedMessage);
  });
});
