import type { ValidationError } from 'yup';

import { ADMIN_ID } from '@/testing/factories';
import { listValidationCases } from '@/testing/validationCases';

import { appointmentSchema, buildNewAppointmentValues } from '../appointment';
import { instructionSchema, lossSchema, valuationResultSchema } from '../valuation';

/** An appointment's fields are spread over three forms. */
async function findInvalidField(fields: Record<string, unknown>) {
  const links = { property_id: null, person_ids: [], assignee_id: ADMIN_ID };
  const pounds = String(Number(fields.suggested_price ?? 0) / 100);
  return Promise.all([
    appointmentSchema.validate({ ...links, notes: '', ...fields }),
    valuationResultSchema.validate({ suggested_price: pounds, notes: '', followUp: null }),
    lossSchema.validate({ reason: 'other', lost_reason: 'Sold privately', ...fields }),
  ]).then(
    () => null,
    (error: ValidationError) => error.path,
  );
}

describe('the appointment forms', () => {
  it.each(listValidationCases('appointments'))(
    'agree with the server on $name',
    async ({ fields, invalidField }) => {
      expect(await findInvalidField(fields)).toBe(invalidField);
    },
  );
});

describe('buildNewAppointmentValues', () => {
  const now = new Date('2027-01-14T01:07:00Z');

  it.each([
    ['negotiator', undefined, 'viewing'],
    ['valuer', undefined, 'valuation'],
    ['valuer', 'viewing', 'viewing'],
  ] as const)(
    'for role=%s and appointmentType=%s sets type=%s',
    (role, appointmentType, expectedType) => {
      const values = buildNewAppointmentValues({ appointmentType }, { id: ADMIN_ID, role }, now);

      expect(values.type).toBe(expectedType);
    },
  );

  it('starts no earlier than the opening time', () => {
    const values = buildNewAppointmentValues({}, { id: ADMIN_ID, role: 'admin' }, now);

    expect(values.starts_at).toBe('2027-01-14T09:00:00.000Z');
  });
});

describe('instructionSchema', () => {
  it.each([
    ['', 'Enter the amount to advertise'],
    ['£0', 'Enter the amount to advertise'],
    ['offers over', 'Enter an amount in pounds, like 450,000 or 450k'],
  ])('refuses the price "%s"', (price, expectedMessage) => {
    expect(() => instructionSchema.validateSync({ property_id: 'id', price })).toThrow(
      expectedMessage,
    );
  });
});

describe('lossSchema', () => {
  it('requires text for the reason "other"', () => {
    expect(() => lossSchema.validateSync({ reason: 'other', lost_reason: ' ' })).toThrow(
      'Say why it was lost',
    );
  });

  it('ignores the hidden text for a listed reason', () => {
    expect(lossSchema.isValidSync({ reason: 'fee', lost_reason: 'a'.repeat(201) })).toBe(true);
  });
});
