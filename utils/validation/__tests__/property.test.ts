import { listValidationCases } from '@/testing/validationCases';

import { parsePropertySearch, propertySchema } from '../property';

function findInvalidField(fields) {
  const values = {
    owner_person_id: null,
    description: '',
    access_notes: '',
    notes: '',
    ...fields,
    price: String(fields.price / 100),
    bedrooms: String(fields.bedrooms),
  };
  return propertySchema.validate(values).then(
    () => null,
    (error) => error.path,
  );
}

describe('propertySchema', () => {
  it.each(listValidationCases('properties'))(
    'agrees with the server on $name',
    async ({ fields, invalidField }) => {
      expect(await findInvalidField(fields)).toBe(invalidField);
    },
  );
});

describe('parsePropertySearch', () => {
  it.each([
    ['9 prior lane', '9 Prior Lane', ''],
    ['9 prior lane, ba28qg ', '9 Prior Lane', 'BA2 8QG'],
    ['SW1A 1AA', '', 'SW1A 1AA'],
    ['flat b2 McAdam house', 'Flat B2 McAdam House', ''],
    ['', '', ''],
  ])('reads %j as address_line=%j and postcode=%j', (searchText, addressLine, postcode) => {
    expect(parsePropertySearch(searchText)).toEqual({ address_line: addressLine, postcode });
  });
});
