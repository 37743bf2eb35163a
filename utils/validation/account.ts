import isByteLength from 'validator/lib/isByteLength';
import { object, ref, string } from 'yup';

import {
  INVITE_CODE_LENGTH,
  MAX_AGENCY_NAME_LENGTH,
  MAX_PASSWORD_BYTES,
  MIN_AGENCY_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@/constants/limits';
import { t } from '@/locales';

import { emailSchema, phoneSchema, shortTextSchema } from './fields';

const RESET_CODE_LENGTH = 8;

const accountEmailSchema = emailSchema.required(t('auth.errors.emailRequired'));

const displayNameSchema = shortTextSchema.required(t('auth.errors.nameRequired'));

const currentPasswordSchema = string().required(t('auth.errors.passwordRequired'));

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

export const emailRequestSchema = object({ email: accountEmailSchema });

export const confirmResetSchema = object({
  code: shortTextSchema
    .transform((code: string) => code.replace(/\D/g, ''))
    .length(RESET_CODE_LENGTH, t('auth.errors.resetCode', { length: RESET_CODE_LENGTH })),
  new_password: newPasswordSchema,
});

export const changePasswordSchema = object({
  current_password: currentPasswordSchema,
  new_password: newPasswordSchema.when('current_password', {
    is: Boolean,
    then: (schema) =>
      schema.notOneOf([ref('current_password')], t('auth.errors.passwordUnchanged')),
  }),
});

export const profileSchema = object({ display_name: displayNameSchema, phone: phoneSchema });

export const handoverSchema = object({ successor_id: string().required() });

export const deleteAccountSchema = object({
  password: currentPasswordSchema,
  successor_id: string(),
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
