import { listValidationCases } from '@/testing/validationCases';

import { propertySchema } from '../property';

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
