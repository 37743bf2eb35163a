import { listValidationCases } from '@/testing/validationCases';

import { dealSchema } from '../deal';
import { offerSchema } from '../offer';

const CASES = listValidationCases('deals');

function buildFormValues(fields: Record<string, unknown>) {
  return {
    property_id: 'property',
    applicant_id: 'applicant',
    assignee_id: 'assignee',
    fall_through_reason: '',
    ...fields,
    value: String(Number(fields.value) / 100),
  };
}

describe('dealSchema', () => {
  it.each(CASES.filter(({ invalidField }) => !invalidField))('accepts $name', ({ fields }) => {
    expect(dealSchema.isValidSync(buildFormValues(fields))).toBe(true);
  });

  it.each(CASES.filter(({ invalidField }) => invalidField))(
    'rejects $name',
    async ({ fields, invalidField }) => {
      await expect(dealSchema.validate(buildFormValues(fields))).rejects.toMatchObject({
        path: invalidField,
      });
    },
  );
});

describe('offerSchema', () => {
  it.each([
    ['', 'Enter the amount offered'],
    ['0', 'Enter the amount offered'],
    ['about 600', 'Enter an amount in pounds, like 450,000 or 450k'],
    ['101m', 'Enter an amount from £0 to £100,000,000'],
  ])('rejects the amount "%s"', (amount, expectedMessage) => {
    expect(() => offerSchema.validateSyncAt('amount', { amount })).toThrow(expectedMessage);
  });
});
