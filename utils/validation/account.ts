import isByteLength from 'validator/lib/isByteLength';
import { object, string } from 'yup';

import {
  INVITE_CODE_LENGTH,
  MAX_AGENCY_NAME_LENGTH,
  MAX_PASSWORD_BYTES,
  MIN_AGENCY_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@/constants/limits';
import { t } from '@/locales';

import { emailSchema, shortTextSchema } from './fields';

export const accountEmailSchema = emailSchema.required(t('auth.errors.emailRequired'));

export const displayNameSchema = shortTextSchema.required(t('auth.errors.nameRequired'));

export const currentPasswordSchema = string().required(t('auth.errors.passwordRequired'));

export const newPasswordSchema = string()
  .defined()
  .min(MIN_PASSWORD_LENGTH, t('auth.errors.passwordTooShort', { min: MIN_PASSWORD_LENGTH }))
  .test('size', t('auth.errors.passwordTooLong'), (password) =>
    isByteLength(password, { max: MAX_PASSWORD_BYTES }),
  );

export const signInSchema = object({ email: accountEmailSchema, password: currentPasswordSchema });

export const createAccountSchema = object({
  display_name: displayNameSchema,
  email: accountEmailSchema,
  password: newPasswordSchema,
});

const agencyNameMessage = t('auth.errors.agencyName', {
  min: MIN_AGENCY_NAME_LENGTH,
  max: MAX_AGENCY_NAME_LENGTH,
});

export const createAgencySchema = object({
  name: shortTextSchema
    .min(MIN_AGENCY_NAME_LENGTH, agencyNameMessage)
    .max(MAX_AGENCY_NAME_LENGTH, agencyNameMessage),
});

export const joinAgencySchema = object({
  invite_code: shortTextSchema
    .transform((code: string) => code.replace(/[\s-]/g, '').toUpperCase())
    .length(INVITE_CODE_LENGTH, t('auth.errors.inviteCode', { length: INVITE_CODE_LENGTH })),
});
