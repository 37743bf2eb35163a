import type { Schema, ValidationError } from 'yup';

import { listValidationCases } from '@/testing/validationCases';

import {
  changePasswordSchema,
  confirmResetSchema,
  newPasswordSchema,
  profileSchema,
} from '../account';

function findInvalidField(schema: Schema, values: object) {
  return schema.validate(values).then(
    () => null,
    (error: ValidationError) => error.path,
  );
}

describe('profileSchema', () => {
  it.each(listValidationCases('members'))(
    'agrees with the server on $name',
    async ({ fields, invalidField }) => {
      const values = { ...fields, phone: fields.phone ?? '' };

      expect(await findInvalidField(profileSchema, values)).toBe(invalidField);
    },
  );
});

describe('newPasswordSchema', () => {
  it.each([
    ['9 characters', 'a'.repeat(9), false],
    ['10 characters', 'a'.repeat(10), true],
    ['72 bytes', 'é'.repeat(36), true],
    ['74 bytes', 'é'.repeat(37), false],
  ])('validates a password of %s', (_, password, expected) => {
    expect(newPasswordSchema.isValidSync(password)).toBe(expected);
  });
});

describe('confirmResetSchema', () => {
  it.each(['12345678', ' 1234 5678\n', '1234-5678'])('reads the code %j as 12345678', (code) => {
    const values = confirmResetSchema.validateSync({ code, new_password: 'a longer password' });

    expect(values.code).toBe('12345678');
  });

  it('refuses a code of seven digits', async () => {
    const values = { code: '1234567', new_password: 'a longer password' };

    expect(await findInvalidField(confirmResetSchema, values)).toBe('code');
  });
});

describe('changePasswordSchema', () => {
  it('refuses a new password that equals the current one', async () => {
    const values = { current_password: 'a longer password', new_password: 'a longer password' };

    expect(await findInvalidField(changePasswordSchema, values)).toBe('new_password');
  });
});
