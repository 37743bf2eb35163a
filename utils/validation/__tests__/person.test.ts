import { ADMIN_ID } from '@/testing/factories';
import { listValidationCases } from '@/testing/validationCases';

import { buildPersonFields, buildPersonValues, parsePersonSearch, personSchema } from '../person';

const BASE_VALUES = buildPersonValues({ first_name: 'Ann', owner_id: ADMIN_ID });
const CASES = listValidationCases('people').filter(({ fields }) =>
  Object.keys(fields).every((field) => field in BASE_VALUES),
);

function parseFields(values: object) {
  return buildPersonFields(personSchema.validateSync({ ...BASE_VALUES, ...values }));
}

describe('personSchema', () => {
  it.each(CASES.filter(({ invalidField }) => !invalidField))('accepts $name', ({ fields }) => {
    expect(personSchema.isValidSync({ ...BASE_VALUES, ...fields })).toBe(true);
  });

  it.each(CASES.filter(({ invalidField }) => invalidField))(
    'rejects $name',
    async ({ fields, invalidField }) => {
      await expect(personSchema.validate({ ...BASE_VALUES, ...fields })).rejects.toMatchObject({
        path: expect.stringMatching(`^${invalidField}`),
      });
    },
  );
});

describe('buildPersonFields', () => {
  it('stores blank fields as null or an empty list', () => {
    expect(parseFields({ notes: ' ' })).toMatchObject({
      phones: [],
      emails: [],
      address: null,
      postcode: null,
      notes: null,
    });
  });

  it('stores the postcode in uppercase', () => {
    expect(parseFields({ postcode: ' ba2 8qg' }).postcode).toBe('BA2 8QG');
  });

  it.each(['\u202A07700\u00A0900123\u202C\n', 'tel:07700 900123', 'Mobile: 07700 900123'])(
    'cleans the pasted phone %j',
    (phone) => {
      expect(parseFields({ phones: [phone] }).phones).toEqual(['07700 900123']);
    },
  );

  it.each([' ann@example.com ', 'mailto:ann@example.com', 'Ann Reed <ann@example.com>'])(
    'cleans the pasted e-mail %j',
    (email) => {
      expect(parseFields({ emails: [email] }).emails).toEqual(['ann@example.com']);
    },
  );

  it('stores a repeated number once', () => {
    expect(parseFields({ phones: ['07700 900123', '', '+447700900123'] }).phones).toEqual([
      '07700 900123',
    ]);
  });
});

describe('parsePersonSearch', () => {
  it.each([
    [' tom  McAllister ', { first_name: 'Tom', last_name: 'McAllister' }],
    ['tom', { first_name: 'Tom', last_name: '' }],
    ['', { first_name: '', last_name: '' }],
    ['07700 900222', { phones: ['07700 900222'], emails: [] }],
    ['tom1@example.com', { phones: [], emails: ['tom1@example.com'] }],
    ['900222', { phones: [], emails: [] }],
    ['BA1 2AB', { phones: [], emails: [] }],
  ])('parses "%s" as %j', (searchText, expectedFields) => {
    expect(parsePersonSearch(searchText)).toEqual(expectedFields);
  });
});
